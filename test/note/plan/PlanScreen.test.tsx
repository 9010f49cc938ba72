import { screen } from '@testing-library/react-native';

import { getFields } from '../../../src/domain/fields';
import { parseLocalTime } from '../../builders/time';
import { blurInput, enterText, getButton } from '../../support/actions';
import { listTexts } from '../../ui/listTexts';
import { DOSE, renderPlan, SPLINT, TEA } from './renderPlan';

it('lists the newest entry first, with a heading for each day', async () => {
  await renderPlan({ at: parseLocalTime('23:50', 9) }, { at: parseLocalTime('00:10') }, SPLINT);

  expect(listTexts(/^(\d\d:\d\d|Yesterday|Today)$/)).toEqual([
    'Today',
    '13:30',
    '00:10',
    'Yesterday',
    '23:50',
  ]);
});

it('numbers repeated entries, and gives the age of the latest', async () => {
  await renderPlan({ ...DOSE, at: parseLocalTime('12:30') }, DOSE);

  expect(getButton('13:18, Fentanyl 50 mcg, 2nd of 2 · 42 min ago')).toBeVisible();
  expect(getButton('12:30, Fentanyl 50 mcg, 1st of 2')).toBeVisible();
});

it('shows a response with its time', async () => {
  await renderPlan(SPLINT);

  expect(screen.getByText('13:40: Pain eased')).toBeVisible();
});

it('shows no time for a response that was stored without one', async () => {
  await renderPlan({ ...SPLINT, responseAt: null });

  expect(screen.getByText('Response: Pain eased')).toBeVisible();
});

it('calls an entry without a category an intervention', async () => {
  await renderPlan({ ...DOSE, category: null });

  expect(getButton('13:18, Fentanyl 50 mcg, Intervention')).toBeVisible();
});

it('totals fluids overall and for each day', async () => {
  await renderPlan({ ...TEA, at: parseLocalTime('20:00', 9), volumeMl: 300 }, TEA, {
    ...TEA,
    category: 'FluidOut',
    volumeMl: 250,
  });

  expect(screen.getByText('All days: In 800 mL, out 250 mL')).toBeVisible();
  expect(screen.getByText('In 500 mL, out 250 mL')).toBeVisible();
  expect(screen.getByText('In 300 mL')).toBeVisible();
});

it('says when a total omits an entry without a volume', async () => {
  await renderPlan(TEA, { ...TEA, volumeMl: null });

  expect(screen.getByText('In 500 mL, 1 entry with no volume')).toBeVisible();
});

it('saves the monitoring plan', async () => {
  const { readNote } = await renderPlan();

  await enterText('Monitoring plan', 'Toes every 20 min');
  await blurInput('Monitoring plan');

  expect(getFields(await readNote()).monitoring).toBe('Toes every 20 min');
});
