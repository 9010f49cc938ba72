import type { ErrorBoundaryProps } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import Signpost from 'lucide-react-native/icons/signpost';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { FileFailureLayout } from './FileFailureLayout';
import { NewFileButton, NewFileCard } from './NewFileOffer';
import type { StorageErrorReason } from '../domain/repository';
import { strings } from '../i18n/en';
import { returnToNoteList } from '../shell/navigation';
import { useNoteList } from '../stores/StoresContext';
import { BackButton } from '../ui/BackButton';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';

const { recovery } = strings;

interface RecoveryScreenProps {
  icon: LucideIcon;
  title: string;
  body: string;
  onRetry?(): void;
  onBack?(): void;
}

function RecoveryScreen({ onRetry, onBack, ...message }: RecoveryScreenProps): ReactElement {
  return (
    <Screen
      footer={
        <>
          {onBack && (
            <Button
              label={recovery.backToNotes}
              variant={onRetry ? 'outline' : 'accent'}
              onPress={onBack}
            />
          )}
          {onRetry && <Button label={strings.common.tryAgain} variant="accent" onPress={onRetry} />}
        </>
      }
    >
      <ScrollContent>
        <EmptyState {...message} isError={onRetry !== undefined} />
      </ScrollContent>
    </Screen>
  );
}

export function RouteNotFoundScreen(): ReactElement {
  return (
    <RecoveryScreen
      icon={Signpost}
      title={recovery.routeMissingTitle}
      body={recovery.routeMissingBody}
      onBack={returnToNoteList}
    />
  );
}

export function NoteNotFoundScreen(): ReactElement {
  return (
    <RecoveryScreen
      icon={FileQuestion}
      title={recovery.noteMissingTitle}
      body={recovery.noteMissingBody}
      onBack={returnToNoteList}
    />
  );
}

function CorruptNoteScreen({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <FileFailureLayout
      header={<Header title={recovery.note} leading={<BackButton onPress={returnToNoteList} />} />}
      title={recovery.noteFailedTitle}
      body={recovery.reasons.corrupt}
      footer={
        <>
          <Button label={strings.common.tryAgain} onPress={onRetry} />
          <NewFileButton onSwitched={returnToNoteList} />
        </>
      }
    >
      <NewFileCard />
    </FileFailureLayout>
  );
}

export function NoteReadFailureScreen({
  reason,
  onRetry,
}: {
  reason: StorageErrorReason;
  onRetry(): void;
}): ReactElement {
  if (reason === 'corrupt') return <CorruptNoteScreen onRetry={onRetry} />;
  return (
    <RecoveryScreen
      icon={TriangleAlert}
      title={recovery.noteFailedTitle}
      body={recovery.reasons[reason]}
      onRetry={onRetry}
      onBack={returnToNoteList}
    />
  );
}

/** The error boundary of a note. The error is not shown, because it may quote patient text. */
export function NoteRenderFailureScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <RecoveryScreen
      icon={TriangleAlert}
      title={recovery.renderFailedTitle}
      body={recovery.renderFailedBody}
      onRetry={resetErrorBoundary}
      onBack={returnToNoteList}
    />
  );
}

/** The root error boundary. It replaces the navigator, so it cannot offer Back. */
export function RootRenderFailureScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const resetList = useNoteList((state) => state.resetList);

  function retryWithoutCachedRows(): void {
    // A cached row that caused the error would cause it again before the list could reload.
    resetList();
    void retry();
  }

  return (
    <RecoveryScreen
      icon={TriangleAlert}
      title={recovery.renderFailedTitle}
      body={recovery.renderFailedBody}
      onRetry={retryWithoutCachedRows}
    />
  );
}
