import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { TEXT_LIMITS } from '../../domain/limits';
import type { Intervention } from '../../domain/intervention';
import type { PendingIntervention } from '../../domain/pendingEntry';
import type { ValidationError } from '../../domain/validationError';
import { describeEntryIssue } from '../../formatting/formatIssue';
import { strings } from '../../i18n/en';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ScrollContent } from '../../ui/ScrollContent';
import { Sheet } from '../../ui/Sheet';
import { useSheets } from '../../ui/SheetHost';
import { TextField } from '../../ui/TextField';
import { useEntryPersistence } from '../entries/useEntryPersistence';
import { DeleteEntrySheet } from '../entries/DeleteEntrySheet';
import { TimeField } from '../fields/TimeField';
import { useClockSetBackNotice } from '../fields/useClockSetBackNotice';
import { usePatientHeader } from '../useNoteFormat';

export function InterventionEditor({
  initialEntry,
}: {
  initialEntry: PendingIntervention;
}): ReactElement {
  const { plan, fields } = strings;
  const [entry, setEntry] = useState(initialEntry);
  const [issue, setIssue] = useState<ValidationError | null>(null);
  const persistence = useEntryPersistence(entry, setIssue);
  const { openSheet, closeSheet } = useSheets();
  const clockNotice = useClockSetBackNotice();
  const { record } = entry;

  function updateRecord(patch: Partial<Intervention>): void {
    setEntry((current) => ({ ...current, record: { ...current.record, ...patch } }));
    setIssue(null);
  }

  function confirmDeletion(): void {
    openSheet(
      <DeleteEntrySheet
        entry={initialEntry.record}
        confirmLabel={plan.delete}
        onDeleted={closeSheet}
      />,
    );
  }

  return (
    <Sheet
      {...usePatientHeader()}
      isFullHeight
      title={persistence.isStored ? plan.edit : plan.add}
      footer={
        <>
          {issue && <Notice isError message={describeEntryIssue(issue, entry)} />}
          <Button
            label={strings.common.save}
            variant="accent"
            icon={Check}
            onPress={persistence.saveEntry}
          />
        </>
      }
    >
      <ScrollContent>
        {clockNotice}
        <TextField
          isRequired
          autoFocus={initialEntry.record.description === ''}
          label={fields.description}
          value={record.description}
          maxLength={TEXT_LIMITS.description}
          isInvalid={issue?.field === 'description'}
          onChangeText={(description) => updateRecord({ description })}
        />
        <TimeField
          label={strings.time.title}
          instant={record.at}
          onSet={(at) => updateRecord({ at })}
        />
        <TextField
          label={fields.response}
          value={record.response}
          maxLength={TEXT_LIMITS.response}
          onChangeText={(response) => updateRecord({ response })}
        />
        {persistence.isStored && (
          <Button
            label={plan.delete}
            variant="dangerOutline"
            icon={Trash}
            onPress={confirmDeletion}
          />
        )}
      </ScrollContent>
    </Sheet>
  );
}
