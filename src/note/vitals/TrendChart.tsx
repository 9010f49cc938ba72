import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import {
  calculateValueAxis,
  positionReadings,
  selectLabeledPoints,
  thinPoints,
} from './chartLayout';
import { convertFromCelsius } from '../../domain/temperature';
import type { Reading } from '../../domain/trend';
import { getAvpuLevel } from '../../domain/vitalSet';
import { type Metric } from '../../domain/metrics';
import { formatReading } from '../../formatting/formatTrend';
import { strings } from '../../i18n/en';
import { useNow, useSetting } from '../../stores/StoresContext';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import { useNoteTimeFormat } from '../useNoteFormat';

/** The padding and border of the card around the chart, both sides together. */
const CARD_INSET = 34;
const PLOT_HEIGHT = 84;
/** gifted-charts clips at its axis limits, so its range extends this far beyond the outer rules. */
const PLOT_MARGIN = 10;
const MAX_LABEL_SCALE = 1.3;
const MAX_MARKED_POINT_COUNT = 24;
const MAX_SPOKEN_READING_COUNT = 6;

/** Without a label component, gifted-charts labels each point with its x coordinate. */
const renderNoLabel = (): null => null;

/** gifted-charts draws the series. The axes are drawn here, because its labels clip at 18 pt. */
export function TrendChart({
  metric,
  readings,
}: {
  metric: Metric;
  readings: Reading[];
}): ReactElement {
  const colors = useColors();
  const tempUnit = useSetting('tempUnit');
  const now = useNow();
  const { formatTime, formatShortDate, formatRecentTime, isSameDay } = useNoteTimeFormat();
  const { contentWidth, textScale } = useLayout();
  const [width, setWidth] = useState(contentWidth - CARD_INSET);

  const labelScale = Math.min(textScale, MAX_LABEL_SCALE);
  const labelHeight = 24 * labelScale;
  const valueLabelWidth = 40 * labelScale;
  const timeLabelWidth = 68 * labelScale;
  const sectionHeight = metric === 'avpu' ? (PLOT_HEIGHT / 3) * labelScale : PLOT_HEIGHT;
  const chartWidth = width - valueLabelWidth;
  const edgeSpacing = timeLabelWidth / 2 - 6;

  const points = thinPoints(positionReadings(readings, chartWidth - 2 * edgeSpacing));
  const data = points.map(({ x, value }) => ({
    x,
    labelComponent: renderNoLabel,
    value: metric === 'tempC' ? convertFromCelsius(value, tempUnit) : value,
  }));
  const axis = calculateValueAxis(
    metric,
    data.map(({ value }) => value),
  );
  const axisValues = Array.from(
    { length: axis.sectionCount + 1 },
    (_, index) => axis.max - (index * (axis.max - axis.min)) / axis.sectionCount,
  );
  const rulesHeight = sectionHeight * axis.sectionCount;
  const valueMargin = ((axis.max - axis.min) * PLOT_MARGIN) / rulesHeight;
  const hasDates = !isSameDay(readings[0]?.takenAt ?? now, now);
  const spokenReadings = readings
    .slice(-MAX_SPOKEN_READING_COUNT)
    .map(
      ({ value, takenAt }) =>
        `${formatReading(metric, value, tempUnit)} ${strings.trend.at(formatRecentTime(takenAt))}`,
    );

  return (
    <View
      accessible
      role="img"
      aria-label={strings.vitals.chartSummary(
        strings.metrics.names[metric],
        readings.length,
        spokenReadings,
      )}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {axisValues.map((value, index) => (
        <View
          key={value}
          className="absolute inset-x-0 flex-row items-center"
          style={{ top: PLOT_MARGIN + index * sectionHeight - labelHeight / 2 }}
        >
          <Text
            color="textSecondary"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={{ width: valueLabelWidth }}
          >
            {metric === 'avpu' ? getAvpuLevel(value) : value}
          </Text>
          <View className="h-px flex-1 bg-divider" />
        </View>
      ))}
      <View
        className="pointer-events-none overflow-hidden"
        style={{ marginLeft: valueLabelWidth, height: rulesHeight + 2 * PLOT_MARGIN }}
      >
        <LineChart
          data={data}
          xOffset={0}
          xScale={1}
          width={chartWidth}
          height={rulesHeight + 2 * PLOT_MARGIN}
          initialSpacing={edgeSpacing}
          endSpacing={0}
          yAxisOffset={axis.min - valueMargin}
          maxValue={axis.max - axis.min + 2 * valueMargin}
          hideAxesAndRules
          yAxisExtraHeight={1}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          color={colors.accent}
          thickness={points.length > MAX_MARKED_POINT_COUNT ? 2 : 3}
          dataPointsColor={colors.accent}
          dataPointsRadius={6}
          hideDataPoints={points.length > MAX_MARKED_POINT_COUNT}
          disableScroll
        />
      </View>
      <View style={{ height: (hasDates ? 2 : 1) * labelHeight }}>
        {selectLabeledPoints(points, timeLabelWidth).map(({ x, takenAt }) => (
          <Text
            key={x}
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            className="absolute text-center"
            style={{
              width: timeLabelWidth,
              left: valueLabelWidth + edgeSpacing + x - timeLabelWidth / 2,
            }}
          >
            {hasDates ? `${formatTime(takenAt)}\n${formatShortDate(takenAt)}` : formatTime(takenAt)}
          </Text>
        ))}
      </View>
    </View>
  );
}
