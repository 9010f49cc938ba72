import { EXAM_REGIONS } from '../../src/domain/exam';
import { buildIntervention, buildPendingVitalSet, buildVitalSet } from '../builders/entries';
import { DEFAULT_NOW } from '../fakes/fakeClock';

const MAX_NOTE_COUNT = 3;

export async function listNoteIds(repository) {
  const summaries = await repository.listNotes({ searchText: '', status: null, limit: 100 });
  return summaries.map(({ id }) => id);
}

/** Each edit is one write to the newest note. `cycle` makes its values unique. */
const CYCLE_EDITS = [
  (cycle) => ({
    type: 'setFields',
    patch: {
      chiefComplaint: `Complaint ${cycle}`,
      mechanism: 'Fall',
      notes: `山${cycle} `.repeat(250),
    },
  }),
  (cycle) => ({
    type: 'savePendingEntry',
    pendingEntry: buildPendingVitalSet({ record: buildVitalSet({ id: `set-${cycle}` }) }),
  }),
  (cycle) => ({ type: 'saveEntry', entry: buildVitalSet({ id: `set-${cycle}`, hr: cycle % 300 }) }),
  () => ({
    type: 'changeExamStates',
    regions: [...EXAM_REGIONS],
    from: 'NotExamined',
    to: 'NoFindings',
  }),
  (cycle) => ({ type: 'saveEntry', entry: buildIntervention({ id: `intervention-${cycle}` }) }),
  () => ({ type: 'setFields', patch: { urgency: 'Urgent' } }),
  () => ({ type: 'completeNote' }),
  () => ({ type: 'setFields', patch: { allergies: 'Bees' } }),
];

/**
 * An endless, deterministic sequence of writes. Each cycle creates a note, completes and amends it,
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
    const context = { editedAt: DEFAULT_NOW, editSessionId: `visit-${index}` };
    return repository.editNote(noteIds[0], { ...CYCLE_EDITS[step - 1](cycle), context });
  };
}
