import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Touchable, type TouchableProps } from './Touchable';

const TONE_CLASSES = {
  surface: 'border border-divider bg-surface',
  deep: 'bg-deep',
  subtle: 'bg-accentSubtle',
  inset: 'border border-divider bg-background',
};

interface ToneProps {
  /** Text on `deep` takes the `onDeep` colors. `inset` is for a card on a sheet. */
  tone?: keyof typeof TONE_CLASSES;
}

export function Card({
  tone = 'surface',
  className = '',
  ...props
}: ViewProps & ToneProps): ReactElement {
  return <View className={`rounded-card ${TONE_CLASSES[tone]} ${className}`} {...props} />;
}

export function CardButton({
  tone = 'surface',
  className = '',
  ...props
}: TouchableProps & ToneProps): ReactElement {
  return <Touchable className={`rounded-card ${TONE_CLASSES[tone]} ${className}`} {...props} />;
}

/** One card of rows, with a line between each pair. Rows set only their vertical padding. */
export function GroupedCard({ tone, children }: ToneProps & { children: ReactNode }): ReactElement {
  return (
    <Card tone={tone} className="px-4">
      <DividedList>{children}</DividedList>
    </Card>
  );
}

interface GroupedListRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** A row of a ListContent with `gap={0}`. Consecutive rows look like one GroupedCard. */
export function GroupedListRow({ isFirst, isLast, children }: GroupedListRowProps): ReactElement {
  const topClass = isFirst ? 'rounded-t-card border-t' : '';
  const bottomClass = isLast ? 'rounded-b-card border-b' : '';
  return (
    <View className={`border-x border-divider bg-surface px-4 ${topClass} ${bottomClass}`}>
      {!isFirst && <View className="h-px bg-divider" />}
      {children}
    </View>
  );
}

/** Stacks its children with a line between each pair. */
export function DividedList({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <View key={index} className={index === 0 ? '' : 'border-t border-divider'}>
          {child}
        </View>
      ))}
    </View>
  );
}
