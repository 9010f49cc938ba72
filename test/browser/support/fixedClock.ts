import type { Page } from '@playwright/test';

/** Date.now() returns this instant until a test advances it. */
export const START_TIME = Date.parse('2026-07-18T14:52:00-06:00');

function overrideDate(instant: number) {
  globalThis.Date = new Proxy(Date, {
    construct: (target, parameters, newTarget) =>
      Reflect.construct(target, parameters.length > 0 ? parameters : [Date.now()], newTarget),
  });
  Date.now = () => instant;
}

/** Fixes the current time in the page, also across reloads. Timers and frames stay native. */
export async function setFixedTime(page: Page, instant: number) {
  await page.addInitScript(overrideDate, instant);
  await page.evaluate(overrideDate, instant);
}
