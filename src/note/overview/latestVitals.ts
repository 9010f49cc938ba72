import type { Metric } from '../../domain/metrics';
import type { TempUnit } from '../../domain/temperature';
import {
  findLatestValues,
  isOrientationSuperseded,
  LISTED_SIGNS,
  summarizeMetric,
  type MetricSummary,
} from '../../domain/trend';
import type { SignName, VitalSet } from '../../domain/vitalSet';
import { formatBloodPressure, formatSignValue, getSignLabel } from '../../formatting/formatSigns';
import type { InstantFormatter } from '../../formatting/formatTime';
import {
  describeTrend,
  formatPreviousReading,
  formatReading,
  formatTrendArrow,
  getMetricLabel,
  getMetricUnit,
} from '../../formatting/formatTrend';
import { getScreenNotation } from '../../formatting/vitalsNotation';
import { strings } from '../../i18n/en';

const { metrics } = strings;

export interface VitalsFormat {
  tempUnit: TempUnit;
  formatInstant: InstantFormatter;
}

export interface SignDisplay {
  name: SignName | 'bloodPressure';
  /** Null for a value that needs no label, such as "A+Ox3". */
  label: string | null;
  /** When the value was taken. Null if it is from the latest set. */
  time: string | null;
  /** Two for a blood pressure, and otherwise one. */
  values: { text: string; arrow: string | null }[];
  /** The previous value, and the statement that a temperature is out of range. */
  captions: string[];
  spokenText: string;
}

export interface LatestVitals {
  /** The numbers that are shown in large type. */
  primarySigns: SignDisplay[];
  secondarySigns: SignDisplay[];
}

function createMetricDisplay(
  metric: Metric,
  summary: MetricSummary,
  { tempUnit, formatInstant }: VitalsFormat,
): SignDisplay {
  const { latest, readingTime } = summary;
  const isTemperature = metric === 'tempC';
  const unit = isTemperature ? `\u00a0${getMetricUnit(metric, tempUnit)}` : '';
  return {
    name: metric,
    label: isTemperature ? metrics.shortNames.tempC : getMetricLabel(metric, tempUnit),
    time: readingTime === null ? null : formatInstant(readingTime),
    values: [
      latest
        ? {
            text: formatReading(metric, latest.value, tempUnit) + unit,
            arrow: formatTrendArrow(summary),
          }
        : { text: strings.common.blankValue, arrow: null },
    ],
    captions: [
      latest?.isOutOfRange ? metrics.outOfRange : null,
      formatPreviousReading(metric, summary, tempUnit),
    ].filter((caption) => caption !== null),
    spokenText: describeTrend(metric, summary, tempUnit, formatInstant),
  };
}

/** "from 112/72" if one set has both previous values, and otherwise "from 112 sys, 72 dia". */
function formatPreviousPressure(
  systolicSet: VitalSet | undefined,
  diastolicSet: VitalSet | undefined,
): string[] {
  const pressures =
    systolicSet && systolicSet === diastolicSet
      ? [systolicSet]
      : [
          { sbp: systolicSet?.sbp ?? null, dbp: null },
          { sbp: null, dbp: diastolicSet?.dbp ?? null },
        ];
  const texts = pressures.map(formatBloodPressure).filter((text) => text !== null);
  return texts.length > 0 ? [strings.trend.from(texts.join(', '))] : [];
}

/** One display if the latest systolic and diastolic values are from one set, and otherwise two. */
function listPressureDisplays(
  vitalSets: VitalSet[],
  systolic: SignDisplay,
  diastolic: SignDisplay,
): SignDisplay[] {
  const systolicSets = findLatestValues(vitalSets, (set) => (set.sbp === null ? null : set));
  const diastolicSets = findLatestValues(vitalSets, (set) => (set.dbp === null ? null : set));
  if (systolicSets.latest !== diastolicSets.latest) return [systolic, diastolic];
  return [
    {
      name: 'bloodPressure',
      label: metrics.bloodPressure,
      time: systolic.time,
      values: systolicSets.latest ? [...systolic.values, ...diastolic.values] : systolic.values,
      captions: formatPreviousPressure(systolicSets.previous, diastolicSets.previous),
      spokenText: `${systolic.spokenText}. ${diastolic.spokenText}`,
    },
  ];
}

/** Null if the sign has no current value. The previous value is given only if it differs. */
function createUnchartedDisplay(
  vitalSets: VitalSet[],
  name: SignName,
  { tempUnit, formatInstant }: VitalsFormat,
): SignDisplay | null {
  const notation = getScreenNotation(tempUnit);
  const { latest, previous, readingTime } = findLatestValues(vitalSets, (vitalSet) =>
    formatSignValue(name, vitalSet, notation),
  );
  if (latest === undefined) return null;
  if (name === 'orientation' && isOrientationSuperseded(vitalSets)) return null;
  const time = readingTime === null ? null : formatInstant(readingTime);
  // A time is rendered after a label, which orientation otherwise does not have.
  const label = getSignLabel(name, notation) ?? (time && strings.observations.names.orientation);
  const captions = previous && previous !== latest ? [strings.trend.from(previous)] : [];
  const spokenValue = [label, latest, time && strings.trend.at(time)].filter(Boolean).join(' ');
  return {
    name,
    label,
    time,
    values: [{ text: latest, arrow: null }],
    captions,
    spokenText: [spokenValue, ...captions].join(', '),
  };
}

export function describeLatestVitals(vitalSets: VitalSet[], format: VitalsFormat): LatestVitals {
  const describeMetric = (metric: Metric): SignDisplay =>
    createMetricDisplay(metric, summarizeMetric(vitalSets, metric), format);
  return {
    primarySigns: [
      describeMetric('hr'),
      describeMetric('rr'),
      describeMetric('spo2'),
      ...listPressureDisplays(vitalSets, describeMetric('sbp'), describeMetric('dbp')),
      describeMetric('tempC'),
    ],
    secondarySigns: [
      describeMetric('avpu'),
      ...LISTED_SIGNS.flatMap((name) => createUnchartedDisplay(vitalSets, name, format) ?? []),
    ],
  };
}
