import { screen } from '@testing-library/react-native';
import { minutesInDay } from 'date-fns/constants';

import { seedVitalSets } from '../../builders/storedEntries';
import { parseLocalTime } from '../../builders/time';
import { getButton, pressControl } from '../../support/actions';
import { addHeartRate } from '../../support/flows';
import { renderNote } from '../../support/renderApp';

const getCard = () => getButton(/^Latest vitals, .*\. /);

it('shows a saved value with its arrow and the previous value', async () => {
  await renderNote({ seedDatabase: seedVitalSets({ hr: 96 }) });

  await addHeartRate('104');

  expect(getButton(/Heart rate 104, up from 96/)).toHaveTextContent(/HR104↑from 96/);
});

it('says how long ago the latest set was taken', async () => {
  const app = await renderNote({ seedDatabase: seedVitalSets({ hr: 96 }) });

  await app.advanceMinutes(5);

  expect(screen.getByText('5 min ago')).toBeVisible();
});

it('puts the time of a carried-over value beside its label', async () => {
  await renderNote({
    seedDatabase: seedVitalSets(
      { takenAt: parseLocalTime('13:00'), spo2: 97 },
      { takenAt: parseLocalTime('13:30'), spo2: 92 },
      { hr: 80 },
    ),
  });

  expect(getCard()).toHaveTextContent(/SpO₂ % 13:3092↓from 97/);
});

it('omits an orientation from before an AVPU level below Alert', async () => {
  await renderNote({ seedDatabase: seedVitalSets({ avpu: 'A', orientation: 4 }, { avpu: 'P' }) });

  expect(screen.queryByText(/A\+Ox4/)).toBeNull();
});

it('shows a change of orientation while AVPU is level', async () => {
  await renderNote({
    seedDatabase: seedVitalSets({ avpu: 'A', orientation: 4 }, { avpu: 'A', orientation: 1 }),
  });

  expect(screen.getByText('A+Ox1 from A+Ox4')).toBeVisible();
});

it('joins a temperature to its unit with a no-break space', async () => {
  await renderNote({ settings: { tempUnit: 'F' }, seedDatabase: seedVitalSets({ tempC: 40.11 }) });

  expect(screen.getByText('104.2\u00a0°F', { normalizer: (text) => text })).toBeVisible();
});

it('opens Vitals', async () => {
  const app = await renderNote({ seedDatabase: seedVitalSets({ hr: 96 }) });

  await pressControl(/^Latest vitals/);

  expect(app.getPathname()).toBe(`${app.notePath}/vitals`);
});

describe('after a clock that was a day ahead is corrected', () => {
  function renderFutureSet() {
    return renderNote({
      async seedDatabase(repository, noteId, { clock }) {
        clock.advanceMinutes(minutesInDay);
        await seedVitalSets({ takenAt: clock.getNow(), hr: 70 })(repository, noteId);
        clock.advanceMinutes(-minutesInDay);
      },
    });
  }

  it('the future set is not "just now"', async () => {
    await renderFutureSet();

    expect(screen.getByText('24 h 00 min ahead of the clock')).toBeVisible();
  });

  it('a new set is the latest', async () => {
    await renderFutureSet();

    await addHeartRate('140');

    expect(getCard()).toHaveTextContent(/^Latest vitals, 14:00just nowHR140↑from 70/);
  });

  it('a notice says that the clock changed', async () => {
    await renderFutureSet();

    await addHeartRate('140');

    expect(screen.getByText(/clock changed during this note/)).toBeVisible();
  });
});
