import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useLayout } from './useLayout';

interface GridProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  maxColumnCount: number;
  /** The width that one cell needs at the default text size. */
  minColumnWidth: number;
  /** The horizontal padding between the gutters and the grid, both sides together. */
  inset?: number;
  /** Removes the gaps between columns, for cells that have no border. */
  isDense?: boolean;
  /** Widens the cells of an incomplete last row to fill it. */
  isLastRowStretched?: boolean;
  children: ReactNode;
}

/** Equal columns, fewer of them on a narrow phone or at a large text size. */
export function Grid({
  maxColumnCount,
  minColumnWidth,
  inset,
  isDense,
  isLastRowStretched,
  children,
  ...props
}: GridProps): ReactElement {
  const columnCount = useLayout().getColumnCount({ maxColumnCount, minColumnWidth, inset });
  return (
    <View className={`flex-row flex-wrap ${isDense ? '-my-0.5' : '-m-1'}`} {...props}>
      {Children.toArray(children).map((child, index) => (
        // The width is rounded down, because a sum just above 100% would wrap the last column.
        <View
          key={index}
          className={`${isDense ? 'py-0.5' : 'p-1'} ${isLastRowStretched ? 'grow' : ''}`}
          style={{ width: `${Math.floor(10_000 / columnCount) / 100}%` }}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

/** Two buttons side by side, or stacked at a large text size. */
export function ButtonPair({ children }: { children: ReactNode }): ReactElement {
  return (
    <Grid maxColumnCount={Children.toArray(children).length} minColumnWidth={136}>
      {children}
    </Grid>
  );
}
