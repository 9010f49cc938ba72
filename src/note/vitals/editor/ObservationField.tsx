import type { ReactElement } from 'react';

import { useEditorDispatch, useEditorState } from './EditorContext';
import { useLastValue } from './useLastValue';
import {
  OBSERVATION_OPTIONS,
  type ObservationName,
  type ObservationValue,
} from '../../../domain/vitalSet';
import { getObservationLabel } from '../../../formatting/formatSigns';
import { strings } from '../../../i18n/en';
import { ChoiceGroup, type ChoiceGroupProps } from '../../../ui/ChoiceGroup';
import { Field } from '../../../ui/Field';
import { SegmentedControl } from '../../../ui/SegmentedControl';

type Option = ObservationValue<ObservationName>;

/** The observations whose options do not fit in one track. */
const GRID_LAYOUTS: Partial<
  Record<ObservationName, { maxColumnCount: number; minColumnWidth: number }>
> = {
  pupils: { maxColumnCount: 2, minColumnWidth: 110 },
  pulseStrength: { maxColumnCount: 2, minColumnWidth: 110 },
  skinColor: { maxColumnCount: 3, minColumnWidth: 92 },
};

export function ObservationField({ name }: { name: ObservationName }): ReactElement {
  const dispatch = useEditorDispatch();
  const selectedValue = useEditorState((state) => state.entry.record[name]);
  const lastValue = useLastValue([
    (vitalSet) => (vitalSet[name] === null ? null : getObservationLabel(vitalSet[name])),
  ]);
  const label = strings.observations.names[name];
  const gridLayout = GRID_LAYOUTS[name];
  const controlProps: ChoiceGroupProps<Option> = {
    label,
    selectedValue,
    choices: OBSERVATION_OPTIONS[name].map((option) => ({
      value: option,
      label: typeof option === 'number' ? String(option) : getObservationLabel(option),
      accessibleName: getObservationLabel(option),
    })),
    onSelect: (option) => dispatch({ type: 'updateRecord', patch: { [name]: option } }),
    onClear: () => dispatch({ type: 'updateRecord', patch: { [name]: null } }),
  };
  return (
    <Field label={label} accessory={lastValue}>
      {gridLayout ? (
        <ChoiceGroup {...controlProps} {...gridLayout} />
      ) : (
        <SegmentedControl {...controlProps} />
      )}
    </Field>
  );
}
