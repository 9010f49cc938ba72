import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useElapsedText } from './useElapsedText';
import { listRunningInterventions, type Intervention } from '../../domain/intervention';
import { strings } from '../../i18n/en';
import { openNotePage } from '../../shell/navigation';
import { useNote, useNoteId } from '../../stores/NoteContext';
import { CardButton } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

function OngoingRow({ intervention }: { intervention: Intervention }): ReactElement {
  const noteId = useNoteId();
  const elapsedText = useElapsedText(intervention);
  return (
    <CardButton
      tone="subtle"
      aria-label={[`${strings.entryText.ongoing}: ${intervention.description}`, elapsedText]
        .filter(Boolean)
        .join(', ')}
      className="flex-row items-center gap-2 px-3.5 py-2"
      onPress={() => openNotePage(noteId, 'plan')}
    >
      <Icon icon={Timer} color="accent" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" color="accent" className="max-w-full">
          {intervention.description}
        </Text>
        <Text variant="label" color="accent">
          {elapsedText}
        </Text>
      </View>
    </CardButton>
  );
}

/** One row for each entry that is Ongoing and not stopped. A row opens Plan. */
export function OngoingList(): ReactElement[] {
  return listRunningInterventions(useNote((note) => note.interventions)).map((intervention) => (
    <OngoingRow key={intervention.id} intervention={intervention} />
  ));
}
