import { useState, type ReactElement } from 'react';

import type { Note } from '../../domain/note';
import { isInLaterMinute } from '../../domain/time';
import { getEntryTime } from '../../domain/timedEntry';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { useNote } from '../../stores/NoteContext';
import { Notice } from '../../ui/Notice';
import { useNoteTimeFormat } from '../useNoteFormat';

function getNewestEntryTime(note: Note): number {
  const { createdAt, vitalSets, interventions, historyEntries } = note;
  const lastEntries = [vitalSets, interventions, historyEntries].flatMap(
    (list) => list.at(-1) ?? [],
  );
  return Math.max(createdAt, ...lastEntries.map(getEntryTime));
}

/** Returns null unless the phone's clock, at mount, was earlier than the note's newest entry. */
export function useClockSetBackNotice(): ReactElement | null {
  const { clock } = useServices();
  const [openedAt] = useState(() => clock.getNow());
  const newestEntryTime = useNote(getNewestEntryTime);
  const { formatRecentTime } = useNoteTimeFormat();
  if (!isInLaterMinute(newestEntryTime, openedAt)) return null;
  return <Notice message={strings.time.clockSetBack(formatRecentTime(newestEntryTime))} />;
}
