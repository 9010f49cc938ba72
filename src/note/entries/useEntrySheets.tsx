import { findStoredRecord } from './entryContent';
import { EntryEditor } from './EntryEditor';
import { ResumeSheet } from './ResumeSheet';
import type { Intervention } from '../../domain/note';
import type { PendingEntry } from '../../domain/pendingEntry';
import { createBlankVitalSet, type VitalSet } from '../../domain/vitalSet';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../stores/StoresContext';
import { useSheets } from '../../ui/SheetHost';
import { useNoteGetter } from '../NoteContext';
import { useUnsavedWorkGetter } from '../useUnsavedWork';

export interface EntrySheets {
  addVitalSet(): void;
  editVitalSet(vitalSet: VitalSet): void;
  addIntervention(): void;
  editIntervention(intervention: Intervention): void;
  repeatIntervention(intervention: Intervention): void;
}

/** Opens the editors. Where a matching pending entry exists, the choice to resume it comes first. */
export function useEntrySheets(): EntrySheets {
  const { clock, createId } = useServices();
  const { openSheet } = useSheets();
  const tempUnit = useSetting('tempUnit');
  const getNote = useNoteGetter();
  const getUnsavedWork = useUnsavedWorkGetter();

  function openEditor(
    createEntry: () => PendingEntry,
    isMatch: (candidate: PendingEntry) => boolean,
  ): void {
    const pendingEntry = getUnsavedWork().pendingEntries.filter(isMatch).at(-1);
    openSheet(
      pendingEntry ? (
        <ResumeSheet entry={pendingEntry} createFreshEntry={createEntry} />
      ) : (
        <EntryEditor entry={createEntry()} />
      ),
    );
  }

  const matchNewEntry = (kind: PendingEntry['kind']) => (candidate: PendingEntry) =>
    candidate.kind === kind && !findStoredRecord(getNote(), candidate);
  const matchId = (id: string) => (candidate: PendingEntry) => candidate.record.id === id;

  const createVitalSetEntry = (record: VitalSet): PendingEntry => ({
    kind: 'vitalSet',
    record,
    typedText: {},
    tempUnit,
  });
  const createInterventionEntry = (description: string): PendingEntry => ({
    kind: 'intervention',
    record: { id: createId(), at: clock.getNow(), description, response: '' },
  });

  return {
    addVitalSet: () =>
      openEditor(
        () => createVitalSetEntry(createBlankVitalSet(createId(), clock.getNow())),
        matchNewEntry('vitalSet'),
      ),
    editVitalSet: (record) => openEditor(() => createVitalSetEntry(record), matchId(record.id)),
    addIntervention: () =>
      openEditor(() => createInterventionEntry(''), matchNewEntry('intervention')),
    editIntervention: (record) =>
      openEditor(() => ({ kind: 'intervention', record }), matchId(record.id)),
    repeatIntervention: ({ description }) =>
      openSheet(<EntryEditor entry={createInterventionEntry(description)} />),
  };
}
