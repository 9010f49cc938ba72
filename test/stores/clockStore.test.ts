import { createClockStore } from '../../src/stores/clockStore';
import { createFakeClock, DEFAULT_NOW } from '../fakes/fakeClock';

function startClockStore() {
  jest.useFakeTimers({ now: DEFAULT_NOW + 45_000 });
  const store = createClockStore({ ...createFakeClock(), getNow: () => Date.now() });
  const updateTimes = [];
  store.getState().startTicking();
  store.subscribe(({ now }) => updateTimes.push(now - DEFAULT_NOW));
  return { store, updateTimes };
}

afterEach(() => jest.useRealTimers());

it('updates once at the start of each minute', () => {
  const { updateTimes } = startClockStore();

  jest.advanceTimersByTime(150_000);

  expect(updateTimes).toEqual([60_000, 120_000, 180_000]);
});

it('keeps one timer when it is started twice', () => {
  const { store } = startClockStore();

  store.getState().startTicking();

  expect(jest.getTimerCount()).toBe(1);
});
