import type { ReactElement, ReactNode } from 'react';
import { FlatList, type FlatListProps, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { GUTTER, useLayout } from './useLayout';

/** The footer's height and a margin: a focused input stays this far above the keyboard. */
const FOOTER_CLEARANCE = 104;

const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: GUTTER };

function InputScrollView(props: ScrollViewProps): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <KeyboardAwareScrollView
      bottomOffset={isLargeText ? FOOTER_CLEARANCE * 1.5 : FOOTER_CLEARANCE}
      // By default, the first tap on a button would only close the keyboard.
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...props}
    />
  );
}

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <InputScrollView {...props} />;
}

export function ScrollContent({
  gap = 16,
  children,
}: {
  gap?: number;
  children: ReactNode;
}): ReactElement {
  return (
    <InputScrollView contentContainerStyle={[CONTENT_STYLE, { gap }]}>{children}</InputScrollView>
  );
}

/** The virtualized form of ScrollContent, for lists that can grow without limit. */
export function ListContent<Item>({
  gap = 8,
  ...props
}: FlatListProps<Item> & { gap?: number }): ReactElement {
  return (
    <FlatList
      contentContainerStyle={[CONTENT_STYLE, { gap }]}
      renderScrollComponent={renderScrollView}
      // Android's default detaches off-screen rows, which drops the focus of an input in one.
      removeClippedSubviews={false}
      windowSize={7}
      {...props}
    />
  );
}
