/** An inclusive range with the maximum number of decimal places. */
export interface NumberRange {
  min: number;
  max: number;
  decimalPlaces: number;
}

export type NumberIssueCode = 'notANumber' | 'outOfRange' | 'tooManyDecimals';

export function roundToDecimals(value: number, decimalPlaces: number): number {
  const factor = 10 ** decimalPlaces;
  return Math.round(value * factor) / factor;
}

/** Returns null for blank text, and NaN for text that is not a decimal number. */
export function parseKeypadNumber(text: string): number | null {
  if (text === '') return null;
  return /^[\d.]+$/.test(text) ? Number(text) : NaN;
}

export function findNumberIssue(value: number, range: NumberRange): NumberIssueCode | null {
  if (Number.isNaN(value)) return 'notANumber';
  if (value < range.min || value > range.max) return 'outOfRange';
  if (roundToDecimals(value, range.decimalPlaces) !== value) return 'tooManyDecimals';
  return null;
}
