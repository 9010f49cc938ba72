import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';
import Svg, { Path } from 'react-native-svg';

import { layOutChart, POINT_RADIUS, type ChartPoint, type Series } from './chartLayout';
import { MAX_LABEL_SCALE } from './labelLayout';
import type { TimeAxis } from './timeAxis';
import type { Metric } from '../../../domain/metrics';
import { formatReading } from '../../../formatting/formatTrend';
import { strings } from '../../../i18n/en';
import { useSetting } from '../../../stores/StoresContext';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { useNoteTimeFormat } from '../../useNoteFormat';

const MAX_SPOKEN_READING_COUNT = 6;
const DASH_PATTERNS: Partial<Record<Metric, number[]>> = { dbp: [7, 5] };

/** gifted-charts mounts an axis label for each point of `data`, so the series are data2 and data3. */
const NO_POINTS: lineDataItem[] = [];

/** A circle around `point`, as two arcs. */
function formatDotPath({ x, y }: ChartPoint): string {
  const arc = `a${POINT_RADIUS} ${POINT_RADIUS} 0 1 0`;
  return `M${x - POINT_RADIUS} ${y}${arc} ${2 * POINT_RADIUS} 0${arc} ${-2 * POINT_RADIUS} 0z`;
}

interface TrendChartProps {
  seriesList: [Series, ...Series[]];
  axis: TimeAxis;
  /** The positions of the lines that mark interventions. */
  markerLines: number[];
}

/**
 * gifted-charts draws the lines. The values and the dots are drawn here, because its labels clip at
 * 18 pt and it mounts a native view for each dot.
 */
export function TrendChart({ seriesList, axis, markerLines }: TrendChartProps): ReactElement {
  const colors = useColors();
  const tempUnit = useSetting('tempUnit');
  const { formatRecentTime } = useNoteTimeFormat();
  const formatValue = (value: number): string =>
    formatReading(seriesList[0].metric, value, tempUnit);
  const { height, edgeValues, pointLists, isDense, labels } = layOutChart(
    seriesList,
    axis,
    formatValue,
  );
  const [firstData, secondData] = pointLists.map((points) =>
    points.map(({ x, value }) => ({ x, value })),
  );
  const [dashPattern, secondDashPattern] = seriesList.map(({ metric }) => DASH_PATTERNS[metric]);

  const describeSeries = ({ metric, readings }: Series): string =>
    strings.vitals.chartSummary(
      strings.metrics.names[metric],
      readings.length,
      readings
        .slice(-MAX_SPOKEN_READING_COUNT)
        .map(
          ({ value, takenAt }) =>
            `${formatValue(value)} ${strings.trend.at(formatRecentTime(takenAt))}`,
        ),
    );

  return (
    <View accessible role="img" aria-label={seriesList.map(describeSeries).join('. ')}>
      <View className="absolute inset-0">
        <Svg width={axis.width} height={height}>
          <Path
            d={markerLines.map((x) => `M${x} 0V${height}`).join('')}
            stroke={colors.outline}
            strokeDasharray={[3, 4]}
          />
          {!isDense && (
            <Path d={pointLists.flat().map(formatDotPath).join('')} fill={colors.accent} />
          )}
        </Svg>
      </View>
      <View className="pointer-events-none overflow-hidden" style={{ height }}>
        <LineChart
          data={NO_POINTS}
          data2={firstData}
          data3={secondData}
          xOffset={0}
          xScale={1}
          width={axis.width}
          height={height}
          initialSpacing={0}
          endSpacing={0}
          yAxisOffset={edgeValues.min}
          maxValue={edgeValues.max - edgeValues.min}
          hideAxesAndRules
          yAxisExtraHeight={1}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          color={colors.accent}
          thickness={isDense ? 2 : 3}
          strokeDashArray2={dashPattern}
          strokeDashArray3={secondDashPattern}
          hideDataPoints
          disableScroll
        />
      </View>
      {labels.map(({ text, box }) => (
        <Text
          key={`${box.left} ${box.top}`}
          variant="label"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          className="absolute text-center"
          style={box}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}
