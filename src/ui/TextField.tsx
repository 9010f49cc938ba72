import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { Field } from './Field';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useLayout } from './useLayout';
import { VerbatimInput } from './VerbatimInput';
import { strings } from '../i18n/en';

// While it is focused, long text scrolls inside the input so that the counter above stays in view.
const FOCUSED_HEIGHT_RATIO = 0.19;

export interface TextFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  onBlur?(): void;
  /** Omitting it also omits the counter. */
  maxLength?: number;
  isRequired?: boolean;
  isInvalid?: boolean;
  /** Return closes the keyboard instead of starting a line. The text still wraps. */
  isSingleLine?: boolean;
  /** While the field is empty and unfocused, its label is its placeholder. */
  isCompact?: boolean;
  ref?: Ref<TextInput>;
  autoFocus?: boolean;
  autoCapitalize?: 'characters';
  /** Messages and shortcuts, shown under the input. */
  children?: ReactNode;
}

export function TextField({
  label,
  isRequired,
  isInvalid,
  isSingleLine,
  isCompact,
  onBlur,
  children,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { value, maxLength } = inputProps;
  const [isFocused, setIsFocused] = useState(false);
  const { windowHeight } = useLayout();
  const isAtLimit = maxLength !== undefined && value.length >= maxLength;
  useAnnouncement(isAtLimit && isFocused ? strings.common.limitReached : null);

  const isLabelHidden = isCompact && !isFocused && value === '';
  const focusBorderClass = isFocused ? 'border-accent' : 'border-outline';
  const widthClass =
    isFocused || isInvalid ? 'border-2 px-[15px] py-[14px]' : 'border px-4 py-[15px]';
  const counter = maxLength !== undefined && (
    <Text color={isAtLimit ? 'danger' : 'textSecondary'}>
      {isAtLimit && <Text variant="label" color="danger">{`${strings.common.limitReached} `}</Text>}
      {`${value.length}/${maxLength}`}
    </Text>
  );

  return (
    <Field label={label} isRequired={isRequired} accessory={counter} isLabelHidden={isLabelHidden}>
      <VerbatimInput
        multiline
        aria-label={label}
        placeholder={isLabelHidden ? label : undefined}
        textAlignVertical="top"
        submitBehavior={isSingleLine ? 'blurAndSubmit' : 'newline'}
        returnKeyType={isSingleLine ? 'done' : 'default'}
        className={`min-h-button rounded-control bg-surface text-input ${widthClass} ${isInvalid ? 'border-danger' : focusBorderClass}`}
        style={{ maxHeight: isFocused ? windowHeight * FOCUSED_HEIGHT_RATIO : undefined }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...inputProps}
      />
      {children}
    </Field>
  );
}
