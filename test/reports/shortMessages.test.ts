import * as fc from 'fast-check';

import { splitIntoMessages } from '../../src/reports/shortMessages';

const PROPERTY_OPTIONS = { seed: 160, numRuns: 150 };
const PREFIX = /^Pt \d+ \d+\/\d+ /;

const listParts = (text, patientNumber = 1) =>
  splitIntoMessages(text, patientNumber).messages.map((message) => message.replace(PREFIX, ''));

const word = fc.stringMatching(/^[A-Za-zéñ]{1,14}[.,:;]?$/);
const quantity = fc.tuple(fc.stringMatching(/^\d{1,3}([.:/]\d{1,2})?[.,:]?$/), word);
const nonGsmWord = fc.constantFrom('°C', '🙂', 'SpO₂', '[sic]', '~', '€', '—', '体温');
const createText = (...tokens) =>
  fc
    .array(fc.oneof(...tokens), { minLength: 1, maxLength: 300, size: 'max' })
    .map((words) => words.flat().join(' '));
const gsmText = createText(word, quantity);
const nonGsmText = fc.tuple(gsmText, nonGsmWord, gsmText).map((parts) => parts.join(' '));
const spacedText = fc.oneof(gsmText, nonGsmText);
const anyText = fc.string({ unit: 'grapheme', maxLength: 600, size: 'max' });
const patientNumbers = fc.integer({ min: 1, max: 100_000 });

function assertProperty(texts, check) {
  fc.assert(fc.property(texts, patientNumbers, check), PROPERTY_OPTIONS);
}

describe('for any text', () => {
  it.each([
    [160, 'inside', gsmText],
    [70, 'outside', nonGsmText],
  ])('limits messages to %i characters %s the GSM basic set', (expectedLimit, _, texts) => {
    assertProperty(texts, (text, patientNumber) => {
      const { messages, lengthLimit } = splitIntoMessages(text, patientNumber);

      expect(lengthLimit).toBe(expectedLimit);
      expect(messages.filter((message) => message.length > expectedLimit)).toEqual([]);
    });
  });

  it('starts each message with the patient number, its position and the total', () => {
    assertProperty(spacedText, (text, patientNumber) => {
      const { messages } = splitIntoMessages(text, patientNumber);

      expect(messages.map((message) => PREFIX.exec(message)?.[0])).toEqual(
        messages.map((_, index) => `Pt ${patientNumber} ${index + 1}/${messages.length} `),
      );
    });
  });

  it('splits only at whitespace, and drops nothing', () => {
    assertProperty(spacedText, (text, patientNumber) => {
      expect(listParts(text, patientNumber).join(' ')).toBe(text);
    });
  });

  it('never splits directly after a number', () => {
    assertProperty(spacedText, (text, patientNumber) => {
      const leadingParts = listParts(text, patientNumber).slice(0, -1);

      expect(leadingParts.filter((part) => /\d\W?$/.test(part))).toEqual([]);
    });
  });

  it('keeps every character of arbitrary Unicode, in well-formed messages that fit', () => {
    const removeSpacesAndQuotes = (text) => text.replace(/[\s'"‘’‚‛ʼ“”„‟]/g, '');
    assertProperty(anyText, (text, patientNumber) => {
      const { messages, lengthLimit } = splitIntoMessages(text, patientNumber);

      expect(messages.filter((message) => message.length > lengthLimit)).toEqual([]);
      expect(messages.filter((message) => !message.isWellFormed())).toEqual([]);
      expect(removeSpacesAndQuotes(listParts(text, patientNumber).join(''))).toBe(
        removeSpacesAndQuotes(text),
      );
    });
  });
});

it('straightens curly quotes, which keeps the longer limit', () => {
  expect(splitIntoMessages('“I can’t stand”', 13)).toEqual({
    messages: [`Pt 13 1/1 "I can't stand"`],
    lengthLimit: 160,
  });
});

it.each([
  [160, 1],
  [161, 2],
])('splits %i characters, with the prefix, into %i', (length, expectedCount) => {
  const text = `${'a'.repeat(length - 'Pt 1 1/1  b'.length)} b`;

  expect(listParts(text)).toHaveLength(expectedCount);
});

it('prefers the end of a sentence', () => {
  const sentence = `${'word '.repeat(25)}end.`;

  expect(listParts(`${sentence} Next sentence is too long to fit`)[0]).toBe(sentence);
});

it.each(['No injury', 'not breathing', 'Allergies: peanuts', 'left shoulder', 'HR 100000 regular'])(
  'keeps "%s" in one message',
  (phrase) => {
    const filler = 'a'.repeat(149 - phrase.indexOf(' '));

    expect(listParts(`${filler} ${phrase}`)).toEqual([filler, phrase]);
  },
);

it('cuts text that has no spaces outside its numbers', () => {
  const leadingText = '体'.repeat(58);

  expect(listParts(`${leadingText}36.5度`)).toEqual([leadingText, '36.5度']);
});

it('splits a list of numbers, which has no other break, at its spaces', () => {
  const text = Array.from({ length: 100 }, (_, index) => 100 + index).join(' ');

  expect(listParts(text).join(' ')).toBe(text);
});
