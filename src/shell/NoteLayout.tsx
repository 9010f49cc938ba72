import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ScreenStack } from './ScreenStack';
import { NoteContext } from '../note/NoteContext';
import { NoteNotFoundScreen, NoteReadFailureScreen } from '../recovery/RecoveryScreens';
import { createOpenNoteStore } from '../stores/openNoteStore';
import { useStores } from '../stores/StoresContext';

/** While a sheet is open, the back swipe of iOS must not close the whole note from under it. */
function NoteStack(): ReactElement {
  const rootNavigation = useNavigation('/');
  const handleCoverChange = useCallback(
    (isCovered: boolean) => rootNavigation.setOptions({ gestureEnabled: !isCovered }),
    [rootNavigation],
  );
  return <ScreenStack onCoverChange={handleCoverChange} />;
}

/** Loads one note and provides it to its screens. Mount it with `key={noteId}`. */
export function NoteLayout({ noteId }: { noteId: string }): ReactElement | null {
  const { databaseStore } = useStores();
  const [noteStore] = useState(() => createOpenNoteStore(noteId, databaseStore));
  const status = useStore(noteStore, (state) => state.status);

  useEffect(() => {
    void noteStore.getState().loadNote();
    return noteStore.getState().subscribeToWrites();
  }, [noteStore]);

  switch (status) {
    case 'loading':
      // The read finishes within the screen transition, where a spinner would only flash.
      return null;
    case 'missing':
      return <NoteNotFoundScreen />;
    case 'failed':
      return <NoteReadFailureScreen onRetry={noteStore.getState().loadNote} />;
    case 'ready':
      return (
        <NoteContext value={noteStore}>
          <NoteStack />
        </NoteContext>
      );
  }
}
