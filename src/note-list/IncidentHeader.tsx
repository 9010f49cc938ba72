import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { NoteSummary } from '../domain/note';
import { hasContent } from '../domain/text';
import { strings } from '../i18n/en';
import { openNotePage } from '../shell/navigation';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';

const { noteList } = strings;

interface IncidentHeaderProps {
  /** The first note of the card. */
  note: NoteSummary;
  /** Less than `note.incidentPatientCount` while a filter hides some of the patients. */
  listedCount: number;
}

export function IncidentHeader({ note, listedCount }: IncidentHeaderProps): ReactElement {
  const { id, incidentPatientCount, locationText } = note;
  return (
    <View className="flex-row items-center gap-2 rounded-t-card border-x border-t border-divider bg-accentSubtle py-1.5 pl-4 pr-2">
      <View className="flex-1 py-1">
        <Text role="heading" variant="label" color="accent">
          {listedCount < incidentPatientCount
            ? noteList.partialIncident(listedCount, incidentPatientCount)
            : noteList.incident(incidentPatientCount)}
        </Text>
        {hasContent(locationText) && <Text>{locationText.trim()}</Text>}
      </View>
      <IconButton
        label={noteList.sceneReport}
        icon={Radio}
        variant="onTint"
        onPress={() => openNotePage(id, 'scene')}
      />
    </View>
  );
}
