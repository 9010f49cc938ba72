import { strings } from '../i18n/en';

/** Android passes shared text between apps in a buffer of limited size. */
export const MAX_PART_LENGTH = 100_000;

const NOTE_SEPARATOR = '\n\n====================\n\n';

function formatPartHeading(position: number, partCount: number): string {
  return `${strings.handoff.exportPart(position, partCount)}\n\n`;
}

/** Consecutive `texts` whose joined length is at most `maxLength`. A longer text is a group alone. */
function groupByLength(texts: string[], maxLength: number): string[][] {
  const groups: string[][] = [];
  let groupLength = 0;
  for (const text of texts) {
    const group = groups.at(-1);
    const extendedLength = groupLength + NOTE_SEPARATOR.length + text.length;
    if (group && extendedLength <= maxLength) {
      group.push(text);
      groupLength = extendedLength;
    } else {
      groups.push([text]);
      groupLength = text.length;
    }
  }
  return groups;
}

/**
 * `texts`, each a full note, in order, as one text or as numbered parts. A note is never split,
 * so a part exceeds `MAX_PART_LENGTH` only if its one note does.
 */
export function formatNoteExport(texts: string[]): string[] {
  const groups = groupByLength(texts, MAX_PART_LENGTH);
  if (groups.length <= 1) return groups.map((group) => group.join(NOTE_SEPARATOR));
  const maxHeadingLength = formatPartHeading(texts.length, texts.length).length;
  return groupByLength(texts, MAX_PART_LENGTH - maxHeadingLength).map(
    (group, index, parts) =>
      formatPartHeading(index + 1, parts.length) + group.join(NOTE_SEPARATOR),
  );
}
