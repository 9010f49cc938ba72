import {
  createTimeFormat,
  formatElapsed,
  formatTimeAgo,
  formatUtcOffset,
} from '../../src/formatting/formatTime';
import { DEFAULT_NOW, DEFAULT_UTC_OFFSET_MINUTES } from '../fakes/fakeClock';

const timeFormat = createTimeFormat(DEFAULT_UTC_OFFSET_MINUTES, DEFAULT_NOW);
const parseLocalTime = (text) => Date.parse(`${text}-07:00`);

describe('createTimeFormat on 10 January 2027 at UTC-07:00', () => {
  it.each([
    ['formatTime', '2027-01-10T00:05', '00:05'],
    ['formatTime', '2027-01-10T23:59:59', '23:59'],
    ['formatShortDate', '2027-01-01T00:00', '1 Jan'],
    ['formatShortDate', '2026-12-31T23:59', '31 Dec 2026'],
    ['formatFullDate', '2027-01-10T23:59', 'Sun 10 Jan 2027'],
    ['formatFullDateAndTime', '2027-01-10T23:59', 'Sun 10 Jan 2027, 23:59'],
    ['formatDay', '2027-01-10T00:00', 'Today'],
    ['formatDay', '2027-01-10T23:59', 'Today'],
    ['formatDay', '2027-01-09T23:59', 'Yesterday'],
    ['formatDay', '2027-01-09T00:00', 'Yesterday'],
    ['formatDay', '2027-01-08T23:59', 'Fri 8 Jan'],
    ['formatDay', '2027-01-11T00:00', 'Mon 11 Jan'],
    ['formatDayAndTime', '2027-01-09T18:30', 'Yesterday 18:30'],
    ['formatRecentTime', '2027-01-10T00:00', '00:00'],
    ['formatRecentTime', '2027-01-09T23:59', '9 Jan 23:59'],
  ])('%s formats %s as "%s"', (functionName, localTime, expectedText) => {
    expect(timeFormat[functionName](parseLocalTime(localTime))).toBe(expectedText);
  });

  it.each([
    ['2027-01-10T00:00', '2027-01-10T23:59', true],
    ['2027-01-09T23:59', '2027-01-10T00:00', false],
  ])('isSameDay of %s and %s is %s', (first, second, expected) => {
    expect(timeFormat.isSameDay(parseLocalTime(first), parseLocalTime(second))).toBe(expected);
  });
});

it.each([
  ['ends', -360, ['2026-11-01T07:45Z', '2026-11-01T08:30Z'], ['01:45', '02:30']],
  ['starts', -420, ['2027-03-14T08:45Z', '2027-03-14T09:30Z'], ['01:45', '02:30']],
])(
  'shows instants 45 minutes apart as such when daylight saving time %s in Denver',
  (_event, offset, instants, expectedTimes) => {
    const { formatTime } = createTimeFormat(offset, DEFAULT_NOW);
    expect(instants.map(Date.parse).map(formatTime)).toEqual(expectedTimes);
  },
);

it.each([
  [0, 'UTC+00:00'],
  [-420, 'UTC-07:00'],
  [-210, 'UTC-03:30'],
  [345, 'UTC+05:45'],
  [840, 'UTC+14:00'],
])('formats the offset %d as %s', (offset, expectedText) => {
  expect(formatUtcOffset(offset)).toBe(expectedText);
});

it.each([
  [-60, '0 min'],
  [0, '0 min'],
  [59, '59 min'],
  [60, '1 h 00 min'],
  [2879, '47 h 59 min'],
  [2880, '2 d 0 h'],
  [4319, '2 d 23 h'],
])('formats %d elapsed minutes as "%s"', (minutes, expectedText) => {
  expect(formatElapsed(DEFAULT_NOW, DEFAULT_NOW + minutes * 60_000)).toBe(expectedText);
});

it.each([
  [-5, '5 min ahead of the clock'],
  [0, 'just now'],
  [1, '1 min ago'],
])('formats an instant %d minutes before now as "%s"', (minutes, expectedText) => {
  expect(formatTimeAgo(DEFAULT_NOW - minutes * 60_000, DEFAULT_NOW)).toBe(expectedText);
});
