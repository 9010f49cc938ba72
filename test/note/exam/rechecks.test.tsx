import { screen } from '@testing-library/react-native';

import { DEFAULT_NOW } from '../../fakes/fakeClock';
import { enterDigits, enterText, getButton, getRadio, pressControl } from '../../support/actions';
import { RECHECK, renderLegFinding, RESOLUTION } from './renderExam';

it('appends a timed text and overwrites nothing', async () => {
  const { readNote } = await renderLegFinding([RECHECK]);

  await pressControl('Recheck left leg');
  await enterText('Findings now', 'Numb');
  await pressControl('Save');

  expect(await readNote()).toMatchObject({
    exam: { leftLeg: { text: 'Open shin' } },
    historyEntries: [RECHECK, { kind: 'recheck', text: 'Numb', at: DEFAULT_NOW }],
  });
});

it('rejects a recheck without text', async () => {
  await renderLegFinding();

  await pressControl('Recheck left leg');
  await pressControl('Save');

  expect(screen.getByRole('alert', { name: 'Fill in the required field.' })).toBeVisible();
});

it('keeps the time of an edited recheck', async () => {
  await renderLegFinding([RECHECK]);

  await pressControl('13:40, Foot cold');
  await enterText('Findings now', 'Foot cool');
  await pressControl('Save');

  expect(getButton('13:40, Foot cool')).toBeVisible();
});

it('deletes a recheck after confirmation', async () => {
  const { readNote } = await renderLegFinding([RECHECK]);
  await pressControl('13:40, Foot cold');

  await pressControl('Delete entry');
  await pressControl('Delete entry');

  expect((await readNote()).historyEntries).toEqual([]);
});

it('returns the region to Findings when a recheck is moved after the resolution', async () => {
  await renderLegFinding([RECHECK, RESOLUTION]);
  await pressControl('13:40, Foot cold');

  await pressControl('Time, 13:40');
  await enterDigits('1355');
  await pressControl('Set time');
  await pressControl('Save');

  expect(getRadio('Left leg: Findings')).toBeChecked();
});
