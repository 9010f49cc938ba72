import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { DifferentialRow } from './DifferentialRow';
import { DifferentialSheet } from './DifferentialSheet';
import { useDeleteBlankDifferentials } from './useDeleteBlankDifferentials';
import { listFilledDifferentials } from '../../domain/completion';
import { MAX_DIFFERENTIAL_COUNT } from '../../domain/limits';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { useNote } from '../../stores/NoteContext';
import { Button } from '../../ui/Button';
import { GroupedListRow } from '../../ui/Card';
import { useCommand } from '../../ui/CommandRunner';
import { EmptyListHint } from '../../ui/EmptyState';
import { GroupHeading } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { ListContent } from '../../ui/ScrollContent';
import { useSheets } from '../../ui/SheetHost';
import { NoteTextField } from '../fields/AutosavedTextField';
import { NextSectionButton, NoteScreen } from '../NoteScreen';

const { assessment } = strings;

function AddDifferentialButton(): ReactElement {
  const { createId } = useServices();
  const { openSheet } = useSheets();
  const deleteBlankDifferentials = useDeleteBlankDifferentials();
  const addDifferential = useCommand(async () => {
    await deleteBlankDifferentials();
    openSheet(<DifferentialSheet initialDifferential={{ id: createId(), text: '' }} />);
  });
  return <Button label={assessment.add} icon={Plus} onPress={addDifferential} />;
}

export function AssessmentScreen(): ReactElement {
  const ids = useNote(useShallow((note) => listFilledDifferentials(note).map(({ id }) => id)));
  return (
    <NoteScreen
      title={strings.sections.assessment}
      footer={<NextSectionButton section="assessment" />}
    >
      <ListContent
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
            <GroupHeading>{assessment.problems}</GroupHeading>
          </View>
        }
        ListEmptyComponent={<EmptyListHint>{assessment.empty}</EmptyListHint>}
        ListFooterComponent={
          <View className="gap-4 pt-3">
            {ids.length < MAX_DIFFERENTIAL_COUNT ? (
              <AddDifferentialButton />
            ) : (
              <Notice message={assessment.limitReached(MAX_DIFFERENTIAL_COUNT)} />
            )}
            <NoteTextField name="anticipated" />
          </View>
        }
      />
    </NoteScreen>
  );
}
