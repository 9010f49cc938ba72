import type { Page } from '@playwright/test';

import { waitForStableLayout } from './waitForStableLayout';

/** Its last match is the top layer: the topmost sheet, or the whole app if none is open. */
export const LAYER_SELECTOR = '#root, [role="dialog"]';

/**
 * Calls `onPosition` at each scroll position of the top layer, from the top down in steps of
 * `pagesPerStep` viewport heights, and then restores the initial position.
 */
export async function forEachScrollPosition(
  page: Page,
  { pagesPerStep, maxStepCount = Infinity }: { pagesPerStep: number; maxStepCount?: number },
  onPosition: (stepIndex: number) => Promise<void>,
) {
  const scrollView = await page.evaluateHandle((selector) => {
    const layer = [...document.querySelectorAll(selector)].at(-1);
    const isScrollable = (element: Element) =>
      element.scrollHeight > element.clientHeight + 1 &&
      getComputedStyle(element).overflowY === 'auto';
    return [...layer.querySelectorAll('div')].find(isScrollable) ?? layer;
  }, LAYER_SELECTOR);

  /** Scrolls to `pageCount` viewport heights below `offset`, which defaults to the current one. */
  async function scrollTo(target: { offset?: number; pageCount?: number }) {
    const result = await scrollView.evaluate((element, { offset, pageCount = 0 }) => {
      const previousOffset = element.scrollTop;
      element.scrollTop = (offset ?? previousOffset) + pageCount * element.clientHeight;
      return { previousOffset, hasMoved: Math.abs(element.scrollTop - previousOffset) >= 1 };
    }, target);
    if (result.hasMoved) await waitForStableLayout(page);
    return result;
  }

  const { previousOffset: initialOffset } = await scrollTo({ offset: 0 });
  let stepIndex = 0;
  do await onPosition(stepIndex++);
  while (stepIndex < maxStepCount && (await scrollTo({ pageCount: pagesPerStep })).hasMoved);
  await scrollTo({ offset: initialOffset });
}
