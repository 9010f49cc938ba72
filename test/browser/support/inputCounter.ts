import { expect, type Locator } from '@playwright/test';

import type { ControlName, ControlRole, PreviewApp } from './previewApp';

const MAX_SCROLL_DISTANCE = 590;

/** Returns how far the element's scroll view must move for the element to be wholly in view. */
function getScrollDistance(element: Element) {
  let scrollView = element.parentElement;
  while (scrollView && getComputedStyle(scrollView).overflowY !== 'auto') {
    scrollView = scrollView.parentElement;
  }
  if (!scrollView) return 0;
  const viewport = scrollView.getBoundingClientRect();
  const { top, bottom } = element.getBoundingClientRect();
  return Math.trunc(Math.max(0, bottom - viewport.bottom) + Math.min(0, top - viewport.top));
}

/** Sends raw input by coordinates, so that Playwright never scrolls or focuses uncounted. */
export class InputCounter {
  readonly counts = { taps: 0, characters: 0, scrolls: 0 };

  constructor(private readonly app: PreviewApp) {}

  getTotal() {
    return this.counts.taps + this.counts.characters + this.counts.scrolls;
  }

  async scrollIntoView(target: Locator) {
    const { page } = this.app;
    await expect(target).toBeVisible();
    await this.app.waitUntilIdle();
    const distance = await target.evaluate(getScrollDistance);
    if (distance === 0) return;

    const scrollCount = Math.ceil(Math.abs(distance) / MAX_SCROLL_DISTANCE);
    const center = await page.evaluate(() => ({ x: innerWidth / 2, y: innerHeight / 2 }));
    await page.mouse.move(center.x, center.y);
    for (let index = 0; index < scrollCount; index++) {
      await page.mouse.wheel(0, Math.sign(distance) * MAX_SCROLL_DISTANCE);
      this.counts.scrolls++;
    }
    await expect.poll(() => target.evaluate(getScrollDistance)).toBe(0);
    await this.app.waitUntilIdle();
  }

  async tapControl(name: ControlName, role?: ControlRole) {
    const target = this.app.getControl(name, role).first();
    await this.scrollIntoView(target);
    const { x, y } = await this.app.getCenter(target);
    await this.app.page.touchscreen.tap(x, y);
    this.counts.taps++;
  }

  /** Types into whichever field the app has focused. */
  async typeText(text: string) {
    await expect(this.app.page.locator('textarea:focus')).toBeVisible();
    await this.app.page.keyboard.type(text);
    this.counts.characters += text.length;
  }
}
