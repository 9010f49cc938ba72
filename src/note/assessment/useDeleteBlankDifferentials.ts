import { hasContent } from '../../domain/text';
import { useNoteCommands } from '../../stores/NoteContext';

/**
 * Returns a function, to be called inside `useCommand`, that deletes the stored problems without
 * text. No view shows them, but they count toward MAX_DIFFERENTIAL_COUNT.
 */
export function useDeleteBlankDifferentials(): () => Promise<void> {
  const { getNote, editNote } = useNoteCommands();
  return async () => {
    const edits = getNote()
      .differentials.filter(({ text }) => !hasContent(text))
      .map(({ id }) => ({ type: 'deleteDifferential', differentialId: id }) as const);
    if (edits.length > 0) await editNote(...edits);
  };
}
