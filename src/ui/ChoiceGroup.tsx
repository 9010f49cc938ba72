import type { ReactElement } from 'react';

import { ChoiceOption, type Choice } from './ChoiceOption';
import { Grid } from './Grid';
import { useChoicePress } from './useChoicePress';

export type { Choice };

const DEFAULT_MIN_COLUMN_WIDTH = 104;

export interface ChoiceGroupProps<Value> {
  label: string;
  choices: Choice<Value>[];
  maxColumnCount?: number;
  /** The width that the longest word of a label needs, with its padding. */
  minColumnWidth?: number;
  inset?: number;
  selectedValue: Value | null;
  onSelect(value: Value): void;
  /** If set, pressing the selected choice calls it. */
  onClear?(): void;
  kind?: 'radio' | 'tab';
}

export function createChoices<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Choice<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

/** A grid of filled options, of which one at most is selected. */
export function ChoiceGroup<Value>({
  label,
  choices,
  selectedValue,
  onSelect,
  onClear,
  kind = 'radio',
  maxColumnCount,
  minColumnWidth = DEFAULT_MIN_COLUMN_WIDTH,
  inset,
}: ChoiceGroupProps<Value>): ReactElement {
  const handlePress = useChoicePress((value: Value) =>
    value === selectedValue && onClear ? onClear() : onSelect(value),
  );
  return (
    <Grid
      isLastRowStretched
      role={kind === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      maxColumnCount={maxColumnCount ?? choices.length}
      minColumnWidth={minColumnWidth}
      inset={inset}
    >
      {choices.map((choice) => (
        <ChoiceOption
          key={choice.label}
          choice={choice}
          groupLabel={label}
          role={kind}
          shape="filled"
          isSelected={choice.value === selectedValue}
          onPress={handlePress}
        />
      ))}
    </Grid>
  );
}
