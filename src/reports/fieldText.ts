import type { HandoffField } from './handoffModel';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/g;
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
