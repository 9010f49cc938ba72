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
  await repository.updateFields(id, 'details', { ...patient.details, incidentAt });
  await repository.updateFields(id, 'subjective', patient.subjective);

  for (const { minute, ...values } of patient.vitalSets) {
    await repository.saveVitalSet(id, {
      ...createBlankVitalSet(createId(), setMinute(minute)),
      ...values,
    });
  }
  for (const { minute, description, response } of patient.interventions) {
    await repository.saveIntervention(id, {
      id: createId(),
      at: setMinute(minute),
      description,
      response,
    });
  }
  for (const [region, text] of Object.entries(patient.findings)) {
    await repository.updateExamFinding(id, region as ExamRegion, { state: 'Findings', text });
  }
  const regions = EXAM_REGIONS.filter((region) => !patient.unexaminedRegions.includes(region));
  await repository.changeExamStates(id, { regions, from: 'NotExamined', to: 'NoFindings' });
  for (const text of patient.problems)
    await repository.saveDifferential(id, { id: createId(), text });
  await repository.updateFields(id, 'assessment', { anticipated: patient.anticipated });
  await repository.updateFields(id, 'plan', { monitoring: patient.monitoring });
  await repository.updateFields(id, 'evacuation', patient.evacuation);

  if (patient.completionMinute === undefined) return;
  await repository.updateFields(id, 'evacuation', {
    handoverAt: setMinute(patient.completionMinute),
  });
  await repository.completeNote(id);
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
