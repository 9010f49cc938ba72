import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { KeypadButton } from './KeypadButton';
import { Text } from './Text';
import { useLayout } from './useLayout';
import { strings } from '../i18n/en';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const KEY_GAP = 8;

export type KeypadKey = string;

export const DELETE_KEY: KeypadKey = 'delete';

/** Appends the key's character, or removes the last one. No input is ever dropped. */
export function applyKeypadKey(text: string, key: KeypadKey): string {
  return key === DELETE_KEY ? text.slice(0, -1) : text + key;
}

export interface CommandKey {
  label: string;
  icon: LucideIcon;
  onPress(): void;
}

interface KeypadProps {
  onKey(key: KeypadKey): void;
  hasDecimalPoint?: boolean;
  /** Adds a fourth column, which holds Delete and these two. */
  commandKeys?: { secondary: CommandKey; primary: CommandKey };
}

function KeySlot({ span = 1, children }: { span?: number; children?: ReactNode }): ReactElement {
  return (
    <View style={{ flex: span }}>
      <View className="flex-1 p-1">{children}</View>
    </View>
  );
}

function CommandButton({
  label,
  icon,
  onPress,
  isPrimary,
}: CommandKey & { isPrimary?: boolean }): ReactElement {
  const color = isPrimary ? 'onPrimary' : 'text';
  return (
    <KeypadButton label={label} isPrimary={isPrimary} onPress={onPress}>
      <Icon icon={icon} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </KeypadButton>
  );
}

export function Keypad({ onKey, hasDecimalPoint, commandKeys }: KeypadProps): ReactElement {
  const keyHeight = useLayout().isShort ? 56 : 70;

  function renderCharacterKey(character: string, span?: number): ReactElement {
    return (
      <KeySlot key={character} span={span}>
        <KeypadButton label={character} onPress={() => onKey(character)}>
          <Text variant="title">{character}</Text>
        </KeypadButton>
      </KeySlot>
    );
  }

  const deleteKey = (
    <KeySlot>
      <KeypadButton label={strings.keypad.deleteDigit} onPress={() => onKey(DELETE_KEY)}>
        <Icon icon={Delete} size={28} />
      </KeypadButton>
    </KeySlot>
  );
  const decimalKey = hasDecimalPoint ? renderCharacterKey('.') : <KeySlot />;

  return (
    <View className="-my-1 flex-row px-3" style={{ height: 4 * (keyHeight + KEY_GAP) }}>
      <View className="flex-[3]">
        {DIGIT_ROWS.map((digits) => (
          <View key={digits[0]} className="flex-1 flex-row">
            {digits.map((digit) => renderCharacterKey(digit))}
          </View>
        ))}
        <View className="flex-1 flex-row">
          {commandKeys ? (
            <>
              {renderCharacterKey('0', 2)}
              {decimalKey}
            </>
          ) : (
            <>
              {decimalKey}
              {renderCharacterKey('0')}
              {deleteKey}
            </>
          )}
        </View>
      </View>
      {commandKeys && (
        <View className="flex-1">
          {deleteKey}
          <KeySlot>
            <CommandButton {...commandKeys.secondary} />
          </KeySlot>
          <KeySlot span={2}>
            <CommandButton {...commandKeys.primary} isPrimary />
          </KeySlot>
        </View>
      )}
    </View>
  );
}
