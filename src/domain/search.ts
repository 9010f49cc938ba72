import { collapseWhitespace, straightenQuotes } from './text';

/** Letters that Unicode normalization does not decompose, and the word-final form of sigma. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ς: 'σ',
};

/** The zero of each script whose digits phone keyboards offer. NFKD converts full-width digits. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6, 0xe50,
  0xed0, 0xf20, 0x1040, 0x17e0, 0x1810,
];

/** Latin, Greek and Cyrillic diacritics, Hebrew and Arabic vowel marks, and bidirectional controls. */
const IGNORED_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05bf-\u05c7]|[\u064b-\u065f]|[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** The words that introduce a patient number, as in "Patient 7" and "Pt 7". */
const NUMBER_PREFIXES = ['patient', 'pt'];

/** It matches a note whose search text contains `text`, or whose number is in `patientNumbers`. */
export interface SearchTerm {
  text: string;
  patientNumbers: number[];
}

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Removes what search ignores: case, diacritics, apostrophes, digit script and extra spaces. */
export function normalizeSearchText(text: string): string {
  return collapseWhitespace(
    straightenQuotes(text)
      .replace(/['`´ʻ′]/g, '')
      .normalize('NFKD')
      .toLowerCase()
      .replace(IGNORED_MARKS, '')
      .replace(/[ßæđıłøœς]/g, (letter) => LETTER_EQUIVALENTS[letter] ?? letter)
      .replace(/[\u0660-\u1819]/g, convertDigit),
  );
}

/** The stored text that queries are matched against. An unlabeled note is "Patient N". */
export function createSearchText(note: {
  patientNumber: number;
  patientLabel: string;
  chiefComplaint: string;
}): string {
  const label = note.patientLabel.trim() || `patient ${note.patientNumber}`;
  return normalizeSearchText(`${label} ${note.chiefComplaint}`);
}

/** A note must match every term. */
export function parseSearchQuery(query: string): SearchTerm[] {
  const words = normalizeSearchText(query)
    .replace(/(?:\b(patient|pt)\.? ?#?|#)(?=\d)/g, '$1 ')
    .split(/[ ,;]/)
    .filter((word) => word !== '');
  const listNumbers = (texts: string[]): number[] =>
    texts.filter((text) => /^\d{1,9}$/.test(text)).map(Number);
  return [...new Set(words)].map((text) => ({
    text,
    patientNumbers: listNumbers(NUMBER_PREFIXES.includes(text) ? words : [text]),
  }));
}
