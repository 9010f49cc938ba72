import type { Page } from '@playwright/test';

import { waitForStableLayout } from './waitForStableLayout';

/** The topmost sheet, or the whole app if none is open. */
export function getTopLayer(page: Page) {
  return page.locator('#root, [role="dialog"]').last();
}

/**
 * Calls `onPosition` at each scroll position of the top layer, from the top down in steps of
 * `pagesPerStep` viewport heights, and then restores the initial position.
 */
export async function forEachScrollPosition(
  page: Page,
  { pagesPerStep, maxStepCount = Infinity }: { pagesPerStep: number; maxStepCount?: number },
  onPosition: (stepIndex: number) => Promise<void>,
) {
  const scrollView = await getTopLayer(page).evaluateHandle(
    (layer) =>
      [...layer.querySelectorAll('div')].find(
        (element) =>
          element.scrollHeight > element.clientHeight + 1 &&
          getComputedStyle(element).overflowY === 'auto',
      ) ?? layer,
  );
  const getOffset = () => scrollView.evaluate((element) => element.scrollTop);

  /** Returns whether the position changed. */
  async function scrollTo(offset: number) {
    const hasMoved = await scrollView.evaluate((element, scrollTop) => {
      const previousOffset = element.scrollTop;
      element.scrollTop = scrollTop;
      return Math.abs(element.scrollTop - previousOffset) >= 1;
    }, offset);
    if (hasMoved) await waitForStableLayout(page);
    return hasMoved;
  }

  const initialOffset = await getOffset();
  const stepHeight = pagesPerStep * (await scrollView.evaluate((element) => element.clientHeight));
  await scrollTo(0);
  let stepIndex = 0;
  do await onPosition(stepIndex++);
  while (stepIndex < maxStepCount && (await scrollTo((await getOffset()) + stepHeight)));
  await scrollTo(initialOffset);
}
