import type { RadioContext } from './radioContext';
import { formatField } from './radioFields';
import type { Statement } from './statement';
import { getCurrentLocation } from '../../domain/currentState';
import type { Urgency } from '../../domain/fields';
import type { Note } from '../../domain/note';
import { hasContent } from '../../domain/text';
import { strings } from '../../i18n/en';

/** `label` names a location that no move set. It is empty where the location opens the report. */
export function listLocationStatements(label: string, context: RadioContext): Statement[] {
  const { note, wording, formatInstant } = context;
  const { value: text, since } = getCurrentLocation(note);
  if (!hasContent(text)) return [];
  if (since === null)
    return [{ label, subject: wording.fields.locationText, text, isHighPriority: true }];
  return [{ label: wording.movedTo(formatInstant(since)), text, isHighPriority: true }];
}

/** "Handed over at 15:00". Null without an outcome. */
export function formatOutcome(context: RadioContext): string | null {
  const outcome = formatField('outcome', context);
  const time = formatField('outcomeAt', context);
  return outcome !== null && time !== null ? context.wording.textAt(outcome, time) : outcome;
}

export function listOutcomeStatements(context: RadioContext): Statement[] {
  const text = formatOutcome(context);
  const subject = context.wording.fields.outcome;
  return text === null ? [] : [{ label: '', subject, text, isHighPriority: true }];
}

/** "None" needs its subject. The other urgencies read alone. */
export function formatUrgency(urgency: Urgency, { wording }: RadioContext): string {
  return urgency === 'None' ? wording.noUrgency : strings.evacuation.urgencies[urgency];
}

export function isModeReported({ evacuation }: Note): boolean {
  return evacuation.mode !== 'Undecided' || evacuation.urgency !== 'None';
}

/** "Emergent, by air". Without an urgency it is "Evacuation by air". */
export function createEvacuationStatement(
  urgencyText: string | null,
  modeText: string | null,
  { wording }: RadioContext,
): Statement {
  const text =
    urgencyText === null
      ? `${wording.evacuation} ${modeText}`
      : [urgencyText, modeText].filter(Boolean).join(', ');
  return { label: '', subject: wording.evacuation, text, isHighPriority: true };
}

/** "44 years, male". Null if both are blank. */
export function formatAgeAndSex(context: RadioContext): string | null {
  const { note, wording } = context;
  const { age, sex } = note.details;
  if (!age) return sex && wording.sexes[sex];
  return wording.age[age.unit](age.value) + (sex ? wording.sexesAfterAge[sex] : '');
}

export function listAgeAndSexStatements(context: RadioContext): Statement[] {
  const text = formatAgeAndSex(context);
  const heading = context.wording.patientHeading;
  return text === null
    ? []
    : [{ heading, label: '', subject: heading, text, isHighPriority: true }];
}
