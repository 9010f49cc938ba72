import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useLayout } from './useLayout';

const TONE_CLASSES = {
  surface: 'border border-divider bg-surface',
  deep: 'bg-deep',
  subtle: 'bg-accentSubtle',
  inset: 'border border-divider bg-background',
};

interface ToneProps {
  /** Text on `deep` takes the `onDeep` colors. `inset` is for a card on a sheet. */
  tone?: keyof typeof TONE_CLASSES;
}

export function Card({
  tone = 'surface',
  className = '',
  ...props
}: ViewProps & ToneProps): ReactElement {
  return <View className={`rounded-card ${TONE_CLASSES[tone]} ${className}`} {...props} />;
}

export function CardButton({
  tone = 'surface',
  className = '',
  ...props
}: TouchableProps & ToneProps): ReactElement {
  return <Touchable className={`rounded-card ${TONE_CLASSES[tone]} ${className}`} {...props} />;
}

/** One card of rows, with a line between each pair. Rows set only their vertical padding. */
export function GroupedCard({ tone, children }: ToneProps & { children: ReactNode }): ReactElement {
  return (
    <Card tone={tone} className="px-4">
      <DividedList>{children}</DividedList>
    </Card>
  );
}

interface GroupedListRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** A row of a ListContent with `gap={0}`. Consecutive rows look like one GroupedCard. */
export function GroupedListRow({ isFirst, isLast, children }: GroupedListRowProps): ReactElement {
  const topClass = isFirst ? 'rounded-t-card border-t' : '';
  const bottomClass = isLast ? 'rounded-b-card border-b' : '';
  return (
    <View className={`border-x border-divider bg-surface px-4 ${topClass} ${bottomClass}`}>
      {!isFirst && <View className="h-px bg-divider" />}
      {children}
    </View>
  );
}

/** Stacks its children with a line between each pair. */
export function DividedList({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <View key={index} className={index === 0 ? '' : 'border-t border-divider'}>
          {child}
        </View>
      ))}
    </View>
  );
}

interface ActionRowProps {
  icon: LucideIcon;
  label: string;
  /** Defaults to `label`. */
  accessibleName?: string;
  isDestructive?: boolean;
  onPress(): void;
}

/** A compact row of a GroupedCard. */
export function ActionRow({
  icon,
  label,
  accessibleName = label,
  isDestructive,
  onPress,
}: ActionRowProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibleName}
      className="min-h-button flex-row items-center gap-3.5 py-1.5"
      onPress={onPress}
    >
      <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} size={24} />
      <Text variant="label" color={isDestructive ? 'danger' : 'text'} className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}

interface LinkRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  onPress(): void;
}

export function LinkRow({
  icon,
  title,
  subtitle,
  isDestructive,
  onPress,
}: LinkRowProps): ReactElement {
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      className="flex-row items-center gap-3.5 py-2.5"
      onPress={onPress}
    >
      <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} size={24} />
      <View className="min-h-[40px] flex-1 justify-center">
        <Text variant="label" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
      </View>
      {!isDestructive && <Icon icon={ChevronRight} color="textSecondary" />}
    </Touchable>
  );
}

interface StatementRowProps {
  icon: LucideIcon;
  title: string;
  body: string;
}

export function StatementRow({ icon, title, body }: StatementRowProps): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <View className={`gap-3.5 py-4 ${isLargeText ? '' : 'flex-row'}`}>
      <View className="h-12 w-12 items-center justify-center rounded-full bg-accentSubtle">
        <Icon icon={icon} color="accent" size={24} />
      </View>
      <View className={`gap-0.5 ${isLargeText ? '' : 'flex-1'}`}>
        <Text variant="label">{title}</Text>
        <Text color="textSecondary">{body}</Text>
      </View>
    </View>
  );
}
