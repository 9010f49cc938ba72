import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { strings } from '../i18n/en';
import { EmptyState } from '../ui/EmptyState';
import { useColors } from '../ui/theme';

const { recovery } = strings;

/** Shown until the database is open. The splash screen hides it unless opening is slow. */
export function OpeningScreen(): ReactElement {
  const colors = useColors();
  return (
    <View className="flex-1 px-4">
      <EmptyState title={recovery.opening} body={recovery.openingBody}>
        <ActivityIndicator aria-label={recovery.opening} size="large" color={colors.accent} />
      </EmptyState>
    </View>
  );
}
