import { METRICS, type Metric } from '../../domain/metrics';

/** The metrics of one chart or one cell of a set. Only the two pressures share a group. */
export type MetricGroup = [Metric] | ['sbp', 'dbp'];

export const METRIC_GROUPS = METRICS.filter((metric) => metric !== 'dbp').map(
  (metric): MetricGroup => (metric === 'sbp' ? ['sbp', 'dbp'] : [metric]),
);
