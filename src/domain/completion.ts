import type { Differential } from './differential';
import { listRegionsInState, type ExamRegion } from './exam';
import type { Note } from './note';
import { hasContent } from './text';

/** The sections of a note, in SOAP order. */
export const SECTIONS = [
  'subjective',
  'vitals',
  'exam',
  'assessment',
  'plan',
  'evacuation',
] as const;

const REQUIRED_SUBJECTIVE_FIELDS = ['chiefComplaint', 'mechanism'] as const;

export type Section = (typeof SECTIONS)[number];

export type MissingRequirement =
  | { section: 'subjective'; fields: (typeof REQUIRED_SUBJECTIVE_FIELDS)[number][] }
  | { section: 'vitals' }
  | { section: 'exam'; regions: ExamRegion[] }
  | { section: 'evacuation' };

export function listMissingRequirements(note: Note): MissingRequirement[] {
  const fields = REQUIRED_SUBJECTIVE_FIELDS.filter((field) => !hasContent(note.subjective[field]));
  const regions = listRegionsInState(note.exam, 'NotExamined');
  const missing: MissingRequirement[] = [];
  if (fields.length > 0) missing.push({ section: 'subjective', fields });
  if (note.vitalSets.length === 0) missing.push({ section: 'vitals' });
  if (regions.length > 0) missing.push({ section: 'exam', regions });
  if (note.evacuation.urgency === null) missing.push({ section: 'evacuation' });
  return missing;
}

/** A stored differential can be blank. It is not content. */
export function listFilledDifferentials(note: Note): Differential[] {
  return note.differentials.filter(({ text }) => hasContent(text));
}

export function isSectionDone(note: Note, section: Section): boolean {
  switch (section) {
    case 'assessment':
      return listFilledDifferentials(note).length > 0 || hasContent(note.assessment.anticipated);
    case 'plan':
      return note.interventions.length > 0 || hasContent(note.plan.monitoring);
    default:
      return listMissingRequirements(note).every((missing) => missing.section !== section);
  }
}

export function hasMissingRequirements(note: Note): boolean {
  return listMissingRequirements(note).length > 0;
}
