import { createTimeFormat } from '../../formatting/formatTime';
import type { RadioWording } from '../../i18n/en/radioWording';
import { createReportFormat, type ReportFormat } from '../reportFormat';
import type { ReportInput } from '../reportInput';

export interface RadioContext extends ReportInput, ReportFormat {
  wording: RadioWording;
}

/** Its `formatInstant` adds the date to a time that is not on the day of `now`. */
export function createRadioContext(input: ReportInput, wording: RadioWording): RadioContext {
  const { formatRecentTime } = createTimeFormat(input.note.utcOffsetMinutes, input.now);
  return { ...input, ...createReportFormat(input), wording, formatInstant: formatRecentTime };
}
