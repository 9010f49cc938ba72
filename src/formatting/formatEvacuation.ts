import type { Evacuation } from '../domain/fields';
import { strings } from '../i18n/en';

const { outcomes, urgencies } = strings.evacuation;

/** The outcome before the urgency, for a row: "Handed over · Urgent". Null if neither is set. */
export function formatEvacuationStatus({
  outcome,
  urgency,
}: Pick<Evacuation, 'outcome' | 'urgency'>): string | null {
  // A row has no field label, so a bare "None" would not say what it refers to.
  const urgencyLabels = { ...urgencies, None: strings.noteList.noUrgency };
  const labels = [outcome && outcomes[outcome], urgency && urgencyLabels[urgency]];
  return labels.filter(Boolean).join(' · ') || null;
}
