import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Footer } from './Footer';
import { PinnedRegion } from './PinnedRegion';

/** The height of a footer with one row of buttons. */
const MIN_FOOTER_HEIGHT = 88;

interface PageState {
  /** The footer's height above an open keyboard. */
  footerHeight: number;
  setIsScrolled(isScrolled: boolean): void;
}

export const PageContext = createContext<PageState>({
  footerHeight: MIN_FOOTER_HEIGHT,
  setIsScrolled: () => undefined,
});

interface PageLayoutProps {
  header?: ReactNode;
  footer?: ReactNode;
  isOnSheet?: boolean;
  children: ReactNode;
}

/** The pinned header, the content and the pinned footer of a screen or a sheet. */
export function PageLayout({ header, footer, isOnSheet, children }: PageLayoutProps): ReactElement {
  const [isScrolled, setIsScrolled] = useState(false);
  const [footerHeight, setFooterHeight] = useState(MIN_FOOTER_HEIGHT);
  return (
    <>
      <View>
        <PinnedRegion>{header}</PinnedRegion>
        {isScrolled && (
          <View testID="header-hairline" className="absolute inset-x-0 bottom-0 h-px bg-divider" />
        )}
      </View>
      <View className={isOnSheet ? 'shrink grow' : 'flex-1'}>
        <PageContext value={{ footerHeight, setIsScrolled }}>{children}</PageContext>
      </View>
      <PinnedRegion>
        <Footer
          isOnSheet={isOnSheet}
          onHeightChange={(height) => setFooterHeight(Math.max(MIN_FOOTER_HEIGHT, height))}
        >
          {footer}
        </Footer>
      </PinnedRegion>
    </>
  );
}
