import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CARD_CLASS = 'rounded-card border border-divider bg-surface';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`${CARD_CLASS} ${className}`} {...props} />;
}

export function CardButton({
  className = '',
  ...props
}: ComponentProps<typeof Touchable>): ReactElement {
  return <Touchable className={`${CARD_CLASS} ${className}`} {...props} />;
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
      className="flex-row items-center gap-3 py-3"
      onPress={onPress}
    >
      <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} size={26} />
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
  return (
    <View className="flex-row gap-3.5 py-4">
      <View className="h-12 w-12 items-center justify-center rounded-full bg-accentSubtle">
        <Icon icon={icon} color="accent" size={24} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        <Text color="textSecondary">{body}</Text>
      </View>
    </View>
  );
}
