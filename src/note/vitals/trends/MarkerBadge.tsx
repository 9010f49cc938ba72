import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_LABEL_SCALE } from './labelLayout';
import { strings } from '../../../i18n/en';
import { Text } from '../../../ui/Text';

interface MarkerBadgeProps {
  markerNumber: number;
  size: number;
}

export function MarkerBadge({ markerNumber, size }: MarkerBadgeProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={strings.vitals.marker(markerNumber)}
      className="items-center justify-center rounded-full bg-primary"
      style={{ width: size, height: size }}
    >
      <Text variant="label" color="onPrimary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {markerNumber}
      </Text>
    </View>
  );
}
