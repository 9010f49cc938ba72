import type { Exam } from '../domain/exam';
import { hasContent } from '../domain/text';
import { strings } from '../i18n/en';

export interface HandoffField {
  label: string;
  value: string;
  /** Further statements under the value, each with its own label. */
  details?: string[];
  /** The value is a statement that nothing was recorded. */
  isMissing?: boolean;
}

export interface VitalsRow {
  /** Null unless the note spans days. */
  date: string | null;
  time: string;
  /** In the order of the table's headings. Null is a blank. */
  cells: (string | null)[];
  /** The signs that have no column. */
  observations: HandoffField[];
}

/** The screen and the shared text are both rendered from a list of these. */
export type HandoffBlock =
  | { kind: 'notice'; message: string }
  | { kind: 'heading'; letter: string | null; title: string }
  | { kind: 'emptySection' }
  | { kind: 'patient'; name: HandoffField; fields: HandoffField[] }
  | { kind: 'ongoing'; field: HandoffField }
  | { kind: 'fields'; fields: HandoffField[] }
  | { kind: 'vitals'; headings: string[]; rows: VitalsRow[] }
  | { kind: 'bodyFigure'; exam: Exam };

/** A blank value yields no field. */
export function createOptionalField(label: string, value: string | null): HandoffField[] {
  return value !== null && hasContent(value) ? [{ label, value }] : [];
}

/** A blank value yields "Not recorded", which a receiver cannot mistake for "None". */
export function createRequiredField(label: string, value: string | null): HandoffField[] {
  return value !== null && hasContent(value)
    ? [{ label, value }]
    : [{ label, value: strings.common.notRecorded, isMissing: true }];
}

/** One block for all of `fields`, or none if there are no fields. */
export function createFieldsBlock(fields: HandoffField[]): HandoffBlock[] {
  return fields.length > 0 ? [{ kind: 'fields', fields }] : [];
}

/** One block per field, so that a list of any length is virtualized. */
export function createListBlocks(fields: HandoffField[]): HandoffBlock[] {
  return fields.map((field) => ({ kind: 'fields', fields: [field] }));
}
