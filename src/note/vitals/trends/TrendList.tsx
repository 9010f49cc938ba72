import type { ReactElement } from 'react';
import { View, type ListRenderItemInfo } from 'react-native';

import { MAX_LABEL_SCALE } from './labelLayout';
import { MarkerLegend } from './MarkerLegend';
import { MetricTrend } from './MetricTrend';
import { SignChanges } from './SignChanges';
import { createTimeAxis, getMarkerSize, groupIntoMarkers, listMarkerLines } from './timeAxis';
import { TimeAxisHeader } from './TimeAxisHeader';
import { LISTED_SIGNS, type ListedSign } from '../../../domain/trend';
import type { VitalSet } from '../../../domain/vitalSet';
import { useNote } from '../../../stores/NoteContext';
import { GroupedListRow } from '../../../ui/Card';
import { ListContent } from '../../../ui/ScrollContent';
import { useLayout } from '../../../ui/useLayout';
import { METRIC_GROUPS, type MetricGroup } from '../metricGroups';

/** The padding and border of a GroupedListRow, both sides together. */
const CARD_INSET = 34;
/** The time axis and the charts that fill a screen. The other rows mount after the first paint. */
const INITIAL_ROW_COUNT = 5;
/** The index of the time axis among the list's children, where the header has index 0. */
const STICKY_INDICES = [1];

type TrendRow = 'timeAxis' | MetricGroup | ListedSign | 'legend';

interface TrendListProps {
  vitalSets: VitalSet[];
  header: ReactElement;
  footer: ReactElement;
}

export function TrendList({ vitalSets, header, footer }: TrendListProps): ReactElement {
  const { contentWidth, textScale, isShort } = useLayout();
  const interventions = useNote((note) => note.interventions);
  const setTimes = vitalSets.map(({ takenAt }) => takenAt);
  const axis = createTimeAxis([...setTimes, ...interventions.map(({ at }) => at)], {
    width: contentWidth - CARD_INSET,
    labelScale: Math.min(textScale, MAX_LABEL_SCALE),
  });
  const markers = groupIntoMarkers(axis, interventions);
  const markerLines = listMarkerLines(axis, markers);

  const rows: TrendRow[] = [
    'timeAxis',
    ...METRIC_GROUPS,
    ...LISTED_SIGNS.filter((name) => vitalSets.some((vitalSet) => vitalSet[name] !== null)),
    ...(markers.length > 0 ? ['legend' as const] : []),
  ];

  function renderRowContent(row: Exclude<TrendRow, 'timeAxis'>): ReactElement {
    if (row === 'legend')
      return <MarkerLegend markers={markers} markerSize={getMarkerSize(axis)} />;
    if (typeof row === 'string') return <SignChanges name={row} vitalSets={vitalSets} />;
    return (
      <MetricTrend metrics={row} vitalSets={vitalSets} axis={axis} markerLines={markerLines} />
    );
  }

  function renderRow({ item: row, index }: ListRenderItemInfo<TrendRow>): ReactElement {
    if (row === 'timeAxis')
      return (
        <View className="bg-background">
          <GroupedListRow isFirst isLast={false}>
            <TimeAxisHeader axis={axis} setTimes={setTimes} markers={markers} />
            {/* Overlaps the next row's divider, and is the edge of the axis once rows scroll under it. */}
            <View className="absolute inset-x-4 -bottom-px h-px bg-divider" />
          </GroupedListRow>
        </View>
      );
    return (
      <GroupedListRow isFirst={false} isLast={index === rows.length - 1}>
        {renderRowContent(row)}
      </GroupedListRow>
    );
  }

  return (
    <ListContent
      gap={0}
      data={rows}
      initialNumToRender={INITIAL_ROW_COUNT}
      keyExtractor={String}
      renderItem={renderRow}
      stickyHeaderIndices={isShort ? undefined : STICKY_INDICES}
      ListHeaderComponent={header}
      ListFooterComponent={<View className="pt-3">{footer}</View>}
    />
  );
}
