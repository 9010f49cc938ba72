import type { ReactElement } from 'react';
import {
  PixelRatio,
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import TYPOGRAPHY from './typography.json';

/** Body text follows the system scale to 200%. Larger styles stop at about the size that gives. */
export const MAX_TEXT_SCALE = 2;

const VARIANTS = {
  countdown: { fontClass: 'font-heavy', maxScale: 1 },
  display: { fontClass: 'font-heavy', maxScale: 1.15 },
  title: { fontClass: 'font-heavy', maxScale: 1.3 },
  value: { fontClass: 'font-heavy', maxScale: 1.6 },
  heading: { fontClass: 'font-heavy', maxScale: 1.7 },
  handoff: { fontClass: 'font-strong', maxScale: 1.8 },
  input: { fontClass: 'font-regular', maxScale: MAX_TEXT_SCALE },
  label: { fontClass: 'font-strong', maxScale: MAX_TEXT_SCALE },
  body: { fontClass: 'font-regular', maxScale: MAX_TEXT_SCALE },
};

const COLOR_CLASSES = {
  text: 'text-text',
  textSecondary: 'text-textSecondary',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  onPrimary: 'text-onPrimary',
  danger: 'text-danger',
  onDanger: 'text-onDanger',
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  style?: TextStyle;
}

/** Android caps the font size at maxFontSizeMultiplier, but scales the line height without limit. */
function getLineHeightRatio(maxScale: number): number {
  return Platform.OS === 'android' ? Math.min(1, maxScale / PixelRatio.getFontScale()) : 1;
}

export function Text({
  variant = 'body',
  color = 'text',
  className = '',
  style,
  maxFontSizeMultiplier,
  ...props
}: TextProps): ReactElement {
  const maxScale = maxFontSizeMultiplier ?? VARIANTS[variant].maxScale;
  const lineHeight = TYPOGRAPHY[variant].lineHeight * getLineHeightRatio(maxScale);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      className={`${VARIANTS[variant].fontClass} ${COLOR_CLASSES[color]} ${className}`}
      // Not an array: NativeWind appends to one, and a memoized array would keep old classes.
      style={{ ...TYPOGRAPHY[variant], lineHeight, ...style }}
      {...props}
    />
  );
}
