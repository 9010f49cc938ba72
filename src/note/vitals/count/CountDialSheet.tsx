import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { CountEndScreen } from './CountEndScreen';
import type { CountSession } from './countSession';
import { useCountdown } from './useCountdown';
import { strings } from '../../../i18n/en';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../ui/Button';
import { PinnedRegion } from '../../../ui/PinnedRegion';
import { Sheet } from '../../../ui/Sheet';
import { useSheets } from '../../../ui/SheetHost';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useLayout } from '../../../ui/useLayout';
import { useWakeLock } from '../../../ui/useWakeLock';
import { usePatientHeader } from '../../useNoteFormat';

const DIAL_SIZES = { short: 256, full: 320 };
const RING_WIDTH = 14;

/** A disc inside a ring whose arc is `remainingFraction` of a circle. */
function DialFace({ remainingFraction }: { remainingFraction: number }): ReactElement {
  const colors = useColors();
  const { isShort, isNarrow } = useLayout();
  const size = isShort || isNarrow ? DIAL_SIZES.short : DIAL_SIZES.full;
  const center = size / 2;
  const radius = center - RING_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: center, cy: center, r: radius, strokeWidth: RING_WIDTH, fill: 'none' };
  return (
    <Svg width={size} height={size}>
      <Circle cx={center} cy={center} r={radius - RING_WIDTH} fill={colors.accentSubtle} />
      <Circle {...ring} stroke={colors.divider} />
      <Circle
        {...ring}
        stroke={colors.accent}
        strokeLinecap="round"
        strokeDasharray={[circumference * remainingFraction, circumference]}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}

export function CountDialSheet({ session }: { session: CountSession }): ReactElement {
  const { count } = strings;
  const { clock } = useServices();
  const { replaceSheet } = useSheets();
  const [tapCount, setTapCount] = useState(0);
  const secondsLeft = useCountdown(session.endsAt);
  useWakeLock();

  useEffect(() => {
    if (secondsLeft === 0) replaceSheet(<CountEndScreen session={session} tapCount={tapCount} />);
  }, [secondsLeft, replaceSheet, session, tapCount]);

  function countTap(): void {
    // `secondsLeft` is polled, so it can lag behind the clock.
    if (clock.getNow() < session.endsAt) setTapCount((previousCount) => previousCount + 1);
  }

  return (
    <Sheet
      {...usePatientHeader()}
      isFullHeight
      title={count.titles[session.metric]}
      footer={
        <Button
          label={count.restart}
          icon={RotateCcw}
          onPress={() => replaceSheet(session.restartSheet)}
        />
      }
    >
      <PinnedRegion>
        <View className="flex-1 px-4">
          <Text role="timer" variant="display" className="text-center">
            {count.secondsLeft(secondsLeft)}
          </Text>
          <Touchable
            aria-label={tapCount === 0 ? count.dial : `${count.dial}, ${tapCount}`}
            haptic="key"
            className="flex-1 items-center justify-center"
            onPress={countTap}
          >
            <DialFace remainingFraction={secondsLeft / session.durationSeconds} />
            <View className="absolute inset-0 items-center justify-center">
              {tapCount > 0 && <Text variant="countdown">{tapCount}</Text>}
              <Text
                variant={tapCount > 0 ? 'label' : 'title'}
                color="accent"
                maxFontSizeMultiplier={1.15}
              >
                {count.dial}
              </Text>
            </View>
          </Touchable>
          <Text color="textSecondary" className="text-center">
            {count.tapHints[session.metric]}
          </Text>
        </View>
      </PinnedRegion>
    </Sheet>
  );
}
