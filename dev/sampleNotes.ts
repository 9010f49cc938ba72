import { millisecondsInMinute } from 'date-fns/constants';

import { createNoteStorage, type NoteStorageOptions } from '../src/database/noteStorage';
import type { NoteRepository, NoteStorage } from '../src/domain/repository';
import { COULOIR_FALL } from './samples/couloirFall';
import { HIGH_CAMP } from './samples/highCamp';
import { RAFT_GUEST } from './samples/raftGuest';

const SAMPLE_PATIENTS = [RAFT_GUEST, HIGH_CAMP, ...COULOIR_FALL];

/** Returns a storage that fills its database with the sample notes if it first opens empty. */
export function createSampleStorage(options: NoteStorageOptions): NoteStorage {
  let simulatedNow: number | null = null;
  let hasOpened = false;
  const clock = { ...options.clock, getNow: () => simulatedNow ?? options.clock.getNow() };
  const noteStorage = createNoteStorage({ ...options, clock });

  async function writeSamples(repository: NoteRepository): Promise<void> {
    const now = options.clock.getNow();
    let previousNoteId: string | undefined;
    for (const { startedMinutesAgo, isSameIncident, steps } of SAMPLE_PATIENTS) {
      const getInstant = (minute: number): number =>
        now + (minute - startedMinutesAgo) * millisecondsInMinute;
      simulatedNow = getInstant(0);
      const { id } = await repository.createNote({
        providerName: 'M.O., WEMT',
        sameIncidentAs: isSameIncident ? previousNoteId : undefined,
      });
      const edits = steps.map(({ minute, createEdit }) => ({
        ...createEdit(options.createId(), getInstant),
        context: { editedAt: getInstant(minute), editSessionId: options.createId() },
      }));
      await repository.editNote(id, ...edits);
      previousNoteId = id;
    }
    simulatedNow = null;
  }

  async function openRepository(): Promise<NoteRepository> {
    const repository = await noteStorage.openRepository();
    if (!hasOpened && (await repository.countNotes()) === 0) await writeSamples(repository);
    hasOpened = true;
    return repository;
  }

  return { ...noteStorage, openRepository };
}
