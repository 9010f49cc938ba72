import { formatUniquePatientTitle } from '../formatting/formatPatient';
import { createTimeFormat, formatUtcOffset, type TimeFormat } from '../formatting/formatTime';
import { strings } from '../i18n/en';
import { useNote } from '../stores/NoteContext';
import { useDeviceUtcOffset, useNow } from '../stores/StoresContext';

export function useNoteTimeFormat(): TimeFormat {
  const utcOffsetMinutes = useNote((note) => note.utcOffsetMinutes);
  const now = useNow();
  return createTimeFormat(utcOffsetMinutes, now);
}

/** The header lines that name the patient, and the note's UTC offset if the phone's differs. */
export function usePatientHeader(): { label: string; caption: string | null } {
  const label = useNote((note) => formatUniquePatientTitle(note.details, note.patientNumber));
  const utcOffsetMinutes = useNote((note) => note.utcOffsetMinutes);
  const hasOtherOffset = useDeviceUtcOffset() !== utcOffsetMinutes;
  return {
    label,
    caption: hasOtherOffset ? strings.time.noteOffset(formatUtcOffset(utcOffsetMinutes)) : null,
  };
}
