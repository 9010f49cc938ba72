import { formatFieldLines } from './fieldText';
import { createPatientField, createPatientNumberField, createUtcOffsetField } from './reportHeader';
import type { ReportInput } from './reportInput';
import { buildTimeline, type TimelineRow } from './timeline';
import { strings } from '../i18n/en';

function formatRow({ dayHeading, time, label, value, details }: TimelineRow): string[] {
  return [
    ...(dayHeading ? ['', dayHeading] : []),
    ...formatFieldLines({ label: time ? `${time} ${label}` : label, value, details }),
  ];
}

/** The timeline as shared text. */
export function formatTimelineText(input: ReportInput): string {
  const { note } = input;
  const { notices, rows } = buildTimeline(input);
  const headerFields = [
    createPatientField(note),
    ...createPatientNumberField(note),
    createUtcOffsetField(note),
  ];
  return [
    strings.handoff.tabs.timeline.toUpperCase(),
    ...notices,
    ...headerFields.flatMap(formatFieldLines),
    ...rows.flatMap(formatRow),
  ].join('\n');
}
