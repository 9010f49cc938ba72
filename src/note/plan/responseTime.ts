import type { Intervention } from '../../domain/intervention';
import { hasContent } from '../../domain/text';

export type TimedResponse = Pick<Intervention, 'response' | 'responseAt'>;

/**
 * The response after a keystroke. It takes the time `now` at its first character, and at the first
 * change to `stored`, unless the provider has already set another time.
 */
export function changeResponseText(
  current: TimedResponse,
  response: string,
  { stored, now }: { stored: TimedResponse | undefined; now: number },
): TimedResponse {
  if (!hasContent(response)) return { response, responseAt: null };
  const isAsStored =
    current.response === stored?.response && current.responseAt === stored.responseAt;
  const isNewlyNoted = isAsStored || !hasContent(current.response);
  return { response, responseAt: isNewlyNoted ? now : current.responseAt };
}
