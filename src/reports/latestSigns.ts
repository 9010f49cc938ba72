import { hasContent } from '../domain/text';
import { METRICS, OBSERVATION_NAMES, type Metric, type VitalSet } from '../domain/vitalSet';

/** A temperature outside the accepted range is written in the set's note, as in "16.9 °C". */
const TEMPERATURE_PATTERNS = [
  /\d\s*(?:[°º]|deg\w*)?\s*[CF](?![\w/])/i,
  /\d\.\d\s*(?:[°º]|deg)/i,
  /(?<!\b(?:air|water|outside|ambient) )\btemp[^\d.]{0,20}\d/i,
];

const PRESSURE_METRICS: Metric[] = ['sbp', 'dbp'];

function hasTemperatureInNote({ note }: VitalSet): boolean {
  return TEMPERATURE_PATTERNS.some((pattern) => pattern.test(note));
}

/** Skin, pulse and breathing are each one sign: a later description replaces the whole of it. */
function getSignName(fieldName: string): string {
  return /^(skin|pulse|breathing)/.exec(fieldName)?.[0] ?? fieldName;
}

function listRecordedSigns(vitalSet: VitalSet): string[] {
  return [
    ...[...METRICS, ...OBSERVATION_NAMES].filter((name) => vitalSet[name] !== null),
    ...(['skin', 'note'] as const).filter((name) => hasContent(vitalSet[name])),
    ...(hasTemperatureInNote(vitalSet) ? ['temperatureInNote'] : []),
  ].map(getSignName);
}

/** A blood pressure stays whole. Observations stay whole beside a metric, which they qualify. */
function removeSupersededSigns(vitalSet: VitalSet, latestSigns: string[]): VitalSet {
  const isLatest = (name: string): boolean => latestSigns.includes(getSignName(name));
  const supersededMetrics = METRICS.filter((metric) =>
    PRESSURE_METRICS.includes(metric) ? !PRESSURE_METRICS.some(isLatest) : !isLatest(metric),
  );
  const hasLatestMetric = METRICS.some(isLatest);
  const supersededObservations = OBSERVATION_NAMES.filter(
    (name) => !hasLatestMetric && !isLatest(name),
  );
  return {
    ...vitalSet,
    ...Object.fromEntries(
      [...supersededMetrics, ...supersededObservations].map((name) => [name, null]),
    ),
    skin: hasLatestMetric || isLatest('skin') ? vitalSet.skin : '',
  };
}

/** The sets that hold the latest value of at least one sign, newest first. Each keeps its note. */
export function selectLatestSigns(vitalSets: VitalSet[]): VitalSet[] {
  const reportedSigns = new Set<string>();
  const latestSets: VitalSet[] = [];
  for (const vitalSet of [...vitalSets].reverse()) {
    const latestSigns = listRecordedSigns(vitalSet).filter((sign) => !reportedSigns.has(sign));
    if (latestSigns.length > 0) latestSets.push(removeSupersededSigns(vitalSet, latestSigns));
    latestSigns.forEach((sign) => reportedSigns.add(sign));
  }
  return latestSets;
}

/** The metrics that no set holds. A temperature in a set's note counts as recorded. */
export function listMissingMetrics(vitalSets: VitalSet[]): Metric[] {
  return METRICS.filter((metric) =>
    vitalSets.every(
      (vitalSet) =>
        vitalSet[metric] === null && !(metric === 'tempC' && hasTemperatureInNote(vitalSet)),
    ),
  );
}
