import type { ReactElement } from 'react';

import { EVACUATION_MODES, URGENCIES } from '../../domain/fields';
import { strings } from '../../i18n/en';
import { createChoices } from '../../ui/ChoiceGroup';
import { RuledHeading } from '../../ui/Field';
import { ScrollContent } from '../../ui/ScrollContent';
import { ChoiceField } from '../fields/ChoiceField';
import { NoteTextField } from '../fields/AutosavedTextField';
import { OptionalTimeField } from '../fields/TimeField';
import { useNoteField } from '../fields/useNoteField';
import { NextSectionButton, NoteScreen } from '../NoteScreen';

const URGENCY_CHOICES = createChoices(URGENCIES, strings.evacuation.urgencies);
const MODE_CHOICES = createChoices(EVACUATION_MODES, strings.evacuation.modes).map((choice) => ({
  ...choice,
  isMuted: choice.value === 'Undecided',
}));

function UrgencyField(): ReactElement {
  const field = useNoteField('urgency');
  return (
    <ChoiceField
      isRequired
      label={strings.fields.urgency}
      choices={URGENCY_CHOICES}
      selectedValue={field.value}
      onSelect={field.setValue}
      maxColumnCount={2}
      minColumnWidth={120}
      onClear={() => field.setValue(null)}
    />
  );
}

function ModeField(): ReactElement {
  const field = useNoteField('mode');
  return (
    <ChoiceField
      label={strings.fields.mode}
      choices={MODE_CHOICES}
      selectedValue={field.value}
      onSelect={field.setValue}
      maxColumnCount={3}
      minColumnWidth={108}
    />
  );
}

function HandoverTimeField(): ReactElement {
  return <OptionalTimeField label={strings.fields.outcomeAt} field={useNoteField('outcomeAt')} />;
}

export function EvacuationScreen(): ReactElement {
  return (
    <NoteScreen
      title={strings.sections.evacuation}
      footer={<NextSectionButton section="evacuation" />}
    >
      <ScrollContent>
        <UrgencyField />
        <ModeField />
        <NoteTextField name="reasons" />
        <NoteTextField name="conditions" />
        <NoteTextField name="destination" isSingleLine />
        <RuledHeading>{strings.fields.outcome}</RuledHeading>
        <NoteTextField name="outcomeParty" isSingleLine />
        <HandoverTimeField />
      </ScrollContent>
    </NoteScreen>
  );
}
