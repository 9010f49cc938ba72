import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStores } from '../stores/StoresContext';

/** Loads stored state at launch. On leaving the foreground, saves all input and stops the clock. */
export function useAppLifecycle(): void {
  const { settingsStore, databaseStore, clockStore, autosaveStore } = useStores();

  useEffect(() => {
    void settingsStore.getState().loadSettings();
    void databaseStore.getState().openDatabase();
  }, [settingsStore, databaseStore]);

  useEffect(() => {
    const { startTicking, stopTicking } = clockStore.getState();
    startTicking();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') return startTicking();
      stopTicking();
      void autosaveStore.getState().flushChanges();
    });
    return () => {
      subscription.remove();
      stopTicking();
    };
  }, [clockStore, autosaveStore]);
}
