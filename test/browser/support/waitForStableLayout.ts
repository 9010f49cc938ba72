import type { Page } from '@playwright/test';

/** Longer than the 50 ms that a FlatList waits between batches of rows. */
const IDLE_INTERVAL_MS = 60;

/** Resolves once the DOM has been unchanged for IDLE_INTERVAL_MS and no transition is running. */
export function waitForStableLayout(page: Page) {
  return page.evaluate(async (idleIntervalMs) => {
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    while (hasChanged) {
      hasChanged = document.getAnimations().length > 0;
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => setTimeout(resolve, idleIntervalMs));
    }
    observer.disconnect();
  }, IDLE_INTERVAL_MS);
}
