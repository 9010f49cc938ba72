import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Caret } from './KeypadLayout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

/** The longest valid value, such as "104.2". A longer `text` takes a smaller size to fit. */
const MAX_FULL_SIZE_LENGTH = 5;

interface KeypadCellProps {
  label: string;
  /** Empty for a blank value. */
  text: string;
  /** The keypad is editing this cell. */
  isActive?: boolean;
  /** The next digit replaces `text`, which is highlighted. */
  isTextSelected?: boolean;
  isInvalid?: boolean;
  onPress(): void;
}

/** A label over a number, named "HR, 104". It fills a Grid cell with a `minColumnWidth` of 96. */
export function KeypadCell({
  label,
  text,
  isActive = false,
  isTextSelected,
  isInvalid,
  onPress,
}: KeypadCellProps): ReactElement {
  const { isNarrow, isLargeText } = useLayout();
  // At a large text size, the grid has fewer and wider columns.
  const isCompact = isNarrow && !isLargeText;
  const isHighlighted = isTextSelected && text !== '';
  const emphasisClass = isInvalid
    ? 'border-danger bg-dangerSubtle'
    : 'border-accent bg-accentSubtle';
  // The padding offsets the difference in border width, so that the text does not shift.
  const borderClass =
    isActive || isInvalid ? `border-2 ${emphasisClass}` : 'border border-outline p-px';
  const fullSizeVariant = isCompact ? 'value' : 'title';
  return (
    <Touchable
      aria-label={text === '' ? label : `${label}, ${text}`}
      accessibilityState={{ selected: isActive }}
      haptic="key"
      className={`grow rounded-control ${borderClass}`}
      onPress={onPress}
    >
      <View className={isCompact ? 'px-0.5 py-0.5' : 'px-1.5 py-1.5'}>
        <Text color="textSecondary" className={isCompact ? 'pl-0.5' : 'pl-1'}>
          {label}
        </Text>
        <View className="min-h-9 flex-row items-center">
          <View
            className={`shrink rounded-lg ${isCompact ? 'px-0.5' : 'px-1'} ${isHighlighted ? 'bg-accent' : ''}`}
          >
            <Text
              variant={text.length > MAX_FULL_SIZE_LENGTH ? 'label' : fullSizeVariant}
              color={isHighlighted ? 'onAccent' : 'text'}
            >
              {text}
            </Text>
          </View>
          {isActive && !isHighlighted && <Caret />}
        </View>
      </View>
    </Touchable>
  );
}
