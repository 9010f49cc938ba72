import { useFocusEffect } from 'expo-router';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { NoteList } from './NoteList';
import { strings } from '../i18n/en';
import { DatabaseFailure } from '../recovery/DatabaseFailure';
import { openNote, openSettings } from '../shell/navigation';
import { useCommands, useNoteList, useSetting } from '../stores/StoresContext';
import { Button, IconButton } from '../ui/Button';
import { useCommand } from '../ui/CommandRunner';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { useChoicePress } from '../ui/useChoicePress';

const { noteList } = strings;

function ThemeButton(): ReactElement {
  const { updateSettings } = useCommands();
  const otherTheme = useSetting('theme') === 'Dark' ? 'Light' : 'Dark';
  // The button is one choice, so the second tap of a double tap does not switch back.
  const handlePress = useChoicePress(() => updateSettings({ theme: otherTheme }));
  return (
    <IconButton
      label={noteList.switchThemeLabels[otherTheme]}
      icon={otherTheme === 'Light' ? Sun : Moon}
      onPress={() => handlePress('theme')}
    />
  );
}

function ListHeader(): ReactElement {
  return (
    <Header
      isLarge
      label={strings.common.appName}
      title={noteList.title}
      trailing={
        <>
          <ThemeButton />
          <IconButton label={strings.settings.title} icon={Settings} onPress={openSettings} />
        </>
      }
    />
  );
}

function NewNoteButton(): ReactElement {
  const { createNote } = useCommands();
  const startNote = useCommand(async () => openNote(await createNote()));
  return <Button label={noteList.newNote} variant="accent" icon={Plus} onPress={startNote} />;
}

export function NoteListScreen(): ReactElement {
  const failureReason = useNoteList((state) => state.failureReason);
  const reloadNotes = useNoteList((state) => state.reloadNotes);
  const watchList = useNoteList((state) => state.watchList);
  useFocusEffect(watchList);

  if (failureReason) {
    return (
      <DatabaseFailure
        header={<ListHeader />}
        title={strings.recovery.readFailedTitle}
        reason={failureReason}
        onRetry={reloadNotes}
      />
    );
  }
  return (
    <Screen header={<ListHeader />} footer={<NewNoteButton />}>
      <NoteList />
    </Screen>
  );
}
