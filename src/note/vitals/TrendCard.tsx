import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { TrendChart } from './TrendChart';
import { listReadings, summarizeMetric } from '../../domain/trend';
import type { Metric } from '../../domain/metrics';
import type { VitalSet } from '../../domain/vitalSet';
import {
  describeTrend,
  formatReading,
  formatTrendArrow,
  getMetricUnit,
} from '../../formatting/formatTrend';
import { strings } from '../../i18n/en';
import { useSetting } from '../../stores/StoresContext';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useNoteTimeFormat } from '../useNoteFormat';

export const TrendCard = memo(function TrendCard({
  metric,
  vitalSets,
}: {
  metric: Metric;
  vitalSets: VitalSet[];
}): ReactElement {
  const tempUnit = useSetting('tempUnit');
  const { formatRecentTime } = useNoteTimeFormat();
  const readings = listReadings(vitalSets, metric);
  const summary = summarizeMetric(vitalSets, metric);
  const { latest } = summary;
  const captions = latest ? [getMetricUnit(metric, tempUnit)] : [strings.vitals.noReadings];

  return (
    <Card className="gap-2 px-4 py-3">
      <View
        accessible
        role="group"
        aria-label={describeTrend(metric, summary, tempUnit, formatRecentTime)}
        className="flex-row items-center gap-2"
      >
        <View className="flex-1">
          <Text variant="label">{strings.metrics.names[metric]}</Text>
          <Text color="textSecondary">{captions.join(' · ')}</Text>
        </View>
        {latest && <Text variant="display">{formatReading(metric, latest.value, tempUnit)}</Text>}
        <Text
          variant={summary.trend ? 'display' : 'heading'}
          color={summary.trend ? 'text' : 'textSecondary'}
        >
          {formatTrendArrow(summary)}
        </Text>
      </View>
      {latest && <TrendChart metric={metric} readings={readings} />}
    </Card>
  );
});
