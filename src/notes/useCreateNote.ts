import { useStores } from '../stores/StoresContext';

/** Returns a function that creates a Draft under the default provider and resolves with its id. */
export function useCreateNote(): (sameIncidentAs?: string) => Promise<string> {
  const { databaseStore, settingsStore } = useStores();
  return async (sameIncidentAs) => {
    const providerName = settingsStore.getState().settings.defaultProvider;
    const note = await databaseStore
      .getState()
      .getRepository()
      .createNote({ providerName, sameIncidentAs });
    return note.id;
  };
}
