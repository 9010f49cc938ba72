import { collapseWhitespace, straightenQuotes } from '../../domain/text';

/** An SMS holds 160, but older inReach units count the recipient against that. */
export const GSM_MESSAGE_LIMIT = 140;
/** The limit, in UTF-16 code units, of a message with a character outside the GSM alphabet. */
const UNICODE_MESSAGE_LIMIT = 70;

/** The GSM 03.38 basic character set and its extension table. */
const GSM_TEXT =
  /^[A-Za-z0-9 @£$¥èéùìòÇØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ!"#¤%&'()*+,\-./:;<=>?¡ÄÖÑÜ§¿äöñüà^{}\\[~\]|€]*$/;
const EXTENSION_CHARACTERS = /[\^{}\\[~\]|€]/g;

/** Replacements for punctuation and symbols, in order. Each keeps the meaning. */
const REPLACEMENTS: [RegExp, string][] = [
  [/[\u00ad\u200b\u2060\ufeff]/g, ''],
  [/[‐‑‒–—―−]/g, '-'],
  [/[`´′]/g, "'"],
  [/[″«»]/g, '"'],
  [/℃/g, '°C'],
  [/℉/g, '°F'],
  [/°(?=[A-Za-z0-9])/g, ' deg '],
  [/°/g, ' deg'],
  // U+03BC is also a letter of Greek words, so it is replaced only before a Latin unit.
  [/\u00b5|\u03bc(?=[A-Za-z])/g, 'u'],
  [/[×✕]/g, 'x'],
  [/[÷⁄]/g, '/'],
  [/±/g, '+/-'],
  [/≤/g, '<='],
  [/≥/g, '>='],
  [/≈/g, '~'],
  [/→/g, '->'],
  [/←/g, '<-'],
  [/↑/g, ' up '],
  [/↓/g, ' down '],
  [/•/g, '*'],
  [/(?<=\d)·(?=\d)/g, '.'],
  [/·/g, '*'],
];

/** These decompose into ASCII: an ellipsis, subscript digits and full-width punctuation. */
const COMPATIBILITY_CHARACTERS = /[…₀-₉！（），：；？]/g;
const FRACTIONS = /[¼-¾⅐-⅞]/g;
const SUPERSCRIPT_DIGITS = /[⁰¹²³⁴-⁹]+/g;

/** Replaces what it can with GSM characters. Letters outside the alphabet, and emoji, are kept. */
export function convertToGsm(text: string): string {
  const decomposedText = straightenQuotes(text.normalize('NFC'))
    .replace(COMPATIBILITY_CHARACTERS, (character) => character.normalize('NFKC'))
    // Without the space, "1½" would become "11/2".
    .replace(FRACTIONS, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(SUPERSCRIPT_DIGITS, (digits) => `^${digits.normalize('NFKC')}`);
  return collapseWhitespace(
    REPLACEMENTS.reduce(
      (result, [pattern, replacement]) => result.replace(pattern, replacement),
      decomposedText,
    ),
  );
}

export interface MessageSize {
  /** An extension character of a GSM message counts as two. */
  length: number;
  limit: number;
}

export function measureMessage(message: string): MessageSize {
  if (!GSM_TEXT.test(message)) return { length: message.length, limit: UNICODE_MESSAGE_LIMIT };
  const extensionCount = message.match(EXTENSION_CHARACTERS)?.length ?? 0;
  return { length: message.length + extensionCount, limit: GSM_MESSAGE_LIMIT };
}

export function fitsInMessage(message: string): boolean {
  const { length, limit } = measureMessage(message);
  return length <= limit;
}
