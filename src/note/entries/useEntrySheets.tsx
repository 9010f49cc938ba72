import { ResumeSheet, type EntryEditor } from './ResumeSheet';
import type { PendingEntry } from '../../domain/pendingEntry';
import { isRegionEntry } from '../../domain/regionHistory';
import { findEntry, type TimedEntry } from '../../domain/timedEntry';
import { useServices } from '../../services/ServicesContext';
import { useNoteCommands } from '../../stores/NoteContext';
import { useSheets } from '../../ui/SheetHost';

/** Builds an editor's initial state. A new entry takes `id`, and `now` as its time. */
export type EntryFactory<Entry extends PendingEntry> = (now: number, id: string) => Entry;

export interface EntrySheets<Entry extends PendingEntry> {
  /** Opens the editor. Where a matching pending entry exists, the choice to resume it comes first. */
  openEntry(createEntry: EntryFactory<Entry>): void;
  /** Opens the editor on a new entry with content, and leaves other pending entries as they are. */
  openPrefilledEntry(createEntry: EntryFactory<Entry>): void;
}

function getSubject(record: TimedEntry): string {
  return isRegionEntry(record) ? `${record.kind} ${record.region}` : record.kind;
}

export function useEntrySheets<Entry extends PendingEntry>(
  Editor: EntryEditor<Entry>,
): EntrySheets<Entry> {
  const { clock, createId } = useServices();
  const { openSheet } = useSheets();
  const { getNote } = useNoteCommands();

  /** The pending edit of the same stored entry, or else the last new one of the same subject. */
  function findPendingEntry({ record }: Entry): Entry | undefined {
    const note = getNote();
    const isMatch = (candidate: PendingEntry): candidate is Entry =>
      findEntry(note, record.id) || findEntry(note, candidate.record.id)
        ? candidate.record.id === record.id
        : getSubject(candidate.record) === getSubject(record);
    return note.pendingEntries.filter(isMatch).at(-1);
  }

  return {
    openEntry(createEntry) {
      const createNewEntry = (): Entry => createEntry(clock.getNow(), createId());
      const newEntry = createNewEntry();
      const pendingEntry = findPendingEntry(newEntry);
      openSheet(
        pendingEntry ? (
          <ResumeSheet entry={pendingEntry} Editor={Editor} createNewEntry={createNewEntry} />
        ) : (
          <Editor initialEntry={newEntry} />
        ),
      );
    },
    openPrefilledEntry: (createEntry) =>
      openSheet(<Editor initialEntry={createEntry(clock.getNow(), createId())} />),
  };
}
