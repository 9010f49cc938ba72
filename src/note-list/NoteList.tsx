import isDeepEqual from 'fast-deep-equal';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { IncidentHeader } from './IncidentHeader';
import { createListRows, type ListRow } from './listRows';
import { NoteRow } from './NoteRow';
import { NOTE_STATUSES, type NoteStatus } from '../domain/note';
import { strings } from '../i18n/en';
import { isFiltering, NO_FILTER } from '../stores/noteListStore';
import { useNoteList } from '../stores/StoresContext';
import { Button } from '../ui/Button';
import { GroupedListRow } from '../ui/Card';
import { createChoices, type Choice } from '../ui/ChoiceGroup';
import { EmptyState } from '../ui/EmptyState';
import { ListContent, ScrollContent } from '../ui/ScrollContent';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';

const { noteList } = strings;

const STATUS_CHOICES: Choice<NoteStatus | null>[] = [
  { value: null, label: noteList.allStatuses },
  ...createChoices(NOTE_STATUSES, strings.statuses),
];

function FilterControls(): ReactElement {
  const { searchText, status } = useNoteList((state) => state.filter);
  const setFilter = useNoteList((state) => state.setFilter);
  return (
    <View className="gap-3">
      <SearchField
        label={noteList.search}
        value={searchText}
        onChangeText={(text) => setFilter({ searchText: text })}
      />
      <SegmentedControl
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

// Each read of the list creates new summary objects, so rows are compared by value.
const CardRow = memo(function CardRow({ note, index, cardRowCount }: ListRow): ReactElement {
  const isIncident = note.incidentPatientCount > 1;
  const isFirst = index === 0;
  return (
    <View className={isFirst ? 'pt-3' : ''}>
      {isFirst && isIncident && <IncidentHeader note={note} listedCount={cardRowCount} />}
      <GroupedListRow isFirst={isFirst && !isIncident} isLast={index === cardRowCount - 1}>
        <NoteRow note={note} />
      </GroupedListRow>
    </View>
  );
}, isDeepEqual);

function renderRow({ item }: { item: ListRow }): ReactElement {
  return <CardRow {...item} />;
}

export function NoteList(): ReactElement | null {
  const result = useNoteList((state) => state.result);
  const scrollResetCount = useNoteList((state) => state.scrollResetCount);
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
      // The count changes while another screen covers the list, so it remounts instead of scrolling.
      key={scrollResetCount}
      gap={0}
      data={createListRows([...result.notes, ...result.olderIncidentNotes])}
      initialNumToRender={6}
      keyExtractor={({ note }) => note.id}
      renderItem={renderRow}
      onEndReached={loadNextPage}
      ListHeaderComponent={FilterControls}
      ListEmptyComponent={NoMatch}
    />
  );
}
