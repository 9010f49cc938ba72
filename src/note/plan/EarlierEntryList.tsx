import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { getCategoryIcon } from './categoryIcons';
import { listEarlierEntries, type EarlierEntry } from './earlierEntries';
import type { Intervention } from '../../domain/intervention';
import { getCategoryLabel } from '../../formatting/formatIntervention';
import { joinNumbersToUnits } from '../../formatting/formatText';
import { formatTimeAgo } from '../../formatting/formatTime';
import { strings } from '../../i18n/en';
import { useNote } from '../../stores/NoteContext';
import { useNow } from '../../stores/StoresContext';
import { GroupedCard } from '../../ui/Card';
import { ActionRow } from '../../ui/CardRows';
import { DoubleTapGuard } from '../../ui/DoubleTapGuard';
import { GroupHeading } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useNoteTimeFormat } from '../useNoteFormat';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 10;

function EarlierRow({ latest, count, onPress }: EarlierEntry & { onPress(): void }): ReactElement {
  const time = useNoteTimeFormat().formatRecentTime(latest.at);
  const timeAgo = joinNumbersToUnits(formatTimeAgo(latest.at, useNow()));
  const summary = strings.plan.earlierSummary(count, time, timeAgo);
  return (
    <Touchable
      aria-label={`${latest.description}, ${getCategoryLabel(latest)}, ${summary}`}
      haptic="key"
      className="flex-row items-center gap-2 py-2.5"
      onPress={onPress}
    >
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Icon icon={getCategoryIcon(latest)} color="textSecondary" size={20} />
          <Text variant="label" className="shrink">
            {latest.description}
          </Text>
        </View>
        <Text color="textSecondary">{summary}</Text>
      </View>
      <Icon icon={Repeat} color="accent" />
    </Touchable>
  );
}

interface EarlierEntryListProps {
  typedText: string;
  onSelect(intervention: Intervention): void;
}

/** The note's descriptions that contain `typedText`. Renders nothing if there are none. */
export function EarlierEntryList({
  typedText,
  onSelect,
}: EarlierEntryListProps): ReactElement | null {
  const entries = listEarlierEntries(
    useNote((note) => note.interventions),
    typedText,
  );
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const [pressCount, setPressCount] = useState(0);
  const nextRowCount = Math.min(entries.length - rowLimit, ROW_COUNT_STEP);

  /** A press changes the list, which moves another control under the finger. */
  function guardNextTap(): void {
    Keyboard.dismiss();
    setPressCount(pressCount + 1);
  }

  function selectEntry(intervention: Intervention): void {
    guardNextTap();
    onSelect(intervention);
  }

  function showMoreRows(): void {
    guardNextTap();
    setRowLimit(rowLimit + ROW_COUNT_STEP);
  }

  if (entries.length === 0) return null;
  return (
    <>
      <View className="gap-2">
        <GroupHeading>{strings.plan.earlier}</GroupHeading>
        <GroupedCard tone="inset">
          {entries.slice(0, rowLimit).map((entry) => (
            <EarlierRow
              key={entry.latest.id}
              {...entry}
              onPress={() => selectEntry(entry.latest)}
            />
          ))}
          {nextRowCount > 0 && (
            <ActionRow
              icon={ChevronDown}
              label={strings.plan.showMore(nextRowCount)}
              onPress={showMoreRows}
            />
          )}
        </GroupedCard>
      </View>
      {pressCount > 0 && <DoubleTapGuard key={pressCount} />}
    </>
  );
}
