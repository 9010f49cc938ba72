import { hasContent, straightenQuotes } from '../../src/domain/text';
import { normalizeSearchText } from '../../src/domain/search';

describe('normalizeSearchText', () => {
  it.each([
    ['JOSÉ', 'jose'],
    ['Jose\u0301', 'jose'],
    ['O’Neil', 'oneil'],
    ['١٢٣ ۴ ५ ６', '123 4 5 6'],
    ['  left \n\t ankle\u00a0', 'left ankle'],
    ['Søren Łukasz Straße', 'soren lukasz strasse'],
    ['İpek Işık', 'ipek isik'],
    ['SpO₂', 'spo2'],
    ['39℃', '39°c'],
    ['50%_', '50%_'],
    ['山田', '山田'],
  ])('normalizes %j to %j', (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });

  it('keeps a Greek prefix that ends in sigma a prefix of the whole word', () => {
    expect(normalizeSearchText('ΚΩΣΤΑΣ')).toContain(normalizeSearchText('ΚΩΣ'));
  });
});

it('straightenQuotes replaces single and double curly quotes', () => {
  expect(straightenQuotes('“It’s ‘fine’”')).toBe(`"It's 'fine'"`);
});

it.each([
  ['', false],
  [' \n\t\u00a0', false],
  ['0', true],
])('hasContent of %j is %s', (text, expected) => {
  expect(hasContent(text)).toBe(expected);
});
