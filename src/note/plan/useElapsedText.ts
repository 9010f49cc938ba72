import { joinNumbersToUnits } from './formatLog';
import { getOngoingEndTime } from '../../domain/currentState';
import type { Intervention } from '../../domain/intervention';
import { formatElapsed } from '../../formatting/formatTime';
import { useNote } from '../../stores/NoteContext';
import { useNow } from '../../stores/StoresContext';

/** How long an Ongoing entry has run: "1 h 41 min". */
export function useElapsedText({ at, stoppedAt }: Intervention): string {
  const now = useNow();
  const endTime = useNote((note) => stoppedAt ?? getOngoingEndTime(note.evacuation, now));
  return joinNumbersToUnits(formatElapsed(at, endTime));
}
