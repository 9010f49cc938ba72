import { createStore, type StoreApi } from 'zustand';

import { readStoredJson, type KeyValueStorage } from '../domain/keyValueStorage';
import { DEFAULT_SETTINGS, SETTINGS_SCHEMA, type Settings } from '../domain/settings';

export const SETTINGS_KEY = 'talus.settings';

export interface SettingsState {
  settings: Settings;
  isLoaded: boolean;
  hasSaveFailed: boolean;
  loadSettings(): Promise<void>;
  /** Takes effect at once, also if storing it fails. */
  updateSettings(patch: Partial<Settings>): void;
  saveSettings(): Promise<void>;
}

export function createSettingsStore(storage: KeyValueStorage): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    isLoaded: false,
    hasSaveFailed: false,

    async loadSettings() {
      const settings = await readStoredJson(
        storage,
        SETTINGS_KEY,
        SETTINGS_SCHEMA,
        DEFAULT_SETTINGS,
      );
      set({ settings, isLoaded: true });
    },

    updateSettings(patch) {
      set({ settings: { ...get().settings, ...patch } });
      void get().saveSettings();
    },

    async saveSettings() {
      try {
        await storage.setItem(SETTINGS_KEY, JSON.stringify(get().settings));
        set({ hasSaveFailed: false });
      } catch {
        set({ hasSaveFailed: true });
      }
    },
  }));
}
