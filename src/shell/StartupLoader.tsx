import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useAppLifecycle } from './useAppLifecycle';
import { strings } from '../i18n/en';
import { DatabaseFailure } from '../recovery/DatabaseFailure';
import { OpeningScreen } from '../recovery/OpeningScreen';
import { SaveFailureNotice } from '../recovery/SaveFailureNotice';
import {
  useAreSettingsLoaded,
  useCommands,
  useDatabase,
  useSetting,
} from '../stores/StoresContext';
import { CommandRunner } from '../ui/CommandRunner';
import { FONT_FILES } from '../ui/fonts';
import { PinnedNoticeContext } from '../ui/PinnedNoticeContext';
import { ThemeRoot } from '../ui/theme';

/** If opening the database takes longer, as a migration can, a busy indicator replaces the splash. */
const MAX_SPLASH_DURATION_MS = 1000;

const PINNED_NOTICE = <SaveFailureNotice />;

function useSplashScreen(canRender: boolean, hasContent: boolean): void {
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (hasContent) return undefined;
    const timer = setTimeout(() => setHasTimedOut(true), MAX_SPLASH_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hasContent]);

  useEffect(() => {
    if (canRender && (hasContent || hasTimedOut)) hideSplashScreen();
  }, [canRender, hasContent, hasTimedOut]);
}

/** Renders `children` once the fonts, the settings and the database are loaded. */
export function StartupLoader({ children }: { children: ReactNode }): ReactElement | null {
  const { openDatabase } = useCommands();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isDatabaseOpen = useDatabase((state) => state.repository !== null);
  const failureReason = useDatabase((state) => state.failureReason);
  const theme = useSetting('theme');
  const canRender = useAreSettingsLoaded() && (areFontsLoaded || fontError !== null);
  const hasContent = isDatabaseOpen || failureReason !== null;
  useAppLifecycle();
  useSplashScreen(canRender, hasContent);

  if (!canRender) return null;
  return (
    <ThemeRoot theme={theme}>
      <CommandRunner>
        <PinnedNoticeContext value={PINNED_NOTICE}>
          {isDatabaseOpen && children}
          {!hasContent && <OpeningScreen />}
          {failureReason && (
            <DatabaseFailure
              title={strings.recovery.openFailedTitle}
              reason={failureReason}
              onRetry={openDatabase}
            />
          )}
        </PinnedNoticeContext>
      </CommandRunner>
    </ThemeRoot>
  );
}
