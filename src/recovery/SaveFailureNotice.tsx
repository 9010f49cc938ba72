import type { ReactElement } from 'react';

import { getFailureReason } from '../domain/repository';
import { strings } from '../i18n/en';
import { openFileRecovery } from '../shell/navigation';
import { useCommands, useSaveFailure } from '../stores/StoresContext';
import { useCommand, useCommandStatus } from '../ui/CommandRunner';
import { Notice } from '../ui/Notice';

const { common, recovery } = strings;

/** The one failure notice, pinned on every screen: for the last command, or else for autosave. */
export function SaveFailureNotice(): ReactElement | null {
  const { failure: commandFailure, isRunning } = useCommandStatus();
  const saveFailure = useSaveFailure();
  const retrySaving = useCommand(useCommands().retrySaving);
  const reason = commandFailure ? getFailureReason(commandFailure.error) : saveFailure;
  // Hiding it during a command makes a repeated failure visible, and announces it again.
  if (reason === null || isRunning) return null;

  const message = commandFailure?.message ?? common.saveFailed;
  const hasKnownCause = reason === 'corrupt' || reason === 'diskFull';
  return (
    <Notice
      isError
      message={
        hasKnownCause ? recovery.withCause(message, recovery.writeFailureCauses[reason]) : message
      }
      action={
        reason === 'corrupt'
          ? { label: recovery.useAnotherFile, onPress: openFileRecovery }
          : { label: common.retry, onPress: commandFailure?.retry ?? retrySaving }
      }
    />
  );
}
