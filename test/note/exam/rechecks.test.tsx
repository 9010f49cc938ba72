import { screen } from '@testing-library/react-native';

import { DEFAULT_NOW } from '../../fakes/fakeClock';
import { enterText, getButton, press } from '../../support/actions';
import { RECHECK, renderLegFinding } from './renderExam';

it('appends a timed text and overwrites nothing', async () => {
  const { readNote } = await renderLegFinding([RECHECK]);

  await press('Recheck left leg');
  await enterText('Findings now', 'Numb');
  await press('Save');

  expect(await readNote()).toMatchObject({
    exam: { leftLeg: { text: 'Open shin' } },
    historyEntries: [RECHECK, { kind: 'recheck', text: 'Numb', at: DEFAULT_NOW }],
  });
});

it('rejects a recheck without text', async () => {
  await renderLegFinding();

  await press('Recheck left leg');
  await press('Save');

  expect(screen.getByRole('alert', { name: 'Fill in the required field.' })).toBeVisible();
});

it('keeps the time of an edited recheck', async () => {
  await renderLegFinding([RECHECK]);

  await press('13:40, Foot cold');
  await enterText('Findings now', 'Foot cool');
  await press('Save');

  expect(getButton('13:40, Foot cool')).toBeVisible();
});

it('deletes a recheck after confirmation', async () => {
  const { readNote } = await renderLegFinding([RECHECK]);
  await press('13:40, Foot cold');

  await press('Delete entry');
  await press('Delete entry');

  expect((await readNote()).historyEntries).toEqual([]);
});
