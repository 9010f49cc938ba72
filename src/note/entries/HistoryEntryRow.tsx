import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HistoryEntryEditor } from './HistoryEntryEditor';
import { useEntrySheets } from './useEntrySheets';
import type { HistoryEntry } from '../../domain/historyEntry';
import { describeHistoryEntry } from '../../formatting/describeEntry';
import { strings } from '../../i18n/en';
import { useNow } from '../../stores/StoresContext';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useLayout } from '../../ui/useLayout';
import { useNoteTimeFormat } from '../useNoteFormat';

interface HistoryEntryRowProps {
  entry: HistoryEntry;
  /** Marks the entry that holds the current value, and replaces the name of its kind. */
  currentLabel?: string;
}

/** A row of a GroupedCard that opens the entry's editor. */
export function HistoryEntryRow({ entry, currentLabel }: HistoryEntryRowProps): ReactElement {
  const { openEntry } = useEntrySheets(HistoryEntryEditor);
  const { formatTime, formatShortDate, formatRecentTime, isSameDay } = useNoteTimeFormat();
  const isToday = isSameDay(entry.at, useNow());
  const { isLargeText } = useLayout();
  const { label, text } = describeHistoryEntry(entry);
  return (
    <Touchable
      aria-label={`${formatRecentTime(entry.at)}, ${currentLabel ?? label}: ${text}`}
      accessibilityHint={strings.entries.edit}
      className="flex-row items-center gap-1 py-3"
      onPress={() => openEntry((now) => ({ kind: 'history', openedAt: now, record: entry }))}
    >
      <View className={`flex-1 ${isLargeText ? '' : 'flex-row gap-2'}`}>
        <View className="min-w-[60px]">
          <Text variant="label" color="accent">
            {formatTime(entry.at)}
          </Text>
          {!isToday && <Text color="textSecondary">{formatShortDate(entry.at)}</Text>}
        </View>
        <View className="shrink">
          <Text variant="label">{text}</Text>
          <Text
            variant={currentLabel ? 'label' : 'body'}
            color={currentLabel ? 'accent' : 'textSecondary'}
          >
            {currentLabel ?? label}
          </Text>
        </View>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Touchable>
  );
}
