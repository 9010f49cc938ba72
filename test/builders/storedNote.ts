import { EXAM_REGIONS } from '../../src/domain/exam';
import type { Note } from '../../src/domain/note';
import type { NoteRepository } from '../../src/domain/repository';
import { buildVitalSet } from './entries';

/** Stores everything that completion requires, with one vital set at `createdAt`. */
export async function fillRequiredFields(
  repository: NoteRepository,
  noteId: string,
): Promise<Note> {
  const { createdAt } = await repository.editNote(noteId, {
    type: 'setFields',
    patch: {
      chiefComplaint: 'Left ankle pain',
      mechanism: 'Fell 2 m on scree',
    },
  });
  await repository.editNote(noteId, {
    type: 'saveEntry',
    entry: buildVitalSet({ takenAt: createdAt, hr: 80 }),
  });
  await repository.editNote(noteId, {
    type: 'changeExamStates',
    regions: [...EXAM_REGIONS],
    from: 'NotExamined',
    to: 'NoFindings',
  });
  return repository.editNote(noteId, { type: 'setFields', patch: { urgency: 'NonUrgent' } });
}
