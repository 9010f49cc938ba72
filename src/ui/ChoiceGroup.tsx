import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Grid } from './Grid';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const APPEARANCES = {
  unselected: { className: 'border border-outline', color: 'text' },
  selected: { className: 'border border-accent bg-accent', color: 'onAccent' },
  selectedMuted: { className: 'border-2 border-text bg-surfaceRaised', color: 'text' },
} as const;

export interface Choice<Value> {
  value: Value;
  label: string;
  accessibleName?: string;
  icon?: LucideIcon;
  /** Shown without the accent when selected, for a choice that stands for "no answer yet". */
  isMuted?: boolean;
}

export interface ChoiceGroupProps<Value> {
  label: string;
  choices: Choice<Value>[];
  selectedValue: Value | null;
  onSelect(value: Value): void;
  /** If set, pressing the selected choice calls it. */
  onClear?(): void;
  kind?: 'radio' | 'tab';
  maxColumnCount?: number;
  minColumnWidth?: number;
  inset?: number;
}

export function createChoices<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Choice<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

export function ChoiceGroup<Value>({
  label,
  choices,
  selectedValue,
  onSelect,
  onClear,
  kind = 'radio',
  maxColumnCount = choices.length,
  minColumnWidth = 96,
  inset,
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <Grid
      role={kind === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      maxColumnCount={maxColumnCount}
      minColumnWidth={minColumnWidth}
      inset={inset}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === selectedValue;
        const selectedAppearance = choice.isMuted
          ? APPEARANCES.selectedMuted
          : APPEARANCES.selected;
        const { className, color } = isSelected ? selectedAppearance : APPEARANCES.unselected;
        return (
          <Touchable
            key={choice.label}
            role={kind}
            aria-label={choice.accessibleName ?? choice.label}
            accessibilityHint={label}
            {...(kind === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            haptic="key"
            className={`grow flex-row items-center justify-center gap-1.5 rounded-control ${className}`}
            onPress={() => (isSelected && onClear ? onClear() : onSelect(choice.value))}
          >
            {choice.icon && <Icon icon={choice.icon} color={color} />}
            <Text variant="label" color={color} className="shrink text-center">
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </Grid>
  );
}
