import { useNote } from '../NoteContext';
import { useAutosave, type AutosavedValue } from './useAutosave';
import type { FieldGroupName, FieldGroups } from '../../domain/note';

export function useNoteField<
  Group extends FieldGroupName,
  Name extends keyof FieldGroups[Group] & string,
>(group: Group, name: Name): AutosavedValue<FieldGroups[Group][Name]> {
  const storedValue = useNote((note: FieldGroups) => note[group][name]);
  return useAutosave(`${group}.${name}`, storedValue, (repository, noteId, value) => {
    const patch: Partial<FieldGroups[Group]> = {};
    patch[name] = value;
    return repository.updateFields(noteId, group, patch);
  });
}
