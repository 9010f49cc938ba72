import type { ReactElement } from 'react';

import { useNow } from '../../stores/StoresContext';
import { RuledHeading } from '../../ui/Field';
import { useNoteTimeFormat } from '../useNoteFormat';

interface DayHeadingProps {
  instant: number;
  /** The time of the row above. The first row omits it, and has a heading unless it is today. */
  previousInstant: number | undefined;
}

/** Marks a change of day in a list of timed entries. */
export function DayHeading({ instant, previousInstant }: DayHeadingProps): ReactElement | null {
  const { formatDay, isSameDay } = useNoteTimeFormat();
  const now = useNow();
  if (isSameDay(instant, previousInstant ?? now)) return null;
  return <RuledHeading>{formatDay(instant)}</RuledHeading>;
}
