import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

interface ActiveCell {
  rowIndex: number;
  rowCount: number;
  /** The cell is scrolled into view again whenever this changes. */
  cellContent: string;
}

interface ActiveCellScrolling {
  scrollRef: RefObject<ScrollView | null>;
  handleViewportLayout(event: LayoutChangeEvent): void;
  handleGridLayout(event: LayoutChangeEvent): void;
}

/** Scrolls as little as possible from the top to show the active row of a grid of equal rows. */
export function useActiveCellInView({
  rowIndex,
  rowCount,
  cellContent,
}: ActiveCell): ActiveCellScrolling {
  const scrollRef = useRef<ScrollView>(null);
  const viewportHeight = useRef(Infinity);
  const gridFrame = useRef({ y: 0, height: 0 });

  const scrollToActiveRow = useCallback(() => {
    const rowBottom = gridFrame.current.y + (gridFrame.current.height * (rowIndex + 1)) / rowCount;
    scrollRef.current?.scrollTo({
      y: Math.max(0, rowBottom - viewportHeight.current),
      animated: false,
    });
  }, [rowIndex, rowCount]);

  useEffect(scrollToActiveRow, [scrollToActiveRow, cellContent]);

  return {
    scrollRef,
    handleViewportLayout({ nativeEvent }) {
      viewportHeight.current = nativeEvent.layout.height;
      scrollToActiveRow();
    },
    handleGridLayout({ nativeEvent }) {
      gridFrame.current = nativeEvent.layout;
    },
  };
}
