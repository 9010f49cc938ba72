import type { ReactElement } from 'react';

import { strings } from '../../i18n/en';
import { useNow } from '../../stores/StoresContext';
import { useSheets } from '../../ui/SheetHost';
import { TimePill } from '../../ui/TimePill';
import { TimeSheet } from '../fields/TimeSheet';
import { useNoteTimeFormat } from '../useNoteFormat';

interface EntryTimeButtonProps {
  label?: string;
  instant: number;
  onSet(instant: number): void;
}

/** The time of an entry or a finding. It opens the time sheet. */
export function EntryTimeButton({
  label = strings.time.title,
  instant,
  onSet,
}: EntryTimeButtonProps): ReactElement {
  const { openSheet } = useSheets();
  const { formatTime, formatShortDate, isSameDay } = useNoteTimeFormat();
  const now = useNow();
  return (
    <TimePill
      label={label}
      time={formatTime(instant)}
      date={isSameDay(instant, now) ? null : formatShortDate(instant)}
      onPress={() =>
        openSheet(<TimeSheet isTimeOfCare label={label} instant={instant} onSet={onSet} />)
      }
    />
  );
}
