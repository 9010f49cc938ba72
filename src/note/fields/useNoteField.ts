import { getFields, type FieldName, type Fields } from '../../domain/fields';
import { useNote, useNoteCommands } from '../../stores/NoteContext';

export interface NoteField<Value> {
  value: Value;
  /** Shows `value` at once, and saves it. */
  setValue(value: Value): void;
}

export function useNoteField<Name extends FieldName>(name: Name): NoteField<Fields[Name]> {
  const { stageEdit } = useNoteCommands();
  return {
    value: useNote((note) => getFields(note)[name]),
    setValue: (value) => stageEdit({ type: 'setFields', patch: { [name]: value } }),
  };
}
