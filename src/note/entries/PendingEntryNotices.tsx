import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { ResumeSheet, type EntryEditor } from './ResumeSheet';
import type { PendingEntry } from '../../domain/pendingEntry';
import { getEntryTime, type EntryKind } from '../../domain/timedEntry';
import { strings } from '../../i18n/en';
import { useNote } from '../../stores/NoteContext';
import { Notice } from '../../ui/Notice';
import { useSheets } from '../../ui/SheetHost';
import { useNoteTimeFormat } from '../useNoteFormat';

interface PendingEntryNoticesProps<Entry extends PendingEntry> {
  Editor: EntryEditor<Entry>;
  /** Omit it only with an `Editor` that takes every kind. */
  kinds?: (Entry['record']['kind'] & EntryKind)[];
}

/** Offers to resume each of the note's pending entries of `kinds`. */
export function PendingEntryNotices<Entry extends PendingEntry>({
  Editor,
  kinds,
}: PendingEntryNoticesProps<Entry>): ReactElement[] {
  const { openSheet } = useSheets();
  const { formatRecentTime } = useNoteTimeFormat();
  return useNote((note) => note.pendingEntries)
    .filter((entry): entry is Entry => kinds?.includes(entry.record.kind) ?? true)
    .map((entry) => (
      <Notice
        key={entry.record.id}
        icon={History}
        message={`${strings.unsaved.titles[entry.record.kind]}, ${formatRecentTime(getEntryTime(entry.record))}`}
        action={{
          label: strings.unsaved.resume,
          onPress: () => openSheet(<ResumeSheet entry={entry} Editor={Editor} />),
        }}
      />
    ));
}
