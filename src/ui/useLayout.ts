import { createContext } from 'react';

import { useRequiredContext } from '../services/useRequiredContext';

export const GUTTER = 16;

/** Body text follows the system scale to 200%. iOS reports a `fontScale` of up to 3.571. */
export const MAX_TEXT_SCALE = 2;

const NARROW_WIDTH = 350;
const SHORT_HEIGHT = 800;
const LARGE_FONT_SCALE = 1.3;

export interface Layout {
  /** The width between the gutters. */
  contentWidth: number;
  windowHeight: number;
  /** The system text scale, from 1 to MAX_TEXT_SCALE. */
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

export const LayoutContext = createContext<Layout | null>(null);

export function useLayout(): Layout {
  return useRequiredContext(LayoutContext, 'LayoutContext');
}

export function createLayout(width: number, height: number, fontScale: number): Layout {
  const textScale = Math.min(MAX_TEXT_SCALE, Math.max(1, fontScale));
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
