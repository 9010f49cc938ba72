import { listTimeGaps, resolveTimeSelection } from '../../src/domain/keyedTime';
import { parseLocalTime } from '../builders/time';
import { DEFAULT_UTC_OFFSET_MINUTES } from '../fakes/fakeClock';

function resolveDigits({ digits, baseInstant, now = baseInstant, isDayChosen = false }) {
  const selection = { baseInstant, digits, isDayChosen };
  return resolveTimeSelection(selection, now, DEFAULT_UTC_OFFSET_MINUTES);
}

describe('resolveTimeSelection', () => {
  it('takes the next day when that is nearest', () => {
    const times = { baseInstant: parseLocalTime('23:58', 9), now: parseLocalTime('00:04') };

    expect(resolveDigits({ digits: '0002', ...times })).toBe(parseLocalTime('00:02'));
  });

  it('takes the previous day when that is nearest', () => {
    const baseInstant = parseLocalTime('00:12');

    expect(resolveDigits({ digits: '2355', baseInstant })).toBe(parseLocalTime('23:55', 9));
  });

  it('measures from the edited time, not from now', () => {
    const times = { baseInstant: parseLocalTime('09:30', 7), now: parseLocalTime('14:00') };

    expect(resolveDigits({ digits: '1000', ...times })).toBe(parseLocalTime('10:00', 7));
  });

  it('keeps the day when both candidates are 12 hours away', () => {
    const times = { baseInstant: parseLocalTime('02:30'), now: parseLocalTime('15:00') };

    expect(resolveDigits({ digits: '1430', ...times })).toBe(parseLocalTime('14:30'));
  });

  it('keeps a chosen day', () => {
    const baseInstant = parseLocalTime('00:12', 8);

    expect(resolveDigits({ digits: '2355', baseInstant, isDayChosen: true })).toBe(
      parseLocalTime('23:55', 8),
    );
  });

  it.each([
    ['0030', parseLocalTime('00:30', 11)],
    ['0031', parseLocalTime('00:31', 10)],
  ])('takes the next day for %s at 23:30 only within an hour', (digits, expectedInstant) => {
    expect(resolveDigits({ digits, baseInstant: parseLocalTime('23:30') })).toBe(expectedInstant);
  });

  it('returns the edited time itself, with its seconds, before any key', () => {
    const baseInstant = parseLocalTime('14:00') + 42_000;

    expect(resolveDigits({ digits: null, baseInstant })).toBe(baseInstant);
  });

  it('returns null for digits that are not a time of day', () => {
    expect(resolveDigits({ digits: '2460', baseInstant: parseLocalTime('14:00') })).toBeNull();
  });
});

describe('listTimeGaps', () => {
  function listGapKinds(time, { incidentTime = '00:00', isKeyed = true } = {}) {
    return listTimeGaps({
      isKeyed,
      previousInstant: parseLocalTime('12:00'),
      instant: parseLocalTime(time),
      incidentAt: parseLocalTime(incidentTime),
    }).map(({ kind }) => kind);
  }

  it.each([
    ['06:00', []],
    ['05:59', ['movedEarlier']],
    ['18:00', []],
    ['18:01', ['movedLater']],
  ])('for a move from 12:00 to %s is %j', (time, expectedKinds) => {
    expect(listGapKinds(time)).toEqual(expectedKinds);
  });

  it.each([
    ['10:00', []],
    ['09:59', ['beforeIncident']],
    ['02:00', ['movedEarlier', 'beforeIncident']],
  ])('for %s with the incident at 11:00 is %j', (time, expectedKinds) => {
    expect(listGapKinds(time, { incidentTime: '11:00' })).toEqual(expectedKinds);
  });

  it('omits a move that was not keyed', () => {
    expect(listGapKinds('23:00', { isKeyed: false })).toEqual([]);
  });
});
