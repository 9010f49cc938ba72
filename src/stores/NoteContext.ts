import { createContext } from 'react';
import { useStore } from 'zustand';

import { useCommands, useStores } from './StoresContext';
import type { Note } from '../domain/note';
import type { AutosavedEdit, NoteEdit } from '../domain/noteEdit';
import { useRequiredContext } from '../services/useRequiredContext';

/** The id of the note that a screen and its sheets show. Provided only once the note is loaded. */
export const NoteContext = createContext<string | null>(null);

/** The commands of `NoteWriter`, bound to the note of the calling screen. */
export interface OpenNoteCommands {
  /** Reads the note without subscribing, for event handlers. */
  getNote(): Note;
  stageEdit(edit: AutosavedEdit): void;
  stageTextEdit(edit: AutosavedEdit, editSessionId: string): void;
  flushEdits(): Promise<void>;
  /** Call it inside `useCommand`. */
  editNote(...edits: NoteEdit[]): Promise<void>;
}

function requireNote(note: Note | undefined, noteId: string): Note {
  if (!note) throw new Error(`NoteContext names note ${noteId}, which is not loaded`);
  return note;
}

export function useNoteId(): string {
  return useRequiredContext(NoteContext, 'NoteContext');
}

export function useIsNoteLoaded(noteId: string): boolean {
  return useStore(useStores().openNotesStore, ({ openNotes }) => noteId in openNotes);
}

/** Subscribes to a part of the note, with its staged edits. `selector` must return a stable value. */
export function useNote<Selection>(selector: (note: Note) => Selection): Selection {
  const noteId = useNoteId();
  return useStore(useStores().openNotesStore, ({ openNotes }) =>
    selector(requireNote(openNotes[noteId]?.note, noteId)),
  );
}

export function useHasFailedSave(noteId: string): boolean {
  return useStore(useStores().openNotesStore, ({ openNotes }) =>
    Boolean(openNotes[noteId]?.saveFailure),
  );
}

export function useNoteCommands(): OpenNoteCommands {
  const commands = useCommands();
  const noteId = useNoteId();
  return {
    flushEdits: commands.flushEdits,
    getNote: () => requireNote(commands.getOpenNote(noteId), noteId),
    stageEdit: (edit) => commands.stageEdit(noteId, edit),
    stageTextEdit: (edit, editSessionId) => commands.stageTextEdit(noteId, edit, editSessionId),
    editNote: (...edits) => commands.editNote(noteId, ...edits),
  };
}
