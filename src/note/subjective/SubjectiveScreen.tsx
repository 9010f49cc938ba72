import type { ReactElement } from 'react';

import { MechanismField } from './MechanismField';
import { PAIN_SCORES } from '../../domain/fields';
import { hasContent } from '../../domain/text';
import { strings } from '../../i18n/en';
import { Button } from '../../ui/Button';
import { RuledHeading } from '../../ui/Field';
import { ButtonPair } from '../../ui/Grid';
import { NoteTextField } from '../fields/AutosavedTextField';
import { ChoiceField } from '../fields/ChoiceField';
import { FormContent } from '../fields/FormContent';
import { OptionalTimeField } from '../fields/TimeField';
import { useNoteField } from '../fields/useNoteField';
import { NextSectionButton, NoteScreen } from '../NoteScreen';

const PAIN_CHOICES = PAIN_SCORES.map((score) => ({ value: score, label: String(score) }));

function OnsetField(): ReactElement {
  return <OptionalTimeField label={strings.fields.onsetAt} field={useNoteField('onsetAt')} />;
}

function PainField(): ReactElement {
  const field = useNoteField('painScore');
  return (
    <ChoiceField
      label={strings.fields.painScore}
      choices={PAIN_CHOICES}
      selectedValue={field.value}
      onSelect={field.setValue}
      maxColumnCount={4}
      minColumnWidth={36}
      onClear={() => field.setValue(null)}
    />
  );
}

/** A history field that offers the two common answers while it is empty. */
function HistoryField({ name }: { name: 'allergies' | 'medications' | 'history' }): ReactElement {
  const field = useNoteField(name);
  const label = strings.fields[name];
  return (
    <NoteTextField name={name}>
      {!hasContent(field.value) && (
        <ButtonPair>
          {strings.subjective.quickAnswers.map((answer) => (
            <Button
              key={answer}
              label={answer}
              accessibilityHint={label}
              onPress={() => field.setValue(answer)}
            />
          ))}
        </ButtonPair>
      )}
    </NoteTextField>
  );
}

export function SubjectiveScreen(): ReactElement {
  return (
    <NoteScreen
      title={strings.sections.subjective}
      footer={<NextSectionButton section="subjective" />}
    >
      <FormContent>
        <NoteTextField name="chiefComplaint" isRequired />
        <MechanismField />
        <NoteTextField name="positionFound" />
        <OnsetField />
        <PainField />
        <RuledHeading>{strings.subjective.sampleHistory}</RuledHeading>
        <NoteTextField name="symptoms" />
        <HistoryField name="allergies" />
        <HistoryField name="medications" />
        <HistoryField name="history" />
        <NoteTextField name="lastIntake" />
        <NoteTextField name="events" />
        <NoteTextField name="notes" />
      </FormContent>
    </NoteScreen>
  );
}
