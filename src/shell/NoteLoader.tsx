import { useEffect, useState, type ReactNode } from 'react';

import { getFailureReason, type StorageErrorReason } from '../domain/repository';
import { NoteNotFoundScreen, NoteReadFailureScreen } from '../recovery/RecoveryScreens';
import { NoteContext, useIsNoteLoaded } from '../stores/NoteContext';
import { useCommands } from '../stores/StoresContext';

/** Keeps one note in memory, and renders `children` with it. */
export function NoteLoader({
  noteId,
  children,
}: {
  noteId: string;
  children: ReactNode;
}): ReactNode {
  const { retainNote, loadNote } = useCommands();
  const isLoaded = useIsNoteLoaded(noteId);
  const [failure, setFailure] = useState<StorageErrorReason | 'missing' | null>(null);

  useEffect(() => retainNote(noteId), [retainNote, noteId]);

  useEffect(() => {
    if (isLoaded || failure) return;
    loadNote(noteId).then(
      (exists) => setFailure(exists ? null : 'missing'),
      (error: unknown) => setFailure(getFailureReason(error)),
    );
  }, [isLoaded, failure, loadNote, noteId]);

  if (isLoaded) return <NoteContext value={noteId}>{children}</NoteContext>;
  if (failure === 'missing') return <NoteNotFoundScreen />;
  if (failure) return <NoteReadFailureScreen reason={failure} onRetry={() => setFailure(null)} />;
  // The read finishes within the screen transition, where a spinner would only flash.
  return null;
}
