import { hasContent } from '../domain/text';
import { METRICS, OBSERVATION_NAMES, type VitalSet } from '../domain/vitalSet';

/** A temperature outside the accepted range is written in the set's note, as in "16.9 °C". */
const TEMPERATURE_IN_TEXT = /\d\s*(?:[°º]|deg|[CF]\b)|temp\D{0,20}\d/i;

function listRecordedSigns(vitalSet: VitalSet): string[] {
  return [
    ...[...METRICS, ...OBSERVATION_NAMES].filter((name) => vitalSet[name] !== null),
    ...(['skin', 'note'] as const).filter((name) => hasContent(vitalSet[name])),
    ...(TEMPERATURE_IN_TEXT.test(vitalSet.note) ? ['temperatureInNote'] : []),
  ];
}

/**
 * The sets that hold the latest value of at least one sign, newest first. Each keeps its
 * observations and note, and loses the metrics that a later set supersedes.
 */
export function selectLatestSigns(vitalSets: VitalSet[]): VitalSet[] {
  const reportedSigns = new Set<string>();
  const latestSets: VitalSet[] = [];
  for (const vitalSet of [...vitalSets].reverse()) {
    const signs = listRecordedSigns(vitalSet);
    if (signs.every((sign) => reportedSigns.has(sign))) continue;
    const supersededMetrics = METRICS.filter((metric) => reportedSigns.has(metric));
    latestSets.push({
      ...vitalSet,
      ...Object.fromEntries(supersededMetrics.map((metric) => [metric, null])),
    });
    signs.forEach((sign) => reportedSigns.add(sign));
  }
  return latestSets;
}
