import type { Evacuation, Urgency } from '../domain/fields';
import { strings } from '../i18n/en';

const { outcomes, urgencies } = strings.evacuation;

/** For a row with no field label, where a bare "None" would not say what it refers to. */
export function formatRowUrgency(urgency: Urgency): string {
  return urgency === 'None' ? strings.noteList.noUrgency : urgencies[urgency];
}

/** The outcome before the urgency: "Handed over, Urgent". Null if neither is set. */
export function formatEvacuationStatus({
  outcome,
  urgency,
}: Pick<Evacuation, 'outcome' | 'urgency'>): string | null {
  const labels = [outcome && outcomes[outcome], urgency && formatRowUrgency(urgency)];
  return labels.filter(Boolean).join(', ') || null;
}
