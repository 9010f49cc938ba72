import type { NoteEdit } from '../../../../src/domain/noteEdit';
import { pressControl } from '../../../support/actions';
import { renderNote, type NoteApp } from '../../../support/renderApp';

/** Long enough to need two messages. */
export const LONG_CONDITIONS =
  'Loose scree and rising wind. Litter, ropes and six carriers are needed before dark.';

/** Opens the Radio tab, at 14:00, of an urgent patient with the fields of `patch`. */
export async function renderRadioTab(patch: object = {}): Promise<NoteApp> {
  const edit: NoteEdit = {
    type: 'setFields',
    patch: {
      locationText: 'Lower lake',
      urgency: 'Urgent',
      mode: 'Air',
      allergies: 'Bees',
      ...patch,
    },
  };
  const app = await renderNote({
    page: 'handoff',
    seedDatabase: (repository, noteId) => repository.editNote(noteId, edit),
  });
  await pressControl('Radio', 'tab');
  return app;
}

/** Force-quits, stores `patch` while the app is closed, and opens the Radio tab again. */
export async function reopenRadioTab(app: NoteApp, patch: object = {}): Promise<void> {
  const repository = await app.services.getRepository();
  await repository.editNote(app.noteId, { type: 'setFields', patch });
  await app.relaunch(`${app.notePath}/handoff`);
  await pressControl('Radio', 'tab');
}
