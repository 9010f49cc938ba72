import type { FieldSection } from './fieldFormats';
import { createOptionalField, type HandoffField } from './handoffModel';
import type { ReportFormat } from './reportFormat';
import type { ReportInput } from './reportInput';
import { getOngoingEndTime } from '../domain/currentState';
import { listRunningInterventions } from '../domain/intervention';
import { sumFluids, sumFluidsByDay } from '../domain/interventionSummary';
import type { Note } from '../domain/note';
import {
  getEntryTime,
  listAllEntries,
  type EntryKind,
  type TimedEntry,
} from '../domain/timedEntry';
import { describeEntry } from '../formatting/describeEntry';
import { formatFluidTotals, formatInterventionText } from '../formatting/formatIntervention';
import { formatElapsed } from '../formatting/formatTime';
import { strings } from '../i18n/en';

const { handoff } = strings;

/** The section that lists each kind. The vitals table and the exam have layouts of their own. */
const ENTRY_SECTIONS: Record<EntryKind, FieldSection | 'vitals' | 'exam'> = {
  vitalSet: 'vitals',
  recheck: 'exam',
  resolution: 'exam',
  intervention: 'plan',
  move: 'incident',
  urgencyChange: 'evacuation',
  modeChange: 'evacuation',
  earlierOutcome: 'evacuation',
  providerChange: 'record',
};

export function createEntryField(entry: TimedEntry, format: ReportFormat): HandoffField {
  const { label, text, details } = describeEntry(entry, format);
  const time = format.formatInstant(getEntryTime(entry));
  return { label: handoff.labelAt(label, time), value: text, details };
}

/** Oldest first. */
export function listSectionEntries(
  section: FieldSection,
  note: Note,
  format: ReportFormat,
): HandoffField[] {
  return listAllEntries(note)
    .filter(({ kind }) => ENTRY_SECTIONS[kind] === section)
    .map((entry) => createEntryField(entry, format));
}

/** The elapsed time states when it was measured, because shared text is read later. */
export function listOngoingFields(
  { note, now }: ReportInput,
  { formatInstant }: ReportFormat,
): HandoffField[] {
  const endTime = getOngoingEndTime(note, now);
  return listRunningInterventions(note.interventions).map((intervention) => ({
    label: handoff.ongoingSince(formatInstant(intervention.at)),
    value: formatInterventionText(intervention),
    details:
      endTime === null
        ? []
        : [handoff.elapsedAsOf(formatElapsed(intervention.at, endTime), formatInstant(endTime))],
  }));
}

/** The total of each day, if there are several, and then the overall total. */
export function listFluidFields(note: Note, format: ReportFormat): HandoffField[] {
  const dailyTotals = sumFluidsByDay(note.interventions, note.utcOffsetMinutes);
  return [
    ...(dailyTotals.length > 1 ? dailyTotals : []).map((totals) => ({
      label: handoff.fluidsOn(format.formatShortDate(totals.at)),
      value: formatFluidTotals(totals),
    })),
    ...createOptionalField(handoff.fluidTotals, formatFluidTotals(sumFluids(note.interventions))),
  ];
}
