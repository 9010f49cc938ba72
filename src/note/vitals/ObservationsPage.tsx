import { memo, type ReactElement } from 'react';

import { TEXT_LIMITS } from '../../domain/limits';
import {
  OBSERVATION_NAMES,
  OBSERVATION_OPTIONS,
  type ObservationName,
  type ObservationValue,
  type VitalSet,
} from '../../domain/vitalSet';
import { getObservationLabel } from '../../formatting/formatSigns';
import { strings } from '../../i18n/en';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { Field } from '../../ui/Field';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

type RecordChangeHandler = (patch: Partial<VitalSet>) => void;

/** Chosen so that the longest label of each observation fits and the rows come out even. */
const COLUMN_LAYOUTS: Partial<
  Record<ObservationName, { maxColumnCount: number; minColumnWidth: number }>
> = {
  pulseStrength: { maxColumnCount: 2, minColumnWidth: 110 },
  pupils: { maxColumnCount: 2, minColumnWidth: 110 },
  skinTemperature: { maxColumnCount: 4, minColumnWidth: 70 },
};

interface ObservationFieldProps {
  name: ObservationName;
  value: ObservationValue<ObservationName> | null;
  onChange: RecordChangeHandler;
}

const ObservationField = memo(function ObservationField({
  name,
  value,
  onChange,
}: ObservationFieldProps): ReactElement {
  const label = strings.observations.names[name];
  const choices = OBSERVATION_OPTIONS[name].map((option) => ({
    value: option,
    label: getObservationLabel(option),
  }));
  return (
    <Field label={label}>
      <ChoiceGroup
        label={label}
        choices={choices}
        selectedValue={value}
        maxColumnCount={Math.min(3, choices.length)}
        {...COLUMN_LAYOUTS[name]}
        onSelect={(option) => onChange({ [name]: option })}
        onClear={() => onChange({ [name]: null })}
      />
    </Field>
  );
});

interface SetTextFieldProps {
  name: 'skin' | 'note';
  value: string;
  onChange: RecordChangeHandler;
}

const SetTextField = memo(function SetTextField({
  name,
  value,
  onChange,
}: SetTextFieldProps): ReactElement {
  return (
    <TextField
      label={strings.fields[name]}
      value={value}
      maxLength={TEXT_LIMITS[name]}
      isSingleLine={name === 'skin'}
      onChangeText={(text) => onChange({ [name]: text })}
    />
  );
});

export function ObservationsPage({
  record,
  onChange,
}: {
  record: VitalSet;
  onChange: RecordChangeHandler;
}): ReactElement {
  const renderField = (name: ObservationName): ReactElement => (
    <ObservationField key={name} name={name} value={record[name]} onChange={onChange} />
  );
  const isSkinObservation = (name: ObservationName): boolean => name.startsWith('skin');

  return (
    <ScrollContent>
      <SetTextField name="note" value={record.note} onChange={onChange} />
      <Text color="textSecondary">{strings.vitals.observationsHint}</Text>
      {OBSERVATION_NAMES.filter(isSkinObservation).map(renderField)}
      <SetTextField name="skin" value={record.skin} onChange={onChange} />

      {OBSERVATION_NAMES.filter((name) => !isSkinObservation(name)).map(renderField)}
    </ScrollContent>
  );
}
