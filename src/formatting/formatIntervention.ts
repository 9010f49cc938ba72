import { formatLabeledText } from './formatText';
import type { InstantFormatter } from './formatTime';
import type { Intervention } from '../domain/intervention';
import type { FluidTotals } from '../domain/interventionSummary';
import { hasContent } from '../domain/text';
import { strings } from '../i18n/en';

const { entryText } = strings;

/** An entry that was stored in format 1 has no category, and is an "Intervention". */
export function getCategoryLabel({ category }: Pick<Intervention, 'category'>): string {
  return category ? strings.plan.categories[category] : strings.entryKinds.intervention;
}

/** The description, followed by the volume if there is one: "Water, 500 mL". */
export function formatInterventionText({ description, volumeMl }: Intervention): string {
  const volume = volumeMl === null ? '' : entryText.volume(volumeMl);
  return [description, volume].filter(hasContent).join(', ');
}

/** "Ongoing" or "Stopped at 15:10". Null for an entry without a duration. */
export function formatOngoingState(
  { isOngoing, stoppedAt }: Intervention,
  formatInstant: InstantFormatter,
): string | null {
  if (stoppedAt !== null) return entryText.stoppedAt(formatInstant(stoppedAt));
  return isOngoing ? entryText.ongoing : null;
}

/** "Response at 14:30: …", without a time if none was recorded. Null without a response. */
export function formatResponse(
  { response, responseAt }: Intervention,
  formatInstant: InstantFormatter,
): string | null {
  const label =
    responseAt === null ? strings.fields.response : entryText.responseAt(formatInstant(responseAt));
  return formatLabeledText(label, response);
}

/** "in 1500 mL, out 400 mL, 1 entry with no volume". Empty without fluid entries. */
export function formatFluidTotals({ inMl, outMl, unmeasuredCount }: FluidTotals): string {
  return [
    inMl !== null && entryText.fluidIn(entryText.volume(inMl)),
    outMl !== null && entryText.fluidOut(entryText.volume(outMl)),
    unmeasuredCount > 0 && entryText.unmeasured(unmeasuredCount),
  ]
    .filter(Boolean)
    .join(', ');
}

/** "In 1500 mL, out 400 mL", for totals that start a line. */
export function formatCapitalizedFluidTotals(totals: FluidTotals): string {
  const text = formatFluidTotals(totals);
  return text.charAt(0).toUpperCase() + text.slice(1);
}
