import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { auditPage } from './auditPage';

const PAGE_STYLE = `
  body { margin: 0; background: #fff; color: #000; font: 18px sans-serif }
  button, input { box-sizing: border-box; width: 120px; height: 56px; padding: 0; font: inherit }`;

async function auditMarkup(page: Page, markup: string) {
  await page.setContent(`<!doctype html><html lang="en"><title>Audit</title>
    <style>${PAGE_STYLE}</style><div id="root">${markup}</div></html>`);
  return auditPage(page);
}

/** The fault, the markup that has it, and the start of the expected finding. */
const FAULTS = [
  ['a short target', '<button style="height:55px">Save</button>', 'small target'],
  ['a narrow target', '<button style="width:55px">Save</button>', 'small target'],
  ['small text', '<p style="font-size:17px">Note</p>', 'small text'],
  ['a small input', '<input aria-label="Note" style="font-size:17px">', 'small text'],
  [
    'a small placeholder',
    '<style>::placeholder{font-size:17px;color:#000}</style><input placeholder="Note">',
    'small text',
  ],
  [
    'SVG text that is scaled down',
    '<svg width="100" viewBox="0 0 200 50"><text y="20">L</text></svg>',
    'small text',
  ],
  ['text at 6.9:1', '<p style="color:#5a5a5a">Note</p>', 'low contrast'],
  ['translucent text', '<div style="opacity:0.6"><p>Note</p></div>', 'low contrast'],
  ['a dark ancestor', '<div style="background:#777"><p>Note</p></div>', 'low contrast'],
  [
    'a pale placeholder',
    '<style>::placeholder{color:#777}</style><input placeholder="Note">',
    'low contrast',
  ],
  ['an offscreen control', '<button style="margin-left:350px">Save</button>', 'overflow'],
  [
    'sideways scrolling',
    '<div tabindex="0" style="overflow:auto"><p style="width:500px">Note</p></div>',
    'overflow',
  ],
  ['clipped text', '<p style="width:40px;overflow:hidden">Evacuation</p>', 'overflow'],
  ['text wider than its control', '<button style="width:56px">Evacuation</button>', 'overflow'],
  ['text taller than its control', '<button><div>A<br>B<br>C<br>D</div></button>', 'overflow'],
  [
    'a broken word',
    '<button style="width:70px;overflow-wrap:anywhere">Evacuation</button>',
    'broken word',
  ],
  ['an unnamed button', '<button></button>', 'axe button-name'],
  [
    'a row that renders only after scrolling',
    `<div tabindex="0" style="height:200px;overflow-y:auto"
      onscroll="if (this.scrollTop > 1700) this.firstChild.style.fontSize = '12px'"
      ><div style="height:2000px">Row</div></div>`,
    'small text',
  ],
];

for (const [fault, markup, expectedFinding] of FAULTS) {
  test(`the audit reports ${fault}`, async ({ page }) => {
    expect(await auditMarkup(page, markup)).toEqual([expect.stringContaining(expectedFinding)]);
  });
}

test('the audit accepts 56 px targets and 18 px text at 7:1', async ({ page }) => {
  const markup = '<button style="width:56px">Save</button><p style="color:#595959">Note</p>';
  expect(await auditMarkup(page, markup)).toEqual([]);
});
