import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import { KeypadFooter } from './KeypadFooter';
import { TimeGapSheet } from './TimeGapSheet';
import { useClockSetBackNotice } from './useClockSetBackNotice';
import { useTimeSelection } from './useTimeSelection';
import { listTimeGaps } from '../../domain/keyedTime';
import { isInLaterMinute, isInSameMinute } from '../../domain/time';
import { createTimeFormat } from '../../formatting/formatTime';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { useNote } from '../../stores/NoteContext';
import { useDeviceUtcOffset, useNow } from '../../stores/StoresContext';
import { Button, IconButton } from '../../ui/Button';
import { Grid } from '../../ui/Grid';
import { Keypad } from '../../ui/Keypad';
import { KeypadLayout, KeypadReadout } from '../../ui/KeypadLayout';
import { Notice } from '../../ui/Notice';
import { PinnedRegion } from '../../ui/PinnedRegion';
import { Sheet } from '../../ui/Sheet';
import { useSheets } from '../../ui/SheetHost';
import { usePatientHeader } from '../useNoteFormat';

const EARLIER_STEPS_MINUTES = [5, 15];

export interface TimeSheetProps {
  label: string;
  /** Null opens the sheet at the current time. */
  instant: number | null;
  /** The time of a set, an intervention, a finding or an outcome. A large gap is confirmed. */
  isTimeOfCare?: boolean;
  onSet(instant: number): void;
  onClear?(): void;
}

function DeviceTimeHint({ instant }: { instant: number }): ReactElement | null {
  const noteOffsetMinutes = useNote((note) => note.utcOffsetMinutes);
  const deviceOffsetMinutes = useDeviceUtcOffset();
  const { formatRecentTime } = createTimeFormat(deviceOffsetMinutes, useNow());
  if (deviceOffsetMinutes === noteOffsetMinutes) return null;
  return <Notice message={strings.time.phoneTime(formatRecentTime(instant))} />;
}

/** Edits one time on the keypad. Dismissing the sheet submits any input; Cancel drops it. */
export function TimeSheet({
  label,
  instant,
  isTimeOfCare,
  onSet,
  onClear,
}: TimeSheetProps): ReactElement {
  const { clock } = useServices();
  const { openSheet, closeSheet } = useSheets();
  const incidentAt = useNote((note) => note.details.incidentAt);
  const clockNotice = useClockSetBackNotice();
  const scrollRef = useRef<ScrollView>(null);
  const [initialInstant] = useState(() => instant ?? clock.getNow());
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showReadout(message: string | null): void {
    setErrorMessage(message);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const selection = useTimeSelection(initialInstant, () => showReadout(null));
  const { selectedInstant, isKeyed } = selection;

  function setTime(acceptedInstant: number): void {
    onSet(acceptedInstant);
    closeSheet();
  }

  function clearTime(): void {
    onClear?.();
    closeSheet();
  }

  function submitTime(): void {
    if (selectedInstant === null) return showReadout(strings.time.invalid);
    const isInFuture = isInLaterMinute(selectedInstant, clock.getNow());
    // A stored time is in the future after the clock is set back, and remains valid unchanged.
    if (instant !== null && isInSameMinute(selectedInstant, instant))
      return isInFuture ? closeSheet() : setTime(instant);
    if (isInFuture) return showReadout(strings.time.inFuture);
    const change = { previousInstant: initialInstant, instant: selectedInstant, isKeyed };
    const gaps = isTimeOfCare ? listTimeGaps({ ...change, incidentAt }) : [];
    if (gaps.length === 0) return setTime(selectedInstant);
    selection.selectText();
    openSheet(
      <TimeGapSheet
        instant={selectedInstant}
        gaps={gaps}
        onConfirm={() => setTime(selectedInstant)}
      />,
    );
  }

  return (
    <Sheet
      {...usePatientHeader()}
      title={label}
      onDismiss={selection.hasInput ? submitTime : closeSheet}
      footer={<KeypadFooter submitLabel={strings.time.set} onSubmit={submitTime} />}
    >
      <KeypadLayout
        scrollRef={scrollRef}
        message={errorMessage ? <Notice isError message={errorMessage} /> : clockNotice}
        keypad={<Keypad onKey={selection.applyKey} />}
      >
        <PinnedRegion>
          <View className="flex-row items-center gap-2">
            <IconButton
              label={strings.time.previousDay}
              icon={ChevronLeft}
              onPress={() => selection.shiftDays(-1)}
            />
            <View className="flex-1">
              <KeypadReadout
                label={strings.time.title}
                caption={selection.dayText}
                text={selection.timeText}
                isTextSelected={selection.isTextSelected}
                isInvalid={errorMessage !== null}
              />
            </View>
            <IconButton
              label={strings.time.nextDay}
              icon={ChevronRight}
              onPress={() => selection.shiftDays(1)}
            />
          </View>
        </PinnedRegion>
        <View className="pb-1">
          <Grid maxColumnCount={3} minColumnWidth={92}>
            <Button label={strings.time.now} onPress={selection.selectNow} />
            {EARLIER_STEPS_MINUTES.map((minutes) => (
              <Button
                key={minutes}
                label={strings.time.minutesEarlier(minutes)}
                onPress={() => selection.shiftMinutes(-minutes)}
              />
            ))}
          </Grid>
        </View>
        {selectedInstant !== null && <DeviceTimeHint instant={selectedInstant} />}
        {onClear && instant !== null && (
          <Button label={strings.time.clear} variant="dangerOutline" onPress={clearTime} />
        )}
      </KeypadLayout>
    </Sheet>
  );
}
