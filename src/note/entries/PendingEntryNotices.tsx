import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { ResumeSheet } from './ResumeSheet';
import { getEntryTime, type PendingEntry } from '../../domain/pendingEntry';
import { strings } from '../../i18n/en';
import { Notice } from '../../ui/Notice';
import { useSheets } from '../../ui/SheetHost';
import { useNoteTimeFormat } from '../NoteContext';
import { useUnsavedWork } from '../useUnsavedWork';

/** Offers to resume each pending entry of the open note, or those of one `kind`. */
export function PendingEntryNotices({ kind }: { kind?: PendingEntry['kind'] }): ReactElement[] {
  const { openSheet } = useSheets();
  const { formatRecentTime } = useNoteTimeFormat();
  return useUnsavedWork()
    .pendingEntries.filter((entry) => kind === undefined || entry.kind === kind)
    .map((entry) => (
      <Notice
        key={entry.record.id}
        icon={History}
        message={`${strings.unsaved.entryTitle[entry.kind]}, ${formatRecentTime(getEntryTime(entry))}`}
        action={{
          label: strings.unsaved.resume,
          onPress: () => openSheet(<ResumeSheet entry={entry} />),
        }}
      />
    ));
}
