import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Text } from './Text';
import { useColors } from './theme';
import { TouchBarrier } from './TouchBarrier';
import { useAnnouncement } from './useAnnouncement';
import { strings } from '../i18n/en';

/** An indicator shown sooner than this would only flash. */
export const BUSY_DELAY_MS = 250;

/** Absorbs every touch while it is mounted, and shows an indicator after BUSY_DELAY_MS. */
export function BusyOverlay(): ReactElement {
  const label = strings.common.busy;
  const colors = useColors();
  const [isIndicatorVisible, setIsIndicatorVisible] = useState(false);
  useAnnouncement(isIndicatorVisible ? label : null);

  useEffect(() => {
    const timer = setTimeout(() => setIsIndicatorVisible(true), BUSY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <TouchBarrier testID="busy-overlay">
      {isIndicatorVisible && (
        <View
          accessible
          role="progressbar"
          aria-label={label}
          className="flex-row items-center gap-3 rounded-card bg-primary px-5 py-4"
        >
          <ActivityIndicator aria-hidden color={colors.onPrimary} />
          <Text variant="label" color="onPrimary">
            {label}
          </Text>
        </View>
      )}
    </TouchBarrier>
  );
}
