import { useRef, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { DOUBLE_TAP_INTERVAL_MS } from '../../ui/DoubleTapGuard';

interface Sharing {
  share(): void;
  hasFailed: boolean;
}

/** Unlike useAction, it does not lock while waiting: on iOS the share promise may never settle. */
export function useShare(getMessage: () => Promise<string> | string): Sharing {
  const { shareText } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const isDoubleTapPossible = useRef(false);

  async function share(): Promise<void> {
    if (isDoubleTapPossible.current) return;
    isDoubleTapPossible.current = true;
    setTimeout(() => (isDoubleTapPossible.current = false), DOUBLE_TAP_INTERVAL_MS);
    setHasFailed(false);
    try {
      await shareText(await getMessage());
    } catch {
      isDoubleTapPossible.current = false;
      setHasFailed(true);
    }
  }

  return { share: () => void share(), hasFailed };
}
