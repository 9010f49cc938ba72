import { useFocusEffect } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { NoteRow } from './NoteRow';
import { NOTE_STATUSES, type NoteStatus, type NoteSummary } from '../domain/note';
import { getFailureReason } from '../domain/repository';
import { hasContent } from '../domain/text';
import { strings } from '../i18n/en';
import { useCreateNote } from '../note/useCreateNote';
import { DatabaseFailure } from '../recovery/DatabaseFailure';
import { SettingsFailureNotice } from '../settings/SettingsFailureNotice';
import { openNote, openSettings } from '../shell/navigation';
import { NO_FILTER, type NoteFilter } from '../stores/noteListStore';
import { useStores } from '../stores/StoresContext';
import { Button, IconButton } from '../ui/Button';
import { ChoiceGroup, createChoices, type Choice } from '../ui/ChoiceGroup';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { FailureNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ListContent, ScrollContent } from '../ui/ScrollContent';
import { SearchField } from '../ui/SearchField';
import { useAction } from '../ui/useAction';

const { noteList } = strings;

const STATUS_CHOICES: Choice<NoteStatus | null>[] = [
  { value: null, label: noteList.allStatuses },
  ...createChoices(NOTE_STATUSES, strings.statuses),
];

function isFiltering({ searchText, status }: NoteFilter): boolean {
  return hasContent(searchText) || status !== null;
}

/** Reloads on focus, and after each write while focused: a closing screen saves after it is left. */
function useReloadWhileFocused(): void {
  const { noteListStore, databaseStore } = useStores();
  useFocusEffect(
    useCallback(() => {
      const reloadNotes = (): void => void noteListStore.getState().reloadNotes();
      reloadNotes();
      return databaseStore.subscribe(reloadNotes);
    }, [noteListStore, databaseStore]),
  );
}

function FilterControls(): ReactElement {
  const { noteListStore } = useStores();
  const { searchText, status } = useStore(noteListStore, (state) => state.filter);
  const { setFilter } = noteListStore.getState();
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
  const { setFilter } = useStores().noteListStore.getState();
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
  const { noteListStore } = useStores();
  const result = useStore(noteListStore, (state) => state.result);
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
      onEndReached={noteListStore.getState().loadNextPage}
      ListHeaderComponent={FilterControls}
      ListEmptyComponent={NoMatch}
    />
  );
}

function NewNoteButton(): ReactElement {
  const { noteListStore } = useStores();
  const createNote = useCreateNote();
  const creating = useAction(async () => {
    try {
      openNote(await createNote());
      // The new note is in the list on return, whatever was being searched for.
      if (isFiltering(noteListStore.getState().filter))
        noteListStore.getState().setFilter(NO_FILTER);
    } catch (error) {
      // A retry cannot succeed on a damaged file, so the screen offers another file instead.
      if (getFailureReason(error) !== 'corrupt') throw error;
      noteListStore.getState().reportFailure('corrupt');
    }
  });
  return (
    <>
      <SettingsFailureNotice />
      <FailureNotice {...creating} />
      <Button label={noteList.newNote} variant="accent" icon={Plus} onPress={creating.run} />
    </>
  );
}

export function NoteListScreen(): ReactElement {
  const { noteListStore } = useStores();
  const failureReason = useStore(noteListStore, (state) => state.failureReason);
  useReloadWhileFocused();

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
        onRetry={noteListStore.getState().reloadNotes}
      />
    );
  }
  return (
    <Screen header={header} footer={<NewNoteButton />}>
      <NoteList />
    </Screen>
  );
}
