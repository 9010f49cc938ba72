import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '../domain/keyValueStorage';
import { DEFAULT_SETTINGS, SETTINGS_SCHEMA, type Settings } from '../domain/settings';

export const SETTINGS_KEY = 'talus.settings';

const STORED_SETTINGS_SCHEMA = v.fallback(
  v.pipe(v.string(), v.parseJson(), SETTINGS_SCHEMA),
  DEFAULT_SETTINGS,
);

export interface SettingsState {
  settings: Settings;
  isLoaded: boolean;
  hasSaveFailed: boolean;
  /** If the read fails, the defaults apply. */
  loadSettings(): Promise<void>;
  /** Takes effect at once, also if storing it fails. */
  updateSettings(patch: Partial<Settings>): void;
  saveSettings(): Promise<void>;
}

export function createSettingsStore(storage: KeyValueStorage): StoreApi<SettingsState> {
  let hasReadStorage = false;
  let changedSettings: Partial<Settings> = {};

  return createStore<SettingsState>((set, get) => {
    async function readSettings(): Promise<void> {
      const storedSettings = v.parse(STORED_SETTINGS_SCHEMA, await storage.getItem(SETTINGS_KEY));
      hasReadStorage = true;
      set({ settings: { ...storedSettings, ...changedSettings } });
    }

    return {
      settings: DEFAULT_SETTINGS,
      isLoaded: false,
      hasSaveFailed: false,

      async loadSettings() {
        await readSettings().catch(() => undefined);
        set({ isLoaded: true });
      },

      updateSettings(patch) {
        changedSettings = { ...changedSettings, ...patch };
        set({ settings: { ...get().settings, ...patch } });
        void get().saveSettings();
      },

      async saveSettings() {
        try {
          // After a failed read, `settings` holds defaults that must not replace the stored values.
          if (!hasReadStorage) await readSettings();
          await storage.setItem(SETTINGS_KEY, JSON.stringify(get().settings));
          set({ hasSaveFailed: false });
        } catch {
          set({ hasSaveFailed: true });
        }
      },
    };
  });
}
