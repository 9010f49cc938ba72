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

export function hasContent(text: string): boolean {
  return text.trim() !== '';
}

export function straightenQuotes(text: string): string {
  return text.replace(/[‘’‚‛ʼ]/g, "'").replace(/[“”„‟]/g, '"');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Removes the differences that search ignores: case, accents, quote style and extra spaces. */
export function normalizeSearchText(text: string): string {
  return collapseWhitespace(straightenQuotes(text))
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæđıłøœς]/g, (letter) => LETTER_EQUIVALENTS[letter] ?? letter);
}
