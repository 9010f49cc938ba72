import { METRIC_RANGES } from './limits';
import { roundToDecimals } from './number';

export const TEMP_UNITS = ['C', 'F'] as const;
export const DISPLAYED_TEMP_DECIMALS = 1;

export type TempUnit = (typeof TEMP_UNITS)[number];

export function convertFromCelsius(tempC: number, unit: TempUnit): number {
  return roundToDecimals(unit === 'F' ? (tempC * 9) / 5 + 32 : tempC, DISPLAYED_TEMP_DECIMALS);
}

/** The result has two decimal places, so that every 0.1 °F step converts back unchanged. */
export function convertToCelsius(value: number, unit: TempUnit): number {
  const tempC = unit === 'F' ? ((value - 32) * 5) / 9 : value;
  return roundToDecimals(tempC, METRIC_RANGES.tempC.decimalPlaces);
}

export function formatTemperature(tempC: number, unit: TempUnit): string {
  return convertFromCelsius(tempC, unit).toFixed(DISPLAYED_TEMP_DECIMALS);
}
