import { expect, test } from './support/fixtures';
import { InputCounter } from './support/inputCounter';

const MAX_INPUT_COUNT = 60;

/** `values` are HR, RR, SpO2, systolic and diastolic. */
async function storeVitalSet(input: InputCounter, values: string[]) {
  await input.tapControl('Add vitals');
  for (const [index, value] of values.entries()) {
    if (index > 0) await input.tapControl('Next');
    for (const digit of value) await input.tapControl(digit);
  }
  await input.tapControl('A', 'radio');
  await input.tapControl('Save set');
}

test(`the reference task takes at most ${MAX_INPUT_COUNT} inputs`, async ({ app, page }) => {
  await app.launchApp();
  const input = new InputCounter(app);

  await input.tapControl('New note');
  await storeVitalSet(input, ['96', '18', '97', '124', '82']);
  await storeVitalSet(input, ['104', '20', '96', '118', '78']);
  await input.scrollIntoView(page.getByText('was 96'));

  await input.tapControl('Intervention');
  await input.typeText('Splint');
  await input.tapControl('Save');

  await input.tapControl(/^Exam/);
  await input.tapControl('Left leg: Findings', 'radio');
  await input.typeText('pain');
  await input.tapControl('Mark rest no findings');
  await input.tapControl('Back');

  await input.tapControl('Handoff summary');
  await input.tapControl('Share as text');

  const sharedText = await app.readSharedText();
  expect(sharedText).toContain('14:52 | 96 | 18 | 124/82 | 97 | - | A');
  expect(sharedText).toContain('14:52 | 104 | 20 | 118/78 | 96 | - | A');
  expect(sharedText).toContain('Intervention at 14:52: Splint');
  expect(sharedText).toContain('Left leg: pain');
  expect(sharedText).not.toMatch(/not examined/i);
  console.log(`Reference task: ${input.getTotal()} inputs`, input.counts);
  expect(input.getTotal()).toBeLessThanOrEqual(MAX_INPUT_COUNT);
});
