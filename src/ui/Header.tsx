import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useLayout } from './useLayout';

// The header is pinned, so its small lines scale less than body text and leave room for content.
const MAX_LABEL_SCALE = 1.4;

export interface HeaderProps {
  title: string;
  /** The accent line above the title. */
  label?: string;
  /** A line under the header. */
  caption?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  isLarge?: boolean;
}

export function Header({
  title,
  label,
  caption,
  leading,
  trailing,
  isLarge,
}: HeaderProps): ReactElement {
  const { isNarrow } = useLayout();
  const isLong = title.length > (isNarrow ? 13 : 16);
  const standardVariant = isLong ? 'heading' : 'title';
  return (
    <View className="gap-1 px-4 pb-2 pt-1">
      <View className="min-h-button flex-row items-center gap-3">
        {leading}
        <View className="flex-1">
          {label !== undefined && (
            <Text
              variant="label"
              color="accent"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {label}
            </Text>
          )}
          <Text
            role="heading"
            variant={isLarge ? 'display' : standardVariant}
            numberOfLines={3}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        </View>
        {trailing}
      </View>
      {caption ? (
        <Text color="textSecondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
