import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageLayout } from './PageLayout';

const MIN_TOP_PADDING = 8;

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** A ScrollContent or a ListContent. */
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const paddingTop = Math.max(useSafeAreaInsets().top, MIN_TOP_PADDING);
  return (
    <View className="flex-1 bg-background" style={{ paddingTop }}>
      <PageLayout header={header} footer={footer}>
        {children}
      </PageLayout>
    </View>
  );
}
