import { useEffect, useState } from 'react';

import type { Note } from '../../../domain/note';
import { useNote } from '../../../stores/NoteContext';
import { useCommands } from '../../../stores/StoresContext';

type OtherNotesState = { status: 'loading' | 'failed' } | { status: 'loaded'; notes: Note[] };

/** Reads the notes of the other patients of the incident. */
export function useOtherNotes(): { state: OtherNotesState; retry(): void } {
  const { readNotes } = useCommands();
  const otherPatients = useNote((note) => note.otherPatients);
  const [state, setState] = useState<OtherNotesState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    readNotes(otherPatients.map(({ id }) => id)).then(
      (results) => setState({ status: 'loaded', notes: results.map(({ note }) => note) }),
      () => setState({ status: 'failed' }),
    );
  }, [readNotes, otherPatients, attemptCount]);

  return { state, retry: () => setAttemptCount((count) => count + 1) };
}
