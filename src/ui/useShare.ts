import { useEffect, useRef } from 'react';

import { useCommand, useCommandControls } from './CommandRunner';
import { strings } from '../i18n/en';
import { useServices } from '../services/ServicesContext';

/**
 * Returns an event handler that runs `buildText` as a command and opens the share sheet with the
 * result. A failure of either is shown in the pinned notice, whose Retry builds the text again.
 * A null result shares nothing. Success is never reported, because the app cannot know it.
 * `onShareFailed` is called when the share sheet rejects.
 */
export function useShare<Parameters extends unknown[] = []>(
  buildText: (...parameters: Parameters) => Promise<string | null> | string | null,
  onShareFailed?: () => void,
): (...parameters: Parameters) => void {
  const { shareText } = useServices();
  const { setFailure } = useCommandControls();
  const message = strings.handoff.shareFailed;
  const lastShare = useRef({ isCurrent: false, hasFailed: false });

  useEffect(
    () => () => {
      lastShare.current.isCurrent = false;
      if (lastShare.current.hasFailed) setFailure(null);
    },
    [setFailure],
  );

  async function shareBuiltText(parameters: Parameters, retry: () => void): Promise<void> {
    const share = { isCurrent: true, hasFailed: false };
    lastShare.current.isCurrent = false;
    lastShare.current = share;
    const text = await buildText(...parameters);
    if (text === null) return;
    // On iOS the promise of shareText may never settle, so the command does not await it.
    shareText(text).catch((error: unknown) => {
      onShareFailed?.();
      if (!share.isCurrent) return;
      share.hasFailed = true;
      setFailure({ error, message, retry });
    });
  }

  const runShare = useCommand(shareBuiltText, message);
  // A share can reject at once, and runShare would ignore its Retry as a double tap.
  const runRetry = useCommand(shareBuiltText, message);

  const retrySharing = (parameters: Parameters): void =>
    runRetry(parameters, () => retrySharing(parameters));

  return (...parameters) => runShare(parameters, () => retrySharing(parameters));
}
