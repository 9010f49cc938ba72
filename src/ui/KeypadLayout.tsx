import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { PinnedRegion } from './PinnedRegion';
import { Text } from './Text';

/** The value area shrinks first, down to one row of cells. Only then does the message shrink. */
const VALUE_AREA_STYLE = { flexShrink: 1000, minHeight: 68 };
/** With no message to shrink, a pinned notice can reduce it to the height of the digits. */
const COMPACT_VALUE_AREA_STYLE = { ...VALUE_AREA_STYLE, minHeight: 40 };
const MESSAGE_AREA_STYLE = { flexGrow: 0, flexShrink: 1 };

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
  return (
    <View className="shrink grow gap-2">
      <ScrollView
        ref={scrollRef}
        persistentScrollbar
        onLayout={onViewportLayout}
        style={message ? VALUE_AREA_STYLE : COMPACT_VALUE_AREA_STYLE}
        contentContainerClassName="grow gap-2 px-4"
      >
        {children}
      </ScrollView>
      <PinnedRegion>
        {message ? (
          <ScrollView
            persistentScrollbar
            style={MESSAGE_AREA_STYLE}
            contentContainerClassName="px-4"
          >
            {message}
          </ScrollView>
        ) : null}
        {keypad}
      </PinnedRegion>
    </View>
  );
}

interface KeypadReadoutProps {
  label: string;
  text: string;
  /** A line above the value. */
  caption?: string;
  /** The next digit replaces `text`, which is highlighted. */
  isTextSelected?: boolean;
  isInvalid?: boolean;
}

/** The one value that a keypad is editing. */
export function KeypadReadout({
  label,
  text,
  caption,
  isTextSelected,
  isInvalid,
}: KeypadReadoutProps): ReactElement {
  return (
    <View
      accessible
      role="status"
      aria-label={[label, caption, text].filter(Boolean).join(', ')}
      className={`min-h-[68px] items-center justify-center rounded-control border-2 px-1 ${caption ? 'pb-1' : ''} ${isInvalid ? 'border-danger bg-dangerSubtle' : 'border-accent bg-accentSubtle'}`}
    >
      {caption && (
        <Text variant="label" color="accent" className="text-center">
          {caption}
        </Text>
      )}
      {text === '' ? (
        <Caret />
      ) : (
        <View className={`max-w-full rounded-lg px-1.5 ${isTextSelected ? 'bg-accent' : ''}`}>
          <Text variant="display" color={isTextSelected ? 'onAccent' : 'text'}>
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}

export function Caret(): ReactElement {
  return <View className="h-7 w-[3px] rounded-full bg-accent" />;
}
