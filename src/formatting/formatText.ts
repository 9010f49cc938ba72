export const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/g;

/** Joins names into a phrase in which only the first is capitalized: "Head, left arm". */
export function formatNameList(names: string[]): string {
  return names.map((name, index) => (index === 0 ? name : name.toLowerCase())).join(', ');
}

/** Joins the non-empty parts, and ends each with a period unless it has closing punctuation. */
export function joinSentences(parts: (string | null)[]): string {
  return parts
    .map((part) => part?.trim() ?? '')
    .filter((part) => part !== '')
    .map((part) => (/[.!?]$/.test(part) ? part : `${part}.`))
    .join(' ');
}

/** Returns "label: text", or null if `text` is blank. */
export function formatLabeledText(label: string, text: string): string | null {
  return text.trim() === '' ? null : `${label}: ${text}`;
}

/** Replaces the space after each digit with a no-break space. For the screen, not for shared text. */
export function joinNumbersToUnits(text: string): string {
  return text.replace(/(\d) /g, '$1\u00a0');
}
