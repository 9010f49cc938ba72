import { deviceClock } from '../../src/services/device/deviceClock';

const { DateTimeFormat } = Intl;

/** Sets the zone that Intl follows and, separately, the offset that Date reports. */
function setDeviceTime({ now, timeZone, dateOffsetMinutes }) {
  jest.useFakeTimers({ now: Date.parse(now) });
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0 - dateOffsetMinutes);
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { timeZone, ...options }));
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe.each([
  ['UTC', '2027-01-10T12:00Z', 0],
  ['America/Denver', '2026-11-01T07:59Z', -360],
  ['America/Denver', '2026-11-01T08:00Z', -420],
  ['America/St_Johns', '2027-01-01T00:00Z', -210],
  ['Asia/Kathmandu', '2027-01-31T23:59Z', 345],
  ['Pacific/Chatham', '2027-01-10T12:00Z', 825],
  // The next two have the same time of day, one day apart.
  ['Pacific/Honolulu', '2027-01-10T12:00Z', -600],
  ['Pacific/Kiritimati', '2027-01-10T12:00Z', 840],
  ['Etc/GMT+12', '2027-01-10T12:00Z', -720],
])('in %s at %s', (timeZone, now, expectedOffset) => {
  it(`reports the offset ${expectedOffset}`, () => {
    setDeviceTime({ now, timeZone, dateOffsetMinutes: expectedOffset });
    expect(deviceClock.getUtcOffsetMinutes()).toBe(expectedOffset);
  });

  it(`reports the offset ${expectedOffset} while Date retains that of a previous zone`, () => {
    setDeviceTime({ now, timeZone, dateOffsetMinutes: 60 });
    expect(deviceClock.getUtcOffsetMinutes()).toBe(expectedOffset);
  });
});

it('falls back to the offset of Date when no candidate matches the wall time', () => {
  // Paris used UTC+00:09:21 until 1911.
  setDeviceTime({ now: '1910-01-10T12:00Z', timeZone: 'Europe/Paris', dateOffsetMinutes: 60 });
  expect(deviceClock.getUtcOffsetMinutes()).toBe(60);
});

it('reports now in epoch milliseconds', () => {
  setDeviceTime({ now: '1970-01-01T00:01Z', timeZone: 'Asia/Tokyo', dateOffsetMinutes: 540 });
  expect(deviceClock.getNow()).toBe(60_000);
});
