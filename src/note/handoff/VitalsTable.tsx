import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldList } from './FieldView';
import { strings } from '../../i18n/en';
import type { VitalsRow } from '../../reports/handoffModel';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';

const HEADING_COLUMN_WIDTH = 78;
const SET_COLUMN_WIDTH = 90;

/** How many sets fit side by side. Further sets continue in another table. */
export function useSetsPerTable(): number {
  const { getColumnCount, textScale } = useLayout();
  return getColumnCount({
    minColumnWidth: SET_COLUMN_WIDTH,
    maxColumnCount: 3,
    inset: HEADING_COLUMN_WIDTH * textScale,
  });
}

/** One column per set, oldest first, followed by the observations of those sets. */
export function VitalsTable({
  headings,
  rows,
}: {
  headings: string[];
  rows: VitalsRow[];
}): ReactElement {
  const headingStyle = { width: HEADING_COLUMN_WIDTH * useLayout().textScale };
  const columnIndexes = Array.from({ length: useSetsPerTable() }, (_, index) => index);
  const observations = rows.flatMap((row) => row.observations);
  const formatTime = ({ date, time }: VitalsRow): string => (date ? `${date}\n${time}` : time);

  return (
    <View className="gap-3">
      <View>
        <View aria-hidden className="flex-row border-b border-outline pb-1.5">
          <View style={headingStyle} />
          {columnIndexes.map((index) => (
            <Text key={index} variant="label" color="accent" className="flex-1 text-right">
              {rows[index] && formatTime(rows[index])}
            </Text>
          ))}
        </View>
        {headings.map((heading, cellIndex) => (
          <View
            key={heading}
            accessible
            role="group"
            aria-label={[
              heading,
              ...rows.map(
                (row) =>
                  `${row.cells[cellIndex] ?? strings.common.notRecorded} ${strings.trend.at(formatTime(row))}`,
              ),
            ].join(', ')}
            className="flex-row items-center border-b border-divider py-1.5"
          >
            <Text color="textSecondary" style={headingStyle}>
              {heading}
            </Text>
            {columnIndexes.map((index) => (
              <Text
                key={index}
                variant="handoff"
                color={rows[index]?.cells[cellIndex] ? 'text' : 'textSecondary'}
                className="flex-1 text-right"
              >
                {rows[index] && (rows[index].cells[cellIndex] ?? strings.common.blankValue)}
              </Text>
            ))}
          </View>
        ))}
      </View>
      {observations.length > 0 && <FieldList fields={observations} />}
    </View>
  );
}
