import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { Text } from './Text';
import TYPOGRAPHY from './typography.json';
import { useLayout } from './useLayout';

// The header is pinned, so it scales less than body text and leaves room for content.
const MAX_SCALE = 1.3;
/** Above the height of one line at MAX_SCALE, and below the height of two lines at any scale. */
const WRAPPED_TITLE_HEIGHT = TYPOGRAPHY.title.lineHeight * 1.5;

export interface HeaderProps {
  title: string;
  /** The accent line above the title. */
  label?: string;
  /** A line under the title row. */
  caption?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control pinned under the title row, such as a SegmentedControl. */
  tabs?: ReactNode;
  isLarge?: boolean;
}

/** Takes the smaller variant once `title` is measured on several lines. It is never truncated. */
function FittedTitle({ title }: { title: string }): ReactElement {
  const [wrappedTitle, setWrappedTitle] = useState<string | null>(null);
  const isSmall = useLayout().isNarrow || wrappedTitle === title;

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height > WRAPPED_TITLE_HEIGHT) setWrappedTitle(title);
  }

  return (
    <Text
      role="heading"
      variant={isSmall ? 'heading' : 'title'}
      maxFontSizeMultiplier={MAX_SCALE}
      onLayout={handleLayout}
    >
      {title}
    </Text>
  );
}

export function Header({
  title,
  label,
  caption,
  leading,
  trailing,
  tabs,
  isLarge,
}: HeaderProps): ReactElement {
  return (
    <View className="gap-2.5 px-4 pb-3.5 pt-1">
      <View className="min-h-button flex-row items-center gap-3">
        {leading}
        <View className="flex-1">
          {label !== undefined && (
            <Text variant="label" color="accent" maxFontSizeMultiplier={MAX_SCALE}>
              {label}
            </Text>
          )}
          {isLarge ? (
            <Text role="heading" variant="display">
              {title}
            </Text>
          ) : (
            <FittedTitle title={title} />
          )}
        </View>
        {trailing}
      </View>
      {caption ? (
        <Text color="textSecondary" maxFontSizeMultiplier={MAX_SCALE}>
          {caption}
        </Text>
      ) : null}
      {tabs}
    </View>
  );
}
