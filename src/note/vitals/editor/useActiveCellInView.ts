import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { useStableCallback } from '../../../ui/useStableCallback';

/** The gap between the rows of a Grid. */
const ROW_GAP = 8;

interface ActiveCellScrolling {
  scrollRef: RefObject<ScrollView | null>;
  scrollToActiveRow(): void;
  handleViewportLayout(event: LayoutChangeEvent): void;
  handleGridLayout(event: LayoutChangeEvent): void;
}

/** Scrolls as little as possible from the top to show row `rowIndex` of a grid of equal rows. */
export function useActiveCellInView(rowIndex: number, rowCount: number): ActiveCellScrolling {
  const scrollRef = useRef<ScrollView>(null);
  const viewportHeight = useRef<number | null>(null);
  const gridFrame = useRef({ y: 0, height: 0 });

  const scrollToActiveRow = useStableCallback(() => {
    const { y, height } = gridFrame.current;
    const rowBottom = y + ((height + ROW_GAP) * (rowIndex + 1)) / rowCount - ROW_GAP;
    // Before the first layout there is nothing to scroll.
    if (viewportHeight.current === null) return;
    scrollRef.current?.scrollTo({
      y: Math.max(0, rowBottom - viewportHeight.current),
      animated: false,
    });
  });

  useEffect(scrollToActiveRow, [scrollToActiveRow, rowIndex]);

  return {
    scrollRef,
    scrollToActiveRow,
    handleViewportLayout({ nativeEvent }) {
      viewportHeight.current = nativeEvent.layout.height;
      scrollToActiveRow();
    },
    handleGridLayout({ nativeEvent }) {
      gridFrame.current = nativeEvent.layout;
      scrollToActiveRow();
    },
  };
}
