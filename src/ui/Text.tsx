import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

/** Body text follows the system scale to 200%. Larger styles stop at about the size that gives. */
export const MAX_TEXT_SCALE = 2;

const VARIANTS = {
  countdown: { className: 'font-heavy text-countdown', maxScale: 1 },
  display: { className: 'font-heavy text-display', maxScale: 1.15 },
  title: { className: 'font-heavy text-title', maxScale: 1.3 },
  value: { className: 'font-heavy text-value', maxScale: 1.6 },
  heading: { className: 'font-heavy text-heading', maxScale: 1.7 },
  handoff: { className: 'font-strong text-handoff', maxScale: 1.8 },
  input: { className: 'font-regular text-input', maxScale: MAX_TEXT_SCALE },
  label: { className: 'font-strong text-body', maxScale: MAX_TEXT_SCALE },
  body: { className: 'font-regular text-body', maxScale: MAX_TEXT_SCALE },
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
}

export function Text({
  variant = 'body',
  color = 'text',
  className = '',
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      className={`${VARIANTS[variant].className} ${COLOR_CLASSES[color]} ${className}`}
      {...props}
    />
  );
}
