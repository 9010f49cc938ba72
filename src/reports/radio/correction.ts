import type { RadioContext } from './radioContext';
import type { Statement } from './statement';

export interface Correction {
  /** What is corrected, with its time. */
  subject: string;
  /** Null if the fact was deleted. */
  text: string | null;
  replacedText: string;
  /** A later entry holds the current value. */
  isSuperseded?: boolean;
}

export function createCorrection(
  { subject, text, replacedText, isSuperseded }: Correction,
  { wording }: RadioContext,
): Statement {
  return {
    heading: wording.correctionHeading,
    label: wording.correction(isSuperseded ? wording.earlier(subject) : subject),
    subject,
    text: text ?? wording.withdrawn,
    replacedText,
  };
}
