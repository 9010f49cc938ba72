import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import { getEntryTime, type TimedEntry } from '../../domain/timedEntry';

/** FlatList omits the header when it estimates the offset of a new row, so this leaves room below. */
const VIEW_POSITION = 0.25;

interface ListScrollProps<Row> extends Pick<
  FlatListProps<Row>,
  'onScrollToIndexFailed' | 'onContentSizeChange'
> {
  ref: RefObject<FlatList<Row> | null>;
}

/** The index of the row that is new or has another time, or -1. */
function findSavedIndex(previousEntries: TimedEntry[], entries: TimedEntry[]): number {
  const previousTimes = new Map(previousEntries.map((entry) => [entry.id, getEntryTime(entry)]));
  return entries.findIndex((entry) => previousTimes.get(entry.id) !== getEntryTime(entry));
}

function scrollToRow<Row>(list: FlatList<Row> | null, index: number): void {
  list?.scrollToIndex({ index, viewPosition: VIEW_POSITION, animated: false });
}

/** Returns the props of a list, with a row per entry, that scrolls to each one that is added or moved. */
export function useSavedRowInView<Row>(entries: TimedEntry[]): ListScrollProps<Row> {
  const listRef = useRef<FlatList<Row>>(null);
  const previousEntries = useRef(entries);
  /** The target of a scroll that failed because the list had not measured that far. */
  const retryIndex = useRef<number | null>(null);

  useEffect(() => {
    const index = findSavedIndex(previousEntries.current, entries);
    previousEntries.current = entries;
    retryIndex.current = null;
    if (index !== -1) scrollToRow(listRef.current, index);
  }, [entries]);

  return {
    ref: listRef,
    onScrollToIndexFailed({ index, averageItemLength }) {
      retryIndex.current = index;
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    },
    onContentSizeChange() {
      const index = retryIndex.current;
      retryIndex.current = null;
      if (index !== null) scrollToRow(listRef.current, index);
    },
  };
}
