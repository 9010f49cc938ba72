import type { Fields } from '../../../src/domain/fields';
import type { NoteRepository } from '../../../src/domain/repository';

export function seedFields(patch: Partial<Fields>) {
  return (repository: NoteRepository, noteId: string) =>
    repository.editNote(noteId, { type: 'setFields', patch });
}
