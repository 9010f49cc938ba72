import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { createAutosaveStore, type AutosaveState } from './autosaveStore';
import { createClockStore, type ClockState } from './clockStore';
import { createDatabaseStore, type DatabaseState } from './databaseStore';
import { createNoteListStore, type NoteListState } from './noteListStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import type { Settings } from '../domain/settings';
import type { Services } from '../services/services';
import { useRequiredContext } from '../services/useRequiredContext';

export interface Stores {
  settingsStore: StoreApi<SettingsState>;
  clockStore: StoreApi<ClockState>;
  databaseStore: StoreApi<DatabaseState>;
  autosaveStore: StoreApi<AutosaveState>;
  noteListStore: StoreApi<NoteListState>;
}

export const StoresContext = createContext<Stores | null>(null);

export function createStores(services: Services): Stores {
  const databaseStore = createDatabaseStore(services.noteStorage);
  return {
    databaseStore,
    settingsStore: createSettingsStore(services.keyValueStorage),
    clockStore: createClockStore(services.clock),
    autosaveStore: createAutosaveStore(databaseStore),
    noteListStore: createNoteListStore(databaseStore),
  };
}

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().settingsStore, (state) => state.settings[name]);
}

/** The current time, to the minute. */
export function useNow(): number {
  return useStore(useStores().clockStore, (state) => state.now);
}

export function useDeviceUtcOffset(): number {
  return useStore(useStores().clockStore, (state) => state.deviceUtcOffsetMinutes);
}
