import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import type { LogRow } from './logRows';

/** FlatList omits the header when it estimates the offset of a new row, so this leaves room below. */
const VIEW_POSITION = 0.25;

interface ListScrollProps extends Pick<
  FlatListProps<LogRow>,
  'onScrollToIndexFailed' | 'onContentSizeChange'
> {
  ref: RefObject<FlatList<LogRow> | null>;
}

/** The index of the row that is new or has another time, or -1. */
function findSavedIndex(previousRows: LogRow[], rows: LogRow[]): number {
  const previousTimes = new Map(previousRows.map(({ intervention: { id, at } }) => [id, at]));
  return rows.findIndex(({ intervention: { id, at } }) => previousTimes.get(id) !== at);
}

function scrollToRow(list: FlatList<LogRow> | null, index: number): void {
  list?.scrollToIndex({ index, viewPosition: VIEW_POSITION, animated: false });
}

/** Returns the props of a list that scrolls to each row that a save adds or moves. */
export function useSavedRowInView(rows: LogRow[]): ListScrollProps {
  const listRef = useRef<FlatList<LogRow>>(null);
  const previousRows = useRef(rows);
  /** The target of a scroll that failed because the list had not measured that far. */
  const retryIndex = useRef<number | null>(null);

  useEffect(() => {
    const index = findSavedIndex(previousRows.current, rows);
    previousRows.current = rows;
    retryIndex.current = null;
    if (index !== -1) scrollToRow(listRef.current, index);
  }, [rows]);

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
