import type { Occurrence } from './logRows';
import { isFluid, type Intervention } from '../../domain/intervention';
import type { FluidTotals } from '../../domain/interventionSummary';
import { hasContent } from '../../domain/text';
import {
  formatCapitalizedFluidTotals,
  formatOngoingState,
  getCategoryLabel,
} from '../../formatting/formatIntervention';
import { joinNumbersToUnits } from '../../formatting/formatText';
import { formatTimeAgo, type InstantFormatter } from '../../formatting/formatTime';
import { strings } from '../../i18n/en';

/** "In 500 mL, out 250 mL". Empty without fluid entries. */
export function formatTotalsLabel(totals: FluidTotals): string {
  return joinNumbersToUnits(formatCapitalizedFluidTotals(totals));
}

/** Null for a repeated or Ongoing treatment or medication, whose icon states the category. */
function formatCategoryLine(intervention: Intervention, isRepeated: boolean): string | null {
  const { category, volumeMl, isOngoing } = intervention;
  const label = getCategoryLabel(intervention);
  if (isFluid(intervention) && volumeMl !== null)
    return `${label}, ${joinNumbersToUnits(strings.entryText.volume(volumeMl))}`;
  const isCare = category === 'Treatment' || category === 'Medication';
  return isCare && (isRepeated || isOngoing) ? null : label;
}

/** "2nd of 2 · 42 min ago". The latest of a repeated entry or of a medication has its age. */
function formatOccurrenceLine(
  { at, category }: Intervention,
  { position, count }: Occurrence,
  now: number,
): string | null {
  const hasAge = position === count && (count > 1 || category === 'Medication');
  const parts = [
    count > 1 && strings.plan.occurrence(position, count),
    hasAge && joinNumbersToUnits(formatTimeAgo(at, now)),
  ];
  return parts.filter(Boolean).join(' · ') || null;
}

function formatResponseLine(
  { response, responseAt }: Intervention,
  formatInstant: InstantFormatter,
): string | null {
  if (!hasContent(response)) return null;
  return `${responseAt === null ? strings.fields.response : formatInstant(responseAt)}: ${response}`;
}

/** The lines under the description in a row of the log. */
export function listDetailLines(
  intervention: Intervention,
  occurrence: Occurrence,
  { now, formatInstant }: { now: number; formatInstant: InstantFormatter },
): string[] {
  return [
    formatCategoryLine(intervention, occurrence.count > 1),
    formatOccurrenceLine(intervention, occurrence, now),
    formatOngoingState(intervention, formatInstant),
    formatResponseLine(intervention, formatInstant),
  ].filter((line) => line !== null);
}
