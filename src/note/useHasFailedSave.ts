import { useStore } from 'zustand';

import { useStores } from '../stores/StoresContext';

export function useHasFailedSave(noteId: string): boolean {
  return useStore(useStores().autosaveStore, ({ changes }) =>
    Object.values(changes).some((change) => change.noteId === noteId && change.hasFailed),
  );
}
