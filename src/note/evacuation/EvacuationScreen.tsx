import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { OutcomeFields } from './OutcomeFields';
import { getCurrentMode, getCurrentUrgency, type CurrentValue } from '../../domain/currentState';
import { EVACUATION_MODES, URGENCIES } from '../../domain/fields';
import type { Note } from '../../domain/note';
import { listEntries } from '../../domain/timedEntry';
import { strings } from '../../i18n/en';
import { useNote } from '../../stores/NoteContext';
import { GroupedCard } from '../../ui/Card';
import { createChoices } from '../../ui/ChoiceGroup';
import { RuledHeading } from '../../ui/Field';
import { HistoryEntryEditor } from '../entries/HistoryEntryEditor';
import { HistoryEntryRow } from '../entries/HistoryEntryRow';
import { PendingEntryNotices } from '../entries/PendingEntryNotices';
import { NoteTextField } from '../fields/AutosavedTextField';
import { ChoiceField } from '../fields/ChoiceField';
import { FormContent } from '../fields/FormContent';
import { useNoteField } from '../fields/useNoteField';
import { NextSectionButton, NoteScreen } from '../NoteScreen';
import { useNoteTimeFormat } from '../useNoteFormat';

const URGENCY_CHOICES = createChoices(URGENCIES, strings.evacuation.urgencies);
const MODE_CHOICES = createChoices(EVACUATION_MODES, strings.evacuation.modes).map((choice) => ({
  ...choice,
  isMuted: choice.value === 'Undecided',
}));

/** "Since 14:05", or undefined for a blank value or one without a recorded time. */
function useSinceText(getCurrent: (note: Note) => CurrentValue<unknown>): string | undefined {
  const { value, since } = useNote(useShallow(getCurrent));
  const { formatRecentTime } = useNoteTimeFormat();
  if (value === null || since === null) return undefined;
  return strings.time.since(formatRecentTime(since));
}

function UrgencyField(): ReactElement {
  const field = useNoteField('urgency');
  return (
    <ChoiceField
      isRequired
      label={strings.fields.urgency}
      accessory={useSinceText(getCurrentUrgency)}
      choices={URGENCY_CHOICES}
      selectedValue={field.value}
      maxColumnCount={2}
      minColumnWidth={120}
      onSelect={field.setValue}
      onClear={() => field.setValue(null)}
    />
  );
}

function ModeField(): ReactElement {
  const field = useNoteField('mode');
  return (
    <ChoiceField
      label={strings.fields.mode}
      accessory={useSinceText(getCurrentMode)}
      choices={MODE_CHOICES}
      selectedValue={field.value}
      maxColumnCount={3}
      minColumnWidth={108}
      onSelect={field.setValue}
    />
  );
}

function ChangeList(): ReactElement | null {
  const changes = useNote(useShallow((note) => listEntries(note, 'urgencyChange', 'modeChange')));
  if (changes.length === 0) return null;
  return (
    <View className="gap-3">
      <RuledHeading>{strings.evacuation.changes}</RuledHeading>
      <GroupedCard>
        {changes.map((entry) => (
          <HistoryEntryRow key={entry.id} entry={entry} />
        ))}
      </GroupedCard>
    </View>
  );
}

export function EvacuationScreen(): ReactElement {
  return (
    <NoteScreen
      title={strings.sections.evacuation}
      footer={<NextSectionButton section="evacuation" />}
    >
      <FormContent>
        <PendingEntryNotices Editor={HistoryEntryEditor} kinds={['urgencyChange', 'modeChange']} />
        <UrgencyField />
        <ModeField />
        <NoteTextField name="reasons" />
        <NoteTextField name="conditions" />
        <NoteTextField name="destination" isSingleLine />
        <OutcomeFields />
        <ChangeList />
      </FormContent>
    </NoteScreen>
  );
}
