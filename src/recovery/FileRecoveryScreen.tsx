import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FileFailureLayout } from './FileFailureLayout';
import { NewFileButton, NewFileCard } from './NewFileOffer';
import { strings } from '../i18n/en';
import { returnToPreviousScreen } from '../shell/navigation';
import { BackButton } from '../ui/BackButton';
import { Header } from '../ui/Header';

const { recovery } = strings;

/**
 * Offers a new file after an operation found the active one corrupt. It offers no existing file,
 * which could hold an older copy of the open note.
 */
export function FileRecoveryScreen(): ReactElement {
  // A link to the bare route must not state that a healthy file is damaged.
  if (useLocalSearchParams().reason !== 'corrupt') return <Redirect href="/" />;
  return (
    <FileFailureLayout
      header={
        <Header
          title={recovery.anotherFile}
          leading={<BackButton onPress={returnToPreviousScreen} />}
        />
      }
      title={recovery.writeFailedTitle}
      body={recovery.writeFailedBody}
      footer={<NewFileButton onSwitched={returnToPreviousScreen} />}
    >
      <NewFileCard title={recovery.copyTitle} body={recovery.copyBody} />
    </FileFailureLayout>
  );
}
