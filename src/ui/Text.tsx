import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useColors, type ColorName } from './theme';
import TYPOGRAPHY from './typography.json';
import { MAX_TEXT_SCALE, useLayout } from './useLayout';

// The larger variants stop scaling at about the size of body text at MAX_TEXT_SCALE.
const VARIANTS = {
  countdown: { fontFamily: 'Manrope-ExtraBold', maxScale: 1 },
  display: { fontFamily: 'Manrope-ExtraBold', maxScale: 1.15 },
  title: { fontFamily: 'Manrope-ExtraBold', maxScale: 1.3 },
  value: { fontFamily: 'Manrope-ExtraBold', maxScale: 1.6 },
  heading: { fontFamily: 'Manrope-ExtraBold', maxScale: 1.7 },
  handoff: { fontFamily: 'Manrope-Bold', maxScale: 1.8 },
  input: { fontFamily: 'Manrope-Medium', maxScale: MAX_TEXT_SCALE },
  label: { fontFamily: 'Manrope-Bold', maxScale: MAX_TEXT_SCALE },
  body: { fontFamily: 'Manrope-Medium', maxScale: MAX_TEXT_SCALE },
};

export type TextColor = ColorName;
export type TextVariant = keyof typeof VARIANTS;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  style?: TextStyle;
}

/**
 * Applies the system text scale itself, to the font size and the line height together. Android
 * scales each of them non-linearly and caps only the font size, which clips large text.
 */
export function Text({
  variant = 'body',
  color = 'text',
  style,
  maxFontSizeMultiplier,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const { fontFamily, maxScale } = VARIANTS[variant];
  const metrics = TYPOGRAPHY[variant];
  const scale = Math.min(useLayout().textScale, maxFontSizeMultiplier ?? maxScale);
  return (
    <NativeText
      // NativeWind otherwise wraps every Text in a component that resolves classes.
      cssInterop={props.className !== undefined}
      allowFontScaling={false}
      // Not an array: NativeWind appends to one, and a memoized array would keep old classes.
      style={{
        ...metrics,
        fontFamily,
        fontSize: metrics.fontSize * scale,
        lineHeight: metrics.lineHeight * scale,
        color: colors[color],
        ...style,
      }}
      {...props}
    />
  );
}
