import { expect, test } from './support/fixtures';

const ANOTHER_PATIENT = 'Another patient, same incident';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.tap('New note');
});

test('Another patient opens the new note', async ({ app, page }) => {
  await app.tap(ANOTHER_PATIENT);

  await expect(page.getByRole('heading', { name: /^Patient/ })).toHaveText('Patient 2');
});

test('Another patient opens the new note after a section was visited', async ({ app, page }) => {
  await app.tapEach(/^Subjective/, 'Back', ANOTHER_PATIENT);

  await expect(page.getByRole('heading', { name: /^Patient/ })).toHaveText('Patient 2');
});

test('Back from a second patient returns to the list', async ({ app }) => {
  await app.tapEach(/^Subjective/, 'Back', ANOTHER_PATIENT);
  await app.expectText('Patient 2');

  await app.tapEach(/^Subjective/, 'Back', 'Back');

  await expect(app.getControl(/^Patient \d/)).toHaveText([/^Patient 2/, /^Patient 1/]);
});
