import { EXAM_REGIONS } from '../../src/domain/exam';
import { buildIntervention, buildPendingVitalSet, buildVitalSet } from '../builders/entries';

const MAX_NOTE_COUNT = 3;

export async function listNoteIds(repository) {
  const summaries = await repository.listNotes({ searchText: '', status: null, limit: 100 });
  return summaries.map(({ id }) => id);
}

/** Each edit is one write to the newest note. `cycle` makes its values unique. */
const CYCLE_EDITS = [
  (cycle) => [
    'updateFields',
    'subjective',
    { chiefComplaint: `Complaint ${cycle}`, mechanism: 'Fall', notes: `山${cycle} `.repeat(250) },
  ],
  (cycle) => [
    'savePendingEntry',
    buildPendingVitalSet({ record: buildVitalSet({ id: `set-${cycle}` }) }),
  ],
  (cycle) => ['saveVitalSet', buildVitalSet({ id: `set-${cycle}`, hr: cycle % 300 })],
  () => ['changeExamStates', { regions: [...EXAM_REGIONS], from: 'NotExamined', to: 'NoFindings' }],
  (cycle) => ['saveIntervention', buildIntervention({ id: `intervention-${cycle}` })],
  () => ['updateFields', 'evacuation', { urgency: 'Urgent' }],
  () => ['completeNote'],
];

/**
 * An endless, deterministic sequence of writes. Each cycle creates a note, edits it to completion,
 * and then deletes the oldest note if there are more than MAX_NOTE_COUNT.
 */
export function getWrite(index) {
  const cycleLength = CYCLE_EDITS.length + 2;
  const cycle = Math.floor(index / cycleLength);
  const step = index % cycleLength;
  return async (repository) => {
    if (step === 0) return repository.createNote({ providerName: `Provider ${cycle}` });
    const noteIds = await listNoteIds(repository);
    if (step === cycleLength - 1) return repository.deleteNote(noteIds[MAX_NOTE_COUNT] ?? 'none');
    const [method, ...parameters] = CYCLE_EDITS[step - 1](cycle);
    return repository[method](noteIds[0], ...parameters);
  };
}
