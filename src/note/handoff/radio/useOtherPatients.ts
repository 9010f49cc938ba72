import { useEffect, useState } from 'react';

import type { ScenePatient } from '../../../reports/radio/buildSceneReport';
import { useNote } from '../../../stores/NoteContext';
import { useCommands } from '../../../stores/StoresContext';

type OtherPatientsState =
  { status: 'loading' | 'failed' } | { status: 'loaded'; patients: ScenePatient[] };

/** Reads the notes of the other patients of the incident. */
export function useOtherPatients(): { state: OtherPatientsState; retry(): void } {
  const { readNotes } = useCommands();
  const otherPatients = useNote((note) => note.otherPatients);
  const [state, setState] = useState<OtherPatientsState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    readNotes(otherPatients.map(({ id }) => id)).then(
      (patients) => setState({ status: 'loaded', patients }),
      () => setState({ status: 'failed' }),
    );
  }, [readNotes, otherPatients, attemptCount]);

  return { state, retry: () => setAttemptCount((count) => count + 1) };
}
