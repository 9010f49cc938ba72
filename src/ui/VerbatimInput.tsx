import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useCommandControls } from './CommandRunner';
import { useColors } from './theme';
import { MAX_TEXT_SCALE } from './useLayout';

interface VerbatimInputProps extends Omit<TextInputProps, 'onChangeText'> {
  ref?: Ref<TextInput>;
  onChangeText(text: string): void;
}

/** A text input that the keyboard neither corrects nor fills: autocorrect rewrites drug names. */
export function VerbatimInput({
  className = '',
  onChangeText,
  ...props
}: VerbatimInputProps): ReactElement {
  const colors = useColors();
  const { isInputLocked } = useCommandControls();

  function handleChangeText(text: string): void {
    // A pasted NUL is invisible, and SQLite on iOS would truncate the text at it.
    if (!isInputLocked()) onChangeText(text.replaceAll('\0', ''));
  }

  return (
    <TextInput
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      autoComplete="off"
      importantForAutofill="no"
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      className={`font-regular text-text ${className}`}
      onChangeText={handleChangeText}
      {...props}
    />
  );
}
