import { type ReactElement } from 'react';
import { View } from 'react-native';

import { useHandoffInput } from './useHandoffInput';
import { hasContent } from '../../domain/text';
import { formatUtcOffset } from '../../formatting/formatTime';
import { describeUnsavedWork } from '../../formatting/formatUnsavedWork';
import { getScreenNotation } from '../../formatting/formatVitals';
import { strings } from '../../i18n/en';
import { buildTimeline, type TimelineEvent } from '../../reports/timeline';
import { RuledHeading } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { ListContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';
import { useNoteTimeFormat } from '../useNoteFormat';

const TIME_COLUMN_WIDTH = 56;

interface EventRowProps {
  event: TimelineEvent;
  previousEvent: TimelineEvent | undefined;
  isLast: boolean;
}

function EventRow({ event, previousEvent, isLast }: EventRowProps): ReactElement {
  const { formatTime, formatFullDate } = useNoteTimeFormat();
  const { isLargeText, textScale } = useLayout();
  const formatDate = ({ instant }: TimelineEvent): string =>
    instant === null ? strings.timeline.noTime : formatFullDate(instant);
  const isNewDay = !previousEvent || formatDate(previousEvent) !== formatDate(event);
  const time = (
    <Text variant="label" color="accent" style={{ minWidth: TIME_COLUMN_WIDTH * textScale }}>
      {event.instant === null ? strings.common.blankValue : formatTime(event.instant)}
    </Text>
  );

  return (
    <View className="gap-2">
      {isNewDay && <RuledHeading>{formatDate(event)}</RuledHeading>}
      <View accessible className="flex-row gap-2.5">
        {!isLargeText && time}
        <View className="items-center">
          <View className="my-1.5 h-3 w-3 rounded-full bg-accent" />
          {!isLast && <View className="w-0.5 flex-1 bg-divider" />}
        </View>
        <View className="flex-1 pb-4">
          {isLargeText && time}
          <Text variant="label">{event.label}</Text>
          {event.value !== undefined && hasContent(event.value) && <Text>{event.value}</Text>}
          {event.detail ? <Text color="textSecondary">{event.detail}</Text> : null}
        </View>
      </View>
    </View>
  );
}

export function TimelineView({ header }: { header: ReactElement }): ReactElement {
  const input = useHandoffInput(getScreenNotation);
  const events = buildTimeline(input);
  return (
    <ListContent
      gap={0}
      data={events}
      renderItem={({ item, index }) => (
        <EventRow
          event={item}
          previousEvent={events[index - 1]}
          isLast={index === events.length - 1}
        />
      )}
      ListHeaderComponent={
        <View className="gap-2 pb-2">
          {header}
          {input.note.status === 'Draft' && <Notice message={strings.handoff.draftNotice} />}
          {describeUnsavedWork(input.unsavedWork).map((message) => (
            <Notice key={message} message={message} />
          ))}
        </View>
      }
      ListFooterComponent={
        <Text color="textSecondary">
          {strings.time.noteOffset(formatUtcOffset(input.note.utcOffsetMinutes))}
        </Text>
      }
    />
  );
}
