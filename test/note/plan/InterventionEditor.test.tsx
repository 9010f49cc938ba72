import { screen } from '@testing-library/react-native';

import { parseLocalTime } from '../../builders/time';
import { DEFAULT_NOW } from '../../fakes/fakeClock';
import {
  enterDigits,
  enterText,
  getButton,
  pressControl,
  selectRadio,
} from '../../support/actions';
import { listTexts } from '../../ui/listTexts';
import { DOSE, renderPlan, SPLINT, TEA } from './renderPlan';

it('logs a treatment at the current time by default', async () => {
  const { readNote } = await renderPlan();
  await pressControl('Add');

  await enterText('Description', 'Splint');
  await pressControl('Save');

  expect((await readNote()).interventions).toMatchObject([
    { at: DEFAULT_NOW, category: 'Treatment', description: 'Splint' },
  ]);
});

it('rejects an intervention without a description', async () => {
  const { readNote } = await renderPlan();
  await pressControl('Add');
  await enterText('Description', ' ');

  await pressControl('Save');

  expect(screen.getByRole('alert', { name: 'Describe the intervention.' })).toBeVisible();
  expect((await readNote()).interventions).toEqual([]);
});

it('places an intervention with an earlier time under the others', async () => {
  await renderPlan(SPLINT);
  await pressControl('Add');
  await enterText('Description', 'Shelter');
  await pressControl('Time, 14:00');
  await enterDigits('1315');
  await pressControl('Set time');

  await pressControl('Save');

  expect(listTexts(/^(\d\d:\d\d|Splint|Shelter)$/)).toEqual([
    '13:30',
    'Splint',
    '13:15',
    'Shelter',
  ]);
});

it('leaves an edited entry without a category until one is chosen', async () => {
  const { readNote } = await renderPlan({ ...DOSE, category: null });
  await pressControl(/^13:18/);

  await enterText('Description', 'Fentanyl 25 mcg');
  await pressControl('Save');

  expect((await readNote()).interventions).toMatchObject([
    { at: DOSE.at, category: null, description: 'Fentanyl 25 mcg' },
  ]);
});

it('deletes an intervention after confirmation, with its pending edit', async () => {
  const { readNote } = await renderPlan(SPLINT);
  await pressControl(/^13:30/);
  await enterText('Response', 'Toes warm');

  await pressControl('Delete intervention');
  await pressControl('Delete intervention');

  expect(await readNote()).toMatchObject({ interventions: [], pendingEntries: [] });
});

describe('a volume', () => {
  it('is keyed for a fluid', async () => {
    await renderPlan();
    await pressControl('Add');
    await enterText('Description', 'Urine');
    await selectRadio('Fluid out');

    await pressControl('Volume, Not set');
    await enterDigits('250');
    await pressControl('Save');
    await pressControl('Save');

    expect(getButton('14:00, Urine, Fluid out, 250 mL')).toBeVisible();
  });

  it('is not stored under another category', async () => {
    const { readNote } = await renderPlan(TEA);
    await pressControl(/^13:45/);

    await selectRadio('Event');
    await pressControl('Save');

    expect((await readNote()).interventions).toMatchObject([{ category: 'Event', volumeMl: null }]);
  });

  it('returns when a fluid category is chosen again', async () => {
    await renderPlan(TEA);
    await pressControl(/^13:45/);

    await selectRadio('Event');
    await selectRadio('Fluid out');

    expect(getButton('Volume, 500 mL')).toBeVisible();
  });
});

describe('a rewritten response', () => {
  async function rewriteResponse() {
    const app = await renderPlan(SPLINT);
    await pressControl(/^13:30/);
    await enterText('Response', 'Toes warm');
    return app;
  }

  it('takes the current time, and leaves the time of the entry', async () => {
    const { readNote } = await rewriteResponse();

    await pressControl('Save');

    expect((await readNote()).interventions).toMatchObject([
      { at: SPLINT.at, response: 'Toes warm', responseAt: DEFAULT_NOW },
    ]);
  });

  it('can keep its stored time', async () => {
    await rewriteResponse();

    await pressControl('Keep 13:40');
    await pressControl('Save');

    expect(screen.getByText('13:40: Toes warm')).toBeVisible();
  });

  it('takes a keyed time', async () => {
    const { readNote } = await rewriteResponse();

    await pressControl('Response time, Today 14:00');
    await enterDigits('1350');
    await pressControl('Set time');
    await pressControl('Save');

    expect((await readNote()).interventions).toMatchObject([
      { responseAt: parseLocalTime('13:50') },
    ]);
  });
});

describe('an earlier entry', () => {
  it('prefills only its description and category', async () => {
    const { readNote } = await renderPlan({ ...TEA, isOngoing: true, response: 'Warmer' });
    await pressControl('Add');

    await pressControl('Tea, Fluid in, 1 time, last 13:45, 15 min ago');
    await pressControl('Save');

    expect((await readNote()).interventions[1]).toMatchObject({
      at: DEFAULT_NOW,
      category: 'FluidIn',
      description: 'Tea',
      volumeMl: null,
      isOngoing: false,
      response: '',
    });
  });

  it('beyond the first three is listed on request', async () => {
    await renderPlan({ at: parseLocalTime('13:00'), description: 'Shelter' }, DOSE, SPLINT, TEA);
    await pressControl('Add');

    await pressControl('Show 1 more');

    expect(getButton(/^Shelter, Treatment/)).toBeVisible();
  });
});

describe('Repeat', () => {
  it('shows the count and the last time', async () => {
    await renderPlan(DOSE);

    await pressControl('Repeat');

    expect(screen.getByText('1 time, last 13:18, 42 min ago')).toBeVisible();
  });

  it('logs the description and category alone, at the current time', async () => {
    const { readNote } = await renderPlan({ ...DOSE, response: 'Pain 9 to 6' });

    await pressControl('Repeat');
    await pressControl('Save');

    expect((await readNote()).interventions[1]).toMatchObject({
      ...DOSE,
      at: DEFAULT_NOW,
      response: '',
    });
  });

  it('logs nothing until it is saved', async () => {
    const { readNote } = await renderPlan(SPLINT);

    await pressControl('Repeat');
    await pressControl('Close');

    expect((await readNote()).interventions).toHaveLength(1);
  });
});
