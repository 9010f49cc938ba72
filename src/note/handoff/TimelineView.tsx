import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ReportNotice } from './ReportNotice';
import { TimelineRowView } from './TimelineRowView';
import { useHandoffInput } from './useHandoffInput';
import { formatUtcOffset } from '../../formatting/formatTime';
import { getScreenNotation } from '../../formatting/vitalsNotation';
import { strings } from '../../i18n/en';
import { buildTimeline } from '../../reports/timeline';
import { ListContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';

export function TimelineView(): ReactElement {
  const input = useHandoffInput(getScreenNotation);
  const { notices, rows } = buildTimeline(input);
  return (
    <ListContent
      gap={0}
      data={rows}
      renderItem={({ item, index }) => (
        <TimelineRowView row={item} isLastOfDay={rows[index + 1]?.dayHeading !== null} />
      )}
      ListHeaderComponent={
        <>
          {notices.map((message) => (
            <View key={message} className="pb-2.5">
              <ReportNotice message={message} />
            </View>
          ))}
        </>
      }
      ListFooterComponent={
        <Text color="textSecondary">
          {strings.time.noteOffset(formatUtcOffset(input.note.utcOffsetMinutes))}
        </Text>
      }
    />
  );
}
