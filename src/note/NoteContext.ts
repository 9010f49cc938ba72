import { createContext, useCallback } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Note } from '../domain/note';
import { formatPatientTitle } from '../formatting/formatPatient';
import { createTimeFormat, formatUtcOffset, type TimeFormat } from '../formatting/formatTime';
import { strings } from '../i18n/en';
import { useRequiredContext } from '../services/useRequiredContext';
import type { OpenNoteState } from '../stores/openNoteStore';
import { useDeviceUtcOffset, useNow } from '../stores/StoresContext';

/** Provided only once the note is loaded. */
export const NoteContext = createContext<StoreApi<OpenNoteState> | null>(null);

function requireNote({ note, status }: OpenNoteState): Note {
  if (!note) throw new Error(`NoteContext was read while its status is ${status}`);
  return note;
}

/** Subscribes to a part of the open note. `selector` must return a stable value. */
export function useNote<Selection>(selector: (note: Note) => Selection): Selection {
  return useStore(useRequiredContext(NoteContext, 'NoteContext'), (state) =>
    selector(requireNote(state)),
  );
}

/** Returns a function that reads the open note without subscribing, for event handlers. */
export function useNoteGetter(): () => Note {
  const store = useRequiredContext(NoteContext, 'NoteContext');
  return useCallback(() => requireNote(store.getState()), [store]);
}

export function useNoteId(): string {
  return useNote((note) => note.id);
}

export function useNoteTimeFormat(): TimeFormat {
  const utcOffsetMinutes = useNote((note) => note.utcOffsetMinutes);
  const now = useNow();
  return createTimeFormat(utcOffsetMinutes, now);
}

/** The header lines that name the patient, and the note's UTC offset if the phone's differs. */
export function usePatientHeader(): { label: string; caption: string | null } {
  const label = useNote((note) => formatPatientTitle(note.details, note.patientNumber));
  const utcOffsetMinutes = useNote((note) => note.utcOffsetMinutes);
  const hasOtherOffset = useDeviceUtcOffset() !== utcOffsetMinutes;
  return {
    label,
    caption: hasOtherOffset ? strings.time.noteOffset(formatUtcOffset(utcOffsetMinutes)) : null,
  };
}
