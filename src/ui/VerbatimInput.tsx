import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_TEXT_SCALE } from './Text';
import { useColors } from './theme';

interface VerbatimInputProps extends Omit<TextInputProps, 'onChangeText'> {
  onChangeText(text: string): void;
}

/** A text input that the keyboard neither corrects nor fills: autocorrect rewrites drug names. */
export function VerbatimInput({
  className = '',
  onChangeText,
  ...props
}: VerbatimInputProps): ReactElement {
  const colors = useColors();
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
      // A pasted NUL is invisible, and SQLite on iOS would truncate the text at it.
      onChangeText={(text) => onChangeText(text.replaceAll('\0', ''))}
      {...props}
    />
  );
}
