import { changeResponseText } from '../../../src/note/plan/responseTime';

const NOW = 3000;
const STORED = { response: 'Pain 6', responseAt: 1000 };
const UNTIMED = { response: 'Pain 6', responseAt: null };

it.each([
  ['a first character takes the current time', { response: '', responseAt: null }, undefined, NOW],
  ['a later character keeps the time', { response: 'Pain', responseAt: 2000 }, undefined, 2000],
  ['a rewrite takes the current time', STORED, STORED, NOW],
  ['a rewrite of an untimed response takes the current time', UNTIMED, UNTIMED, NOW],
  ['a rewrite keeps a time that was set by hand', { ...STORED, responseAt: 2000 }, STORED, 2000],
])('%s', (_title, current, stored, expectedTime) => {
  expect(changeResponseText(current, 'Pain 4', { stored, now: NOW }).responseAt).toBe(expectedTime);
});

it('a blank response has no time', () => {
  expect(changeResponseText(STORED, ' ', { stored: STORED, now: NOW }).responseAt).toBeNull();
});
