import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import { useNote } from '../../stores/NoteContext';
import { useNoteTimeFormat, usePatientHeader } from '../useNoteFormat';
import { useClockSetBackNotice } from './useClockSetBackNotice';
import { isInLaterMinute, parseTimeDigits, setMinuteOfDay } from '../../domain/time';
import { createTimeFormat } from '../../formatting/formatTime';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { useDeviceUtcOffset, useNow } from '../../stores/StoresContext';
import { Button, IconButton } from '../../ui/Button';
import { ButtonPair, Grid } from '../../ui/Grid';
import { applyKeypadKey, DELETE_KEY, Keypad, type KeypadKey } from '../../ui/Keypad';
import { KeypadLayout, KeypadReadout } from '../../ui/KeypadLayout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { useSheets } from '../../ui/SheetHost';

const EARLIER_STEPS_MINUTES = [5, 15];

export interface TimeSheetProps {
  label: string;
  /** Null opens the sheet at the current time. */
  instant: number | null;
  /** The time of a set, an intervention, a finding or an outcome. */
  isTimeOfCare?: boolean;
  onSet(instant: number): void;
  onClear?(): void;
}

function formatTypedDigits(digits: string): string {
  return digits.length < 3 ? digits : `${digits.slice(0, -2)}:${digits.slice(-2)}`;
}

export function TimeSheet({ label, instant, onSet, onClear }: TimeSheetProps): ReactElement {
  const { clock } = useServices();
  const { closeSheet } = useSheets();
  const { formatTime, formatDay } = useNoteTimeFormat();
  const utcOffsetMinutes = useNote((note) => note.utcOffsetMinutes);
  const clockNotice = useClockSetBackNotice();
  const scrollRef = useRef<ScrollView>(null);

  // baseInstant supplies the day, and also the time of day until a key is pressed.
  const [baseInstant, setBaseInstant] = useState(() => instant ?? clock.getNow());
  const [typedDigits, setTypedDigits] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function resolveInstant(): number | null {
    if (typedDigits === null) return baseInstant;
    const minuteOfDay = parseTimeDigits(typedDigits);
    return minuteOfDay === null ? null : setMinuteOfDay(baseInstant, minuteOfDay, utcOffsetMinutes);
  }
  const selectedInstant = resolveInstant();

  function updateSelection(nextInstant: number, nextDigits: string | null): void {
    setBaseInstant(nextInstant);
    setTypedDigits(nextDigits);
    setErrorMessage(null);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  /** The first digit starts a new time. Delete edits the one shown. */
  function handleKey(key: KeypadKey): void {
    const initialDigits = key === DELETE_KEY ? formatTime(baseInstant).replace(':', '') : '';
    updateSelection(baseInstant, applyKeypadKey(typedDigits ?? initialDigits, key));
  }

  function submitTime(): void {
    if (selectedInstant === null) return setErrorMessage(strings.time.invalid);
    if (isInLaterMinute(selectedInstant, clock.getNow())) {
      // A stored time is in the future after the clock is set back. Left unchanged, it stands.
      return selectedInstant === instant ? closeSheet() : setErrorMessage(strings.time.inFuture);
    }
    onSet(selectedInstant);
    closeSheet();
  }

  function clearTime(): void {
    onClear?.();
    closeSheet();
  }

  return (
    <Sheet
      {...usePatientHeader()}
      title={label}
      footer={
        <ButtonPair>
          {onClear && instant !== null && <Button label={strings.time.clear} onPress={clearTime} />}
          <Button label={strings.time.set} variant="accent" icon={Check} onPress={submitTime} />
        </ButtonPair>
      }
    >
      <KeypadLayout
        scrollRef={scrollRef}
        message={errorMessage ? <Notice isError message={errorMessage} /> : clockNotice}
        keypad={<Keypad onKey={handleKey} />}
      >
        <View className="flex-row items-center gap-2">
          <IconButton
            label={strings.time.previousDay}
            icon={ChevronLeft}
            onPress={() => updateSelection(baseInstant - millisecondsInDay, typedDigits)}
          />
          <View className="flex-1">
            <KeypadReadout
              label={strings.time.title}
              caption={formatDay(baseInstant)}
              text={typedDigits === null ? formatTime(baseInstant) : formatTypedDigits(typedDigits)}
              isInvalid={errorMessage !== null}
            />
          </View>
          <IconButton
            label={strings.time.nextDay}
            icon={ChevronRight}
            onPress={() => updateSelection(baseInstant + millisecondsInDay, typedDigits)}
          />
        </View>
        <Grid maxColumnCount={3} minColumnWidth={92}>
          <Button label={strings.time.now} onPress={() => updateSelection(clock.getNow(), null)} />
          {EARLIER_STEPS_MINUTES.map((minutes) => (
            <Button
              key={minutes}
              label={strings.time.minutesEarlier(minutes)}
              onPress={() =>
                updateSelection(
                  (selectedInstant ?? baseInstant) - minutes * millisecondsInMinute,
                  null,
                )
              }
            />
          ))}
        </Grid>
        {selectedInstant !== null && <DeviceTimeHint instant={selectedInstant} />}
      </KeypadLayout>
    </Sheet>
  );
}

function DeviceTimeHint({ instant }: { instant: number }): ReactElement | null {
  const noteOffsetMinutes = useNote((note) => note.utcOffsetMinutes);
  const deviceOffsetMinutes = useDeviceUtcOffset();
  const { formatRecentTime } = createTimeFormat(deviceOffsetMinutes, useNow());
  if (deviceOffsetMinutes === noteOffsetMinutes) return null;
  return <Notice message={strings.time.phoneTime(formatRecentTime(instant))} />;
}
