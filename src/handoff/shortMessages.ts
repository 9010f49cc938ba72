import { collapseWhitespace, straightenQuotes } from '../domain/text';
import { strings } from '../i18n/en';

export const GSM_MESSAGE_LIMIT = 160;
export const UNICODE_MESSAGE_LIMIT = 70;

/** The GSM 03.38 basic character set, without the extension table, whose characters count twice. */
const GSM_BASIC_TEXT =
  /^[A-Za-z0-9 @£$¥èéùìòÇØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ!"#¤%&'()*+,\-./:;<=>?¡ÄÖÑÜ§¿äöñüà]*$/;

export interface ShortMessages {
  messages: string[];
  /** In UTF-16 code units. */
  lengthLimit: number;
}

/**
 * The length of the first part of `text`. A part never ends in a number, which would separate it
 * from its unit, unless no other space fits. Where possible, a number also stays with its name.
 */
function findBreakIndex(text: string, capacity: number): number {
  if (text.length <= capacity) return text.length;
  const spaceIndexes: number[] = [];
  for (let index = capacity; index > 0; index--) {
    if (text[index] === ' ') spaceIndexes.push(index);
  }
  const notAfterNumber = spaceIndexes.filter((index) => !isDigit(text[index - 1]));
  const breakIndex =
    notAfterNumber.find((index) => !isDigit(text[index + 1])) ??
    notAfterNumber[0] ??
    spaceIndexes[0];
  if (breakIndex !== undefined) return breakIndex;
  // One word exceeds the capacity. It is cut, though not inside a surrogate pair.
  return /[\ud800-\udbff]/.test(text.charAt(capacity - 1)) ? capacity - 1 : capacity;
}

function isDigit(character: string | undefined): boolean {
  return character !== undefined && character >= '0' && character <= '9';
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
