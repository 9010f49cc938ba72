import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { OutcomeTimeSheet } from './OutcomeTimeSheet';
import { OUTCOMES, type Outcome } from '../../domain/fields';
import type { AutosavedEdit } from '../../domain/noteEdit';
import { isInSameMinute } from '../../domain/time';
import { listEntries } from '../../domain/timedEntry';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { useNote, useNoteCommands } from '../../stores/NoteContext';
import { GroupedCard } from '../../ui/Card';
import { ChoiceGroup, createChoices } from '../../ui/ChoiceGroup';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { RuledHeading } from '../../ui/Field';
import { useSheets } from '../../ui/SheetHost';
import { HistoryEntryEditor } from '../entries/HistoryEntryEditor';
import { HistoryEntryRow } from '../entries/HistoryEntryRow';
import { PendingEntryNotices } from '../entries/PendingEntryNotices';
import { NoteTextField } from '../fields/AutosavedTextField';
import { TimeField } from '../fields/TimeField';
import { useNoteField } from '../fields/useNoteField';
import { useNoteTimeFormat, usePatientHeader } from '../useNoteFormat';

const { evacuation } = strings;
const OUTCOME_CHOICES = createChoices(OUTCOMES, evacuation.outcomes);
const CLEAR_EDIT: AutosavedEdit = { type: 'setFields', patch: { outcome: null, outcomeAt: null } };

function EarlierOutcomeList(): ReactElement {
  const entries = useNote(useShallow((note) => listEntries(note, 'earlierOutcome')));
  return (
    <>
      <PendingEntryNotices Editor={HistoryEntryEditor} kinds={['earlierOutcome']} />
      {entries.length > 0 && (
        <GroupedCard>
          {entries.map((entry) => (
            <HistoryEntryRow key={entry.id} entry={entry} />
          ))}
        </GroupedCard>
      )}
    </>
  );
}

export function OutcomeFields(): ReactElement {
  const { clock } = useServices();
  const { openSheet } = useSheets();
  const { stageEdit, editNote } = useNoteCommands();
  const { formatRecentTime } = useNoteTimeFormat();
  const { label: patientTitle } = usePatientHeader();
  const outcome = useNote((note) => note.evacuation.outcome);
  const timeField = useNoteField('outcomeAt');

  /** Null if the outcome can change without the loss of a time other than the current minute. */
  function getTimedOutcome(): { previousOutcome: Outcome; previousInstant: number } | null {
    const instant = timeField.value;
    if (outcome === null || instant === null || isInSameMinute(instant, clock.getNow()))
      return null;
    return { previousOutcome: outcome, previousInstant: instant };
  }

  function selectOutcome(selectedOutcome: Outcome): void {
    const timedOutcome = getTimedOutcome();
    if (timedOutcome)
      return openSheet(<OutcomeTimeSheet outcome={selectedOutcome} {...timedOutcome} />);
    stageEdit({
      type: 'setFields',
      patch: { outcome: selectedOutcome, outcomeAt: clock.getNow() },
    });
  }

  function clearOutcome(): void {
    const timedOutcome = getTimedOutcome();
    if (!timedOutcome) return stageEdit(CLEAR_EDIT);
    openSheet(
      <ConfirmationSheet
        label={patientTitle}
        title={evacuation.clearOutcomeTitle}
        body={evacuation.clearOutcomeBody(
          evacuation.outcomes[timedOutcome.previousOutcome],
          formatRecentTime(timedOutcome.previousInstant),
        )}
        confirmLabel={evacuation.clearOutcome}
        failureMessage={strings.common.saveFailed}
        onConfirm={() => editNote(CLEAR_EDIT)}
      />,
    );
  }

  return (
    <>
      <View className="gap-3">
        <RuledHeading>{strings.fields.outcome}</RuledHeading>
        <ChoiceGroup
          label={strings.fields.outcome}
          choices={OUTCOME_CHOICES}
          selectedValue={outcome}
          maxColumnCount={2}
          minColumnWidth={140}
          onSelect={selectOutcome}
          onClear={clearOutcome}
        />
      </View>
      {outcome !== null && (
        <TimeField
          isTimeOfCare
          label={strings.fields.outcomeAt}
          instant={timeField.value}
          onSet={timeField.setValue}
        />
      )}
      <NoteTextField name="outcomeParty" isSingleLine />
      <EarlierOutcomeList />
    </>
  );
}
