import { createLabeledNotes } from '../builders/labeledNotes';
import { setAppState } from '../support/device';
import { renderApp } from '../support/renderApp';

it('erases the remnant of a deleted note when the phone backgrounds the app', async () => {
  const app = await renderApp({
    async seedDatabase(repository, { driver }) {
      const [noteId] = await createLabeledNotes(repository, ['Ridge']);
      driver.getDatabase().pragma('secure_delete = OFF');
      await repository.deleteNote(noteId);
    },
  });
  const hasRemnant = () => app.services.driver.getDatabase().serialize().includes('Ridge');
  expect(hasRemnant()).toBe(true);

  await setAppState('background');

  expect(hasRemnant()).toBe(false);
});
