import type { LucideIcon } from 'lucide-react-native';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { KeypadButton } from './KeypadButton';
import { Text } from './Text';
import { GUTTER, useLayout } from './useLayout';
import { useStableCallback } from './useStableCallback';
import { strings } from '../i18n/en';

const GRID_SIZE = 4;
const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9'];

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

function useKeyMetrics(): { height: number; gap: number } {
  return useLayout().isShort ? { height: 56, gap: 4 } : { height: 64, gap: 8 };
}

interface KeySlotProps {
  row: number;
  column: number;
  rowSpan?: number;
  columnSpan?: number;
  children: ReactNode;
}

function KeySlot({
  row,
  column,
  rowSpan = 1,
  columnSpan = 1,
  children,
}: KeySlotProps): ReactElement {
  const { height, gap } = useKeyMetrics();
  return (
    <View
      cssInterop={false}
      style={{
        position: 'absolute',
        top: row * (height + gap),
        left: `${(100 * column) / GRID_SIZE}%`,
        height: rowSpan * (height + gap),
        width: `${(100 * columnSpan) / GRID_SIZE}%`,
        padding: gap / 2,
      }}
    >
      {children}
    </View>
  );
}

interface CharacterKeyProps extends Omit<KeySlotProps, 'children'> {
  character: string;
  onKey(key: KeypadKey): void;
}

function CharacterKey({ character, onKey, ...position }: CharacterKeyProps): ReactElement {
  return (
    <KeySlot {...position}>
      <KeypadButton label={character} onPress={() => onKey(character)}>
        <Text variant="title">{character}</Text>
      </KeypadButton>
    </KeySlot>
  );
}

function CommandButton({
  label,
  icon,
  onPress,
  isPrimary,
}: CommandKey & { isPrimary?: boolean }): ReactElement {
  const color = isPrimary ? 'onPrimary' : 'text';
  const handlePress = useStableCallback(onPress);
  return (
    <KeypadButton label={label} isPrimary={isPrimary} onPress={handlePress}>
      <Icon icon={icon} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </KeypadButton>
  );
}

interface KeypadProps {
  onKey(key: KeypadKey): void;
  hasDecimalPoint?: boolean;
  /** Placed under Delete digit, which otherwise extends over their rows. */
  commandKeys?: { secondary?: CommandKey; primary: CommandKey };
}

/** A grid of 4 by 4, in which no prop moves a digit, the decimal point or Delete digit. */
export function Keypad({ onKey, hasDecimalPoint, commandKeys }: KeypadProps): ReactElement {
  const { height, gap } = useKeyMetrics();
  // With a stable handler, a key press renders no other key again.
  const handleKey = useStableCallback(onKey);
  const primaryKey = commandKeys?.primary;
  const secondaryKey = commandKeys?.secondary;
  const deleteRowSpan = GRID_SIZE - (primaryKey ? 2 : 0) - (secondaryKey ? 1 : 0);

  return (
    <View
      style={{
        height: GRID_SIZE * (height + gap),
        marginHorizontal: GUTTER - gap / 2,
        marginVertical: -gap / 2,
      }}
    >
      {DIGITS.map((digit, index) => (
        <CharacterKey
          key={digit}
          character={digit}
          row={Math.floor(index / 3)}
          column={index % 3}
          onKey={handleKey}
        />
      ))}
      <CharacterKey character="0" row={3} column={0} columnSpan={2} onKey={handleKey} />
      {hasDecimalPoint && <CharacterKey character="." row={3} column={2} onKey={handleKey} />}
      <KeySlot row={0} column={3} rowSpan={deleteRowSpan}>
        <KeypadButton label={strings.keypad.deleteDigit} onPress={() => handleKey(DELETE_KEY)}>
          <Icon icon={Delete} size={28} />
        </KeypadButton>
      </KeySlot>
      {secondaryKey && (
        <KeySlot row={1} column={3}>
          <CommandButton {...secondaryKey} />
        </KeySlot>
      )}
      {primaryKey && (
        <KeySlot row={2} column={3} rowSpan={2}>
          <CommandButton {...primaryKey} isPrimary />
        </KeySlot>
      )}
    </View>
  );
}
