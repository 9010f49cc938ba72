import type { ReactElement } from 'react';

import { TEXT_DEBOUNCE_DELAY_MS, type AutosavedValue } from './useAutosave';
import { useNoteField } from './useNoteField';
import { TEXT_LIMITS } from '../../domain/limits';
import type { FieldGroupName, FieldGroups } from '../../domain/note';
import { strings } from '../../i18n/en';
import { FailureNotice } from '../../ui/Notice';
import { TextField, type TextFieldProps } from '../../ui/TextField';

type PresentationProps = Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur'>;

export function AutosavedTextField({
  text,
  children,
  ...props
}: PresentationProps & { text: AutosavedValue<string> }): ReactElement {
  return (
    <TextField
      {...props}
      value={text.value}
      onChangeText={(value) => text.setValue(value, TEXT_DEBOUNCE_DELAY_MS)}
      onBlur={text.flush}
    >
      <FailureNotice hasFailed={text.hasFailed} retry={text.flush} />
      {children}
    </TextField>
  );
}

interface NoteTextFieldProps<Group extends FieldGroupName> extends Pick<
  TextFieldProps,
  'isRequired' | 'isSingleLine'
> {
  group: Group;
  name: keyof FieldGroups[Group] & keyof typeof TEXT_LIMITS & keyof typeof strings.fields;
}

/** A text field of the open note. It subscribes to its own value only. */
export function NoteTextField<Group extends FieldGroupName>({
  group,
  name,
  ...props
}: NoteTextFieldProps<Group>): ReactElement {
  // Every name in TEXT_LIMITS is a string field, which the compiler cannot infer through Group.
  const text = useNoteField(group, name) as AutosavedValue<unknown> as AutosavedValue<string>;
  return (
    <AutosavedTextField
      {...props}
      text={text}
      label={strings.fields[name]}
      maxLength={TEXT_LIMITS[name]}
    />
  );
}
