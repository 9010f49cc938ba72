import type { NoteCommands } from './noteCommands';
import type { SettingsState } from './settingsStore';
import type { StateStores } from './stateStores';
import { switchFile } from './switchFile';
import type { Services } from '../services/services';

export interface AppCommands extends Pick<SettingsState, 'updateSettings'> {
  /** Loads the settings and opens the database. */
  startApp(): void;
  enterForeground(): void;
  /** Reads the clock now, without waiting for the next minute. */
  refreshClock(): void;
  /** Saves all input and stops the clock. */
  leaveForeground(): Promise<void>;
  /** Also erases the remnants of deleted notes. After a failure, the next call tries again. */
  enterBackground(): Promise<void>;
  /** Retries every failed field edit and the settings. Never rejects. */
  retrySaving(): Promise<void>;
  openDatabase(): Promise<void>;
  /**
   * Opens another database file, and copies into it the notes that are open or not saved, with the
   * other patients of their incidents. If that file does not open, the active one stays in use.
   */
  switchFile(fileNumber: number): Promise<void>;
  /** Deletes every database file, and opens an empty one. */
  deleteAllNotes(): Promise<void>;
}

export function createAppCommands(
  stores: StateStores,
  noteCommands: NoteCommands,
  { noteStorage }: Services,
): AppCommands {
  const { databaseStore, openNotesStore, noteListStore, settingsStore, clockStore } = stores;
  const { openDatabase } = databaseStore.getState();
  const { loadSettings, saveSettings, updateSettings } = settingsStore.getState();
  const { startTicking, stopTicking } = clockStore.getState();
  const { resetList } = noteListStore.getState();

  async function retrySaving(): Promise<void> {
    if (settingsStore.getState().hasSaveFailed) void saveSettings();
    await noteCommands.flushEdits();
  }

  function leaveForeground(): Promise<void> {
    stopTicking();
    return retrySaving();
  }

  return {
    openDatabase,
    updateSettings,
    retrySaving,
    leaveForeground,
    enterForeground: startTicking,
    refreshClock: startTicking,

    startApp() {
      void loadSettings();
      void openDatabase();
    },

    async enterBackground() {
      await leaveForeground();
      await databaseStore
        .getState()
        .repository?.rebuildFile()
        .catch(() => undefined);
    },

    switchFile: (fileNumber) => switchFile(fileNumber, stores, noteCommands, noteStorage),

    async deleteAllNotes() {
      await noteCommands.flushEdits();
      try {
        await noteStorage.deleteAllFiles();
        openNotesStore.setState({ openNotes: {} });
      } finally {
        await openDatabase();
        resetList();
      }
    },
  };
}
