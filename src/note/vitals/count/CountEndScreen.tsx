import TimerOff from 'lucide-react-native/icons/timer-off';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CountResultSheet } from './CountResultSheet';
import type { CountSession } from './countSession';
import { strings } from '../../../i18n/en';
import { useServices } from '../../../services/ServicesContext';
import { Icon } from '../../../ui/Icon';
import { useSheets } from '../../../ui/SheetHost';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { TouchBarrier } from '../../../ui/TouchBarrier';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useWakeLock } from '../../../ui/useWakeLock';

/** The keys appear after this long without a tap. It exceeds the beat interval of a rate of 35. */
const TAP_PAUSE_MS = 1800;

interface CountEndScreenProps {
  session: CountSession;
  tapCount: number;
}

/** Fills the screen at the end of a count, and absorbs the taps that follow. */
export function CountEndScreen({ session, tapCount }: CountEndScreenProps): ReactElement {
  const { count } = strings;
  const { playHaptic, interceptBackButton } = useServices();
  const { replaceSheet } = useSheets();
  const [lateTapCount, setLateTapCount] = useState(0);
  useWakeLock();
  useAnnouncement(count.timeIsUp);

  const showResult = useEffectEvent(() =>
    replaceSheet(<CountResultSheet session={session} tapCount={tapCount} />),
  );

  useEffect(() => playHaptic('countEnd'), [playHaptic]);
  useEffect(() => interceptBackButton(() => showResult()), [interceptBackButton]);
  useEffect(() => {
    const timer = setTimeout(() => showResult(), TAP_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [lateTapCount]);

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={count.timeIsUp}
      className="flex-1 bg-accent"
    >
      <TouchBarrier />
      {/* Without a background, Android's gesture hit test would reach the barrier instead. */}
      <Touchable
        aria-label={count.timeIsUp}
        className="flex-1 bg-accent items-center justify-center gap-2 px-4"
        onPress={() => setLateTapCount((previousCount) => previousCount + 1)}
      >
        <Icon icon={TimerOff} color="onAccent" size={96} />
        <Text variant="display" color="onAccent" className="text-center">
          {count.timeIsUp}
        </Text>
        <Text variant="heading" color="onAccent" className="text-center">
          {count.stopCounting}
        </Text>
        {tapCount > 0 && (
          <Text variant="countdown" color="onAccent">
            {tapCount}
          </Text>
        )}
      </Touchable>
    </View>
  );
}
