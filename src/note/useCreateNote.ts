import { useRef } from 'react';

import { useStores } from '../stores/StoresContext';
import { DOUBLE_TAP_INTERVAL_MS } from '../ui/DoubleTapGuard';

/**
 * Returns a function that creates a Draft under the default provider and resolves with its id. The
 * second tap of a double tap can arrive before the next screen does, and resolves with the same id.
 */
export function useCreateNote(): (sameIncidentAs?: string) => Promise<string> {
  const { databaseStore, settingsStore } = useStores();
  const recentNoteId = useRef<string | null>(null);
  return async (sameIncidentAs) => {
    if (recentNoteId.current) return recentNoteId.current;
    const providerName = settingsStore.getState().settings.defaultProvider;
    const note = await databaseStore
      .getState()
      .getRepository()
      .createNote({ providerName, sameIncidentAs });
    recentNoteId.current = note.id;
    setTimeout(() => (recentNoteId.current = null), DOUBLE_TAP_INTERVAL_MS);
    return note.id;
  };
}
