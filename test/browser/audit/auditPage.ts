import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { forEachScrollPosition, LAYER_SELECTOR } from '../support/scrolling';
import {
  createAuditScope,
  findLowContrast,
  findOverflowingBoxes,
  findOverflowingText,
  findSmallTargets,
  findSmallText,
  findSplitWords,
  findTruncatedText,
} from './checks';

const GEOMETRY_CHECKS = [
  findSmallTargets,
  findSmallText,
  findOverflowingBoxes,
  findOverflowingText,
  findTruncatedText,
  findSplitWords,
];

interface AuditOptions {
  /** Omits contrast and axe-core, whose results do not depend on the viewport size. */
  isGeometryOnly?: boolean;
  truncatableText?: RegExp;
}

/** A list renders 3 pages on each side of the visible one, so this step skips no row. */
const PAGES_PER_STEP = 3;

const AXE_OPTIONS: axe.RunOptions = {
  resultTypes: ['violations'],
  rules: {
    // findLowContrast requires 7:1, where this rule requires 4.5:1.
    'color-contrast': { enabled: false },
    // The rule concerns a browser's Tab key. A phone's screen reader scrolls any scroll view.
    'scrollable-region-focusable': { enabled: false },
  },
};

async function findAxeViolations(page: Page) {
  // Evaluating axe-core takes longer than running it, so each document does that once.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html.slice(0, 160)}`));
}

/** Scrolls through the top layer, and returns one line for each distinct violation. */
export async function auditPage(
  page: Page,
  { isGeometryOnly, truncatableText }: AuditOptions = {},
) {
  const checks = isGeometryOnly ? GEOMETRY_CHECKS : [...GEOMETRY_CHECKS, findLowContrast];
  const findings = isGeometryOnly ? [] : await findAxeViolations(page);
  // One evaluation runs all the checks, because a round trip to the page takes longer than a check.
  const script = `(() => {
    const layer = [...document.querySelectorAll(${JSON.stringify(LAYER_SELECTOR)})].at(-1);
    const scope = (${createAuditScope})(layer, ${truncatableText});
    return [${checks}].flatMap((check) => check(scope));
  })()`;
  await forEachScrollPosition(page, { pagesPerStep: PAGES_PER_STEP }, async () => {
    findings.push(...(await page.evaluate<string[]>(script)));
  });
  return [...new Set(findings)];
}
