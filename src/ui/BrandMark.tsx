import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from './theme';
import mark from '../../assets/images/mark.json';

export function BrandMark({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${mark.boxSize} ${mark.boxSize}`}>
        <Rect
          width={mark.boxSize}
          height={mark.boxSize}
          rx={mark.boxSize / 4}
          fill={colors.markBackground}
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
