import { KEYED_SIGNS } from './metrics';
import { roundToDecimals, type NumberRange } from './number';

export const TEMP_UNITS = ['C', 'F'] as const;
export const DISPLAYED_TEMP_DECIMALS = 1;

/** A temperature outside the range of `tempC` and inside this one can be kept, uncharted. */
export const OUT_OF_RANGE_TEMP_LIMITS: NumberRange = { min: 10, max: 47, decimalPlaces: 2 };

export type TempUnit = (typeof TEMP_UNITS)[number];

export function convertFromCelsius(tempC: number, unit: TempUnit): number {
  return roundToDecimals(unit === 'F' ? (tempC * 9) / 5 + 32 : tempC, DISPLAYED_TEMP_DECIMALS);
}

/** The result has two decimal places, so that every 0.1 °F step converts back unchanged. */
export function convertToCelsius(value: number, unit: TempUnit): number {
  const tempC = unit === 'F' ? ((value - 32) * 5) / 9 : value;
  return roundToDecimals(tempC, KEYED_SIGNS.tempC.range.decimalPlaces);
}

export function formatTemperature(tempC: number, unit: TempUnit): string {
  return convertFromCelsius(tempC, unit).toFixed(DISPLAYED_TEMP_DECIMALS);
}
