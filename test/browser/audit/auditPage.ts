import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { getTopLayer, forEachScrollPosition } from '../support/scrolling';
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

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // Legacy mode avoids opening a second page for each run. It only lacks cross-origin frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules([
      // findLowContrast requires 7:1, where this rule requires 4.5:1.
      'color-contrast',
      // The rule concerns a browser's Tab key. A phone's screen reader scrolls any scroll view.
      'scrollable-region-focusable',
    ])
    .analyze();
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
  await forEachScrollPosition(page, { pagesPerStep: PAGES_PER_STEP }, async () => {
    const scope = await getTopLayer(page).evaluateHandle(createAuditScope, truncatableText);
    findings.push(...(await Promise.all(checks.map((check) => scope.evaluate(check)))).flat());
    await scope.dispose();
  });
  return [...new Set(findings)];
}
