import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import type { TimeGap } from '../../domain/keyedTime';
import { formatElapsed } from '../../formatting/formatTime';
import { strings } from '../../i18n/en';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ScrollContent } from '../../ui/ScrollContent';
import { Sheet } from '../../ui/Sheet';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { useNoteTimeFormat, usePatientHeader } from '../useNoteFormat';

interface TimeGapSheetProps {
  instant: number;
  gaps: TimeGap[];
  onConfirm(): void;
}

/** Confirms a time of care. "Change time" is lowest, where "Set time" was. */
export function TimeGapSheet({ instant, gaps, onConfirm }: TimeGapSheetProps): ReactElement {
  const { closeSheet } = useSheets();
  const { formatDayAndTime, formatRecentTime } = useNoteTimeFormat();

  function describeGap({ kind, referenceInstant }: TimeGap): string {
    const duration = formatElapsed(
      Math.min(instant, referenceInstant),
      Math.max(instant, referenceInstant),
    );
    return strings.time.gaps[kind](duration, formatRecentTime(referenceInstant));
  }

  return (
    <Sheet
      {...usePatientHeader()}
      isClosedFromFooter
      title={strings.time.confirmTitle}
      footer={
        <>
          <Button
            label={strings.time.confirm(formatRecentTime(instant))}
            variant="accent"
            icon={Check}
            onPress={onConfirm}
          />
          <Button label={strings.time.change} onPress={closeSheet} />
        </>
      }
    >
      <ScrollContent>
        <Card tone="subtle" className="gap-1 p-4">
          <Text variant="title" color="accent">
            {formatDayAndTime(instant)}
          </Text>
          {gaps.map((gap) => (
            <Text key={gap.kind} variant="label">
              {describeGap(gap)}
            </Text>
          ))}
        </Card>
        <Text color="textSecondary">{strings.time.clockHint}</Text>
      </ScrollContent>
    </Sheet>
  );
}
