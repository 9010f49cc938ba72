import type { ReactElement } from 'react';

import { getEntryTime, type TimedEntry } from '../../domain/timedEntry';
import { describeEntry } from '../../formatting/describeEntry';
import { getScreenNotation } from '../../formatting/vitalsNotation';
import { strings } from '../../i18n/en';
import { useNoteCommands } from '../../stores/NoteContext';
import { useSetting } from '../../stores/StoresContext';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { useNoteTimeFormat, usePatientHeader } from '../useNoteFormat';

interface DeleteEntrySheetProps {
  entry: TimedEntry;
  confirmLabel?: string;
  onDeleted?(): void;
}

/** Confirms the deletion of a stored entry, and shows what it holds. */
export function DeleteEntrySheet({
  entry,
  confirmLabel = strings.entries.delete,
  onDeleted,
}: DeleteEntrySheetProps): ReactElement {
  const { editNote } = useNoteCommands();
  const formatInstant = useNoteTimeFormat().formatRecentTime;
  const notation = getScreenNotation(useSetting('tempUnit'));
  const { label, text } = describeEntry(entry, { notation, formatInstant });
  return (
    <ConfirmationSheet
      label={usePatientHeader().label}
      title={strings.entries.deleteTitle(formatInstant(getEntryTime(entry)))}
      body={`${label}: ${text}\n\n${strings.common.cannotUndo}`}
      confirmLabel={confirmLabel}
      onConfirm={() => editNote({ type: 'deleteEntry', entryId: entry.id }).then(onDeleted)}
    />
  );
}
