import { getOngoingEndTime } from '../../domain/currentState';
import type { Intervention } from '../../domain/intervention';
import { formatElapsed } from '../../formatting/formatTime';
import { useNote } from '../../stores/NoteContext';
import { useNow } from '../../stores/StoresContext';

/** How long an Ongoing entry has run: "1 h 41 min", with no-break spaces. Null if unknown. */
export function useElapsedText({ at }: Intervention): string | null {
  const now = useNow();
  const endTime = useNote((note) => getOngoingEndTime(note, now));
  return endTime === null ? null : formatElapsed(at, endTime).replace(/ /g, '\u00a0');
}
