import { millisecondsInMinute } from 'date-fns/constants';

import { createNoteStorage, type NoteStorageOptions } from '../src/database/noteStorage';
import { EXAM_REGIONS, type ExamRegion } from '../src/domain/exam';
import type { NoteRepository, NoteStorage } from '../src/domain/repository';
import { createBlankVitalSet } from '../src/domain/vitalSet';
import { SAMPLE_PATIENTS, type SamplePatient } from './samplePatients';

/** Writes one sample through the repository, with `setMinute` moving the repository's clock. */
async function recordPatient(
  repository: NoteRepository,
  patient: SamplePatient,
  createId: () => string,
  setMinute: (minute: number) => number,
): Promise<void> {
  const startedAt = setMinute(0);
  const { id } = await repository.createNote({ providerName: 'M.O., WEMT' });
  const incidentAt = startedAt - patient.incidentMinutesBeforeStart * millisecondsInMinute;
  await repository.editNote(id, { type: 'setFields', patch: { ...patient.details, incidentAt } });
  await repository.editNote(id, { type: 'setFields', patch: patient.subjective });

  for (const { minute, ...values } of patient.vitalSets) {
    await repository.editNote(id, { type: 'saveEntry', entry: {
      ...createBlankVitalSet(createId(), setMinute(minute)),
      ...values,
    } });
  }
  for (const { minute, description, response } of patient.interventions) {
    await repository.editNote(id, { type: 'saveEntry', entry: {
      id: createId(),
      at: setMinute(minute),
      description,
      response,
    } });
  }
  for (const [region, text] of Object.entries(patient.findings)) {
    await repository.editNote(id, { type: 'setFinding', region as ExamRegion, patch: { state: 'Findings', text } });
  }
  const regions = EXAM_REGIONS.filter((region) => !patient.unexaminedRegions.includes(region));
  await repository.editNote(id, { type: 'changeExamStates',  regions, from: 'NotExamined', to: 'NoFindings'  });
  for (const text of patient.problems)
    await repository.editNote(id, { type: 'saveDifferential', differential: { id: createId(), text } });
  await repository.editNote(id, { type: 'setFields', patch: { anticipated: patient.anticipated } });
  await repository.editNote(id, { type: 'setFields', patch: { monitoring: patient.monitoring } });
  await repository.editNote(id, { type: 'setFields', patch: patient.evacuation });

  if (patient.completionMinute === undefined) return;
  await repository.editNote(id, { type: 'setFields', patch: {
    handoverAt: setMinute(patient.completionMinute),
  } });
  await repository.editNote(id, { type: 'completeNote' });
}

/** Returns a storage that fills its database with the sample notes if it opens empty. */
export function createSampleStorage(options: NoteStorageOptions): NoteStorage {
  let simulatedNow: number | null = null;
  const clock = { ...options.clock, getNow: () => simulatedNow ?? options.clock.getNow() };
  const noteStorage = createNoteStorage({ ...options, clock });

  async function openRepository(): Promise<NoteRepository> {
    const repository = await noteStorage.openRepository();
    if ((await repository.countNotes()) > 0) return repository;
    const now = options.clock.getNow();
    for (const patient of SAMPLE_PATIENTS) {
      await recordPatient(repository, patient, options.createId, (minute) => {
        simulatedNow = now + (minute - patient.startedMinutesAgo) * millisecondsInMinute;
        return simulatedNow;
      });
    }
    simulatedNow = null;
    return repository;
  }

  return { ...noteStorage, openRepository };
}
