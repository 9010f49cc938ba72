import { screen } from '@testing-library/react-native';

import { enterDigits, getButton, press, queryButton } from '../../support/actions';
import { listAnnouncements } from '../../support/device';
import { advanceTimers } from '../../support/time';
import { openNewSet } from './vitalSetEditorActions';

const TIMER_TICK_MS = 100;

async function startCount(durationSeconds, cellLabel = 'HR') {
  const { services } = await openNewSet();
  await press(cellLabel);
  await press('Count');
  await press(`${durationSeconds} seconds`);
  return services;
}

/** Moves the clock with a single timer tick, as when the JavaScript thread was suspended. */
function skipSeconds({ clock }, seconds) {
  clock.setNow(clock.getNow() + seconds * 1000);
  return advanceTimers(TIMER_TICK_MS);
}

async function finishCount(durationSeconds, cellLabel) {
  const services = await startCount(durationSeconds, cellLabel);
  await skipSeconds(services, durationSeconds);
  return services;
}

it('counts down from timestamps, not from timer ticks', async () => {
  const services = await startCount(30);

  await skipSeconds(services, 20);

  expect(screen.getByRole('timer', { name: '10 seconds left' })).toBeVisible();
});

it('does not end early', async () => {
  const services = await startCount(15);

  await skipSeconds(services, 14.9);

  expect(queryButton('Accept')).toBeNull();
  expect(services.haptics).not.toContain('alert');
});

it('ends with one haptic and a visible, spoken message', async () => {
  const services = await finishCount(15);
  await skipSeconds(services, 5);

  expect(services.haptics.filter((effect) => effect === 'alert')).toHaveLength(1);
  expect(screen.getByText('Time is up. Enter your count.')).toBeVisible();
  expect(listAnnouncements().at(-1)).toBe('Time is up. Enter your count.');
});

it('keeps the screen awake until it is closed', async () => {
  const services = await startCount(60);
  expect(services.getWakeLockCount()).toBe(1);

  await press('Close');

  expect(services.getWakeLockCount()).toBe(0);
});

it.each([
  ['HR', 15, '24', 96],
  ['RR', 30, '9', 18],
  ['RR', 60, '0', 0],
])('gives %s counted for %i s as %s the rate %i', async (cellLabel, seconds, count, rate) => {
  await finishCount(seconds, cellLabel);
  await enterDigits(count);
  expect(screen.getByText(`${count} in ${seconds} s = ${rate} per min`)).toBeVisible();

  await press('Accept');

  expect(getButton(`${cellLabel}, ${rate}`)).toBeVisible();
});

it.each([
  ['21', 'Respiratory rate must be 0 to 80.'],
  ['', 'Enter the number that you counted.'],
])('refuses the count "%s" with "%s"', async (count, expectedMessage) => {
  await finishCount(15, 'RR');
  await enterDigits(count);

  await press('Accept');

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
});

it('enters nothing unless the rate is accepted', async () => {
  await finishCount(15);
  await enterDigits('24');

  await press('Close');

  expect(getButton('HR')).toBeVisible();
});

it('starts over with a full duration', async () => {
  await finishCount(15);

  await press('Start over');
  await press('30 seconds');

  expect(screen.getByRole('timer', { name: '30 seconds left' })).toBeVisible();
});
