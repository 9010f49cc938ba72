import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { DeleteEntrySheet } from './DeleteEntrySheet';
import { EntryTimeButton } from './EntryTimeButton';
import { useEntryPersistence } from './useEntryPersistence';
import { getEntryText, type HistoryEntry } from '../../domain/historyEntry';
import { TEXT_LIMITS } from '../../domain/limits';
import type { PendingHistoryEntry } from '../../domain/pendingEntry';
import { setEntryTime } from '../../domain/timedEntry';
import type { ValidationError } from '../../domain/validationError';
import { describeHistoryEntry } from '../../formatting/describeEntry';
import { describeEntryIssue } from '../../formatting/formatIssue';
import { strings } from '../../i18n/en';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { ScrollContent } from '../../ui/ScrollContent';
import { Sheet } from '../../ui/Sheet';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useClockSetBackNotice } from '../fields/useClockSetBackNotice';
import { usePatientHeader } from '../useNoteFormat';

/** Edits an entry that consists of a time and at most one text. */
export function HistoryEntryEditor({
  initialEntry,
}: {
  initialEntry: PendingHistoryEntry;
}): ReactElement {
  const { openSheet, closeSheet } = useSheets();
  const [entry, setEntry] = useState(initialEntry);
  const [issue, setIssue] = useState<ValidationError | null>(null);
  const { isStored, saveEntry } = useEntryPersistence(entry, setIssue);
  const clockNotice = useClockSetBackNotice();
  const { record } = entry;
  const description = describeHistoryEntry(record);
  const entryText = getEntryText(record);

  function setRecord(editedRecord: HistoryEntry): void {
    setEntry({ ...entry, record: editedRecord });
    setIssue(null);
  }

  return (
    <Sheet
      {...usePatientHeader()}
      isFullHeight={entryText !== null}
      title={description.label}
      trailing={
        <EntryTimeButton instant={record.at} onSet={(at) => setRecord(setEntryTime(record, at))} />
      }
      footer={
        <Button label={strings.common.save} variant="accent" icon={Check} onPress={saveEntry} />
      }
    >
      <ScrollContent>
        {entryText ? (
          <TextField
            isRequired
            autoFocus={!isStored}
            isSingleLine={record.kind !== 'recheck'}
            isInvalid={issue?.code === 'empty'}
            label={strings.entries.textLabels[entryText.field]}
            value={entryText.value}
            maxLength={TEXT_LIMITS[entryText.field]}
            onChangeText={(text) => setRecord(entryText.createEntry(text))}
          />
        ) : (
          <Card tone="subtle" className="p-4">
            <Text variant="handoff">{description.text}</Text>
          </Card>
        )}
        {issue ? <Notice isError message={describeEntryIssue(issue, entry)} /> : clockNotice}
        {(record.kind === 'urgencyChange' || record.kind === 'modeChange') && (
          <Text color="textSecondary">{strings.entries.choiceUnaffected}</Text>
        )}
        {isStored && (
          <Button
            label={strings.entries.delete}
            variant="dangerOutline"
            icon={Trash}
            onPress={() =>
              openSheet(<DeleteEntrySheet entry={initialEntry.record} onDeleted={closeSheet} />)
            }
          />
        )}
      </ScrollContent>
    </Sheet>
  );
}
