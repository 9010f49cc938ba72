import type { Details } from '../domain/fields';
import type { Quantity } from '../domain/quantity';
import { hasContent } from '../domain/text';
import { strings } from '../i18n/en';

type PatientDetails = Pick<Details, 'patientLabel' | 'age'>;

/** The right-to-left scripts, and the controls that start right-to-left text. */
const RIGHT_TO_LEFT_CHARACTER =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f\u202b\u202e\u2067\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Prevents `text` from reordering the numbers next to it. For the screen, not for shared text. */
export function isolateDirection(text: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(text)
    ? `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
    : text;
}

export function formatPatientLabel(patientLabel: string, patientNumber: number): string {
  return patientLabel.trim() || strings.patient.numbered(patientNumber);
}

/** The label followed by the age, for the screen: "J.R., 34 y". */
export function formatPatientTitle(
  { patientLabel, age }: PatientDetails,
  patientNumber: number,
): string {
  const label = isolateDirection(formatPatientLabel(patientLabel, patientNumber));
  return age ? `${label}, ${age.value} ${strings.patient.shortAgeUnits[age.unit]}` : label;
}

/** "Pt 7", or null for an unlabeled note, whose title already has the number. */
export function formatPatientNumberTag(patientLabel: string, patientNumber: number): string | null {
  return hasContent(patientLabel) ? strings.entryText.shortPatientNumber(patientNumber) : null;
}

/** A title that no other note has, for rows, headers and confirmations: "J.R., 34 y · Pt 7". */
export function formatUniquePatientTitle(details: PatientDetails, patientNumber: number): string {
  const title = formatPatientTitle(details, patientNumber);
  const numberTag = formatPatientNumberTag(details.patientLabel, patientNumber);
  return numberTag ? `${title} · ${numberTag}` : title;
}

export function formatQuantity({ value, unit }: Quantity): string {
  return unit === 'years' || unit === 'months' || unit === 'days'
    ? strings.patient.age[unit](value)
    : `${value} ${strings.patient.units[unit]}`;
}
