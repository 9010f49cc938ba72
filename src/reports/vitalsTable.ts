import { createOptionalField, type HandoffBlock, type VitalsRow } from './handoffModel';
import { mergeTemperatures } from './mergeTemperatures';
import type { ReportFormat } from './reportFormat';
import { formatTemperature } from '../domain/temperature';
import type { SignName, VitalSet } from '../domain/vitalSet';
import { formatBloodPressure, SIGN_NAMES } from '../formatting/formatSigns';
import { describeVitalSet } from '../formatting/formatVitals';
import type { VitalsNotation } from '../formatting/vitalsNotation';
import { strings } from '../i18n/en';

const { metrics } = strings;

interface TableColumn {
  getHeading(notation: VitalsNotation): string;
  getCell(vitalSet: VitalSet, notation: VitalsNotation): string | number | null;
}

/** In print order. */
const COLUMNS = {
  hr: { getHeading: () => metrics.shortNames.hr, getCell: ({ hr }) => hr },
  rr: { getHeading: () => metrics.shortNames.rr, getCell: ({ rr }) => rr },
  bloodPressure: { getHeading: () => metrics.bloodPressure, getCell: formatBloodPressure },
  spo2: {
    getHeading: ({ spo2Name }) => `${spo2Name} ${metrics.units.spo2}`,
    getCell: ({ spo2 }) => spo2,
  },
  temperature: {
    getHeading: ({ tempSymbol }) => `${metrics.shortNames.tempC} ${tempSymbol}`,
    getCell: (vitalSet, { tempUnit }) => {
      const { tempC } = mergeTemperatures(vitalSet);
      return tempC === null ? null : formatTemperature(tempC, tempUnit);
    },
  },
  avpu: { getHeading: () => metrics.shortNames.avpu, getCell: ({ avpu }) => avpu },
} satisfies Record<string, TableColumn>;

/** The column that states each sign in full. A sign with null is written out below the table. */
const SIGN_COLUMNS: Record<SignName, keyof typeof COLUMNS | null> = {
  hr: 'hr',
  rr: 'rr',
  sbp: 'bloodPressure',
  dbp: 'bloodPressure',
  spo2: 'spo2',
  tempC: 'temperature',
  avpu: 'avpu',
  // Its number is in the temperature column too, which has no room for the range statement.
  outOfRangeTempC: null,
  orientation: null,
  gcs: null,
  glucose: null,
  pulseStrength: null,
  pulseRhythm: null,
  radialPulse: null,
  breathingEffort: null,
  breathingDepth: null,
  breathingRhythm: null,
  pupils: null,
  painScore: null,
  skinColor: null,
  skinTemperature: null,
  skinMoisture: null,
  skin: null,
  note: null,
};

const TABLE_COLUMNS: TableColumn[] = Object.values(COLUMNS);
const SIGNS_BELOW_TABLE = SIGN_NAMES.filter((name) => SIGN_COLUMNS[name] === null);

function createRow(vitalSet: VitalSet, format: ReportFormat): VitalsRow {
  const { takenAt } = vitalSet;
  return {
    date: format.formatDateIfNeeded(takenAt),
    time: format.formatTime(takenAt),
    cells: TABLE_COLUMNS.map(
      ({ getCell }) => getCell(vitalSet, format.notation)?.toString() ?? null,
    ),
    observations: createOptionalField(
      strings.handoff.setAt(format.formatInstant(takenAt)),
      describeVitalSet(vitalSet, format.notation, SIGNS_BELOW_TABLE),
    ),
  };
}

export function buildVitalsTable(vitalSets: VitalSet[], format: ReportFormat): HandoffBlock {
  return {
    kind: 'vitals',
    headings: TABLE_COLUMNS.map(({ getHeading }) => getHeading(format.notation)),
    rows: vitalSets.map((vitalSet) => createRow(vitalSet, format)),
  };
}
