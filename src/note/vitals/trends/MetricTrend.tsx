import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SignSummary } from './SignSummary';
import type { TimeAxis } from './timeAxis';
import { TrendChart } from './TrendChart';
import type { Metric } from '../../../domain/metrics';
import { listReadings, summarizeMetric } from '../../../domain/trend';
import type { VitalSet } from '../../../domain/vitalSet';
import {
  describeTrend,
  formatPreviousReading,
  formatReading,
  formatReadingTime,
  formatTrendArrow,
  getMetricLabel,
} from '../../../formatting/formatTrend';
import { strings } from '../../../i18n/en';
import { useSetting } from '../../../stores/StoresContext';
import { Text } from '../../../ui/Text';
import { useNoteTimeFormat } from '../../useNoteFormat';
import type { MetricGroup } from '../metricGroups';

function MetricSummaryRow({
  metric,
  vitalSets,
}: {
  metric: Metric;
  vitalSets: VitalSet[];
}): ReactElement {
  const tempUnit = useSetting('tempUnit');
  const { formatRecentTime } = useNoteTimeFormat();
  const summary = summarizeMetric(vitalSets, metric);
  const { latest } = summary;
  const isRate = metric === 'hr' || metric === 'rr';
  return (
    <>
      <SignSummary
        name={isRate ? strings.metrics.names[metric] : getMetricLabel(metric, tempUnit)}
        accessibleName={describeTrend(metric, summary, tempUnit, formatRecentTime)}
        value={
          latest
            ? `${formatReading(metric, latest.value, tempUnit)} ${formatTrendArrow(summary)}`
            : null
        }
        readingTime={formatReadingTime(summary, formatRecentTime)}
        previousValue={formatPreviousReading(metric, summary, tempUnit)}
      />
      {latest?.isOutOfRange && (
        <Text color="textSecondary">
          {`${formatReading(metric, latest.value, tempUnit)}: ${strings.metrics.outOfRange}`}
        </Text>
      )}
    </>
  );
}

interface MetricTrendProps {
  metrics: MetricGroup;
  vitalSets: VitalSet[];
  axis: TimeAxis;
  markerLines: number[];
}

/** The latest values of `metrics` above their chart. Without a point there is no chart. */
export function MetricTrend({
  metrics,
  vitalSets,
  axis,
  markerLines,
}: MetricTrendProps): ReactElement {
  const [firstSeries, ...otherSeries] = metrics
    .map((metric) => ({ metric, readings: listReadings(vitalSets, metric) }))
    .filter(({ readings }) => readings.length > 0);
  return (
    <View className={firstSeries ? 'pb-1 pt-2' : 'py-2.5'}>
      {metrics.map((metric) => (
        <MetricSummaryRow key={metric} metric={metric} vitalSets={vitalSets} />
      ))}
      {firstSeries && (
        <TrendChart
          seriesList={[firstSeries, ...otherSeries]}
          axis={axis}
          markerLines={markerLines}
        />
      )}
    </View>
  );
}
