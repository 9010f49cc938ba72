import { PRELOAD_RETENTION_MS } from '../../src/stores/noteCommands';
import { createStores } from '../../src/stores/StoresContext';
import { createFakeServices } from '../fakes/fakeServices';

async function createStoredNote() {
  jest.useFakeTimers();
  const services = createFakeServices();
  const { commands } = createStores(services);
  await commands.openDatabase();
  const repository = await services.getRepository();
  const { id: noteId } = await repository.createNote({ providerName: '' });
  return { commands, repository, noteId, driver: services.driver };
}

afterEach(() => jest.useRealTimers());

describe('a preloaded note', () => {
  it('is evicted if no screen retains it', async () => {
    const { commands, noteId } = await createStoredNote();
    commands.preloadNote(noteId);

    await jest.advanceTimersByTimeAsync(PRELOAD_RETENTION_MS);

    expect(commands.getOpenNote(noteId)).toBeUndefined();
  });

  it('is not evicted while a screen retains it', async () => {
    const { commands, noteId } = await createStoredNote();
    commands.preloadNote(noteId);
    commands.retainNote(noteId);

    await jest.advanceTimersByTimeAsync(PRELOAD_RETENTION_MS);

    expect(commands.getOpenNote(noteId)?.id).toBe(noteId);
  });

  it('is read once if its screen opens during the read', async () => {
    const { commands, repository, noteId } = await createStoredNote();
    const getNote = jest.spyOn(repository, 'getNote');
    commands.preloadNote(noteId);

    await commands.loadNote(noteId);

    expect(getNote).toHaveBeenCalledTimes(1);
  });

  it('is read again after its read failed', async () => {
    const { commands, noteId, driver } = await createStoredNote();
    driver.injectFailure('read');
    commands.preloadNote(noteId);
    await jest.advanceTimersByTimeAsync(0);
    driver.clearFailures();

    await expect(commands.loadNote(noteId)).resolves.toBe(true);
  });
});
