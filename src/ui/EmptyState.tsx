import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BrandMark } from './BrandMark';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useLayout } from './useLayout';

interface EmptyStateProps {
  title: string;
  body: string;
  /** Defaults to the app's mark. */
  icon?: LucideIcon;
  isError?: boolean;
  children?: ReactNode;
}

/** Fills the space of content that is absent or could not be loaded. */
export function EmptyState({
  title,
  body,
  icon,
  isError,
  children,
}: EmptyStateProps): ReactElement {
  const size = useLayout().isShort ? 72 : 96;
  useAnnouncement(isError ? title : null);
  return (
    <View className="grow items-center justify-center gap-2 py-4">
      {icon ? (
        <View
          className={`items-center justify-center rounded-[24px] ${isError ? 'bg-dangerSubtle' : 'bg-accentSubtle'}`}
          style={{ width: size, height: size }}
        >
          <Icon icon={icon} color={isError ? 'danger' : 'accent'} size={size / 2} />
        </View>
      ) : (
        <BrandMark size={size} />
      )}
      <Text role="heading" variant="title" className="mt-3 text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="px-2 text-center">
        {body}
      </Text>
      {children && <View className="mt-4 gap-2 self-stretch">{children}</View>}
    </View>
  );
}

/** Rendered instead of an empty list inside a longer screen. */
export function EmptyListHint({ children }: { children: string }): ReactElement {
  return (
    <View className="rounded-card border border-dashed border-outline px-4 py-5">
      <Text color="textSecondary" className="text-center">
        {children}
      </Text>
    </View>
  );
}
