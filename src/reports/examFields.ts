import { createEntryField } from './entryFields';
import { createOptionalField, type HandoffField } from './handoffModel';
import type { ReportFormat } from './reportFormat';
import { EXAM_REGIONS, listRegionsInState, type Exam, type ExamFinding } from '../domain/exam';
import type { Note } from '../domain/note';
import { getRegionHistory } from '../domain/regionHistory';
import { hasContent } from '../domain/text';
import { formatFindingText, formatRegionsInState } from '../formatting/formatExam';
import { formatNameList } from '../formatting/formatText';
import { strings } from '../i18n/en';

const { handoff } = strings;
const { regions, states } = strings.exam;

/** A finding that was stored in format 1 has no time, and shows none. */
export function createFindingField(
  label: string,
  { text, notedAt }: Pick<ExamFinding, 'text' | 'notedAt'>,
  { formatInstant }: ReportFormat,
): HandoffField {
  return {
    label: notedAt === null ? label : handoff.labelAt(label, formatInstant(notedAt)),
    value: formatFindingText(text),
  };
}

export function listReasonDetails(unableReason: string): string[] {
  return hasContent(unableReason) ? [`${handoff.unableReason}: ${unableReason}`] : [];
}

/** One field per distinct reason. */
function listUnableFields(exam: Exam): HandoffField[] {
  const unableRegions = listRegionsInState(exam, 'UnableToExamine');
  const reasons = new Set(unableRegions.map((region) => exam[region].unableReason));
  return [...reasons].map((reason) => ({
    label: states.UnableToExamine,
    value: formatNameList(
      unableRegions
        .filter((region) => exam[region].unableReason === reason)
        .map((region) => regions[region]),
    ),
    details: listReasonDetails(reason),
  }));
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
    ...listUnableFields(note.exam),
    ...createOptionalField(states.NotExamined, formatRegionsInState(note.exam, 'NotExamined')),
  ];
}
