import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useChoicePress } from './useChoicePress';

interface SwitchRowProps {
  label: string;
  icon?: LucideIcon;
  value: boolean;
  onValueChange(value: boolean): void;
}

/** The whole row is the target, because the system's switch is under 56 pt. */
export function SwitchRow({ label, icon, value, onValueChange }: SwitchRowProps): ReactElement {
  const handlePress = useChoicePress<void>(() => onValueChange(!value));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      className="flex-row items-center gap-3"
      onPress={handlePress}
    >
      {icon && <Icon icon={icon} color="accent" size={24} />}
      <Text variant="label" className="flex-1">
        {label}
      </Text>
      <View
        className={`w-16 rounded-full border p-1 ${value ? 'items-end border-accent bg-accent' : 'items-start border-outline'}`}
      >
        <View className={`h-7 w-7 rounded-full ${value ? 'bg-onAccent' : 'bg-outline'}`} />
      </View>
    </Touchable>
  );
}
