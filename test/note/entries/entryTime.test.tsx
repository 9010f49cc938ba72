import { screen } from '@testing-library/react-native';

import { parseLocalTime } from '../../builders/time';
import { createFakeServices } from '../../fakes/fakeServices';
import { enterDigits, getButton, pressControl } from '../../support/actions';
import { renderNote } from '../../support/renderApp';

/** Opens a new set with a heart rate at `openedAt`, in a note that started at `incidentAt`. */
async function startVitalSet(incidentAt, openedAt) {
  const services = createFakeServices();
  services.clock.setNow(incidentAt);
  const app = await renderNote({
    services,
    seedDatabase: async () => services.clock.setNow(openedAt),
  });
  await pressControl('Add vitals');
  await enterDigits('96');
  return app;
}

async function enterTime(digits) {
  await pressControl(/^Time, /);
  await enterDigits(digits);
  await pressControl('Set time');
}

async function saveAndReadTime(app) {
  await pressControl('Save set');
  return (await app.readNote()).vitalSets[0].takenAt;
}

it('takes 0002 as today, for a set that was opened before midnight', async () => {
  const app = await startVitalSet(parseLocalTime('23:00', 9), parseLocalTime('23:58', 9));
  await app.advanceMinutes(6);

  await enterTime('0002');

  expect(await saveAndReadTime(app)).toBe(parseLocalTime('00:02'));
});

it('takes 2355 as yesterday, just after midnight', async () => {
  const app = await startVitalSet(parseLocalTime('23:00', 9), parseLocalTime('00:12'));

  await enterTime('2355');

  expect(await saveAndReadTime(app)).toBe(parseLocalTime('23:55', 9));
});

describe('230 keyed at 14:52, with the incident at 14:00', () => {
  const startAfternoonSet = () => startVitalSet(parseLocalTime('14:00'), parseLocalTime('14:52'));

  it('states both gaps', async () => {
    await startAfternoonSet();

    await enterTime('230');

    expect(screen.getByText('12 h 22 min earlier than 14:52.')).toBeVisible();
    expect(screen.getByText('11 h 30 min before the incident at 14:00.')).toBeVisible();
  });

  it('is stored after the confirmation', async () => {
    const app = await startAfternoonSet();
    await enterTime('230');

    await pressControl('Use 02:30');

    expect(await saveAndReadTime(app)).toBe(parseLocalTime('02:30'));
  });

  it('is replaced by the digits that follow Change time', async () => {
    const app = await startAfternoonSet();
    await enterTime('230');

    await pressControl('Change time');
    await enterDigits('1430');
    await pressControl('Set time');

    expect(await saveAndReadTime(app)).toBe(parseLocalTime('14:30'));
  });

  it('needs the confirmation also when the sheet is closed', async () => {
    await startAfternoonSet();
    await pressControl(/^Time, /);
    await enterDigits('230');

    await pressControl('Close');

    expect(getButton('Use 02:30')).toBeVisible();
  });
});
