import type { ReactElement, ReactNode } from 'react';

import { getFailureReason } from '../domain/repository';
import { joinSentences } from '../formatting/formatText';
import { strings } from '../i18n/en';
import { openFileRecovery } from '../shell/navigation';
import { useCommands, useSaveFailure } from '../stores/StoresContext';
import { useCommand, useCommandStatus } from '../ui/CommandRunner';
import { Notice } from '../ui/Notice';
import { PinnedNoticeContext } from '../ui/PinnedNoticeContext';
import { useLayout } from '../ui/useLayout';

const { common, recovery } = strings;

interface SaveFailureNoticeProps {
  /** Offers Retry for a corrupt file too, instead of leading to the recovery screen. */
  isRetryOnly?: boolean;
}

/** The one failure notice, pinned on every screen: for the last command, or else for autosave. */
export function SaveFailureNotice({ isRetryOnly }: SaveFailureNoticeProps): ReactElement | null {
  const { failure: commandFailure, isRunning } = useCommandStatus();
  const saveFailure = useSaveFailure();
  const retrySaving = useCommand(useCommands().retrySaving);
  const { isShort } = useLayout();
  const reason = commandFailure ? getFailureReason(commandFailure.error) : saveFailure;
  // Hiding it during a command makes a repeated failure visible, and announces it again.
  if (reason === null || isRunning) return null;

  // Above a keypad, a short phone has room for two lines, which the shorter wording fits.
  const cause = recovery.causes[reason];
  const saveMessage = cause && isShort ? recovery.shortSaveFailed : common.saveFailed;
  const message = commandFailure?.message ?? saveMessage;
  const anotherFileLabel = isShort ? recovery.newFile : recovery.anotherFile;
  return (
    <Notice
      isError
      message={cause ? joinSentences([message, cause]) : message}
      action={
        reason === 'corrupt' && !isRetryOnly
          ? { label: anotherFileLabel, onPress: openFileRecovery }
          : { label: common.retry, onPress: commandFailure?.retry ?? retrySaving }
      }
    />
  );
}

const RETRY_ONLY_NOTICE = <SaveFailureNotice isRetryOnly />;

/** For a screen or a sheet that offers another file itself. */
export function RetryOnlyNoticeProvider({ children }: { children: ReactNode }): ReactElement {
  return <PinnedNoticeContext value={RETRY_ONLY_NOTICE}>{children}</PinnedNoticeContext>;
}
