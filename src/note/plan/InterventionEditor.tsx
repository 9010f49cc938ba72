import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo, useState, type ReactElement } from 'react';

import { EarlierEntryList } from './EarlierEntryList';
import { OngoingFields, ResponseFields, VolumeField } from './InterventionFields';
import { INTERVENTION_CATEGORIES, isFluid, type Intervention } from '../../domain/intervention';
import { TEXT_LIMITS } from '../../domain/limits';
import type { PendingIntervention } from '../../domain/pendingEntry';
import { setEntryTime } from '../../domain/timedEntry';
import type { ValidationError } from '../../domain/validationError';
import { describeEntryIssue } from '../../formatting/formatIssue';
import { strings } from '../../i18n/en';
import { Button } from '../../ui/Button';
import { ChoiceGroup, createChoices } from '../../ui/ChoiceGroup';
import { Notice } from '../../ui/Notice';
import { ScrollContent } from '../../ui/ScrollContent';
import { Sheet } from '../../ui/Sheet';
import { useSheets } from '../../ui/SheetHost';
import { TextField } from '../../ui/TextField';
import { DeleteEntrySheet } from '../entries/DeleteEntrySheet';
import { EntryTimeButton } from '../entries/EntryTimeButton';
import { useEntryPersistence } from '../entries/useEntryPersistence';
import { useClockSetBackNotice } from '../fields/useClockSetBackNotice';
import { usePatientHeader } from '../useNoteFormat';

const { plan } = strings;
const CATEGORY_CHOICES = createChoices(INTERVENTION_CATEGORIES, plan.categories);
const CATEGORY_MIN_WIDTH = 112;

export function InterventionEditor({
  initialEntry,
}: {
  initialEntry: PendingIntervention;
}): ReactElement {
  const { openSheet, closeSheet } = useSheets();
  // `record` retains a volume under every category, so that a mistaken choice of category loses nothing.
  const [record, setRecord] = useState(initialEntry.record);
  const entry = useMemo(
    () => ({ ...initialEntry, record: isFluid(record) ? record : { ...record, volumeMl: null } }),
    [initialEntry, record],
  );
  const [issue, setIssue] = useState<ValidationError | null>(null);
  const { isStored, saveEntry } = useEntryPersistence(entry, setIssue);
  const clockNotice = useClockSetBackNotice();

  function updateRecord(patch: Partial<Intervention>): void {
    setRecord((current) => ({ ...current, ...patch }));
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
      title={strings.entryKinds.intervention}
      trailing={
        <EntryTimeButton
          instant={record.at}
          onSet={(at) => updateRecord(setEntryTime(record, at))}
        />
      }
      footer={
        <>
          {issue && <Notice isError message={describeEntryIssue(issue, entry)} />}
          <Button label={strings.common.save} variant="accent" icon={Check} onPress={saveEntry} />
        </>
      }
    >
      <ScrollContent>
        {clockNotice}
        <TextField
          isRequired
          autoFocus={initialEntry.record.description === ''}
          label={strings.fields.description}
          value={record.description}
          maxLength={TEXT_LIMITS.description}
          isInvalid={issue?.field === 'description'}
          onChangeText={(description) => updateRecord({ description })}
        />
        {/* Directly under the description, the rows stay above the keyboard. */}
        {!isStored && (
          <EarlierEntryList
            typedText={record.description}
            onSelect={({ category, description }) => updateRecord({ category, description })}
          />
        )}
        <ChoiceGroup
          label={plan.category}
          choices={CATEGORY_CHOICES}
          selectedValue={record.category}
          maxColumnCount={3}
          minColumnWidth={CATEGORY_MIN_WIDTH}
          onSelect={(category) => updateRecord({ category })}
        />
        {isFluid(record) && <VolumeField record={record} onChange={updateRecord} />}
        <OngoingFields record={record} onChange={updateRecord} />
        <ResponseFields record={record} onChange={updateRecord} />
        {isStored && (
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
