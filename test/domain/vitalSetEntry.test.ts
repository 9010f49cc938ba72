import { parseKeypadNumber } from '../../src/domain/number';
import { ValidationError } from '../../src/domain/validationError';
import {
  createPendingVitalSet,
  getCellText,
  keepOutOfRangeTemperature,
  parseVitalSetEntry,
  setCellText,
} from '../../src/domain/vitalSetEntry';
import { buildPendingVitalSet, buildVitalSet } from '../builders/entries';
import { DEFAULT_NOW } from '../fakes/fakeClock';

const buildEditOf = (values, tempUnit = 'C') =>
  createPendingVitalSet(buildVitalSet(values), DEFAULT_NOW, tempUnit);
const parseTypedText = (typedText, tempUnit = 'C') =>
  parseVitalSetEntry(buildPendingVitalSet({ typedText, tempUnit }));

describe('parseKeypadNumber', () => {
  it.each([
    ['', null],
    ['0', 0],
    ['072', 72],
    ['37.', 37],
    ['.5', 0.5],
    ['98.60', 98.6],
  ])('parses %j as %j', (text, expectedValue) => {
    expect(parseKeypadNumber(text)).toBe(expectedValue);
  });

  it.each(['.', '1.2.3', ' ', '1e2', '0x10', 'Infinity'])('returns NaN for %j', (text) => {
    expect(parseKeypadNumber(text)).toBeNaN();
  });
});

describe('parseVitalSetEntry', () => {
  it('leaves untouched metrics blank', () => {
    const entry = buildPendingVitalSet({ typedText: { rr: '16' } });
    expect(parseVitalSetEntry(entry)).toEqual({ ...entry.record, rr: 16 });
  });

  it('parses 0 as a value', () => {
    expect(parseTypedText({ hr: '0' }).hr).toBe(0);
  });

  it('clears a stored value whose text was deleted', () => {
    expect(parseVitalSetEntry(setCellText(buildEditOf({ hr: 80 }), 'hr', '')).hr).toBeNull();
  });

  it.each([
    ['25', 'C', 25],
    ['45.0', 'C', 45],
    ['77', 'F', 25],
    ['98.6', 'F', 37],
    ['113.0', 'F', 45],
  ])('stores %s °%s as %d °C', (tempC, tempUnit, expectedTempC) => {
    expect(parseTypedText({ tempC }, tempUnit).tempC).toBe(expectedTempC);
  });

  it.each([
    ['hr', '310', 'C', 'outOfRange'],
    ['sbp', '1200', 'C', 'outOfRange'],
    ['hr', '72.5', 'C', 'tooManyDecimals'],
    ['tempC', '.', 'C', 'notANumber'],
    ['tempC', '24.9', 'C', 'keepableTemperature'],
    ['tempC', '45.1', 'C', 'keepableTemperature'],
    ['tempC', '37.25', 'C', 'tooManyDecimals'],
    ['tempC', '76.9', 'F', 'keepableTemperature'],
    ['tempC', '113.1', 'F', 'keepableTemperature'],
    ['tempC', '37', 'F', 'outOfRange'],
    ['tempC', '9.9', 'C', 'outOfRange'],
    ['tempC', '47.1', 'C', 'outOfRange'],
    ['gcs', '2', 'C', 'outOfRange'],
    ['painScore', '11', 'C', 'outOfRange'],
    ['glucose', '90', 'C', 'unitMissing'],
  ])('rejects %s "%s" in °%s mode as %s', (metric, text, tempUnit, code) => {
    expect(() => parseTypedText({ rr: '16', [metric]: text }, tempUnit)).toThrow(
      new ValidationError(metric, code),
    );
  });

  it('keeps the precision of tempC when another metric is edited', () => {
    const entry = setCellText(buildEditOf({ tempC: 37.94 }), 'hr', '90');
    expect(parseVitalSetEntry(entry).tempC).toBe(37.94);
  });

  it('keeps the precision of tempC when its displayed text is typed again', () => {
    const shortenedEntry = setCellText(buildEditOf({ tempC: 37.94 }), 'tempC', '37.');
    expect(parseVitalSetEntry(setCellText(shortenedEntry, 'tempC', '37.9')).tempC).toBe(37.94);
  });
});

describe('getCellText', () => {
  it.each([
    ['hr', null, ''],
    ['hr', 0, '0'],
    ['tempC', 37.94, '100.3'],
  ])('shows the stored %s %j as %j in °F mode', (metric, value, expectedText) => {
    expect(getCellText(buildEditOf({ [metric]: value }, 'F'), metric)).toBe(expectedText);
  });

  it('shows invalid typed text unchanged', () => {
    expect(getCellText(setCellText(buildEditOf({ hr: 80 }), 'hr', '310'), 'hr')).toBe('310');
  });
});

describe('an out-of-range temperature', () => {
  it('is stored in °C, in place of an earlier tempC', () => {
    const entry = setCellText(buildEditOf({ tempC: 30 }, 'F'), 'tempC', '68');
    expect(parseVitalSetEntry(keepOutOfRangeTemperature(entry))).toMatchObject({
      tempC: null,
      outOfRangeTempC: 20,
    });
  });

  it('is removed when a temperature in range is typed', () => {
    const entry = setCellText(buildEditOf({ outOfRangeTempC: 16.9 }), 'tempC', '26.9');
    expect(parseVitalSetEntry(entry)).toMatchObject({ tempC: 26.9, outOfRangeTempC: null });
  });
});

describe('a stored glucose', () => {
  const glucose = { value: 90, unit: 'mg/dL' };

  it('keeps its unit when another value is edited', () => {
    const entry = setCellText(buildEditOf({ glucose }), 'hr', '90');
    expect(parseVitalSetEntry(entry).glucose).toEqual(glucose);
  });

  it('is not carried into another unit', () => {
    const entry = { ...buildEditOf({ glucose }), glucoseUnit: 'mmol/L' };
    expect(parseVitalSetEntry(entry).glucose).toBeNull();
  });
});
