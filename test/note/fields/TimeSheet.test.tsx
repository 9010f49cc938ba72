import { screen } from '@testing-library/react-native';

import { parseLocalTime } from '../../builders/time';
import { DEFAULT_NOW } from '../../fakes/fakeClock';
import { enterDigits, getButton, pressControl } from '../../support/actions';
import { renderNote } from '../../support/renderApp';

const STORED_ONSET = parseLocalTime('09:30');

async function openOnsetSheet(adjustClock?) {
  const app = await renderNote({
    page: 'subjective',
    async seedDatabase(repository, noteId, { clock }) {
      await repository.editNote(noteId, { type: 'setFields', patch: { onsetAt: STORED_ONSET } });
      adjustClock?.(clock);
    },
  });
  await pressControl(/^Onset/);
  return app;
}

async function readOnset(app) {
  return (await app.readNote()).subjective.onsetAt;
}

it('opens on the stored time', async () => {
  await openOnsetSheet();

  expect(screen.getByLabelText('Time, Today, 09:30')).toBeVisible();
});

it.each([
  [['1', '3', '0', '5'], '2027-01-10T13:05'],
  [['7', '4', '5'], '2027-01-10T07:45'],
  [['Delete digit', '5'], '2027-01-10T09:35'],
  [['Now'], '2027-01-10T14:00'],
  [['−5 min'], '2027-01-10T09:25'],
  [['−15 min', '−15 min'], '2027-01-10T09:00'],
  [['0', '0', '1', '0', '−15 min'], '2027-01-09T23:55'],
  [['2', '3', '0', '0'], '2027-01-09T23:00'],
  [['1', '0', '0', '0', 'Previous day'], '2027-01-09T10:00'],
  [['Previous day', '2', '3', '0', '0'], '2027-01-09T23:00'],
  [['Previous day', 'Previous day', 'Next day'], '2027-01-09T09:30'],
])('stores the keys %j as %s', async (keyNames, expectedTime) => {
  const app = await openOnsetSheet();

  for (const keyName of keyNames) await pressControl(keyName);
  await pressControl('Set time');

  expect(await readOnset(app)).toBe(Date.parse(`${expectedTime}-07:00`));
});

it.each([
  ['1401', 'That time is in the future.'],
  ['2460', 'Enter hours and minutes, 0000 to 2359.'],
  ['12000', 'Enter hours and minutes, 0000 to 2359.'],
])('rejects %s with "%s"', async (digits, expectedMessage) => {
  const app = await openOnsetSheet();

  await enterDigits(digits);
  await pressControl('Set time');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(await readOnset(app)).toBe(STORED_ONSET);
});

it('stores a keyed time when it is closed', async () => {
  const app = await openOnsetSheet();
  await enterDigits('1200');

  await pressControl('Close');

  expect(await readOnset(app)).toBe(parseLocalTime('12:00'));
});

it('stays open with its message when it is closed with an invalid time', async () => {
  await openOnsetSheet();
  await enterDigits('12');

  await pressControl('Close');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter hours and minutes, 0000 to 2359.');
});

it('leaves a blank time blank when it is closed without input', async () => {
  await renderNote({ page: 'subjective' });
  await pressControl('Onset, Not set');

  await pressControl('Close');

  expect(getButton('Onset, Not set')).toBeVisible();
});

it('asks for no confirmation of a time that is not a time of care', async () => {
  const app = await openOnsetSheet();
  await enterDigits('0100');

  await pressControl('Set time');

  expect(await readOnset(app)).toBe(parseLocalTime('01:00'));
});

it('drops a keyed time on Cancel', async () => {
  const app = await openOnsetSheet();
  await enterDigits('1200');

  await pressControl('Cancel');

  expect(await readOnset(app)).toBe(STORED_ONSET);
});

it('clears an optional time', async () => {
  const app = await openOnsetSheet();

  await pressControl('Clear time');

  expect(getButton('Onset, Not set')).toBeVisible();
  expect(await readOnset(app)).toBeNull();
});

it('takes a time in the offset of the note, and shows it by the clock of the phone', async () => {
  const app = await openOnsetSheet((clock) => clock.setUtcOffsetMinutes(-480));

  await enterDigits('1400');
  expect(screen.getByText('By this phone’s clock: 13:00.')).toBeVisible();

  await pressControl('Set time');
  expect(await readOnset(app)).toBe(DEFAULT_NOW);
});

it('says that the clock of the phone is earlier than the newest entry', async () => {
  await openOnsetSheet((clock) => clock.advanceMinutes(-60));

  expect(
    screen.getByText(/clock is earlier than the newest entry in this note, 14:00/),
  ).toBeVisible();
});

it('accepts an unchanged time that is in the future after the clock was set back', async () => {
  await openOnsetSheet((clock) => clock.setNow(STORED_ONSET - 3_600_000));

  await pressControl('Set time');

  expect(getButton('Onset, Today 09:30')).toBeVisible();
  expect(screen.queryByText('Could not save, try again')).toBeNull();
});
