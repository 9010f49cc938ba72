import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { parseLocalTime } from '../../builders/time';
import { enterText, getInput, pressControl, pressElement } from '../../support/actions';
import { DOSE, renderPlan } from './renderPlan';

it('keeps an unchanged repeat as a pending entry after a force-quit', async () => {
  const app = await renderPlan(DOSE);
  await pressControl('Repeat');

  await app.relaunch(`${app.notePath}/plan`);

  expect(screen.getByText('Unsaved intervention, 14:00')).toBeVisible();
});

it('keeps a repeat pending, with the failure notice, when Save fails and its sheet is closed', async () => {
  const { services } = await renderPlan(DOSE);
  services.driver.injectFailure('write');
  await pressControl('Repeat');

  await pressControl('Save');
  await pressControl('Close');

  expect(screen.getByText('Unsaved intervention, 14:00')).toBeVisible();
  expect(screen.getByRole('alert', { name: /^Could not save, try again/ })).toBeVisible();
});

it('resumes a half-entered intervention after a force-quit', async () => {
  const app = await renderPlan();
  await pressControl('Add');
  await enterText('Description', 'Pelvic bin');

  await app.relaunch(`${app.notePath}/plan`);
  await pressControl('Resume');
  await pressControl('Resume at 14:00');

  expect(getInput('Description')).toHaveDisplayValue('Pelvic bin');
});

it('scrolls to the new first row after Repeat in a log of 28', async () => {
  await renderPlan(
    ...Array.from({ length: 28 }, (_, index) => ({ at: parseLocalTime(`13:${10 + index}`) })),
  );
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  await pressElement(screen.getAllByRole('button', { name: 'Repeat' }).at(-1));

  await pressControl('Save');

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 0, animated: false });
});
