import type { Fields } from '../../src/domain/fields';
import type { NoteRepository } from '../../src/domain/repository';

/** Creates another patient in the incident of `noteId`, and resolves with the new note's id. */
export async function addIncidentPatient(
  repository: NoteRepository,
  noteId: string,
  patch: Partial<Fields> = {},
): Promise<string> {
  const { id } = await repository.createNote({ providerName: '', sameIncidentAs: noteId });
  await repository.editNote(id, { type: 'setFields', patch });
  return id;
}
