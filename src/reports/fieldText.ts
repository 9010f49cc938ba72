import type { HandoffField } from './handoffModel';
import { LINE_BREAK } from '../formatting/formatText';

const DETAIL_INDENT = '  ';
const CONTINUATION_INDENT = '    ';

/** The indent distinguishes a line of the provider's text from a heading, a field or a table row. */
function indentContinuationLines(text: string): string {
  return text.replace(LINE_BREAK, `$&${CONTINUATION_INDENT}`);
}

/** "Label: value", or the label alone for an empty value, and then one line per detail. */
export function formatFieldLines({ label, value, details = [] }: HandoffField): string[] {
  return [
    value === '' ? label : `${label}: ${value}`,
    ...details.map((detail) => DETAIL_INDENT + detail),
  ].map(indentContinuationLines);
}
