import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DayHeading } from './DayHeading';
import { formatTimeAgo } from '../../formatting/formatTime';
import { useNow } from '../../stores/StoresContext';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useNoteTimeFormat } from '../useNoteFormat';

interface EntryCardProps {
  instant: number;
  previousInstant: number | undefined;
  actions: ReactNode;
  children: ReactNode;
}

/** A row of a log: a vital set or an intervention. */
export function EntryCard({
  instant,
  previousInstant,
  actions,
  children,
}: EntryCardProps): ReactElement {
  const { formatTime } = useNoteTimeFormat();
  const now = useNow();
  return (
    <View className="gap-2">
      <DayHeading instant={instant} previousInstant={previousInstant} />
      <Card className="gap-1 py-3 pl-4 pr-3">
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <View>
            <Text variant="heading" color="accent">
              {formatTime(instant)}
            </Text>
            <Text color="textSecondary">{formatTimeAgo(instant, now)}</Text>
          </View>
          <View className="flex-row items-center gap-2">{actions}</View>
        </View>
        {children}
      </Card>
    </View>
  );
}
