import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { strings } from '../i18n/en';
import { returnToNoteList } from '../shell/navigation';
import { useStores } from '../stores/StoresContext';
import { Button } from '../ui/Button';
import { FailureNotice, Notice } from '../ui/Notice';
import { ScrollContent } from '../ui/ScrollContent';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useAction } from '../ui/useAction';

const labels = strings.settings;

export function DeleteAllSheet(): ReactElement {
  const { databaseStore, autosaveStore, noteListStore } = useStores();
  const [typedText, setTypedText] = useState('');
  const [isMismatch, setIsMismatch] = useState(false);

  const deleting = useAction(async () => {
    if (typedText.trim().toUpperCase() !== labels.confirmationWord) return setIsMismatch(true);
    await databaseStore.getState().deleteAllNotes();
    autosaveStore.getState().discardChanges();
    noteListStore.getState().resetList();
    returnToNoteList();
  });

  return (
    <Sheet
      isFullHeight
      title={labels.deleteAllTitle}
      footer={
        <>
          <FailureNotice {...deleting} />
          <Button
            label={labels.deleteAll}
            variant="danger"
            icon={Trash}
            isBusy={deleting.isBusy}
            onPress={deleting.run}
          />
        </>
      }
    >
      <ScrollContent>
        <Text color="textSecondary">{labels.deleteAllBody}</Text>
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
  );
}
