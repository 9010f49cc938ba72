import { screen } from '@testing-library/react-native';

import { pressControl, queryButton } from '../../../support/actions';
import { renderRadioTab, reopenRadioTab } from './radioScreen';

it('opens on the whole report before any report was given', async () => {
  await renderRadioTab();

  expect(screen.getByText('Patient 1, report at 14:00')).toBeVisible();
  expect(screen.queryByRole('tab', { name: 'Whole report' })).toBeNull();
});

it("separates the lines of the provider's text", async () => {
  await renderRadioTab({ allergies: 'Latex no\nPenicillin yes' });

  expect(screen.getByText('Allergies: Latex no; Penicillin yes.')).toBeVisible();
});

it('opens on the update after a report was marked', async () => {
  const app = await renderRadioTab();
  await pressControl('Mark reported');
  await app.advanceMinutes(30);

  await reopenRadioTab(app, { medications: 'Warfarin' });

  expect(screen.getByRole('tab', { name: 'Since 14:00' })).toBeSelected();
  expect(screen.getByText('Own medications: Warfarin.')).toBeVisible();
  expect(screen.queryByText('Allergies: Bees.')).toBeNull();
});

it('shows the whole report in one tap from the update', async () => {
  await renderRadioTab();
  await pressControl('Mark reported');

  await pressControl('Whole report', 'tab');

  expect(screen.getByText('Allergies: Bees.')).toBeVisible();
});

it('undoes Mark reported', async () => {
  const app = await renderRadioTab();
  await pressControl('Mark reported');

  await pressControl('Undo');

  expect(screen.getByText('Patient 1, report at 14:00')).toBeVisible();
  expect((await app.readNote()).reportCheckpoints).toEqual([]);
});

it('no longer offers Undo once the next message batch exists', async () => {
  await renderRadioTab();
  await pressControl('Mark reported');

  await pressControl('Messages');
  await pressControl('Share 1 of 1');
  await pressControl('Close');

  expect(queryButton('Undo')).toBeNull();
});

it('no longer offers Undo after another tab was open', async () => {
  await renderRadioTab();
  await pressControl('Mark reported');

  await pressControl('Timeline', 'tab');
  await pressControl('Radio', 'tab');

  expect(queryButton('Undo')).toBeNull();
});

it('keeps the whole report and shows the failure if the mark cannot be saved', async () => {
  const app = await renderRadioTab();
  app.services.driver.injectFailure('write');

  await pressControl('Mark reported');

  expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
  expect(screen.getByText('Patient 1, report at 14:00')).toBeVisible();
});
