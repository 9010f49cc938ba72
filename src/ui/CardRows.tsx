import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

interface ActionRowProps {
  icon: LucideIcon;
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

/** A compact row of a GroupedCard. */
export function ActionRow({ icon, label, isDestructive, onPress }: ActionRowProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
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
  onPress(): void;
}

export function LinkRow({ icon, title, subtitle, onPress }: LinkRowProps): ReactElement {
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      className="flex-row items-center gap-3.5 py-2.5"
      onPress={onPress}
    >
      <Icon icon={icon} color="accent" size={24} />
      <View className="min-h-[40px] flex-1 justify-center">
        <Text variant="label">{title}</Text>
        {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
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
