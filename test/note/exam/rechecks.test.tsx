import { screen } from '@testing-library/react-native';

import { DEFAULT_NOW } from '../../fakes/fakeClock';
import { enterDigits, enterText, getButton, getRadio, press } from '../../support/actions';
import { RECHECK, renderLegFinding, RESOLUTION } from './renderExam';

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

it('returns the region to Findings when a recheck is moved after the resolution', async () => {
  await renderLegFinding([RECHECK, RESOLUTION]);
  await press('13:40, Foot cold');

  await press('Time, 13:40');
  await enterDigits('1355');
  await press('Set time');
  await press('Save');

  expect(getRadio('Left leg: Findings')).toBeChecked();
});
