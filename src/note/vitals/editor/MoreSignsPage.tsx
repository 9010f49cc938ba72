import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CellGrid } from './CellGrid';
import { useEditorDispatch, useEditorState } from './EditorContext';
import { NEURO_CELLS, type SignGroupName } from './editorState';
import { ObservationField } from './ObservationField';
import { useLastValue } from './useLastValue';
import { TEXT_LIMITS } from '../../../domain/limits';
import { OBSERVATION_NAMES, type ObservationName } from '../../../domain/vitalSet';
import { formatLabeledSign, formatSignValue } from '../../../formatting/formatSigns';
import { getScreenNotation } from '../../../formatting/vitalsNotation';
import { strings } from '../../../i18n/en';
import { createChoices } from '../../../ui/ChoiceGroup';
import { ScrollContent } from '../../../ui/ScrollContent';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';

const GROUP_CHOICES = createChoices<SignGroupName>(
  ['neuro', 'skin', 'pulse', 'breath'],
  strings.vitals.signGroups,
);

const OBSERVATION_GROUPS: Record<ObservationName, SignGroupName> = {
  orientation: 'neuro',
  pupils: 'neuro',
  skinColor: 'skin',
  skinTemperature: 'skin',
  skinMoisture: 'skin',
  pulseStrength: 'pulse',
  pulseRhythm: 'pulse',
  radialPulse: 'pulse',
  breathingEffort: 'breath',
  breathingDepth: 'breath',
  breathingRhythm: 'breath',
};

export function SignGroupTabs(): ReactElement {
  const dispatch = useEditorDispatch();
  return (
    <SegmentedControl
      kind="tab"
      label={strings.vitals.moreSigns}
      choices={GROUP_CHOICES}
      selectedValue={useEditorState((state) => state.signGroup)}
      onSelect={(signGroup) => dispatch({ type: 'selectSignGroup', signGroup })}
    />
  );
}

function NeuroCells(): ReactElement {
  const notation = getScreenNotation(useEditorState((state) => state.entry.tempUnit));
  const lastValues = useLastValue(
    NEURO_CELLS.map((name) => (vitalSet) => {
      const valueText = formatSignValue(name, vitalSet, notation);
      return valueText && formatLabeledSign(name, valueText, notation);
    }),
  );
  return (
    <View className="gap-1">
      <CellGrid names={NEURO_CELLS} />
      {lastValues && <Text color="textSecondary">{lastValues}</Text>}
    </View>
  );
}

function SetTextField({ name, label }: { name: 'skin' | 'note'; label: string }): ReactElement {
  const dispatch = useEditorDispatch();
  return (
    <TextField
      isCompact
      isSingleLine={name === 'skin'}
      label={label}
      value={useEditorState((state) => state.entry.record[name])}
      maxLength={TEXT_LIMITS[name]}
      onChangeText={(text) => dispatch({ type: 'updateRecord', patch: { [name]: text } })}
    />
  );
}

export function MoreSignsPage(): ReactElement {
  const signGroup = useEditorState((state) => state.signGroup);
  return (
    // The key resets the scroll offset for each group.
    <ScrollContent key={signGroup}>
      {OBSERVATION_NAMES.filter((name) => OBSERVATION_GROUPS[name] === signGroup).map((name) => (
        <ObservationField key={name} name={name} />
      ))}
      {signGroup === 'neuro' && <NeuroCells />}
      {signGroup === 'skin' && <SetTextField name="skin" label={strings.vitals.skinDescription} />}
      <SetTextField name="note" label={strings.fields.note} />
    </ScrollContent>
  );
}
