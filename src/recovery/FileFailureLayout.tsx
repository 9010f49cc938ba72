import DatabaseX from 'lucide-react-native/icons/database-x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RetryOnlyNoticeProvider } from './SaveFailureNotice';
import { Icon } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useLayout } from '../ui/useLayout';

interface FileFailureLayoutProps {
  title: string;
  body: string;
  header?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A screen that says what is wrong with the database file, above the ways to continue. */
export function FileFailureLayout({
  title,
  body,
  header,
  footer,
  children,
}: FileFailureLayoutProps): ReactElement {
  const { isShort } = useLayout();
  useAnnouncement(title);
  return (
    <RetryOnlyNoticeProvider>
      <Screen header={header} footer={footer}>
        <ScrollContent>
          <View className={`gap-2 pb-2 ${header ? '' : 'pt-4'}`}>
            {!isShort && (
              <View className="mb-1 h-16 w-16 items-center justify-center rounded-control bg-dangerSubtle">
                <Icon icon={DatabaseX} color="danger" size={32} />
              </View>
            )}
            <Text role="heading" variant={isShort ? 'heading' : 'title'}>
              {title}
            </Text>
            <Text color="textSecondary">{body}</Text>
          </View>
          {children}
        </ScrollContent>
      </Screen>
    </RetryOnlyNoticeProvider>
  );
}
