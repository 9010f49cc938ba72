import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MissingRequirementList } from './MissingRequirementList';
import { useNoticeMessages } from './useNoticeMessages';
import { hasMissingRequirements } from '../../domain/completion';
import { strings } from '../../i18n/en';
import { useNote } from '../../stores/NoteContext';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useNoteTimeFormat } from '../useNoteFormat';

/** When the note was completed and last edited, and any required data that was removed since. */
export function CompletionStatus({ completedAt }: { completedAt: number }): ReactElement {
  const { formatRecentTime } = useNoteTimeFormat();
  const [editMessage] = useNoticeMessages('editedAfterCompletion');
  const isMissingData = useNote(hasMissingRequirements);

  return (
    <>
      <Card tone="subtle" className="flex-row items-center gap-2 px-3.5 py-3">
        <Icon icon={Check} color="accent" />
        <View className="flex-1">
          <Text variant="label" color="accent">
            {strings.overview.completedAt(formatRecentTime(completedAt))}
          </Text>
          {editMessage !== undefined && <Text>{editMessage}</Text>}
        </View>
      </Card>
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
