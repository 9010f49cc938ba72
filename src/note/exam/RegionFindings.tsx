import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  FindingTextField,
  FindingTimeButton,
  KeepTimeButton,
  type RestoredFinding,
} from './FindingFields';
import { FindingSheet } from './FindingSheet';
import { useRegionEntrySheets } from './useRegionEntrySheets';
import type { ExamRegion } from '../../domain/exam';
import { getRegionHistory, type RegionHistory } from '../../domain/regionHistory';
import { describeHistoryEntry } from '../../formatting/describeEntry';
import { formatFindingText } from '../../formatting/formatExam';
import { strings } from '../../i18n/en';
import { useNote } from '../../stores/NoteContext';
import { useNow } from '../../stores/StoresContext';
import { Button } from '../../ui/Button';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useLayout } from '../../ui/useLayout';
import { useNoteTimeFormat } from '../useNoteFormat';

interface HistoryRowProps {
  /** Null for a finding that was stored in format 1. */
  instant: number | null;
  text: string;
  accessibilityHint: string;
  onPress(): void;
}

function HistoryRow({ instant, text, ...props }: HistoryRowProps): ReactElement {
  const { formatRecentTime, isSameDay } = useNoteTimeFormat();
  const { isLargeText } = useLayout();
  const now = useNow();
  const time = instant === null ? null : formatRecentTime(instant);
  const isTimeBesideText = !isLargeText && isSameDay(instant ?? now, now);
  return (
    <Touchable
      aria-label={time === null ? text : `${time}, ${text}`}
      className="justify-center rounded-control bg-background px-3 py-2"
      {...props}
    >
      <View className={isTimeBesideText ? 'flex-row gap-2' : ''}>
        {time !== null && (
          <Text variant="label" color="accent" className="min-w-[50px]">
            {time}
          </Text>
        )}
        <Text className="shrink">{text}</Text>
      </View>
    </Touchable>
  );
}

function HistoryRows({
  region,
  history,
}: {
  region: ExamRegion;
  history: RegionHistory;
}): ReactElement {
  const { openSheet } = useSheets();
  const { editRegionEntry } = useRegionEntrySheets();
  return (
    <View className="gap-1.5">
      <HistoryRow
        instant={history.notedAt}
        text={formatFindingText(history.text)}
        accessibilityHint={strings.exam.firstFinding}
        onPress={() => openSheet(<FindingSheet region={region} />)}
      />
      {history.entries.map((entry) => {
        const { label, text } = describeHistoryEntry(entry);
        return (
          <HistoryRow
            key={entry.id}
            instant={entry.at}
            text={text}
            accessibilityHint={label}
            onPress={() => editRegionEntry(entry)}
          />
        );
      })}
    </View>
  );
}

interface RegionFindingsProps {
  region: ExamRegion;
  autoFocus: boolean;
  restoredFinding?: RestoredFinding;
}

/** The first finding is a text field until the region has a later entry, and then a timed row. */
export function RegionFindings({
  region,
  autoFocus,
  restoredFinding,
}: RegionFindingsProps): ReactElement | null {
  const { addRecheck } = useRegionEntrySheets();
  const exam = useNote((note) => note.exam);
  const historyEntries = useNote((note) => note.historyEntries);
  const history = getRegionHistory({ exam, historyEntries }, region);
  if (!history) return null;
  const hasEntries = history.entries.length > 0;
  return (
    <View className="gap-2.5 pb-3.5 pt-1">
      {hasEntries ? (
        <HistoryRows region={region} history={history} />
      ) : (
        <FindingTextField region={region} autoFocus={autoFocus} restoredFinding={restoredFinding} />
      )}
      {exam[region].state === 'Findings' && (
        <View className="flex-row flex-wrap items-center gap-2">
          {!hasEntries && <FindingTimeButton region={region} />}
          <View className="grow">
            <Button
              label={strings.entryKinds.recheck}
              accessibleName={strings.exam.recheckRegion(strings.exam.regions[region])}
              icon={Plus}
              onPress={() => addRecheck(region)}
            />
          </View>
        </View>
      )}
      {!hasEntries && restoredFinding && (
        <KeepTimeButton region={region} restoredFinding={restoredFinding} />
      )}
    </View>
  );
}
