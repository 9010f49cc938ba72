import { useWindowDimensions } from 'react-native';

export const GUTTER = 16;

const NARROW_WIDTH = 350;
const SHORT_HEIGHT = 800;
const LARGE_FONT_SCALE = 1.3;

export interface Layout {
  /** The width between the gutters. */
  contentWidth: number;
  windowHeight: number;
  /** The system text scale, at least 1. */
  textScale: number;
  /** The phone is narrow for its text size. */
  isNarrow: boolean;
  /** The phone is short for its text size. */
  isShort: boolean;
  isLargeText: boolean;
  /** How many columns fit, given the width that one needs at the default text size. */
  getColumnCount(options: {
    minColumnWidth: number;
    maxColumnCount: number;
    inset?: number;
  }): number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.max(1, fontScale);
  const contentWidth = width - 2 * GUTTER;
  return {
    contentWidth,
    textScale,
    windowHeight: height,
    isNarrow: width / textScale < NARROW_WIDTH,
    isShort: height / textScale < SHORT_HEIGHT,
    isLargeText: textScale >= LARGE_FONT_SCALE,
    getColumnCount({ minColumnWidth, maxColumnCount, inset = 0 }) {
      const fittingCount = Math.floor((contentWidth - inset) / (minColumnWidth * textScale));
      return Math.max(1, Math.min(maxColumnCount, fittingCount));
    },
  };
}
