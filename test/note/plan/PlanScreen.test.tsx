import { screen } from '@testing-library/react-native';

import { seedInterventions } from '../../builders/storedEntries';
import { parseLocalTime } from '../../builders/time';
import { DEFAULT_NOW } from '../../fakes/fakeClock';
import { enterDigits, enterText, press } from '../../support/actions';
import { renderNote } from '../../support/renderApp';
import { listTexts } from '../../ui/listTexts';

const SPLINT = { at: parseLocalTime('13:30'), description: 'Splint', response: 'Pain eased' };

const renderPlan = (...interventions) =>
  renderNote({ page: 'plan', seed: seedInterventions(...interventions) });

it('logs an intervention at the current time, with its response', async () => {
  const { readNote } = await renderPlan();
  await press('Add intervention');
  await enterText('Description', 'Splint');
  await enterText('Response', 'Pain eased');

  await press('Save');

  expect(screen.getByText('Response: Pain eased')).toBeVisible();
  expect((await readNote()).interventions).toMatchObject([{ ...SPLINT, at: DEFAULT_NOW }]);
});

it('refuses an intervention without a description', async () => {
  const { readNote } = await renderPlan();
  await press('Add intervention');
  await enterText('Description', ' ');

  await press('Save');

  expect(screen.getByRole('alert', { name: 'Describe the intervention.' })).toBeVisible();
  expect((await readNote()).interventions).toEqual([]);
});

it('places an intervention with an earlier time before the others', async () => {
  await renderPlan(SPLINT);
  await press('Add intervention');
  await enterText('Description', 'Shelter');
  await press('Time, Today 14:00');
  await enterDigits('1315');
  await press('Set time');

  await press('Save');

  expect(listTexts(/^(\d\d:\d\d|Splint|Shelter)$/)).toEqual([
    '13:15',
    'Shelter',
    '13:30',
    'Splint',
  ]);
});

it('keeps the time of an edited intervention', async () => {
  const { readNote } = await renderPlan(SPLINT);
  await press('Edit intervention');

  await enterText('Response', 'Toes warm');
  await press('Save');

  expect((await readNote()).interventions).toMatchObject([{ ...SPLINT, response: 'Toes warm' }]);
});

it('deletes an intervention after confirmation, with its unsaved edit', async () => {
  const { readNote } = await renderPlan(SPLINT);
  await press('Edit intervention');
  await enterText('Response', 'Toes warm');

  await press('Delete intervention');
  expect(screen.getByText('Delete the 13:30 intervention?')).toBeVisible();
  await press('Delete intervention');

  expect(screen.getByText('No interventions logged yet.')).toBeVisible();
  expect(await readNote()).toMatchObject({ interventions: [], pendingEntries: [] });
});

describe('Repeat', () => {
  it('logs the description alone, at the current time', async () => {
    const { readNote } = await renderPlan(SPLINT);

    await press('Repeat');
    await press('Save');

    expect((await readNote()).interventions).toMatchObject([
      SPLINT,
      { at: DEFAULT_NOW, description: 'Splint', response: '' },
    ]);
  });

  it('logs nothing until it is saved', async () => {
    const { readNote } = await renderPlan(SPLINT);

    await press('Repeat');
    await press('Close');

    expect((await readNote()).interventions).toHaveLength(1);
  });
});

it('has a heading at each change of day', async () => {
  await renderPlan({ at: parseLocalTime('23:50', 9) }, { at: parseLocalTime('00:10') }, SPLINT);

  expect(listTexts(/^(\d\d:\d\d|Yesterday|Today)$/)).toEqual([
    'Yesterday',
    '23:50',
    'Today',
    '00:10',
    '13:30',
  ]);
});
