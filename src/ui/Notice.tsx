import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { createContext, useContext, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useLayout } from './useLayout';

/** The `numberOfLines` of a message. It is undefined, and so unlimited, by default. */
export const NoticeLineLimitContext = createContext<number | undefined>(undefined);

interface NoticeProps {
  message: string;
  isError?: boolean;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

/** An inline message. An error is announced when it appears. */
export function Notice({ message, isError = false, icon, action }: NoticeProps): ReactElement {
  const color = isError ? 'danger' : 'accent';
  const { isLargeText, isNarrow } = useLayout();
  const lineLimit = useContext(NoticeLineLimitContext);
  useAnnouncement(isError ? message : null);
  return (
    <View
      className={`min-h-target rounded-control px-3 ${isLargeText ? '' : 'flex-row items-center'} ${isError ? 'bg-dangerSubtle' : 'bg-accentSubtle'}`}
    >
      <View className="shrink grow flex-row items-center gap-2 py-1">
        {!isNarrow && <Icon icon={icon ?? (isError ? CircleAlert : Info)} color={color} />}
        <Text
          role={isError ? 'alert' : undefined}
          variant="label"
          color={color}
          numberOfLines={lineLimit}
          className="shrink"
        >
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          className="items-end justify-center pl-2"
          onPress={action.onPress}
        >
          <Text variant="label" color={color} className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
