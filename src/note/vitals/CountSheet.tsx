import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useCountdown } from './useCountdown';
import { KEYED_SIGNS } from '../../domain/metrics';
import { findNumberIssue } from '../../domain/number';
import { describeNumberIssue } from '../../formatting/formatIssue';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { ButtonPair } from '../../ui/Grid';
import { applyKeypadKey, Keypad } from '../../ui/Keypad';
import { KeypadLayout } from '../../ui/KeypadLayout';
import { Notice } from '../../ui/Notice';
import { ScrollContent } from '../../ui/ScrollContent';
import { Sheet } from '../../ui/Sheet';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useLayout } from '../../ui/useLayout';
import { useWakeLock } from '../../ui/useWakeLock';
import { usePatientHeader } from '../useNoteFormat';

const DURATIONS_SECONDS = [15, 30, 60];
const RING = { size: 264, radius: 124, strokeWidth: 14 };

interface CountSheetProps {
  metric: 'hr' | 'rr';
  onAccept(ratePerMinute: number): void;
}

interface CountTimer {
  durationSeconds: number;
  endsAt: number;
}

export function CountSheet({ metric, onAccept }: CountSheetProps): ReactElement {
  const { clock } = useServices();
  const header = usePatientHeader();
  const [timer, setTimer] = useState<CountTimer | null>(null);
  useWakeLock();

  if (timer)
    return (
      <RunningCount
        metric={metric}
        timer={timer}
        onAccept={onAccept}
        onRestart={() => setTimer(null)}
      />
    );
  return (
    <Sheet {...header} title={strings.count.titles[metric]}>
      <ScrollContent gap={8}>
        <Text color="textSecondary" className="mb-2">
          {strings.count.chooseDuration}
        </Text>
        {DURATIONS_SECONDS.map((durationSeconds) => (
          <Button
            key={durationSeconds}
            variant="primary"
            icon={Timer}
            label={strings.count.duration(durationSeconds)}
            onPress={() =>
              setTimer({
                durationSeconds,
                endsAt: clock.getNow() + durationSeconds * millisecondsInSecond,
              })
            }
          />
        ))}
      </ScrollContent>
    </Sheet>
  );
}

function RunningCount({
  metric,
  timer,
  onAccept,
  onRestart,
}: CountSheetProps & { timer: CountTimer; onRestart(): void }): ReactElement {
  const { count } = strings;
  const { playHaptic } = useServices();
  const { closeSheet } = useSheets();
  const { isShort } = useLayout();
  const secondsLeft = useCountdown(timer.endsAt);
  const [digits, setDigits] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isFinished = secondsLeft === 0;
  const rate = (Number(digits) * secondsInMinute) / timer.durationSeconds;
  const statusLine =
    digits === '' ? count.finished : count.arithmetic(Number(digits), timer.durationSeconds, rate);
  useAnnouncement(isFinished ? statusLine : null);

  useEffect(() => {
    if (isFinished) playHaptic('alert');
  }, [isFinished, playHaptic]);

  function acceptRate(): void {
    if (digits === '') return setErrorMessage(count.countMissing);
    const range = KEYED_SIGNS[metric].range;
    const issueCode = findNumberIssue(rate, range);
    if (issueCode)
      return setErrorMessage(describeNumberIssue(strings.metrics.names[metric], issueCode, range));
    onAccept(rate);
    closeSheet();
  }

  return (
    <Sheet
      {...usePatientHeader()}
      isFullHeight
      title={count.titles[metric]}
      footer={
        <ButtonPair>
          <Button label={count.restart} icon={RotateCcw} onPress={onRestart} />
          {isFinished && (
            <Button label={count.accept} variant="accent" icon={Check} onPress={acceptRate} />
          )}
        </ButtonPair>
      }
    >
      {isFinished ? (
        <KeypadLayout
          message={errorMessage && <Notice isError message={errorMessage} />}
          keypad={
            <Keypad
              onKey={(key) => {
                setDigits((current) => applyKeypadKey(current, key));
                setErrorMessage(null);
              }}
            />
          }
        >
          <View className="grow justify-center rounded-card bg-accent px-3 py-1">
            <Text variant={isShort ? 'heading' : 'title'} color="onAccent" className="text-center">
              {statusLine}
            </Text>
          </View>
        </KeypadLayout>
      ) : (
        <CountdownRing secondsLeft={secondsLeft} durationSeconds={timer.durationSeconds} />
      )}
    </Sheet>
  );
}

function CountdownRing({
  secondsLeft,
  durationSeconds,
}: {
  secondsLeft: number;
  durationSeconds: number;
}): ReactElement {
  const colors = useColors();
  const center = RING.size / 2;
  const circumference = 2 * Math.PI * RING.radius;
  const circle = {
    cx: center,
    cy: center,
    r: RING.radius,
    strokeWidth: RING.strokeWidth,
    fill: 'none',
  };
  return (
    <View
      accessible
      role="timer"
      aria-label={`${secondsLeft} ${strings.count.secondsLeft}`}
      className="flex-1 items-center justify-center"
    >
      <Svg width={RING.size} height={RING.size}>
        <Circle {...circle} stroke={colors.divider} />
        <Circle
          {...circle}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={[(circumference * secondsLeft) / durationSeconds, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant="countdown">{secondsLeft}</Text>
        <Text color="textSecondary" maxFontSizeMultiplier={1.3}>
          {strings.count.secondsLeft}
        </Text>
      </View>
    </View>
  );
}
