import { screen } from '@testing-library/react-native';

import { enterDigits, getButton, pressControl, queryButton } from '../../../support/actions';
import { listAnnouncements } from '../../../support/device';
import { advanceTimers } from '../../../support/time';
import { finishCount, skipSeconds, startCount, TAP_PAUSE_MS, tapDial } from './countActions';

describe('a running count', () => {
  it('follows the clock, not the number of timer ticks', async () => {
    const app = await startCount(30);

    await skipSeconds(app, 20);

    expect(screen.getByRole('timer')).toHaveTextContent('10 seconds left');
  });

  it('does not end early', async () => {
    const app = await startCount(15);

    await skipSeconds(app, 14.9);

    expect(screen.getByRole('timer')).toHaveTextContent('1 second left');
  });

  it('takes every tap, however fast', async () => {
    await startCount(15);

    await tapDial(3);

    expect(getButton('Tap to count, 3')).toBeVisible();
  });

  it('ignores a tap between the end and the next timer tick', async () => {
    const { services } = await startCount(15);
    await tapDial(2);
    services.clock.advanceMinutes(0.25);

    await tapDial(1);

    expect(getButton('Tap to count, 2')).toBeVisible();
  });

  it('keeps the screen awake until it is closed', async () => {
    const { services } = await startCount(60);
    expect(services.getWakeLockCount()).toBe(1);

    await pressControl('Close');

    expect(services.getWakeLockCount()).toBe(0);
  });
});

describe('the end of a count', () => {
  it('is shown and spoken', async () => {
    const app = await startCount(15);

    await skipSeconds(app, 15);

    expect(screen.getByText('Time is up')).toBeVisible();
    expect(listAnnouncements().at(-1)).toBe('Time is up');
  });

  it('vibrates once', async () => {
    const { services } = await finishCount(15);

    expect(services.haptics.filter((effect) => effect === 'countEnd')).toHaveLength(1);
  });

  it('shows no keys while tapping continues', async () => {
    const app = await startCount(15);
    await skipSeconds(app, 15);

    await advanceTimers(1000);
    await pressControl('Time is up');
    await advanceTimers(1000);

    expect(queryButton('Delete digit')).toBeNull();
  });

  it('adds nothing for later taps', async () => {
    const app = await startCount(15);
    await tapDial(5);
    await skipSeconds(app, 15);

    await pressControl('Time is up');
    await advanceTimers(TAP_PAUSE_MS);

    expect(screen.getByText('5 in 15 s = 20 per min')).toBeVisible();
  });
});

describe('a finished count', () => {
  it.each([
    ['HR', 15, '24', 96],
    ['RR', 30, '9', 18],
    ['RR', 60, '0', 0],
  ])('gives %s counted for %i s as %s the rate %i', async (cellLabel, seconds, count, rate) => {
    await finishCount(seconds, 0, cellLabel);
    await enterDigits(count);

    await pressControl('Accept');

    expect(getButton(`${cellLabel}, ${rate}`)).toBeVisible();
  });

  it('replaces the tapped count with the first digit', async () => {
    await finishCount(30, 4);

    await enterDigits('5');

    expect(screen.getByText('5 in 30 s = 10 per min')).toBeVisible();
  });

  it.each([
    ['21', 'Respiratory rate must be 0 to 80.'],
    ['', 'Enter the number that you counted.'],
  ])('rejects the count "%s" with "%s"', async (count, expectedMessage) => {
    await finishCount(15, 0, 'RR');
    await enterDigits(count);

    await pressControl('Accept');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
  });

  it('leaves the cell blank when it is closed with no taps and no digits', async () => {
    await finishCount(15);

    await pressControl('Close');

    expect(getButton('HR')).toBeVisible();
  });

  it('starts over with a full duration and no taps', async () => {
    await finishCount(15, 2);

    await pressControl('Start over');
    await pressControl('30 seconds');

    expect(screen.getByRole('timer')).toHaveTextContent('30 seconds left');
    expect(getButton('Tap to count')).toBeVisible();
  });
});
