import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { strings } from '../i18n/en';

/** `trailing` moves to its own line when it does not fit beside the label. */
function LabelRow({
  trailing,
  children,
}: {
  trailing?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      {children}
      {typeof trailing === 'string' ? (
        <Text color="textSecondary" className="shrink">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </View>
  );
}

interface FieldProps {
  label: string;
  isRequired?: boolean;
  /** Shown at the end of the label's row. A string, such as "Last: 96", is secondary text. */
  accessory?: ReactNode;
  isLabelHidden?: boolean;
  children: ReactNode;
}

/** A label above an input and its messages. */
export function Field({
  label,
  isRequired,
  accessory,
  isLabelHidden,
  children,
}: FieldProps): ReactElement {
  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <LabelRow trailing={accessory}>
          <Text variant="label" className="shrink">
            {label}
            {isRequired && (
              <Text variant="label" color="accent">{` · ${strings.common.required}`}</Text>
            )}
          </Text>
        </LabelRow>
      )}
      {children}
    </View>
  );
}

interface ValueButtonProps {
  label: string;
  /** Null shows "Not set". */
  value: string | null;
  icon?: LucideIcon;
  onPress(): void;
}

/** An input that displays its value and opens a sheet to edit it. */
export function ValueButton({ label, value, icon, onPress }: ValueButtonProps): ReactElement {
  const displayedValue = value ?? strings.common.notSet;
  return (
    <Touchable
      aria-label={`${label}, ${displayedValue}`}
      className="min-h-button flex-row items-center gap-3 rounded-control border border-outline bg-surface py-2 pl-4 pr-2"
      onPress={onPress}
    >
      {icon && <Icon icon={icon} color="accent" />}
      <Text variant="input" color={value === null ? 'textSecondary' : 'text'} className="flex-1">
        {displayedValue}
      </Text>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Touchable>
  );
}

export function GroupHeading({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="label" color="textSecondary" className="shrink">
      {children}
    </Text>
  );
}

interface SectionHeadingProps {
  title: string;
  /** Shown at the end of the row. A string is secondary text. */
  trailing?: ReactNode;
}

export function SectionHeading({ title, trailing }: SectionHeadingProps): ReactElement {
  return (
    <LabelRow trailing={trailing}>
      <GroupHeading>{title}</GroupHeading>
    </LabelRow>
  );
}

export function RuledHeading({ children }: { children: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 pt-1">
      <GroupHeading>{children}</GroupHeading>
      <View className="h-px flex-1 bg-divider" />
    </View>
  );
}
