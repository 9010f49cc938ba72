import { listFilledDifferentials } from './completion';
import { BLANK_FINDING, EXAM_REGIONS, type ExamRegion } from './exam';
import { compareFacts, getFactKey, type Fact, type FactChange, type FactsByKey } from './fact';
import { FIELD_NAMES, getFields } from './fields';
import type { Note } from './note';
import { getRegionHistory, isRegionEntry } from './regionHistory';
import { getReportedFacts } from './reportCheckpoint';
import { hasContent } from './text';
import { getEntryTime, listAllEntries, type TimedEntry } from './timedEntry';

function listFieldFacts(note: Note): Fact[] {
  const fields = getFields(note);
  return FIELD_NAMES.flatMap((name) => {
    const value = fields[name];
    const isBlank = value === null || (typeof value === 'string' && !hasContent(value));
    const isDefaultTime = name === 'incidentAt' && !note.isIncidentTimeEntered;
    return isBlank || isDefaultTime ? [] : ({ type: 'field', name, value } as Fact);
  });
}

/** A lowered `sortAt` is not a change of the entry. */
function createEntryFact(entry: TimedEntry): Fact {
  return { type: 'entry', entry: { ...entry, sortAt: getEntryTime(entry) } };
}

function listRegionFacts(note: Note, region: ExamRegion): Fact[] {
  const { state, unableReason, unableAt } = note.exam[region];
  const history = getRegionHistory(note, region);
  if (!history && state === 'NotExamined') return [];
  const finding = history ? note.exam[region] : { ...BLANK_FINDING, state, unableReason, unableAt };
  return [{ type: 'finding', region, finding }, ...(history?.entries ?? []).map(createEntryFact)];
}

/** Everything that reports state. It omits blank values and findings that were entered in error. */
export function getNoteFacts(note: Note): FactsByKey {
  const problems = listFilledDifferentials(note);
  const facts: Fact[] = [
    ...listFieldFacts(note),
    ...(problems.length > 0 ? [{ type: 'problems', problems } as const] : []),
    ...EXAM_REGIONS.flatMap((region) => listRegionFacts(note, region)),
    ...listAllEntries(note)
      .filter((entry) => !isRegionEntry(entry))
      .map(createEntryFact),
  ];
  return new Map(facts.map((fact) => [getFactKey(fact), fact]));
}

/** What differs from the content of all the reports given so far. */
export function listUnreportedChanges(note: Note): FactChange[] {
  return compareFacts(getReportedFacts(note.reportCheckpoints), getNoteFacts(note));
}
