import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DifferentialSheet } from './DifferentialSheet';
import { useDifferentialIds, useDifferentialText } from './useDifferentials';
import { listFilledDifferentials } from '../../domain/completion';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { CardButton } from '../../ui/Card';
import { EmptyListHint } from '../../ui/EmptyState';
import { GroupHeading } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { FailureNotice } from '../../ui/Notice';
import { ScrollContent } from '../../ui/ScrollContent';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { NoteTextField } from '../fields/AutosavedTextField';
import { useNote } from '../../stores/NoteContext';
import { NextSectionButton, NoteScreen } from '../NoteScreen';

function DifferentialRow({ id }: { id: string }): ReactElement {
  const { openSheet } = useSheets();
  const text = useDifferentialText(id);
  // A blank or unsaved problem is not in the handoff, so it takes no number here either.
  const index = useNote((note) =>
    listFilledDifferentials(note).findIndex((differential) => differential.id === id),
  );
  const position = index === -1 ? strings.common.blankValue : index + 1;
  const displayedText = text.value.trim() || strings.assessment.blank;
  return (
    <>
      <CardButton
        aria-label={`${position}, ${displayedText}`}
        accessibilityHint={strings.assessment.edit}
        className="flex-row items-center gap-3 p-3 pr-4"
        onPress={() => openSheet(<DifferentialSheet id={id} />)}
      >
        <View className="min-h-12 min-w-12 items-center justify-center rounded-full bg-accentSubtle">
          <Text variant="heading" color="accent">
            {position}
          </Text>
        </View>
        <Text variant="label" className="flex-1">
          {displayedText}
        </Text>
        <Icon icon={Pencil} color="accent" />
      </CardButton>
      <FailureNotice hasFailed={text.hasFailed} retry={text.flush} />
    </>
  );
}

function DifferentialList(): ReactElement {
  const { createId } = useServices();
  const { openSheet } = useSheets();
  const ids = useDifferentialIds();
  return (
    <View className="gap-2">
      <GroupHeading>{strings.assessment.problems}</GroupHeading>
      {ids.length === 0 && <EmptyListHint>{strings.assessment.empty}</EmptyListHint>}
      {ids.map((id) => (
        <DifferentialRow key={id} id={id} />
      ))}
      <Button
        label={strings.assessment.add}
        icon={Plus}
        onPress={() => openSheet(<DifferentialSheet isNew id={createId()} />)}
      />
    </View>
  );
}

export function AssessmentScreen(): ReactElement {
  return (
    <NoteScreen
      title={strings.sections.assessment}
      footer={<NextSectionButton section="assessment" />}
    >
      <ScrollContent>
        <DifferentialList />
        <NoteTextField name="anticipated" />
      </ScrollContent>
    </NoteScreen>
  );
}
