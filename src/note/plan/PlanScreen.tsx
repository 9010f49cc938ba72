import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Intervention } from '../../domain/intervention';
import { hasContent } from '../../domain/text';
import { formatLabeledText } from '../../formatting/formatText';
import { strings } from '../../i18n/en';
import { Button, IconButton, InlineButton } from '../../ui/Button';
import { EmptyListHint } from '../../ui/EmptyState';
import { GroupHeading } from '../../ui/Field';
import { ListContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { EntryCard } from '../entries/EntryCard';
import { PendingEntryNotices } from '../entries/PendingEntryNotices';
import { InterventionEditor } from './InterventionEditor';
import { useInterventionSheets } from './useInterventionSheets';
import { NoteTextField } from '../fields/AutosavedTextField';
import { useNote } from '../../stores/NoteContext';
import { NextSectionButton, NoteScreen } from '../NoteScreen';

interface InterventionRowProps {
  intervention: Intervention;
  previousInstant: number | undefined;
}

const InterventionRow = memo(function InterventionRow({
  intervention,
  previousInstant,
}: InterventionRowProps): ReactElement {
  const { editIntervention, repeatIntervention } = useInterventionSheets();
  const { at, description, response } = intervention;
  return (
    <EntryCard
      instant={at}
      previousInstant={previousInstant}
      actions={
        <>
          <InlineButton
            label={strings.plan.repeat}
            icon={Repeat}
            accessibilityHint={description}
            onPress={() => repeatIntervention(intervention)}
          />
          <IconButton
            label={strings.plan.edit}
            icon={Pencil}
            accessibilityHint={description}
            onPress={() => editIntervention(intervention)}
          />
        </>
      }
    >
      <Text variant="label">{description}</Text>
      {hasContent(response) && (
        <Text color="textSecondary">{formatLabeledText(strings.fields.response, response)}</Text>
      )}
    </EntryCard>
  );
});

function PlanFooterFields(): ReactElement {
  return (
    <View className="gap-4">
      <Button
        label={strings.plan.add}
        icon={Plus}
        onPress={useInterventionSheets().addIntervention}
      />
      <NoteTextField name="monitoring" />
    </View>
  );
}

export function PlanScreen(): ReactElement {
  const interventions = useNote((note) => note.interventions);
  return (
    <NoteScreen title={strings.sections.plan} footer={<NextSectionButton section="plan" />}>
      <ListContent
        data={interventions}
        initialNumToRender={6}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <InterventionRow intervention={item} previousInstant={interventions[index - 1]?.at} />
        )}
        ListHeaderComponent={
          <View className="gap-2">
            <PendingEntryNotices Editor={InterventionEditor} kinds={['intervention']} />
            <GroupHeading>{strings.plan.interventions}</GroupHeading>
          </View>
        }
        ListEmptyComponent={<EmptyListHint>{strings.plan.empty}</EmptyListHint>}
        ListFooterComponent={PlanFooterFields}
      />
    </NoteScreen>
  );
}
