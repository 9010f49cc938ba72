import { collapseWhitespace, straightenQuotes } from '../domain/text';
import { strings } from '../i18n/en';

export const GSM_MESSAGE_LIMIT = 160;
const UNICODE_MESSAGE_LIMIT = 70;

/** The GSM 03.38 basic character set, without the extension table, whose characters count twice. */
const GSM_BASIC_TEXT =
  /^[A-Za-z0-9 @£$¥èéùìòÇØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ!"#¤%&'()*+,\-./:;<=>?¡ÄÖÑÜ§¿äöñüà]*$/;

export interface ShortMessages {
  messages: string[];
  /** In UTF-16 code units. */
  lengthLimit: number;
}

/** A break after a number separates it from its unit or from the event that it times. */
const ENDS_IN_NUMBER = /\d[.,:;]?$/;
/** A label or a negation. Without it, the next message can read as the opposite: "No" "injury". */
const ENDS_IN_QUALIFIER = /(?::|\b(?:no|not|none|without|denies|left|right))$/i;
const ENDS_IN_HIGH_SURROGATE = /[\ud800-\udbff]$/;
/** A break at punctuation is preferred if it leaves the message at least this full. */
const MIN_FILL_RATIO = 0.7;

/** The length of the first part of `text`: the last break of the best kind that fits. */
function findBreakIndex(text: string, capacity: number): number {
  if (text.length <= capacity) return text.length;
  const descendingIndexes = Array.from({ length: capacity }, (_, offset) => capacity - offset);
  const isAfter = (pattern: RegExp, index: number): boolean => pattern.test(text.slice(0, index));

  const spaceIndexes = descendingIndexes.filter((index) => text[index] === ' ');
  const allowedBreaks = spaceIndexes.filter((index) => !isAfter(ENDS_IN_NUMBER, index));
  // A number also stays with its name, and away from the digits of the next prefix.
  const preferredBreaks = allowedBreaks.filter(
    (index) => !isAfter(ENDS_IN_QUALIFIER, index) && !/\d/.test(text.charAt(index + 1)),
  );
  const filledBreaks = preferredBreaks.filter((index) => index >= capacity * MIN_FILL_RATIO);
  // These apply only to a word that exceeds the capacity.
  const wordCuts = descendingIndexes.filter((index) => !isAfter(ENDS_IN_HIGH_SURROGATE, index));

  return (
    filledBreaks.find((index) => isAfter(/[.!?]$/, index)) ??
    filledBreaks.find((index) => isAfter(/[,;]$/, index)) ??
    preferredBreaks[0] ??
    allowedBreaks[0] ??
    spaceIndexes[0] ??
    wordCuts.find((index) => !isAfter(ENDS_IN_NUMBER, index)) ??
    wordCuts[0] ??
    capacity
  );
}

function splitText(text: string, capacity: number): string[] {
  const parts: string[] = [];
  for (let remainder = text; remainder !== '';) {
    const breakIndex = findBreakIndex(remainder, capacity);
    parts.push(remainder.slice(0, breakIndex));
    remainder = remainder.slice(breakIndex).trimStart();
  }
  return parts;
}

/** Splits `text` into numbered messages that each fit one SMS or satellite message. */
export function splitIntoMessages(text: string, patientNumber: number): ShortMessages {
  const { messagePrefix } = strings.radio;
  const plainText = collapseWhitespace(straightenQuotes(text));
  const lengthLimit = GSM_BASIC_TEXT.test(plainText) ? GSM_MESSAGE_LIMIT : UNICODE_MESSAGE_LIMIT;

  // The prefix grows with the number of digits in the total, which in turn depends on the prefix.
  for (let maxTotal = 9; ; maxTotal = maxTotal * 10 + 9) {
    const parts = splitText(
      plainText,
      lengthLimit - `${messagePrefix(patientNumber, maxTotal, maxTotal)} `.length,
    );
    if (parts.length > maxTotal) continue;
    const messages = parts.map(
      (part, index) => `${messagePrefix(patientNumber, index + 1, parts.length)} ${part}`,
    );
    return { messages, lengthLimit };
  }
}
