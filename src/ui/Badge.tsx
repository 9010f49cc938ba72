import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  outline: { className: 'border-outline', color: 'text' },
  subtle: { className: 'border-accentSubtle bg-accentSubtle', color: 'accent' },
} as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'outline', icon }: BadgeProps): ReactElement {
  const { className, color } = TONES[tone];
  return (
    <View className={`flex-row items-center gap-1 rounded-full border px-3 py-0.5 ${className}`}>
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </View>
  );
}
