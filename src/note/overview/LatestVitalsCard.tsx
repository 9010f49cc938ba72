import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Metric } from '../../domain/metrics';
import { summarizeMetric } from '../../domain/trend';
import { formatTimeAgo } from '../../formatting/formatTime';
import {
  describeTrend,
  formatPreviousReading,
  formatReading,
  formatTrendArrow,
  getMetricLabel,
} from '../../formatting/formatTrend';
import { strings } from '../../i18n/en';
import { openNotePage } from '../../shell/navigation';
import { useNote, useNoteId } from '../../stores/NoteContext';
import { useNow, useSetting } from '../../stores/StoresContext';
import { CardButton } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { Text } from '../../ui/Text';
import { useNoteTimeFormat } from '../useNoteFormat';

/** Systolic and diastolic are adjacent, on a row of their own where four columns fit. */
const DISPLAY_ORDER: Metric[] = ['hr', 'rr', 'spo2', 'avpu', 'sbp', 'dbp', 'tempC'];

export function LatestVitalsCard(): ReactElement | null {
  const noteId = useNoteId();
  const vitalSets = useNote((note) => note.vitalSets);
  const tempUnit = useSetting('tempUnit');
  const now = useNow();
  const { formatRecentTime } = useNoteTimeFormat();
  const latestSet = vitalSets.at(-1);
  if (!latestSet) return null;

  const title = strings.overview.latestVitals(formatRecentTime(latestSet.takenAt));
  const timeAgo = formatTimeAgo(latestSet.takenAt, now);
  const cells = DISPLAY_ORDER.map((metric) => ({
    metric,
    summary: summarizeMetric(vitalSets, metric),
  }));
  const spokenTrends = cells.map(({ metric, summary }) =>
    describeTrend(metric, summary, tempUnit, formatRecentTime),
  );

  return (
    <CardButton
      aria-label={[title, timeAgo, ...spokenTrends].join('. ')}
      className="gap-1 px-3 py-2.5"
      onPress={() => openNotePage(noteId, 'vitals')}
    >
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="label" color="accent">
          {title}
        </Text>
        <Text color="textSecondary">{timeAgo}</Text>
      </View>
      <Grid isDense maxColumnCount={4} minColumnWidth={82} inset={26}>
        {cells.map(({ metric, summary }) => (
          <View key={metric}>
            <Text color="textSecondary">{getMetricLabel(metric, tempUnit)}</Text>
            <View className="flex-row items-center gap-0.5">
              {summary.latest && (
                <Text variant="value">{formatReading(metric, summary.latest.value, tempUnit)}</Text>
              )}
              <Text
                variant="heading"
                color={summary.trend ? 'text' : 'textSecondary'}
                className="min-h-[30px]"
              >
                {formatTrendArrow(summary)}
              </Text>
            </View>
            <Text color="textSecondary">{formatPreviousReading(metric, summary, tempUnit)}</Text>
          </View>
        ))}
      </Grid>
    </CardButton>
  );
}
