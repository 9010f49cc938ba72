import { EXAM_REGIONS } from '../../src/domain/exam';
import type { Note } from '../../src/domain/note';
import type { NoteRepository } from '../../src/domain/repository';
import { buildVitalSet } from './entries';

/** Stores everything that completion requires, with one vital set at `createdAt`. */
export async function fillRequiredFields(
  repository: NoteRepository,
  noteId: string,
): Promise<Note> {
  const { createdAt } = await repository.updateFields(noteId, 'subjective', {
    chiefComplaint: 'Left ankle pain',
    mechanism: 'Fell 2 m on scree',
  });
  await repository.saveVitalSet(noteId, buildVitalSet({ takenAt: createdAt, hr: 80 }));
  await repository.changeExamStates(noteId, {
    regions: [...EXAM_REGIONS],
    from: 'NotExamined',
    to: 'NoFindings',
  });
  return repository.updateFields(noteId, 'evacuation', { urgency: 'NonUrgent' });
}
