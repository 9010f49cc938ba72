import type { ReactElement } from 'react';

import { strings } from '../../i18n/en';
import { useNow } from '../../stores/StoresContext';
import { useSheets } from '../../ui/SheetHost';
import { TimePill } from '../../ui/TimePill';
import { TimeSheet } from '../fields/TimeSheet';
import { useNoteTimeFormat } from '../useNoteFormat';

interface EntryTimeButtonProps {
  instant: number;
  onSet(instant: number): void;
}

/** The time of an entry, at the end of its editor's header. */
export function EntryTimeButton({ instant, onSet }: EntryTimeButtonProps): ReactElement {
  const { openSheet } = useSheets();
  const { formatTime, formatShortDate, isSameDay } = useNoteTimeFormat();
  const now = useNow();
  const label = strings.time.title;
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
