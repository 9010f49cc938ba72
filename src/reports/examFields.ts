import { createEntryField } from './entryFields';
import { createOptionalField, type HandoffField } from './handoffModel';
import type { ReportFormat } from './reportFormat';
import { EXAM_REGIONS, listUnableGroups, type ExamFinding, type UnableGroup } from '../domain/exam';
import type { Note } from '../domain/note';
import { getRegionHistory } from '../domain/regionHistory';
import { hasContent } from '../domain/text';
import { formatFindingText, formatRegionsInState } from '../formatting/formatExam';
import { formatNameList } from '../formatting/formatText';
import { strings } from '../i18n/en';

const { handoff } = strings;
const { regions, states } = strings.exam;

export function formatTimedLabel(
  label: string,
  instant: number | null,
  { formatInstant }: ReportFormat,
): string {
  return instant === null ? label : handoff.labelAt(label, formatInstant(instant));
}

/** A finding that was stored in format 1 has no time, and shows none. */
export function createFindingField(
  label: string,
  { text, notedAt }: Pick<ExamFinding, 'text' | 'notedAt'>,
  format: ReportFormat,
): HandoffField {
  return {
    label: formatTimedLabel(label, notedAt, format),
    value: formatFindingText(text),
  };
}

export function listReasonDetails(unableReason: string): string[] {
  return hasContent(unableReason) ? [`${handoff.unableReason}: ${unableReason}`] : [];
}

export function createUnableField(label: string, group: UnableGroup): HandoffField {
  return {
    label,
    value: formatNameList(group.regions.map((region) => regions[region])),
    details: listReasonDetails(group.unableReason),
  };
}

/** Each region's first finding with its rechecks and resolutions, then the regions by state. */
export function listExamFields(note: Note, format: ReportFormat): HandoffField[] {
  const findingFields = EXAM_REGIONS.flatMap((region) => {
    const history = getRegionHistory(note, region);
    if (!history) return [];
    return [
      createFindingField(regions[region], history, format),
      ...history.entries.map((entry) => createEntryField(entry, format)),
    ];
  });
  return [
    ...findingFields,
    ...createOptionalField(states.NoFindings, formatRegionsInState(note.exam, 'NoFindings')),
    ...listUnableGroups(note.exam).map((group) =>
      createUnableField(formatTimedLabel(states.UnableToExamine, group.unableAt, format), group),
    ),
    ...createOptionalField(states.NotExamined, formatRegionsInState(note.exam, 'NotExamined')),
  ];
}
