import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { getTopLayer, visitScrollPositions } from '../support/scrolling';
import {
  createAuditScope,
  findLowContrast,
  findOverflowingBoxes,
  findOverflowingWords,
  findSmallTargets,
  findSmallText,
} from './checks';

const CHECKS = [
  findSmallTargets,
  findSmallText,
  findLowContrast,
  findOverflowingBoxes,
  findOverflowingWords,
];

/** A list renders 3 pages on each side of the visible one, so this step skips no row. */
const PAGES_PER_STEP = 3;

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // Legacy mode avoids opening a second page for each run. It only lacks cross-origin frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // findLowContrast requires 7:1, where this rule requires 4.5:1.
    .disableRules('color-contrast')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html.slice(0, 160)}`));
}

/** Scrolls through the top layer, and returns one line for each distinct fault. */
export async function auditPage(page: Page) {
  const findings = await findAxeViolations(page);
  await visitScrollPositions(page, { pagesPerStep: PAGES_PER_STEP }, async () => {
    const scope = await getTopLayer(page).evaluateHandle(createAuditScope);
    findings.push(...(await Promise.all(CHECKS.map((check) => scope.evaluate(check)))).flat());
    await scope.dispose();
  });
  return [...new Set(findings)];
}
