import { screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../../src/ui/DoubleTapGuard';
import { parseLocalTime } from '../../builders/time';
import { DEFAULT_NOW } from '../../fakes/fakeClock';
import {
  enterDigits,
  enterText,
  getButton,
  pressControl,
  queryButton,
} from '../../support/actions';
import { advanceTimers } from '../../support/time';
import { renderPlan } from './renderPlan';

const TOURNIQUET = { at: parseLocalTime('13:00'), description: 'Tourniquet', isOngoing: true };
const STOPPED_TOURNIQUET = { ...TOURNIQUET, stoppedAt: parseLocalTime('13:50') };

it('shows the elapsed time of an entry that was saved as Ongoing', async () => {
  const app = await renderPlan();
  await pressControl('Add');
  await enterText('Description', 'Oxygen');
  await pressControl('Ongoing', 'switch');
  await pressControl('Save');

  await app.advanceMinutes(5);

  expect(screen.getByText('Since 14:00 · 5 min')).toBeVisible();
});

it('freezes the elapsed time at a handover', async () => {
  const app = await renderPlan(TOURNIQUET);
  const patch = { outcome: 'HandedOver', outcomeAt: parseLocalTime('13:30') } as const;
  await (await app.services.getRepository()).editNote(app.noteId, { type: 'setFields', patch });

  await app.relaunch(`${app.notePath}/plan`);

  expect(screen.getByText('Since 13:00 · 30 min')).toBeVisible();
});

it('opens Plan from its row on the overview', async () => {
  const app = await renderPlan(TOURNIQUET);
  await pressControl('Back');

  await pressControl('Ongoing: Tourniquet, 1 h 00 min');

  expect(app.getPathname()).toBe(`${app.notePath}/plan`);
});

describe('Stop', () => {
  it('stores the current time', async () => {
    const { readNote } = await renderPlan(TOURNIQUET);

    await pressControl('Stop');

    expect((await readNote()).interventions).toMatchObject([{ stoppedAt: DEFAULT_NOW }]);
  });

  it('can be undone', async () => {
    const { readNote } = await renderPlan(TOURNIQUET);
    await pressControl('Stop');
    await advanceTimers(DOUBLE_TAP_INTERVAL_MS);

    await pressControl('Undo');

    expect((await readNote()).interventions).toMatchObject([{ isOngoing: true, stoppedAt: null }]);
  });

  it('is not undone by the second tap of a double tap', async () => {
    const { readNote } = await renderPlan(TOURNIQUET);

    await pressControl('Stop');
    await pressControl('Undo');

    expect((await readNote()).interventions).toMatchObject([{ stoppedAt: DEFAULT_NOW }]);
  });

  it('keeps a pending edit of the entry, with the stop time', async () => {
    const { readNote } = await renderPlan(TOURNIQUET);
    await pressControl(/^\d\d:\d\d, Tourniquet/);
    await enterText('Response', 'No bleeding');
    await pressControl('Close');

    await pressControl('Stop');

    expect((await readNote()).pendingEntries).toMatchObject([
      { record: { response: 'No bleeding', stoppedAt: DEFAULT_NOW } },
    ]);
  });
});

describe('a stopped entry', () => {
  async function enterStopTime(digits: string) {
    await pressControl(/^\d\d:\d\d, Tourniquet/);
    await pressControl('Stop time, Today 13:50');
    await enterDigits(digits);
    await pressControl('Set time');
    await pressControl('Save');
  }

  it('has no card', async () => {
    await renderPlan(STOPPED_TOURNIQUET);

    expect(queryButton(/^(Stop|Undo)$/)).toBeNull();
  });

  it('takes another stop time', async () => {
    await renderPlan(STOPPED_TOURNIQUET);

    await enterStopTime('1340');

    expect(screen.getByText('Stopped at 13:40')).toBeVisible();
  });

  it('rejects a stop time before its start', async () => {
    await renderPlan({ ...STOPPED_TOURNIQUET, at: parseLocalTime('13:30') });

    await enterStopTime('1320');

    expect(screen.getByRole('alert', { name: 'The stop time is before the start.' })).toBeVisible();
  });

  it('runs again when its stop time is cleared', async () => {
    await renderPlan(STOPPED_TOURNIQUET);
    await pressControl(/^\d\d:\d\d, Tourniquet/);

    await pressControl('Stop time, Today 13:50');
    await pressControl('Clear time');
    await pressControl('Save');

    expect(getButton('Stop')).toBeVisible();
  });
});
