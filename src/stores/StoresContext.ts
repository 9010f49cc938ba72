import { createContext } from 'react';
import { useStore } from 'zustand';

import { createAppCommands, type AppCommands } from './appCommands';
import type { DatabaseState } from './databaseStore';
import { createNoteCommands, type NoteCommands } from './noteCommands';
import type { NoteListState } from './noteListStore';
import { createStateStores, type StateStores } from './stateStores';
import type { StorageErrorReason } from '../domain/repository';
import type { Settings } from '../domain/settings';
import type { Services } from '../services/services';
import { useRequiredContext } from '../services/useRequiredContext';

export type Commands = AppCommands & NoteCommands;

export interface Stores extends StateStores {
  commands: Commands;
}

export const StoresContext = createContext<Stores | null>(null);

export function createStores(services: Services): Stores {
  const stores = createStateStores(services);
  const noteCommands = createNoteCommands(stores, services);
  const appCommands = createAppCommands(stores, noteCommands, services);
  return { ...stores, commands: { ...noteCommands, ...appCommands } };
}

/** For the hooks of src/stores. Components use those hooks. */
export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

export function useCommands(): Commands {
  return useStores().commands;
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().settingsStore, (state) => state.settings[name]);
}

export function useAreSettingsLoaded(): boolean {
  return useStore(useStores().settingsStore, (state) => state.isLoaded);
}

/** The current time, to the minute. */
export function useNow(): number {
  return useStore(useStores().clockStore, (state) => state.now);
}

export function useDeviceUtcOffset(): number {
  return useStore(useStores().clockStore, (state) => state.deviceUtcOffsetMinutes);
}

export function useDatabase<Selection>(selector: (state: DatabaseState) => Selection): Selection {
  return useStore(useStores().databaseStore, selector);
}

export function useNoteList<Selection>(selector: (state: NoteListState) => Selection): Selection {
  return useStore(useStores().noteListStore, selector);
}

/** Why an edit of any note, or the settings, could not be saved. Null if everything is saved. */
export function useSaveFailure(): StorageErrorReason | null {
  const { openNotesStore, settingsStore } = useStores();
  const haveSettingsFailed = useStore(settingsStore, (state) => state.hasSaveFailed);
  const noteFailure = useStore(
    openNotesStore,
    ({ openNotes }) => Object.values(openNotes).find(({ saveFailure }) => saveFailure)?.saveFailure,
  );
  return noteFailure ?? (haveSettingsFailed ? 'unknown' : null);
}
