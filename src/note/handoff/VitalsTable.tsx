import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldList } from './FieldView';
import { strings } from '../../i18n/en';
import type { VitalsRow } from '../../reports/handoffModel';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';

// Widths at the default text size. A set's column holds the widest value, "300/200".
const HEADING_COLUMN_WIDTH = 72;
const SET_COLUMN_WIDTH = 84;
/** The card's horizontal padding and borders. */
const CARD_INSET = 34;

/** How many sets fit side by side. Further sets continue in another table. */
export function useSetsPerTable(): number {
  const { getColumnCount, textScale } = useLayout();
  return getColumnCount({
    minColumnWidth: SET_COLUMN_WIDTH,
    maxColumnCount: 3,
    inset: CARD_INSET + HEADING_COLUMN_WIDTH * textScale,
  });
}

function describeCell({ cells, date, time }: VitalsRow, cellIndex: number): string {
  const value = cells[cellIndex] ?? strings.common.notRecorded;
  return `${value} ${strings.trend.at(date ? `${date} ${time}` : time)}`;
}

interface VitalsTableProps {
  headings: string[];
  rows: VitalsRow[];
}

/** One column per set, oldest first, followed by the observations of those sets. */
export function VitalsTable({ headings, rows }: VitalsTableProps): ReactElement {
  const { textScale } = useLayout();
  // A single column has nothing to align with, so it takes only the width of its value.
  const columnStyle = rows.length > 1 ? { width: SET_COLUMN_WIDTH * textScale } : undefined;
  const observations = rows.flatMap((row) => row.observations);

  return (
    <Card className="px-4 pb-1.5 pt-3">
      <View aria-hidden className="flex-row items-end pb-2">
        <Text color="textSecondary" className="flex-1">
          {strings.handoff.timeColumn}
        </Text>
        {rows.map(({ date, time }, index) => (
          <View key={index} style={columnStyle} className="shrink">
            {date && (
              <Text color="accent" className="text-right">
                {date}
              </Text>
            )}
            <Text variant="label" color="accent" className="text-right">
              {time}
            </Text>
          </View>
        ))}
      </View>
      {headings.map((heading, cellIndex) => (
        <View
          key={heading}
          accessible
          role="group"
          aria-label={[heading, ...rows.map((row) => describeCell(row, cellIndex))].join(', ')}
          className="flex-row items-center border-t border-divider py-2"
        >
          <Text color="textSecondary" className="flex-1">
            {heading}
          </Text>
          {rows.map(({ cells }, index) => (
            <Text
              key={index}
              variant="label"
              color={cells[cellIndex] === null ? 'textSecondary' : 'text'}
              style={columnStyle}
              className="text-right"
            >
              {cells[cellIndex] ?? strings.common.blankValue}
            </Text>
          ))}
        </View>
      ))}
      {observations.length > 0 && (
        <View className="border-t border-divider pb-2 pt-3">
          <FieldList fields={observations} />
        </View>
      )}
    </Card>
  );
}
