import type { TempUnit } from '../domain/temperature';
import { strings } from '../i18n/en';

const { metrics } = strings;

/** What differs between the screen and shared text, which is ASCII. */
export interface VitalsNotation {
  tempUnit: TempUnit;
  spo2Name: string;
  tempSymbol: string;
  /** Between a number and its unit. On screen it is a no-break space. */
  unitSeparator: string;
}

export function getScreenNotation(tempUnit: TempUnit): VitalsNotation {
  return {
    tempUnit,
    spo2Name: metrics.shortNames.spo2,
    tempSymbol: metrics.tempUnits[tempUnit],
    unitSeparator: '\u00a0',
  };
}

export function getAsciiNotation(tempUnit: TempUnit): VitalsNotation {
  return { tempUnit, spo2Name: metrics.asciiSpo2Name, tempSymbol: tempUnit, unitSeparator: ' ' };
}
