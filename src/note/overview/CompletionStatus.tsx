import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { hasMissingRequirements, MissingRequirementList } from './MissingRequirementList';
import { useNoticeMessages } from './useNoticeMessages';
import { strings } from '../../i18n/en';
import { useNote } from '../../stores/NoteContext';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useNoteTimeFormat } from '../useNoteFormat';

/** When the note was completed and last edited, and any required data that was removed since. */
export function CompletionStatus({ completedAt }: { completedAt: number }): ReactElement {
  const { formatRecentTime } = useNoteTimeFormat();
  const editMessages = useNoticeMessages('editedAfterCompletion');
  const isMissingData = useNote(hasMissingRequirements);
  const lines = [strings.overview.completedAt(formatRecentTime(completedAt)), ...editMessages];

  return (
    <>
      <Notice icon={Check} message={lines.join('\n')} />
      {isMissingData && (
        <Card className="px-4 pt-3">
          <Text role="heading" variant="label" color="accent">
            {strings.completion.missingAfterCompletion}
          </Text>
          <MissingRequirementList />
        </Card>
      )}
    </>
  );
}
