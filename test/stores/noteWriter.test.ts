import { createStores } from '../../src/stores/StoresContext';
import { buildPendingVitalSet, buildVitalSet } from '../builders/entries';
import { createFakeServices } from '../fakes/fakeServices';

const buildFieldEdit = (patch) => ({ type: 'setFields', patch });

async function openNote() {
  jest.useFakeTimers();
  const services = createFakeServices();
  const { commands } = createStores(services);
  await commands.openDatabase();
  const noteId = await commands.createNote();
  commands.retainNote(noteId);
  const repository = await services.getRepository();
  return {
    ...services,
    commands,
    noteId,
    readNote: () => repository.getNote(noteId),
    typeAllergies: (allergies) =>
      commands.stageTextEdit(noteId, buildFieldEdit({ allergies }), 'session'),
  };
}

/** Ends with the allergy "Bees" staged and failed, and with storage working again. */
async function openNoteWithFailedEdit() {
  const fixture = await openNote();
  fixture.driver.injectFailure('write');
  fixture.typeAllergies('Bees');
  await fixture.commands.flushEdits();
  fixture.driver.clearFailures();
  return fixture;
}

afterEach(() => jest.useRealTimers());

it('stores each keystroke of continuous typing within 500 ms', async () => {
  const { typeAllergies, readNote } = await openNote();
  const unsavedCounts = [];

  for (let length = 1; length <= 120; length++) {
    typeAllergies('a'.repeat(length));
    await jest.advanceTimersByTimeAsync(250);
    unsavedCounts.push(length - (await readNote()).subjective.allergies.length);
  }

  expect(Math.max(...unsavedCounts)).toBe(1);
});

it('shows the newer text when the write of an older one commits', async () => {
  const { commands, driver, noteId, typeAllergies } = await openNote();
  driver.setWriteDelay(300);
  commands.stageEdit(noteId, buildFieldEdit({ allergies: 'pen' }));
  await jest.advanceTimersByTimeAsync(100);
  typeAllergies('penicillin');

  await jest.advanceTimersByTimeAsync(250);

  expect(commands.getOpenNote(noteId).subjective.allergies).toBe('penicillin');
});

describe('a failed edit', () => {
  it('stays in the note that screens show', async () => {
    const { commands, noteId } = await openNoteWithFailedEdit();

    expect(commands.getOpenNote(noteId).subjective.allergies).toBe('Bees');
  });

  it.each([
    [
      'an edit of another field',
      ({ commands, noteId }) => commands.stageEdit(noteId, buildFieldEdit({ sex: 'Male' })),
    ],
    [
      'a command',
      ({ commands, noteId }) =>
        commands.editNote(noteId, { type: 'saveEntry', entry: buildVitalSet({ hr: 80 }) }),
    ],
    ['a new note', ({ commands }) => commands.createNote()],
    ['leaving the foreground', ({ commands }) => commands.leaveForeground()],
  ])('is stored with %s', async (_name, startWrite) => {
    const fixture = await openNoteWithFailedEdit();

    await startWrite(fixture);
    await jest.advanceTimersByTimeAsync(0);

    expect((await fixture.readNote()).subjective.allergies).toBe('Bees');
  });
});

it('does not retry a failed command', async () => {
  const { commands, driver, noteId, readNote } = await openNote();
  driver.injectFailure('write');
  const edit = { type: 'saveEntry', entry: buildVitalSet({ hr: 80 }) };
  await expect(commands.editNote(noteId, edit)).rejects.toThrow();
  driver.clearFailures();

  await commands.retrySaving();

  expect((await readNote()).vitalSets).toEqual([]);
});

it('leaves no pending entry after a save that follows its failed autosave', async () => {
  const { commands, driver, noteId, readNote } = await openNote();
  const record = buildVitalSet({ hr: 80 });
  driver.injectFailure('write');
  commands.stageEdit(noteId, {
    type: 'savePendingEntry',
    pendingEntry: buildPendingVitalSet({ record }),
  });
  await commands.flushEdits();
  driver.clearFailures();

  await commands.editNote(noteId, { type: 'saveEntry', entry: record });
  await commands.flushEdits();

  expect(await readNote()).toMatchObject({ vitalSets: [{ hr: 80 }], pendingEntries: [] });
});

it('keeps the time of each urgency that was chosen while writes failed', async () => {
  const { commands, driver, clock, noteId, readNote } = await openNote();
  driver.injectFailure('write');
  const expectedChanges = [];
  for (const urgency of ['Urgent', 'Emergent']) {
    commands.stageEdit(noteId, buildFieldEdit({ urgency }));
    expectedChanges.push({ to: urgency, at: clock.getNow() });
    await commands.flushEdits();
    clock.advanceMinutes(30);
  }
  driver.clearFailures();

  await commands.retrySaving();

  expect((await readNote()).historyEntries).toMatchObject(expectedChanges);
});

it('releases a note from memory when its last screen closes', async () => {
  const { commands } = await openNote();
  const noteId = await commands.createNote();

  commands.retainNote(noteId)();
  await jest.advanceTimersByTimeAsync(0);

  expect(commands.getOpenNote(noteId)).toBeUndefined();
});

it('releases a note whose screen closed while it was loading', async () => {
  const { commands, getRepository } = await openNote();
  const { id } = await (await getRepository()).createNote({ providerName: '' });

  await commands.loadNote(id);

  expect(commands.getOpenNote(id)).toBeUndefined();
});
