import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Differential } from '../../domain/differential';
import { useStores } from '../../stores/StoresContext';
import { createChangeKey, useAutosave, type AutosavedValue } from '../fields/useAutosave';
import { useNote, useNoteId } from '../../stores/NoteContext';

const INPUT_PREFIX = 'differential.';

export function createDifferentialKey(noteId: string, differentialId: Differential['id']): string {
  return createChangeKey(noteId, INPUT_PREFIX + differentialId);
}

/** The first write creates the row, so text typed into a new problem is saved like any other. */
export function useDifferentialText(id: Differential['id']): AutosavedValue<string> {
  const storedText = useNote(
    (note) => note.differentials.find((differential) => differential.id === id)?.text ?? '',
  );
  return useAutosave(INPUT_PREFIX + id, storedText, (repository, noteId, text) =>
    repository.saveDifferential(noteId, { id, text }),
  );
}

/** The stored problems in order, then those whose first write has not committed. */
export function useDifferentialIds(): Differential['id'][] {
  const keyPrefix = createDifferentialKey(useNoteId(), '');
  const differentials = useNote((note) => note.differentials);
  const unsavedKeys = useStore(
    useStores().autosaveStore,
    useShallow(({ changes }) => Object.keys(changes).filter((key) => key.startsWith(keyPrefix))),
  );
  return [
    ...new Set([
      ...differentials.map(({ id }) => id),
      ...unsavedKeys.map((key) => key.slice(keyPrefix.length)),
    ]),
  ];
}
