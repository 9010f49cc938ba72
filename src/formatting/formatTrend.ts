import type { InstantFormatter } from './formatTime';
import type { KeyedSign, Metric } from '../domain/metrics';
import { formatTemperature, type TempUnit } from '../domain/temperature';
import type { MetricSummary } from '../domain/trend';
import { getAvpuLevel } from '../domain/vitalSet';
import { strings } from '../i18n/en';

const { metrics } = strings;

export function getMetricUnit(metric: Metric | KeyedSign, tempUnit: TempUnit): string {
  return metric === 'tempC' ? metrics.tempUnits[tempUnit] : metrics.units[metric];
}

/** The short name, with the unit where the name does not imply it. */
export function getMetricLabel(metric: Metric | KeyedSign, tempUnit: TempUnit): string {
  const name = metrics.shortNames[metric];
  return metric === 'tempC' || metric === 'spo2'
    ? `${name} ${getMetricUnit(metric, tempUnit)}`
    : name;
}

/** `value` is a `Reading.value`. The result has no unit. */
export function formatReading(metric: Metric, value: number, tempUnit: TempUnit): string {
  if (metric === 'avpu') return getAvpuLevel(value) ?? '';
  return metric === 'tempC' ? formatTemperature(value, tempUnit) : String(value);
}

export function formatTrendArrow({ trend }: MetricSummary): string {
  return trend ? strings.trend.arrows[trend] : strings.common.blankValue;
}

/** "from 96". Null with fewer than two readings. */
export function formatPreviousReading(
  metric: Metric,
  { previous }: MetricSummary,
  tempUnit: TempUnit,
): string | null {
  return previous ? strings.trend.from(formatReading(metric, previous.value, tempUnit)) : null;
}

/** "at 14:30", the time of the latest value. Null if that value is from the latest set. */
export function formatReadingTime(
  { readingTime }: Pick<MetricSummary, 'readingTime'>,
  formatInstant: InstantFormatter,
): string | null {
  return readingTime === null ? null : strings.trend.at(formatInstant(readingTime));
}

/** The spoken form of a value and its arrow: "Heart rate 104 at 14:30, up from 96". */
export function describeTrend(
  metric: Metric,
  summary: MetricSummary,
  tempUnit: TempUnit,
  formatInstant: InstantFormatter,
): string {
  const { latest, previous, trend } = summary;
  const name = metrics.names[metric];
  if (!latest) return `${name}, ${strings.common.notRecorded.toLowerCase()}`;
  const value = formatReading(metric, latest.value, tempUnit);
  const readingTime = formatReadingTime(summary, formatInstant);
  return [
    readingTime ? `${name} ${value} ${readingTime}` : `${name} ${value}`,
    latest.isOutOfRange && metrics.outOfRange,
    previous &&
      `${strings.trend.spoken[trend ?? 'level']} ${formatReading(metric, previous.value, tempUnit)}`,
  ]
    .filter(Boolean)
    .join(', ');
}
