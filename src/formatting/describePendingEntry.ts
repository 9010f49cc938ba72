import { describeHistoryEntry } from './describeEntry';
import { formatInterventionText } from './formatIntervention';
import { SIGN_NAMES } from './formatSigns';
import { formatLabeledText, joinSentences } from './formatText';
import { describeVitalSet } from './formatVitals';
import { getScreenNotation } from './vitalsNotation';
import {
  CELL_NAMES,
  type CellName,
  type PendingEntry,
  type PendingVitalSet,
} from '../domain/pendingEntry';
import { hasContent } from '../domain/text';
import { strings } from '../i18n/en';

const { metrics } = strings;

export interface PendingEntryDescription {
  /** "Unsaved vitals" */
  title: string;
  /** What was entered, as typed. It is for the resume sheet only, never for a report. */
  text: string;
}

function formatTypedCell(entry: PendingVitalSet, name: CellName): string {
  const units: Partial<Record<CellName, string | null>> = {
    tempC: metrics.tempUnits[entry.tempUnit],
    glucose: entry.glucoseUnit,
  };
  return [metrics.shortNames[name], entry.typedText[name], units[name]].filter(Boolean).join(' ');
}

/** Typed text is unvalidated, so it is shown as typed, in place of the record's value. */
function describePendingVitalSet(entry: PendingVitalSet): string {
  const typedCells = CELL_NAMES.filter((name) => Boolean(entry.typedText[name]));
  const untouchedSigns = SIGN_NAMES.filter(
    (name) => !((name === 'outOfRangeTempC' ? 'tempC' : name) in entry.typedText),
  );
  return joinSentences([
    typedCells.map((name) => formatTypedCell(entry, name)).join(', '),
    describeVitalSet(entry.record, getScreenNotation(entry.tempUnit), untouchedSigns),
  ]);
}

function describePendingValues(entry: PendingEntry): string {
  switch (entry.kind) {
    case 'vitalSet':
      return describePendingVitalSet(entry);
    case 'intervention': {
      const response = formatLabeledText(strings.fields.response, entry.record.response) ?? '';
      return [formatInterventionText(entry.record), response].filter(hasContent).join('\n');
    }
    case 'history': {
      const { label, text } = describeHistoryEntry(entry.record);
      return formatLabeledText(label, text) ?? label;
    }
  }
}

export function describePendingEntry(entry: PendingEntry): PendingEntryDescription {
  return {
    title: strings.unsaved.titles[entry.record.kind],
    text: describePendingValues(entry),
  };
}
