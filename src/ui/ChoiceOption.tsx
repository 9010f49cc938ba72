import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  accessibleName?: string;
  icon?: LucideIcon;
  /** Shown without the accent when selected, for a choice that represents "no answer yet". */
  isMuted?: boolean;
}

const SHAPES = {
  filled: {
    className: 'grow rounded-control px-0.5 py-1',
    unselectedClass: 'border border-outline bg-surfaceRaised',
  },
  segment: {
    className: 'max-w-full grow rounded-[28px] px-1.5 py-1',
    unselectedClass: 'border border-transparent',
  },
  iconSegment: { className: 'grow rounded-[28px]', unselectedClass: 'border border-transparent' },
};

const SELECTED_CLASS = 'border border-accent bg-accent';
const SELECTED_MUTED_CLASS = 'border-2 border-text bg-surface';

interface ChoiceOptionProps<Value> {
  choice: Choice<Value>;
  groupLabel: string;
  role: 'radio' | 'tab';
  shape: keyof typeof SHAPES;
  isSelected: boolean;
  onPress(value: Value): void;
}

/** One option of a ChoiceGroup or a SegmentedControl. */
export function ChoiceOption<Value>({
  choice,
  groupLabel,
  role,
  shape,
  isSelected,
  onPress,
}: ChoiceOptionProps<Value>): ReactElement {
  const { className, unselectedClass } = SHAPES[shape];
  const selectedClass = choice.isMuted ? SELECTED_MUTED_CLASS : SELECTED_CLASS;
  const color = isSelected && !choice.isMuted ? 'onAccent' : 'text';
  const isIconOnly = shape === 'iconSegment';
  return (
    <Touchable
      role={role}
      aria-label={choice.accessibleName ?? choice.label}
      accessibilityHint={groupLabel}
      {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
      className={`flex-row items-center justify-center gap-1.5 ${className} ${isSelected ? selectedClass : unselectedClass}`}
      onPress={() => onPress(choice.value)}
    >
      {choice.icon && <Icon icon={choice.icon} color={color} size={isIconOnly ? 26 : 22} />}
      {!isIconOnly && (
        <Text variant="label" color={color} className="shrink text-center">
          {choice.label}
        </Text>
      )}
    </Touchable>
  );
}
