import { formatLabeledText, joinSentences } from './formatText';
import { formatTemperature, type TempUnit } from '../domain/temperature';
import { hasContent } from '../domain/text';
import type { MetricSummary } from '../domain/trend';
import {
  getAvpuLevel,
  type Metric,
  type ObservationName,
  type ObservationValue,
  type VitalSet,
} from '../domain/vitalSet';
import { strings } from '../i18n/en';

const { metrics, observations } = strings;

/** The two labels that differ between the screen and shared text, which is ASCII. */
export interface VitalsNotation {
  tempUnit: TempUnit;
  spo2Name: string;
  tempSymbol: string;
}

export function getScreenNotation(tempUnit: TempUnit): VitalsNotation {
  return { tempUnit, spo2Name: metrics.shortNames.spo2, tempSymbol: metrics.tempUnits[tempUnit] };
}

export function getAsciiNotation(tempUnit: TempUnit): VitalsNotation {
  return { tempUnit, spo2Name: 'SpO2', tempSymbol: tempUnit };
}

export function getMetricUnit(metric: Metric, tempUnit: TempUnit): string {
  return metric === 'tempC' ? metrics.tempUnits[tempUnit] : metrics.units[metric];
}

/** The short name, with the unit where the name does not imply it. */
export function getMetricLabel(metric: Metric, tempUnit: TempUnit): string {
  const name = metrics.shortNames[metric];
  return metric === 'tempC' || metric === 'spo2'
    ? `${name} ${getMetricUnit(metric, tempUnit)}`
    : name;
}

/** `value` is a `Reading.value`. */
export function formatReading(metric: Metric, value: number, tempUnit: TempUnit): string {
  if (metric === 'avpu') return getAvpuLevel(value) ?? '';
  return metric === 'tempC' ? formatTemperature(value, tempUnit) : String(value);
}

export function formatTrendArrow({ trend }: MetricSummary): string {
  return trend ? strings.trend.arrows[trend] : strings.common.blankValue;
}

/** "at 14:12" and "was 96". `ownTime` is set for a value that is not from the latest set. */
export function listTrendCaptions(
  metric: Metric,
  { previous }: MetricSummary,
  tempUnit: TempUnit,
  ownTime: string | null,
): string[] {
  return [
    ...(ownTime ? [strings.trend.at(ownTime)] : []),
    ...(previous ? [strings.trend.was(formatReading(metric, previous.value, tempUnit))] : []),
  ];
}

/** The spoken form of a value and its arrow: "Heart rate 104, up from 96". */
export function describeTrend(
  metric: Metric,
  summary: MetricSummary,
  tempUnit: TempUnit,
  ownTime: string | null = null,
): string {
  const { latest, previous, trend } = summary;
  const name = metrics.names[metric];
  if (!latest) return `${name}, ${strings.common.notRecorded.toLowerCase()}`;
  const value = formatReading(metric, latest.value, tempUnit);
  const description = ownTime
    ? `${name} ${value} ${strings.trend.at(ownTime)}`
    : `${name} ${value}`;
  if (!previous || !trend) return description;
  return `${description}, ${strings.trend.spoken[trend]} ${formatReading(metric, previous.value, tempUnit)}`;
}

export function listTableHeadings({ spo2Name, tempSymbol }: VitalsNotation): string[] {
  const { hr, rr, tempC, avpu } = metrics.shortNames;
  return [
    hr,
    rr,
    metrics.bloodPressure,
    `${spo2Name} ${metrics.units.spo2}`,
    `${tempC} ${tempSymbol}`,
    avpu,
  ];
}

/** One cell per heading of `listTableHeadings`. A blank is null. */
export function listTableCells(
  vitalSet: VitalSet,
  { tempUnit }: VitalsNotation,
): (string | null)[] {
  const { hr, rr, spo2, tempC, avpu } = vitalSet;
  const temperature = tempC === null ? null : formatTemperature(tempC, tempUnit);
  return [hr, rr, formatBloodPressure(vitalSet), spo2, temperature, avpu].map((cell) =>
    cell === null ? null : String(cell),
  );
}

export function formatBloodPressure({ sbp, dbp }: VitalSet): string | null {
  if (sbp !== null && dbp !== null) return `${sbp}/${dbp}`;
  if (sbp !== null) return metrics.systolicOnly(sbp);
  return dbp === null ? null : metrics.diastolicOnly(dbp);
}

/** "Alert. HR 104, RR 20, BP 118/78, SpO₂ 96%." Empty for a set with no metric. */
function describeMetrics(vitalSet: VitalSet, notation: VitalsNotation): string {
  const { hr, rr, sbp, dbp, spo2, tempC, avpu } = vitalSet;
  const names = metrics.shortNames;
  const values = [
    hr !== null && `${names.hr} ${hr}`,
    rr !== null && `${names.rr} ${rr}`,
    sbp !== null && dbp !== null && `${metrics.bloodPressure} ${sbp}/${dbp}`,
    sbp !== null && dbp === null && `${names.sbp} ${sbp}`,
    sbp === null && dbp !== null && `${names.dbp} ${dbp}`,
    spo2 !== null && `${notation.spo2Name} ${spo2}%`,
    tempC !== null &&
      `${names.tempC} ${formatTemperature(tempC, notation.tempUnit)} ${notation.tempSymbol}`,
  ];
  return joinSentences([avpu && metrics.avpuLevels[avpu], values.filter(Boolean).join(', ')]);
}

export function getObservationLabel(
  name: ObservationName,
  value: ObservationValue<ObservationName>,
): string {
  if (typeof value === 'string') return observations.options[value];
  return name === 'orientation' ? observations.orientation(value) : String(value);
}

/** Everything in a set other than its metrics. Empty if there is nothing. */
export function describeObservations(vitalSet: VitalSet): string {
  function listChoices(...names: ObservationName[]): string {
    return names
      .flatMap((name) => (vitalSet[name] === null ? [] : getObservationLabel(name, vitalSet[name])))
      .map((label) => (label === label.toUpperCase() ? label : label.toLowerCase()))
      .join(', ');
  }
  const describeChoices = (subject: string, choices: string): string =>
    choices && `${subject} ${choices}`;

  const { orientation, painScore, skin, note } = vitalSet;
  const skinParts = [listChoices('skinColor', 'skinTemperature', 'skinMoisture'), skin];
  return joinSentences([
    orientation === null ? null : observations.orientation(orientation),
    describeChoices(observations.pulse, listChoices('pulseStrength', 'pulseRhythm')),
    describeChoices(observations.names.radialPulse, listChoices('radialPulse')),
    describeChoices(observations.breathing, listChoices('breathingEffort', 'breathingRhythm')),
    describeChoices(observations.names.pupils, listChoices('pupils')),
    painScore === null ? null : describePain(painScore),
    describeChoices(strings.fields.skin, skinParts.filter(hasContent).join('; ')),
    formatLabeledText(strings.fields.note, note),
  ]);
}

export function describePain(painScore: number): string {
  return `${observations.pain} ${observations.painOutOfTen(painScore)}`;
}

export function describeVitalSet(vitalSet: VitalSet, notation: VitalsNotation): string {
  return joinSentences([describeMetrics(vitalSet, notation), describeObservations(vitalSet)]);
}
