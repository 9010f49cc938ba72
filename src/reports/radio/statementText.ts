import type { Statement } from './statement';
import { formatLabeledText, LINE_BREAK } from '../../formatting/formatText';
import type { RadioWording } from '../../i18n/en/radioWording';

const BIDIRECTIONAL_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Joins lines with "; ", and removes the controls that could reorder the text after `text`. */
export function flattenText(text: string): string {
  return text
    .replace(BIDIRECTIONAL_CONTROLS, '')
    .split(LINE_BREAK)
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .join('; ');
}

/** The statement's text on one line, followed by the text that it replaces. */
export function formatStatementText(
  { text, replacedText }: Statement,
  wording: RadioWording,
): string {
  return replacedText === undefined
    ? flattenText(text)
    : wording.corrected(flattenText(text), flattenText(replacedText));
}

export function prependLabel(label: string, text: string): string {
  return label === '' ? text : (formatLabeledText(label, text) ?? label);
}
