import { useEffect, useRef, type ReactElement } from 'react';
import { View, type FlatList, type ViewToken } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AssessmentFooter } from './AssessmentFooter';
import { DifferentialRow } from './DifferentialRow';
import { listFilledDifferentials } from '../../domain/completion';
import { strings } from '../../i18n/en';
import { useNote } from '../../stores/NoteContext';
import { GroupedListRow } from '../../ui/Card';
import { EmptyListHint } from '../../ui/EmptyState';
import { GroupHeading } from '../../ui/Field';
import { ListContent } from '../../ui/ScrollContent';
import { useStableCallback } from '../../ui/useStableCallback';
import { NoteTextField } from '../fields/AutosavedTextField';
import { NoteScreen } from '../NoteScreen';

export function AssessmentScreen(): ReactElement {
  const ids = useNote(useShallow((note) => listFilledDifferentials(note).map(({ id }) => id)));
  const listRef = useRef<FlatList<string>>(null);
  /** The id of a new problem, until its row has been in view. */
  const scrollTargetId = useRef<string | null>(null);

  function setScrollTarget(id: string): void {
    scrollTargetId.current = id;
  }

  /** A long list grows in batches, so it takes several scrolls to reach its last row. */
  const scrollToTarget = useStableCallback(() => {
    if (ids.at(-1) === scrollTargetId.current) listRef.current?.scrollToEnd({ animated: false });
  });
  useEffect(scrollToTarget, [ids, scrollToTarget]);

  const clearVisibleTarget = useStableCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      if (viewableItems.some(({ key }) => key === scrollTargetId.current))
        scrollTargetId.current = null;
    },
  );

  return (
    <NoteScreen
      title={strings.sections.assessment}
      footer={<AssessmentFooter problemCount={ids.length} onAdd={setScrollTarget} />}
    >
      <ListContent
        ref={listRef}
        gap={0}
        data={ids}
        keyExtractor={(id) => id}
        renderItem={({ item: id, index }) => (
          <GroupedListRow isFirst={index === 0} isLast={index === ids.length - 1}>
            <DifferentialRow id={id} position={index + 1} />
          </GroupedListRow>
        )}
        ListHeaderComponent={
          <View className="pb-2">
            <GroupHeading>{strings.assessment.problems}</GroupHeading>
          </View>
        }
        ListEmptyComponent={<EmptyListHint>{strings.assessment.empty}</EmptyListHint>}
        ListFooterComponent={
          <View className="pt-5">
            <NoteTextField name="anticipated" />
          </View>
        }
        onContentSizeChange={scrollToTarget}
        onViewableItemsChanged={clearVisibleTarget}
      />
    </NoteScreen>
  );
}
