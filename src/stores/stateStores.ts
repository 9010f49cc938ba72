import type { StoreApi } from 'zustand';

import { createClockStore, type ClockState } from './clockStore';
import { createDatabaseStore, type DatabaseState } from './databaseStore';
import { createNoteListStore, type NoteListState } from './noteListStore';
import { createOpenNotesStore, type OpenNotesState } from './openNotesStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import type { Services } from '../services/services';

export interface StateStores {
  settingsStore: StoreApi<SettingsState>;
  clockStore: StoreApi<ClockState>;
  databaseStore: StoreApi<DatabaseState>;
  openNotesStore: StoreApi<OpenNotesState>;
  noteListStore: StoreApi<NoteListState>;
}

export function createStateStores(services: Services): StateStores {
  const databaseStore = createDatabaseStore(services.noteStorage);
  return {
    databaseStore,
    settingsStore: createSettingsStore(services.keyValueStorage),
    clockStore: createClockStore(services.clock),
    openNotesStore: createOpenNotesStore(),
    noteListStore: createNoteListStore(databaseStore),
  };
}
