import { useFocusEffect } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement } from 'react';
import { View } from 'react-native';

import { NoteRow } from './NoteRow';
import { NOTE_STATUSES, type NoteStatus, type NoteSummary } from '../domain/note';
import { hasContent } from '../domain/text';
import { strings } from '../i18n/en';
import { DatabaseFailure } from '../recovery/DatabaseFailure';
import { openNote, openSettings } from '../shell/navigation';
import { NO_FILTER, type NoteFilter } from '../stores/noteListStore';
import { useCommands, useNoteList } from '../stores/StoresContext';
import { Button, IconButton } from '../ui/Button';
import { ChoiceGroup, createChoices, type Choice } from '../ui/ChoiceGroup';
import { useCommand } from '../ui/CommandRunner';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { ListContent, ScrollContent } from '../ui/ScrollContent';
import { SearchField } from '../ui/SearchField';

const { noteList } = strings;

const STATUS_CHOICES: Choice<NoteStatus | null>[] = [
  { value: null, label: noteList.allStatuses },
  ...createChoices(NOTE_STATUSES, strings.statuses),
];

function isFiltering({ searchText, status }: NoteFilter): boolean {
  return hasContent(searchText) || status !== null;
}

function FilterControls(): ReactElement {
  const { searchText, status } = useNoteList((state) => state.filter);
  const setFilter = useNoteList((state) => state.setFilter);
  return (
    <View className="gap-2">
      <SearchField
        label={noteList.search}
        value={searchText}
        onChangeText={(text) => setFilter({ searchText: text })}
      />
      <ChoiceGroup
        label={noteList.statusFilter}
        choices={STATUS_CHOICES}
        selectedValue={status}
        onSelect={(value) => setFilter({ status: value })}
      />
    </View>
  );
}

function NoMatch(): ReactElement {
  const setFilter = useNoteList((state) => state.setFilter);
  return (
    <EmptyState icon={SearchX} title={noteList.noMatchTitle} body={noteList.noMatchBody}>
      <Button label={noteList.showAll} onPress={() => setFilter(NO_FILTER)} />
    </EmptyState>
  );
}

function renderNoteRow({ item }: { item: NoteSummary }): ReactElement {
  return <NoteRow note={item} />;
}

function NoteList(): ReactElement | null {
  const result = useNoteList((state) => state.result);
  const loadNextPage = useNoteList((state) => state.loadNextPage);
  if (!result) return null;
  if (result.notes.length === 0 && !isFiltering(result.filter)) {
    return (
      <ScrollContent>
        <EmptyState title={noteList.emptyTitle} body={noteList.emptyBody} />
      </ScrollContent>
    );
  }
  return (
    <ListContent
      data={result.notes}
      initialNumToRender={6}
      keyExtractor={({ id }) => id}
      renderItem={renderNoteRow}
      onEndReached={loadNextPage}
      ListHeaderComponent={FilterControls}
      ListEmptyComponent={NoMatch}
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
  useFocusEffect(useNoteList((state) => state.watchList));

  const settingsButton = (
    <IconButton label={strings.settings.title} icon={Settings} onPress={openSettings} />
  );
  const header = (
    <Header
      isLarge
      label={strings.common.appName}
      title={noteList.title}
      trailing={settingsButton}
    />
  );
  if (failureReason) {
    return (
      <DatabaseFailure
        header={header}
        title={strings.recovery.readFailedTitle}
        reason={failureReason}
        onRetry={reloadNotes}
      />
    );
  }
  return (
    <Screen header={header} footer={<NewNoteButton />}>
      <NoteList />
    </Screen>
  );
}
