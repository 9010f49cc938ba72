import { useEffect, useRef, type ReactElement } from 'react';

import { useNoteField } from './useNoteField';
import type { FieldName } from '../../domain/fields';
import { TEXT_LIMITS, type TextFieldName } from '../../domain/limits';
import type { AutosavedEdit } from '../../domain/noteEdit';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { useNoteCommands } from '../../stores/NoteContext';
import { TextField, type TextFieldProps } from '../../ui/TextField';

interface AutosavedTextFieldProps extends Omit<TextFieldProps, 'onChangeText' | 'onBlur'> {
  createEdit(text: string): AutosavedEdit;
  /** For a caller that holds `value` in its own state. */
  onChangeText?(text: string): void;
}

/** Saves while the provider types, on blur and on unmount. */
export function AutosavedTextField({
  createEdit,
  onChangeText,
  ...props
}: AutosavedTextFieldProps): ReactElement {
  const { createId } = useServices();
  const { stageTextEdit, flushEdits } = useNoteCommands();
  /** Null outside an edit session, which lasts from the first keystroke until the field loses focus. */
  const editSessionId = useRef<string | null>(null);

  function stageText(text: string): void {
    editSessionId.current = editSessionId.current ?? createId();
    stageTextEdit(createEdit(text), editSessionId.current);
    onChangeText?.(text);
  }

  function endEditSession(): void {
    editSessionId.current = null;
    void flushEdits();
  }

  // An input that unmounts receives no blur event.
  useEffect(
    () => () => {
      if (editSessionId.current !== null) void flushEdits();
    },
    [flushEdits],
  );

  return <TextField {...props} onChangeText={stageText} onBlur={endEditSession} />;
}

interface NoteTextFieldProps extends Partial<
  Omit<AutosavedTextFieldProps, 'value' | 'createEdit'>
> {
  name: FieldName & TextFieldName;
}

/** A text field of the note. It subscribes to its own value only. */
export function NoteTextField({ name, ...props }: NoteTextFieldProps): ReactElement {
  return (
    <AutosavedTextField
      label={strings.fields[name]}
      maxLength={TEXT_LIMITS[name]}
      {...props}
      value={useNoteField(name).value}
      createEdit={(text) => ({ type: 'setFields', patch: { [name]: text } })}
    />
  );
}
