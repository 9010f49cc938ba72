import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { strings } from '../i18n/en';
import { returnToNoteList } from '../shell/navigation';
import { useCommands } from '../stores/StoresContext';
import { Button } from '../ui/Button';
import { useCommand } from '../ui/CommandRunner';
import { Notice } from '../ui/Notice';
import { ScrollContent } from '../ui/ScrollContent';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const labels = strings.settings;

export function DeleteAllSheet(): ReactElement {
  const { deleteAllNotes } = useCommands();
  const [typedText, setTypedText] = useState('');
  const [isMismatch, setIsMismatch] = useState(false);

  const confirmDeletion = useCommand(async () => {
    if (typedText.trim().toUpperCase() !== labels.confirmationWord) return setIsMismatch(true);
    await deleteAllNotes();
    returnToNoteList();
  });

  return (
    <Sheet
      isFullHeight
      title={labels.deleteAllTitle}
      footer={
        <Button label={labels.deleteAll} variant="danger" icon={Trash} onPress={confirmDeletion} />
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
