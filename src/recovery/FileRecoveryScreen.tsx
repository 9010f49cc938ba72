import type { ReactElement } from 'react';

import { DatabaseFailure } from './DatabaseFailure';
import { strings } from '../i18n/en';
import { returnToNoteList, returnToPreviousScreen } from '../shell/navigation';
import { useCommands } from '../stores/StoresContext';
import { BackButton } from '../ui/BackButton';
import { Header } from '../ui/Header';
import { PinnedNoticeContext } from '../ui/PinnedNoticeContext';

/** Offers another file after a write found the active one damaged. */
export function FileRecoveryScreen(): ReactElement {
  const { retrySaving } = useCommands();
  return (
    <PinnedNoticeContext value={null}>
      <DatabaseFailure
        header={
          <Header
            title={strings.recovery.useAnotherFile}
            leading={<BackButton onPress={returnToPreviousScreen} />}
          />
        }
        title={strings.recovery.writeFailedTitle}
        reason="corrupt"
        onRetry={() => retrySaving().then(returnToPreviousScreen)}
        onFileSwitched={returnToNoteList}
      />
    </PinnedNoticeContext>
  );
}
