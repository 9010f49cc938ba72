import type { ReactElement } from 'react';

import { ChangeableField } from './ChangeableField';
import { CurrentValuesCard } from './CurrentValuesCard';
import { QuantityField } from './QuantityField';
import { SEXES } from '../../domain/fields';
import { AGE_UNITS, WEIGHT_UNITS } from '../../domain/quantity';
import { strings } from '../../i18n/en';
import { returnToOverview } from '../../shell/navigation';
import { useNote, useNoteId } from '../../stores/NoteContext';
import { Button } from '../../ui/Button';
import { createChoices } from '../../ui/ChoiceGroup';
import { RuledHeading } from '../../ui/Field';
import { Grid } from '../../ui/Grid';
import { Text } from '../../ui/Text';
import { NoteTextField } from '../fields/AutosavedTextField';
import { ChoiceField } from '../fields/ChoiceField';
import { FormContent } from '../fields/FormContent';
import { TimeField } from '../fields/TimeField';
import { useNoteField } from '../fields/useNoteField';
import { NoteScreen } from '../NoteScreen';

const SEX_CHOICES = createChoices(SEXES, strings.patient.sexes);

function AgeAndWeightFields(): ReactElement {
  return (
    <Grid maxColumnCount={2} minColumnWidth={160}>
      <QuantityField
        label={strings.fields.age}
        units={AGE_UNITS}
        defaultUnit="years"
        field={useNoteField('age')}
      />
      {/* Weight has no default unit: a number read in the wrong one is off by a factor of 2.2. */}
      <QuantityField
        label={strings.fields.weight}
        units={WEIGHT_UNITS}
        defaultUnit={null}
        field={useNoteField('weight')}
      />
    </Grid>
  );
}

function SexField(): ReactElement {
  const field = useNoteField('sex');
  return (
    <ChoiceField
      label={strings.fields.sex}
      choices={SEX_CHOICES}
      selectedValue={field.value}
      minColumnWidth={92}
      onSelect={field.setValue}
      onClear={() => field.setValue(null)}
    />
  );
}

function IncidentTimeField(): ReactElement {
  const field = useNoteField('incidentAt');
  const isEntered = useNote((note) => note.isIncidentTimeEntered);
  return (
    <TimeField label={strings.fields.incidentAt} instant={field.value} onSet={field.setValue}>
      {!isEntered && <Text color="textSecondary">{strings.details.defaultIncidentTime}</Text>}
    </TimeField>
  );
}

export function DetailsScreen(): ReactElement {
  const noteId = useNoteId();
  return (
    <NoteScreen
      title={strings.details.title}
      footer={
        <Button
          label={strings.common.done}
          variant="primary"
          onPress={() => returnToOverview(noteId)}
        />
      }
    >
      <FormContent>
        <CurrentValuesCard />
        <NoteTextField name="patientLabel" isSingleLine />
        <AgeAndWeightFields />
        <SexField />
        <NoteTextField name="emergencyContact" isSingleLine />
        <RuledHeading>{strings.details.incidentGroup}</RuledHeading>
        <IncidentTimeField />
        <ChangeableField name="locationText" />
        <RuledHeading>{strings.details.careGroup}</RuledHeading>
        <ChangeableField name="providerName" />
      </FormContent>
    </NoteScreen>
  );
}
