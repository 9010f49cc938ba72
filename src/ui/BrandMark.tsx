import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from './theme';
import mark from '../../assets/images/mark.json';

interface BrandMarkProps {
  size: number;
  /** On a deep card, the mark has no tile of its own. */
  isOnDeep?: boolean;
}

export function BrandMark({ size, isOnDeep }: BrandMarkProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${mark.boxSize} ${mark.boxSize}`}>
        <Rect
          width={mark.boxSize}
          height={mark.boxSize}
          rx={mark.boxSize / 4}
          fill={isOnDeep ? 'none' : colors.markBackground}
        />
        <Path
          d={mark.path}
          fill="none"
          stroke={colors.markStroke}
          strokeWidth={mark.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
