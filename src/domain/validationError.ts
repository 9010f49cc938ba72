import type { NumberIssueCode } from './number';

export type IssueCode =
  | NumberIssueCode
  | 'notBelowSystolic'
  /** The temperature is outside its range, and can be kept as an out-of-range reading. */
  | 'keepableTemperature'
  | 'unitMissing'
  | 'inFuture'
  | 'beforeStart'
  | 'beforeFinding'
  | 'empty'
  | 'tooLong'
  | 'tooMany'
  | 'containsNul'
  | 'unknownOption'
  | 'missingRequirements';

/** The message omits the value, which is patient data. */
export class ValidationError extends Error {
  readonly field: string;
  readonly code: IssueCode;

  constructor(field: string, code: IssueCode) {
    super(`Field ${field} failed validation with code ${code}`);
    this.name = 'ValidationError';
    this.field = field;
    this.code = code;
  }
}
