import { useContext, useEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, type FlatListProps, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { PageContext } from './PageLayout';
import { GUTTER } from './useLayout';

/** The distance between the caret of a focused input and the footer. */
const CARET_MARGIN = 20;

const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: GUTTER };

/** A ScrollView, with `scrollTo` and `scrollToEnd`. */
export type ScrollContentRef = KeyboardAwareScrollViewRef;

function InputScrollView({
  onScroll,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollContentRef> }): ReactElement {
  const { footerHeight, setIsScrolled } = useContext(PageContext);
  useEffect(() => () => setIsScrolled(false), [setIsScrolled]);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + CARET_MARGIN}
      // By default, the first tap on a button would only close the keyboard.
      keyboardShouldPersistTaps="handled"
      onScroll={(event) => {
        setIsScrolled(event.nativeEvent.contentOffset.y > 0);
        onScroll?.(event);
      }}
      {...props}
    />
  );
}

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <InputScrollView {...props} />;
}

interface ScrollContentProps {
  ref?: Ref<ScrollContentRef>;
  gap?: number;
  children: ReactNode;
}

export function ScrollContent({ ref, gap = 12, children }: ScrollContentProps): ReactElement {
  return (
    <InputScrollView ref={ref} contentContainerStyle={[CONTENT_STYLE, { gap }]}>
      {children}
    </InputScrollView>
  );
}

interface ListContentProps<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
  /** 0 for a list of GroupedListRow. */
  gap?: number;
}

/** The virtualized form of ScrollContent, for lists that can grow without limit. */
export function ListContent<Item>({ gap = 10, ...props }: ListContentProps<Item>): ReactElement {
  return (
    <FlatList
      contentContainerStyle={[CONTENT_STYLE, { gap }]}
      renderScrollComponent={renderScrollView}
      // Android's default detaches off-screen rows, which drops the focus of an input in one.
      removeClippedSubviews={false}
      windowSize={5}
      {...props}
    />
  );
}
