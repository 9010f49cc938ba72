import type { ReactElement, ReactNode } from 'react';

import { createLayout, GUTTER, LayoutContext, useLayout } from './useLayout';

/** The window height at which a header, a keypad and a footer just fit at the default text size. */
const MIN_WINDOW_HEIGHT = 568;
/** The additional window height that they need for each 100% of text scale. */
const HEIGHT_PER_TEXT_SCALE = 276;

/** Caps the text scale of content that does not scroll to what the window's height allows. */
export function PinnedRegion({ children }: { children: ReactNode }): ReactElement {
  const { contentWidth, windowHeight, textScale } = useLayout();
  const maxScale = 1 + (windowHeight - MIN_WINDOW_HEIGHT) / HEIGHT_PER_TEXT_SCALE;
  const layout = createLayout(
    contentWidth + 2 * GUTTER,
    windowHeight,
    Math.min(textScale, maxScale),
  );
  return <LayoutContext value={layout}>{children}</LayoutContext>;
}
