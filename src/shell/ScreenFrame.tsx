import { useIsFocused } from 'expo-router';
import { startTransition, useRef, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { NoteLoader } from './NoteLoader';
import { NoteRenderFailureScreen } from '../recovery/RecoveryScreens';
import { SheetHost } from '../ui/SheetHost';

interface ScreenFrameProps {
  route: { name: string; params?: { id?: string } };
  navigation: { setOptions(options: { gestureEnabled: boolean }): void };
  children: ReactNode;
}

/** Gives each screen its sheets, and gives a screen of a note and its sheets that one note. */
export function ScreenFrame({ route, navigation, children }: ScreenFrameProps): ReactElement {
  const noteId = route.name.startsWith('note/') ? route.params?.id : undefined;
  const isFocused = useIsFocused();
  const hadOpenSheet = useRef(false);

  /** The back swipe of iOS must not close the screen under an open sheet. */
  function updateBackSwipe(hasOpenSheet: boolean): void {
    // setOptions re-renders the navigator, so it is not called for the initial state, and
    // it does not delay the sheet's first frame.
    if (hasOpenSheet !== hadOpenSheet.current)
      startTransition(() => navigation.setOptions({ gestureEnabled: !hasOpenSheet }));
    hadOpenSheet.current = hasOpenSheet;
  }

  const screen = (
    <SheetHost isActive={isFocused} onOpenChange={updateBackSwipe}>
      {children}
    </SheetHost>
  );
  if (noteId === undefined) return screen;
  return (
    // A link can change the id of a mounted route. The key then resets the screen and its sheets.
    <ErrorBoundary key={noteId} FallbackComponent={NoteRenderFailureScreen}>
      <NoteLoader noteId={noteId}>{screen}</NoteLoader>
    </ErrorBoundary>
  );
}
