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

it('keeps `now` when it is restarted in the same minute', () => {
  const { store } = startClockStore();
  jest.advanceTimersByTime(5000);

  store.getState().startTicking();

  expect(store.getState().now).toBe(DEFAULT_NOW + 45_000);
});

it('updates at the start of the next minute after a restart', () => {
  const { store } = startClockStore();
  jest.advanceTimersByTime(5000);
  store.getState().startTicking();

  jest.advanceTimersByTime(10_000);

  expect(store.getState().now).toBe(DEFAULT_NOW + 60_000);
});
