import { formatHandoffText } from '../../src/reports/handoffText';
import { formatNoteExport, MAX_PART_LENGTH } from '../../src/reports/noteExport';
import { buildHandoffInput } from '../builders/handoffInput';

function buildInputs(noteCount, textLength) {
  return Array.from({ length: noteCount }, (_, index) =>
    buildHandoffInput({ patientNumber: index + 1, subjective: { notes: 'x'.repeat(textLength) } }),
  );
}

it('has no part for no notes', () => {
  expect(formatNoteExport([])).toEqual([]);
});

it('is one unnumbered text for notes within the limit', () => {
  expect(formatNoteExport(buildInputs(3, 10).map(formatHandoffText))).toEqual([
    expect.stringMatching(/^SOAP NOTE.*Patient 1.*Patient 2.*Patient 3/s),
  ]);
});

it('gives a note above the limit a part of its own', () => {
  const inputs = [...buildInputs(1, MAX_PART_LENGTH), ...buildInputs(1, 10)];

  expect(formatNoteExport(inputs.map(formatHandoffText))[0]).toBe(
    `PART 1 OF 2\n\n${formatHandoffText(inputs[0])}`,
  );
});

describe('for notes that exceed the limit together', () => {
  const inputs = buildInputs(100, 2000);
  const parts = formatNoteExport(inputs.map(formatHandoffText));

  it('numbers the parts', () => {
    expect(parts.map((part) => part.split('\n')[0])).toEqual([
      'PART 1 OF 3',
      'PART 2 OF 3',
      'PART 3 OF 3',
    ]);
  });

  it('keeps each part within the limit', () => {
    expect(Math.max(...parts.map(({ length }) => length))).toBeLessThanOrEqual(MAX_PART_LENGTH);
  });

  it('has each note whole in exactly one part', () => {
    const countParts = (text) => parts.filter((part) => part.includes(text)).length;

    expect(inputs.map(formatHandoffText).map(countParts)).toEqual(inputs.map(() => 1));
  });
});
