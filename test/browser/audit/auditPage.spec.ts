import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { auditPage } from './auditPage';

const PAGE_STYLE = `
  body { margin: 0; background: #fff; color: #000; font: 18px sans-serif }
  button, input { box-sizing: border-box; width: 120px; height: 56px; padding: 0; font: inherit }`;

const CLAMPED_TEXT = `<p style="display:-webkit-box;-webkit-box-orient:vertical;-webkit-line-clamp:1;
  overflow:clip;width:120px">Pain in the left ankle</p>`;

async function auditMarkup(page: Page, markup: string, truncatableText?: RegExp) {
  await page.setContent(`<!doctype html><html lang="en"><title>Audit</title>
    <style>${PAGE_STYLE}</style><div id="root">${markup}</div></html>`);
  return auditPage(page, { truncatableText });
}

/** The violation, the markup that has it, and the start of the expected finding. */
const VIOLATION_CASES = [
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
    'a low-contrast placeholder',
    '<style>::placeholder{color:#777}</style><input placeholder="Note">',
    'low contrast',
  ],
  ['an offscreen control', '<button style="margin-left:350px">Save</button>', 'overflow'],
  [
    'horizontal scrolling',
    '<div tabindex="0" style="overflow:auto"><p style="width:500px">Note</p></div>',
    'overflow',
  ],
  ['clipped text', '<p style="width:40px;overflow:hidden">Evacuation</p>', 'overflow'],
  ['text wider than its control', '<button style="width:56px">Evacuation</button>', 'overflow'],
  ['text taller than its control', '<button><div>A<br>B<br>C<br>D</div></button>', 'overflow'],
  [
    'a split word',
    '<button style="width:70px;overflow-wrap:anywhere">Evacuation</button>',
    'split word',
  ],
  [
    'a number split between two nodes',
    '<p style="width:45px;overflow-wrap:anywhere"><span>124/</span><span>82</span></p>',
    'split word',
  ],
  ['a date split at a hyphen', '<p style="width:80px">2026-07-18</p>', 'split word'],
  [
    'an ellipsis in single-line text',
    '<p style="width:90px;overflow:hidden;white-space:nowrap;text-overflow:ellipsis">Pain in the ankle</p>',
    'overflow',
  ],
  ['an ellipsis at a line limit', CLAMPED_TEXT, 'truncated text'],
  [
    'text clipped by an ancestor',
    '<div style="height:10px;overflow:hidden"><div>Note</div></div>',
    'truncated text',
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

for (const [violation, markup, expectedFinding] of VIOLATION_CASES) {
  test(`the audit reports ${violation}`, async ({ page }) => {
    expect(await auditMarkup(page, markup)).toEqual([expect.stringContaining(expectedFinding)]);
  });
}

test('the audit accepts 56 px targets and 18 px text at 7:1', async ({ page }) => {
  const markup = '<button style="width:56px">Save</button><p style="color:#595959">Note</p>';
  expect(await auditMarkup(page, markup)).toEqual([]);
});

test('the audit accepts an ellipsis in text that matches truncatableText', async ({ page }) => {
  expect(await auditMarkup(page, CLAMPED_TEXT, /^Pain/)).toEqual([]);
});

test('the audit accepts a number and its smaller unit on one line', async ({ page }) => {
  const markup = '<p style="font-size:40px">97<span style="font-size:18px">%</span></p>';
  expect(await auditMarkup(page, markup)).toEqual([]);
});
