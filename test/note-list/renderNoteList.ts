import type { Fields } from '../../src/domain/fields';
import { fillAndCompleteNote } from '../builders/completedNote';
import { createLabeledNotes } from '../builders/labeledNotes';
import { renderApp, type App, type RenderNoteOptions } from '../support/renderApp';

export const SEARCH_LABEL = 'Search label or complaint';

/** "Ridge" and "Creek" are Drafts. "Col" is Complete, with the complaint "Left ankle pain". */
export function renderThreeNotes(): Promise<App> {
  return renderApp({
    async seedDatabase(repository) {
      const noteIds = await createLabeledNotes(repository, ['Ridge', 'Col', 'Creek']);
      await fillAndCompleteNote(repository, noteIds[1]);
    },
  });
}

/** The note is labeled "Ridge". */
export function renderOneNote(seedNote?: RenderNoteOptions['seedDatabase']): Promise<App> {
  return renderApp({
    async seedDatabase(repository, services) {
      const [noteId] = await createLabeledNotes(repository, ['Ridge']);
      await seedNote?.(repository, noteId, services);
    },
  });
}

/** Creates one Draft per patch, oldest first. */
export function renderNotesWithFields(...patches: Partial<Fields>[]): Promise<App> {
  return renderApp({
    async seedDatabase(repository) {
      for (const patch of patches) {
        const { id } = await repository.createNote({ providerName: '' });
        await repository.editNote(id, { type: 'setFields', patch });
      }
    },
  });
}
