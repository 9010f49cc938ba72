import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RetryOnlyNoticeProvider } from './SaveFailureNotice';
import { strings } from '../i18n/en';
import { selectKeptFileCount } from '../stores/databaseStore';
import { useCommands, useDatabase } from '../stores/StoresContext';
import { useDatabaseQuery } from '../stores/useDatabaseQuery';
import { Button } from '../ui/Button';
import { GroupedCard } from '../ui/Card';
import { ActionRow } from '../ui/CardRows';
import { useCommand } from '../ui/CommandRunner';
import { Notice } from '../ui/Notice';
import { ScrollContent } from '../ui/ScrollContent';
import { Sheet } from '../ui/Sheet';
import { useSheets } from '../ui/SheetHost';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const labels = strings.deleteAll;

interface DeleteAllProps {
  onDeleted?(): void;
}

function DeletionScope(): ReactElement {
  const { value: noteCount } = useDatabaseQuery(useCommands().countNotes);
  const keptFileCount = useDatabase(selectKeptFileCount);
  return (
    <View className="gap-1 rounded-card bg-dangerSubtle p-4">
      <Text variant="label" color="danger">
        {keptFileCount > 0
          ? labels.scopeWithKeptFiles(noteCount, keptFileCount)
          : labels.scope(noteCount)}
      </Text>
      <Text>{labels.body}</Text>
    </View>
  );
}

function DeleteAllSheet({ onDeleted }: DeleteAllProps): ReactElement {
  const { deleteAllNotes } = useCommands();
  const { closeSheet } = useSheets();
  const [typedText, setTypedText] = useState('');
  const [isMismatch, setIsMismatch] = useState(false);

  // Retry runs this too, so the word is checked inside the command.
  const confirmDeletion = useCommand(async () => {
    if (typedText.trim().toUpperCase() !== labels.confirmationWord) return setIsMismatch(true);
    await deleteAllNotes();
    closeSheet();
    onDeleted?.();
  }, labels.failed);

  return (
    <RetryOnlyNoticeProvider>
      <Sheet
        isFullHeight
        title={labels.title}
        footer={
          <Button label={labels.action} variant="danger" icon={Trash} onPress={confirmDeletion} />
        }
      >
        <ScrollContent>
          <DeletionScope />
          <TextField
            isSingleLine
            autoCapitalize="characters"
            label={labels.confirmationField}
            value={typedText}
            isInvalid={isMismatch}
            onChangeText={(text) => {
              setTypedText(text);
              setIsMismatch(false);
            }}
          >
            {isMismatch && <Notice isError message={labels.confirmationMismatch} />}
          </TextField>
        </ScrollContent>
      </Sheet>
    </RetryOnlyNoticeProvider>
  );
}

/** The row that opens the confirmation of Delete all notes. It needs no open database. */
export function DeleteAllCard({ onDeleted }: DeleteAllProps): ReactElement {
  const { openSheet } = useSheets();
  return (
    <GroupedCard>
      <ActionRow
        isDestructive
        icon={Trash}
        label={labels.action}
        onPress={() => openSheet(<DeleteAllSheet onDeleted={onDeleted} />)}
      />
    </GroupedCard>
  );
}
