import type { ReactElement } from 'react';

import type { StorageErrorReason } from '../domain/repository';
import { joinSentences } from '../formatting/formatText';
import { strings } from '../i18n/en';
import { openFileRecovery } from '../shell/navigation';
import { Notice } from '../ui/Notice';

const { recovery } = strings;

interface ReadFailureNoticeProps {
  message: string;
  reason: StorageErrorReason;
}

/** Rendered instead of data that a query could not read. For a corrupt file, it offers another. */
export function ReadFailureNotice({ message, reason }: ReadFailureNoticeProps): ReactElement {
  return (
    <Notice
      isError
      message={joinSentences([message, recovery.causes[reason]])}
      action={
        reason === 'corrupt' ? { label: recovery.newFile, onPress: openFileRecovery } : undefined
      }
    />
  );
}
