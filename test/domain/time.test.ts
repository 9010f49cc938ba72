import { getEntryTime, setEntryTime } from '../../src/domain/timedEntry';
import {
  getDayIndex,
  getElapsedMinutes,
  isInLaterMinute,
  isInSameMinute,
  parseTimeDigits,
  setMinuteOfDay,
} from '../../src/domain/time';
import { buildIntervention, buildVitalSet } from '../builders/entries';

const parseUtcTime = (time) => Date.parse(`2027-01-10T${time}Z`);

describe('parseTimeDigits', () => {
  it.each([
    ['0000', 0],
    ['000', 0],
    ['059', 59],
    ['130', 90],
    ['235', 155],
    ['0930', 570],
    ['930', 570],
    ['2359', 1439],
  ])('parses %s as minute %d', (digits, expectedMinute) => {
    expect(parseTimeDigits(digits)).toBe(expectedMinute);
  });

  it.each(['', '9', '14', '960', '1260', '2400', '3000', '12345', '9:30', '9.30', ' 930'])(
    'rejects "%s"',
    (digits) => {
      expect(parseTimeDigits(digits)).toBeNull();
    },
  );
});

it.each([
  ['14:00:59.999', '14:00:00', false],
  ['14:01:00', '14:00:59.999', true],
  ['13:59:00', '14:00:00', false],
])('isInLaterMinute of %s against %s is %s', (time, reference, expected) => {
  expect(isInLaterMinute(parseUtcTime(time), parseUtcTime(reference))).toBe(expected);
});

it.each([
  ['14:00:00', '14:00:59', 0],
  ['14:00:59', '14:01:00', 1],
  ['14:00:00', '13:00:00', 0],
])('getElapsedMinutes from %s to %s is %d', (start, end, expectedMinutes) => {
  expect(getElapsedMinutes(parseUtcTime(start), parseUtcTime(end))).toBe(expectedMinutes);
});

it.each([
  [-420, '2027-01-10T00:00:00-07:00'],
  [345, '2027-01-10T00:00:00+05:45'],
])('getDayIndex at offset %d increments at %s', (offset, midnightText) => {
  const midnight = Date.parse(midnightText);
  expect(getDayIndex(midnight, offset)).toBe(getDayIndex(midnight - 1, offset) + 1);
});

describe('setMinuteOfDay', () => {
  it.each([
    ['2027-01-10T23:30:45-07:00', 15, -420, '2027-01-10T00:15:00-07:00'],
    ['2027-01-10T00:10:00+05:45', 1439, 345, '2027-01-10T23:59:00+05:45'],
  ])('keeps the local day of %s', (start, minuteOfDay, offset, expected) => {
    expect(setMinuteOfDay(Date.parse(start), minuteOfDay, offset)).toBe(Date.parse(expected));
  });

  it('keeps the given offset on a day that ends daylight saving time', () => {
    const instant = setMinuteOfDay(Date.parse('2026-11-01T07:45Z'), 150, -360);
    expect(instant).toBe(Date.parse('2026-11-01T08:30Z'));
  });
});

it.each([
  ['14:00:59.999', '14:00:00', true],
  ['14:01:00', '14:00:59.999', false],
])('isInSameMinute of %s and %s is %s', (first, second, expected) => {
  expect(isInSameMinute(parseUtcTime(first), parseUtcTime(second))).toBe(expected);
});

describe.each([
  ['takenAt', buildVitalSet()],
  ['at', buildIntervention()],
])('the %s of an entry', (field, entry) => {
  it('is read by getEntryTime', () => {
    expect(getEntryTime({ ...entry, [field]: 5 })).toBe(5);
  });

  it('is set by setEntryTime, together with sortAt', () => {
    expect(setEntryTime(entry, 5)).toEqual({ ...entry, [field]: 5, sortAt: 5 });
  });
});
