import type { Note } from '../../src/domain/note';
import type { NoteRepository } from '../../src/domain/repository';
import { fillRequiredFields } from './storedNote';

export async function fillAndCompleteNote(
  repository: NoteRepository,
  noteId: string,
): Promise<Note> {
  await fillRequiredFields(repository, noteId);
  return repository.editNote(noteId, { type: 'completeNote' });
}
