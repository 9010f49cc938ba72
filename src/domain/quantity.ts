import * as v from 'valibot';

import type { NumberRange } from './number';

export const AGE_UNITS = ['years', 'months', 'days'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const GLUCOSE_UNITS = ['mg/dL', 'mmol/L'] as const;

export type AgeUnit = (typeof AGE_UNITS)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number];
export type QuantityUnit = AgeUnit | WeightUnit | GlucoseUnit;

/** A number in the unit that it was entered in. It is never converted. */
export interface Quantity<Unit extends QuantityUnit = QuantityUnit> {
  value: number;
  unit: Unit;
}

export const QUANTITY_RANGES: Record<QuantityUnit, NumberRange> = {
  years: { min: 0, max: 120, decimalPlaces: 0 },
  months: { min: 0, max: 36, decimalPlaces: 0 },
  days: { min: 0, max: 365, decimalPlaces: 0 },
  kg: { min: 0.5, max: 500, decimalPlaces: 1 },
  lb: { min: 1, max: 1100, decimalPlaces: 1 },
  'mg/dL': { min: 0, max: 2000, decimalPlaces: 0 },
  'mmol/L': { min: 0, max: 111, decimalPlaces: 1 },
};

export function createQuantitySchema<Unit extends QuantityUnit>(
  units: readonly Unit[],
): v.GenericSchema<Quantity<Unit>> {
  return v.object({ value: v.number(), unit: v.picklist(units) }) as v.GenericSchema<
    Quantity<Unit>
  >;
}
