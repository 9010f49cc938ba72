import {
  formatInterventionText,
  formatOngoingState,
  formatResponse,
  getCategoryLabel,
} from './formatIntervention';
import { formatLabeledText } from './formatText';
import type { InstantFormatter } from './formatTime';
import { describeVitalSet } from './formatVitals';
import type { VitalsNotation } from './vitalsNotation';
import type { HistoryEntry } from '../domain/historyEntry';
import type { TimedEntry } from '../domain/timedEntry';
import { strings } from '../i18n/en';

const { entryKinds, entryText, evacuation, exam } = strings;

export interface EntryDescription {
  /** "Medication", "Left leg recheck" */
  label: string;
  text: string;
  /** Later statements about the entry, each with its own label and time: its stop, its response. */
  details: string[];
}

export interface EntryFormat {
  notation: VitalsNotation;
  formatInstant: InstantFormatter;
}

function describeChange(value: string | null, previousValue: string | null): string {
  const text = value ?? entryText.cleared;
  return previousValue === null ? text : entryText.changedFrom(text, previousValue);
}

export function describeHistoryEntry(entry: HistoryEntry): Omit<EntryDescription, 'details'> {
  switch (entry.kind) {
    case 'recheck':
      return { label: entryText.recheck(exam.regions[entry.region]), text: entry.text };
    case 'resolution':
      return { label: exam.findingsField(exam.regions[entry.region]), text: entryKinds.resolution };
    case 'move':
      return { label: entryKinds.move, text: entry.locationText };
    case 'providerChange':
      return { label: entryKinds.providerChange, text: entry.providerName };
    case 'urgencyChange': {
      const { urgencies } = evacuation;
      const text = describeChange(
        entry.to && urgencies[entry.to],
        entry.from && urgencies[entry.from],
      );
      return { label: entryKinds.urgencyChange, text };
    }
    case 'modeChange': {
      // Undecided is the default mode, so leaving it is a first choice and not a change.
      const previousMode = entry.from === 'Undecided' ? null : evacuation.modes[entry.from];
      const text = describeChange(evacuation.modes[entry.to], previousMode);
      return { label: entryKinds.modeChange, text };
    }
    case 'earlierOutcome': {
      const party = formatLabeledText(strings.fields.outcomeParty, entry.outcomeParty);
      const text = [evacuation.outcomes[entry.outcome], party].filter(Boolean).join('. ');
      return { label: entryKinds.earlierOutcome, text };
    }
  }
}

/** Everything in `entry` other than its own time. */
export function describeEntry(
  entry: TimedEntry,
  { notation, formatInstant }: EntryFormat,
): EntryDescription {
  switch (entry.kind) {
    case 'vitalSet':
      return { label: entryKinds.vitalSet, text: describeVitalSet(entry, notation), details: [] };
    case 'intervention':
      return {
        label: getCategoryLabel(entry),
        text: formatInterventionText(entry),
        details: [
          formatOngoingState(entry, formatInstant),
          formatResponse(entry, formatInstant),
        ].filter((detail) => detail !== null),
      };
    default:
      return { ...describeHistoryEntry(entry), details: [] };
  }
}
