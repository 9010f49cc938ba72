import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { Text } from './Text';
import { useLayout } from './useLayout';

const MAX_MESSAGE_HEIGHT_RATIO = 0.2;

interface KeypadLayoutProps {
  /** What is being entered. It scrolls when the phone has no room for it above the keypad. */
  children: ReactNode;
  /** An error, pinned above the keypad. */
  message?: ReactNode;
  keypad: ReactNode;
  scrollRef?: Ref<ScrollView>;
  onViewportLayout?(event: LayoutChangeEvent): void;
}

export function KeypadLayout({
  children,
  message,
  keypad,
  scrollRef,
  onViewportLayout,
}: KeypadLayoutProps): ReactElement {
  const { windowHeight } = useLayout();
  return (
    <View className="shrink grow gap-2">
      <ScrollView
        ref={scrollRef}
        persistentScrollbar
        onLayout={onViewportLayout}
        tabIndex={0}
        contentContainerClassName="grow gap-2 px-4"
      >
        {children}
      </ScrollView>
      {message ? (
        <View className="px-4" style={{ maxHeight: windowHeight * MAX_MESSAGE_HEIGHT_RATIO }}>
          <ScrollView tabIndex={0}>{message}</ScrollView>
        </View>
      ) : null}
      {keypad}
    </View>
  );
}

interface KeypadReadoutProps {
  label: string;
  text: string;
  /** A line above the value. */
  caption?: string;
  isInvalid?: boolean;
}

/** The one value that a keypad is editing. */
export function KeypadReadout({
  label,
  text,
  caption,
  isInvalid,
}: KeypadReadoutProps): ReactElement {
  return (
    <View
      accessible
      role="status"
      aria-label={[label, caption, text].filter(Boolean).join(', ')}
      className={`min-h-[68px] items-center justify-center rounded-control border-2 px-1 ${isInvalid ? 'border-danger bg-dangerSubtle' : 'border-accent bg-accentSubtle'}`}
    >
      {caption && (
        <Text variant="label" color="accent" className="text-center">
          {caption}
        </Text>
      )}
      {text === '' ? (
        <Caret />
      ) : (
        <Text variant="display" className="max-w-full">
          {text}
        </Text>
      )}
    </View>
  );
}

export function Caret(): ReactElement {
  return <View className="h-7 w-[3px] rounded-full bg-accent" />;
}
