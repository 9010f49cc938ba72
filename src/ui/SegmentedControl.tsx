import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChoiceGroupProps } from './ChoiceGroup';
import { ChoiceOption } from './ChoiceOption';
import { useChoicePress } from './useChoicePress';

interface SegmentedControlProps<Value> extends Omit<
  ChoiceGroupProps<Value>,
  'maxColumnCount' | 'minColumnWidth' | 'inset'
> {
  /** Shows each choice's icon without its label. In a row, the track is 56 pt wide per choice. */
  isIconOnly?: boolean;
}

/** A pill track of short options. Options that do not fit in its width wrap to another row. */
export function SegmentedControl<Value>({
  label,
  choices,
  selectedValue,
  onSelect,
  onClear,
  kind = 'radio',
  isIconOnly,
}: SegmentedControlProps<Value>): ReactElement {
  const handlePress = useChoicePress((value: Value) =>
    value === selectedValue && onClear ? onClear() : onSelect(value),
  );
  return (
    <View
      role={kind === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap rounded-[29px] border border-outline bg-surfaceRaised"
    >
      {choices.map((choice) => (
        <ChoiceOption
          key={choice.label}
          choice={choice}
          groupLabel={label}
          role={kind}
          shape={isIconOnly ? 'iconSegment' : 'segment'}
          isSelected={choice.value === selectedValue}
          onPress={handlePress}
        />
      ))}
    </View>
  );
}
