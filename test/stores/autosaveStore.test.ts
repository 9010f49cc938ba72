import { createStore } from 'zustand';

import { createAutosaveStore } from '../../src/stores/autosaveStore';

const DEBOUNCE_DELAY_MS = 500;

/** The autosave store over a database whose writes the test settles. */
function createFixture() {
  jest.useFakeTimers();
  const writes = [];
  const store = createAutosaveStore(createStore(() => ({ writeNote: (noteId, write) => write() })));

  async function stageValue(key, value, debounceDelayMs = 0) {
    const write = () => new Promise((resolve, reject) => writes.push({ value, resolve, reject }));
    store.getState().stageChange({ key, noteId: 'note-1', value, write }, debounceDelayMs);
    await jest.advanceTimersByTimeAsync(0);
  }

  async function settleLatestWrite(outcome: 'resolve' | 'reject') {
    writes.at(-1)[outcome]();
    await jest.advanceTimersByTimeAsync(0);
  }

  return {
    store,
    stageValue,
    settleLatestWrite,
    listWrittenValues: () => writes.map(({ value }) => value),
  };
}

afterEach(() => jest.useRealTimers());

it('restarts the debounce delay at each change', async () => {
  const { stageValue, listWrittenValues } = createFixture();

  for (const value of ['p', 'pe', 'pen']) {
    await stageValue('allergies', value, DEBOUNCE_DELAY_MS);
    await jest.advanceTimersByTimeAsync(DEBOUNCE_DELAY_MS - 1);
  }
  await jest.advanceTimersByTimeAsync(1);

  expect(listWrittenValues()).toEqual(['pen']);
});

it('coalesces the changes made during a write into one write', async () => {
  const { stageValue, settleLatestWrite, listWrittenValues } = createFixture();
  for (const value of ['1', '12', '120']) await stageValue('hr', value);

  await settleLatestWrite('resolve');
  await settleLatestWrite('resolve');

  expect(listWrittenValues()).toEqual(['1', '120']);
});

it('keeps the newer value when the write of an older one fails', async () => {
  const { store, stageValue, settleLatestWrite } = createFixture();
  await stageValue('allergies', 'pen');
  await stageValue('allergies', 'penicillin', DEBOUNCE_DELAY_MS);

  await settleLatestWrite('reject');

  expect(store.getState().changes.allergies).toMatchObject({
    value: 'penicillin',
    hasFailed: true,
  });
});

it('writes other inputs after a write fails', async () => {
  const { stageValue, settleLatestWrite, listWrittenValues } = createFixture();
  await stageValue('allergies', 'penicillin');
  await stageValue('urgency', 'Urgent');

  await settleLatestWrite('reject');

  expect(listWrittenValues()).toEqual(['penicillin', 'Urgent']);
});

it('does not write a discarded change', async () => {
  const { store, stageValue, listWrittenValues } = createFixture();
  await stageValue('allergies', 'penicillin', DEBOUNCE_DELAY_MS);

  store.getState().discardChanges();
  await jest.advanceTimersByTimeAsync(DEBOUNCE_DELAY_MS);

  expect(listWrittenValues()).toEqual([]);
});

it('does not restore a change that was discarded while its write was failing', async () => {
  const { store, stageValue, settleLatestWrite } = createFixture();
  await stageValue('allergies', 'penicillin');
  store.getState().discardChanges();

  await settleLatestWrite('reject');

  expect(store.getState().changes).toEqual({});
});
