import type { ReactElement } from 'react';

import type { Note } from '../../domain/note';
import { isInLaterMinute } from '../../domain/time';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { useNote } from '../../stores/NoteContext';
import { Notice } from '../../ui/Notice';
import { useNoteTimeFormat } from '../useNoteFormat';

function getNewestEntryTime({ createdAt, vitalSets, interventions }: Note): number {
  return Math.max(createdAt, vitalSets.at(-1)?.takenAt ?? 0, interventions.at(-1)?.at ?? 0);
}

/** Returns null unless the phone's clock is earlier than the note's newest entry. */
export function useClockSetBackNotice(): ReactElement | null {
  const { clock } = useServices();
  const newestEntryTime = useNote(getNewestEntryTime);
  const { formatRecentTime } = useNoteTimeFormat();
  if (!isInLaterMinute(newestEntryTime, clock.getNow())) return null;
  return <Notice message={strings.time.clockSetBack(formatRecentTime(newestEntryTime))} />;
}
