import { createEntryField } from './entryFields';
import { createFindingField, formatTimedLabel, listReasonDetails } from './examFields';
import { formatFieldValue, getFieldLabel } from './fieldFormats';
import type { HandoffField } from './handoffModel';
import type { ReportFormat } from './reportFormat';
import type { Amendment } from '../domain/amendment';
import type { ExamFinding } from '../domain/exam';
import type { Fact } from '../domain/fact';
import type { Note } from '../domain/note';
import { hasContent } from '../domain/text';
import { strings } from '../i18n/en';

const { amendments, exam } = strings;

export interface AmendmentDescription {
  at: number;
  /** "Allergies changed" */
  summary: string;
  /** The old value and the new one. */
  details: string[];
}

/** The provider's text is unchanged, so statements are separated without adding a period. */
const STATEMENT_SEPARATOR = '; ';

function formatInline({ label, value, details = [] }: HandoffField): string {
  return [`${label}: ${value}`, ...details].join(STATEMENT_SEPARATOR);
}

function formatFinding(finding: ExamFinding, format: ReportFormat): string {
  const firstFinding = formatInline(createFindingField(exam.states.Findings, finding, format));
  if (finding.state === 'Findings') return firstFinding;
  // A region outside the Findings state has text only if that finding was resolved.
  return [
    formatTimedLabel(exam.states[finding.state], finding.unableAt, format),
    ...listReasonDetails(finding.unableReason),
    ...(hasContent(finding.text) ? [`${strings.entryKinds.resolution}, ${firstFinding}`] : []),
  ].join(STATEMENT_SEPARATOR);
}

function formatFact(fact: Fact, format: ReportFormat): string {
  switch (fact.type) {
    case 'field':
      return formatFieldValue(fact.name, fact.value, format);
    case 'finding':
      return formatFinding(fact.finding, format);
    case 'entry':
      return formatInline(createEntryField(fact.entry, format));
    case 'problems':
      return fact.problems
        .map(({ text }, index) => `${index + 1}. ${text}`)
        .join(STATEMENT_SEPARATOR);
  }
}

function getFactSubject(fact: Fact, note: Note, format: ReportFormat): string {
  switch (fact.type) {
    case 'field':
      return fact.name === 'incidentAt'
        ? strings.fields.incidentAt
        : getFieldLabel(fact.name, note);
    case 'finding':
      return exam.regions[fact.region];
    case 'entry':
      return createEntryField(fact.entry, format).label;
    case 'problems':
      return amendments.problems;
  }
}

function describeAmendment(
  { at, before, after }: Amendment,
  note: Note,
  format: ReportFormat,
): AmendmentDescription[] {
  const fact = before ?? after;
  if (!fact) return [];
  const subject = getFactSubject(fact, note, format);
  const blankText = fact.type === 'finding' ? exam.states.NotExamined : strings.common.notRecorded;
  const oldLine = `${amendments.oldValue}: ${before ? formatFact(before, format) : blankText}`;
  const newLine = `${amendments.newValue}: ${after ? formatFact(after, format) : blankText}`;
  if (fact.type === 'entry' && !before)
    return [{ at, summary: amendments.added(subject), details: [newLine] }];
  if (fact.type === 'entry' && !after)
    return [{ at, summary: amendments.deleted(subject), details: [oldLine] }];
  return [{ at, summary: amendments.changed(subject), details: [oldLine, newLine] }];
}

/** Every change after completion, in the order in which they were made. */
export function listAmendments(note: Note, format: ReportFormat): AmendmentDescription[] {
  const at = note.unitemizedEditAt;
  return [
    ...(at === null ? [] : [{ at, summary: amendments.unitemized, details: [] }]),
    ...note.amendments.flatMap((amendment) => describeAmendment(amendment, note, format)),
  ];
}
