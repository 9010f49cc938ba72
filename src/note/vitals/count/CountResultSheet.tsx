import { secondsInMinute } from 'date-fns/constants';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CountSession } from './countSession';
import { KEYED_SIGNS } from '../../../domain/metrics';
import { findNumberIssue } from '../../../domain/number';
import { describeNumberIssue } from '../../../formatting/formatIssue';
import { strings } from '../../../i18n/en';
import { Button } from '../../../ui/Button';
import { ButtonPair } from '../../../ui/Grid';
import { applyKeypadKey, Keypad, type KeypadKey } from '../../../ui/Keypad';
import { KeypadLayout, KeypadReadout } from '../../../ui/KeypadLayout';
import { Notice } from '../../../ui/Notice';
import { Sheet } from '../../../ui/Sheet';
import { useSheets } from '../../../ui/SheetHost';
import { Text } from '../../../ui/Text';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useLayout } from '../../../ui/useLayout';
import { useWakeLock } from '../../../ui/useWakeLock';
import { usePatientHeader } from '../../useNoteFormat';

interface CountResultSheetProps {
  session: CountSession;
  tapCount: number;
}

export function CountResultSheet({ session, tapCount }: CountResultSheetProps): ReactElement {
  const { count } = strings;
  const { metric, durationSeconds } = session;
  const { closeSheet, replaceSheet } = useSheets();
  const { isShort } = useLayout();
  const [typedDigits, setTypedDigits] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // No taps means that the provider counted in their head, so the count is blank and not 0.
  const digits = typedDigits ?? (tapCount === 0 ? '' : String(tapCount));
  const rate = (Number(digits) * secondsInMinute) / durationSeconds;
  const statusText =
    digits === '' ? count.enterCount : count.arithmetic(Number(digits), durationSeconds, rate);
  useWakeLock();
  useAnnouncement(statusText);

  function handleKey(key: KeypadKey): void {
    setTypedDigits((text) => applyKeypadKey(text ?? '', key));
    setErrorMessage(null);
  }

  /** An invalid rate is kept too: the editor validates it when the set is saved. */
  function keepRateAndClose(): void {
    if (digits !== '') session.onAccept(rate);
    closeSheet();
  }

  function acceptRate(): void {
    const { range } = KEYED_SIGNS[metric];
    const issueCode = findNumberIssue(rate, range);
    if (digits === '') setErrorMessage(count.countMissing);
    else if (issueCode)
      setErrorMessage(describeNumberIssue(strings.metrics.names[metric], issueCode, range));
    else keepRateAndClose();
  }

  return (
    <Sheet
      {...usePatientHeader()}
      isFullHeight
      title={count.titles[metric]}
      footer={
        <ButtonPair>
          <Button label={strings.common.cancel} onPress={closeSheet} />
          <Button label={count.accept} variant="accent" icon={Check} onPress={acceptRate} />
        </ButtonPair>
      }
      onDismiss={keepRateAndClose}
    >
      <KeypadLayout
        message={errorMessage && <Notice isError message={errorMessage} />}
        keypad={<Keypad onKey={handleKey} />}
      >
        <KeypadReadout
          label={count.readout}
          text={digits}
          isTextSelected={typedDigits === null}
          isInvalid={errorMessage !== null}
        />
        <View className="grow justify-center rounded-card bg-accent px-3 py-1">
          <Text variant={isShort ? 'label' : 'title'} color="onAccent" className="text-center">
            {statusText}
          </Text>
        </View>
        <Button
          label={count.restart}
          icon={RotateCcw}
          onPress={() => replaceSheet(session.restartSheet)}
        />
      </KeypadLayout>
    </Sheet>
  );
}
