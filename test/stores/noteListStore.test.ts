import { createStore } from 'zustand';

import { createNoteListStore, PAGE_SIZE } from '../../src/stores/noteListStore';

/** The list store over a repository whose reads the test settles, in any order. */
function createFixture() {
  const requests = [];
  const repository = {
    listNotes: (query) =>
      new Promise((resolve, reject) => requests.push({ query, resolve, reject })),
  };
  const store = createNoteListStore(createStore(() => ({ getRepository: () => repository })));
  return { store, requests };
}

function flushPromises() {
  return new Promise(setImmediate);
}

async function loadFullPage({ store, requests }) {
  const loading = store.getState().reloadNotes();
  requests
    .at(-1)
    .resolve(
      Array.from({ length: PAGE_SIZE }, (_, index) => ({ id: `${index}`, incidentId: null })),
    );
  await loading;
}

it.each([
  ['result', (request) => request.resolve([{ id: 'stale' }])],
  ['failure', (request) => request.reject(new Error('Injected read failure'))],
])('ignores the late %s of an earlier search', async (_, settleRequest) => {
  const { store, requests } = createFixture();
  store.getState().setFilter({ searchText: 'r' });
  store.getState().setFilter({ searchText: 'ri' });

  requests[1].resolve([{ id: 'current' }]);
  await flushPromises();
  settleRequest(requests[0]);
  await flushPromises();

  expect(store.getState()).toMatchObject({
    result: { notes: [{ id: 'current' }] },
    failureReason: null,
  });
});

it('requests a page once while it is loading', async () => {
  const fixture = createFixture();
  await loadFullPage(fixture);

  void fixture.store.getState().loadNextPage();
  void fixture.store.getState().loadNextPage();

  expect(fixture.requests).toHaveLength(2);
});

it('does not append a late page to the result of a newer search', async () => {
  const fixture = createFixture();
  const { store, requests } = fixture;
  await loadFullPage(fixture);
  void store.getState().loadNextPage();
  store.getState().setFilter({ searchText: 'ri' });

  requests[2].resolve([{ id: 'match' }]);
  requests[1].resolve([{ id: 'late' }]);
  await flushPromises();

  expect(store.getState().result.notes).toEqual([{ id: 'match' }]);
});

it('reloads as many rows as are loaded', async () => {
  const fixture = createFixture();
  const { store, requests } = fixture;
  await loadFullPage(fixture);
  void store.getState().loadNextPage();
  requests[1].resolve([{ id: 'last' }]);
  await flushPromises();

  void store.getState().reloadNotes();

  expect(requests[2].query.limit).toBe(PAGE_SIZE + 1);
});

it('reloads on refreshList only while it is watched', () => {
  const { store, requests } = createFixture();
  const stopWatching = store.getState().watchList();
  store.getState().refreshList();

  stopWatching();
  store.getState().refreshList();

  expect(requests).toHaveLength(2);
});
