import type { AgeUnit, Details, Quantity, WeightUnit } from '../domain/note';
import { strings } from '../i18n/en';

export function formatPatientLabel(patientLabel: string, patientNumber: number): string {
  return patientLabel.trim() || strings.patient.numbered(patientNumber);
}

/** The label followed by the age, as in headers and list rows: "J.R., 34 y". */
export function formatPatientTitle(
  { patientLabel, age }: Pick<Details, 'patientLabel' | 'age'>,
  patientNumber: number,
): string {
  const label = formatPatientLabel(patientLabel, patientNumber);
  return age ? `${label}, ${age.value} ${strings.patient.shortAgeUnits[age.unit]}` : label;
}

export function formatQuantity({ value, unit }: Quantity<AgeUnit | WeightUnit>): string {
  return unit === 'kg' || unit === 'lb'
    ? `${value} ${strings.patient.units[unit]}`
    : strings.patient.age[unit](value);
}
