import type { NoteRepository } from '../../src/domain/repository';

/** Creates one Draft per label, oldest first, and resolves with their ids. */
export async function createLabeledNotes(
  repository: NoteRepository,
  patientLabels: string[],
): Promise<string[]> {
  const noteIds = [];
  for (const patientLabel of patientLabels) {
    const { id } = await repository.createNote({ providerName: '' });
    await repository.editNote(id, { type: 'setFields', patch: { patientLabel } });
    noteIds.push(id);
  }
  return noteIds;
}

/** Creates `noteCount` Drafts with no label. */
export function createBlankNotes(repository: NoteRepository, noteCount: number): Promise<string[]> {
  return createLabeledNotes(repository, Array(noteCount).fill(''));
}
