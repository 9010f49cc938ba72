import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { NoteSummary } from '../../domain/note';
import { hasContent } from '../../domain/text';
import { formatUniquePatientTitle } from '../../formatting/formatPatient';
import { strings } from '../../i18n/en';
import { useNote } from '../../stores/NoteContext';
import { CardButton } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { NoteTextField } from '../fields/AutosavedTextField';
import { useNoteField } from '../fields/useNoteField';

function MechanismOffer({ source }: { source: NoteSummary }): ReactElement | null {
  const field = useNoteField('mechanism');
  if (hasContent(field.value)) return null;
  const label = strings.subjective.sameAs(formatUniquePatientTitle(source, source.patientNumber));
  return (
    <CardButton
      tone="subtle"
      aria-label={`${label}: ${source.mechanism}`}
      className="flex-row items-center gap-3 px-4 py-3"
      onPress={() => field.setValue(source.mechanism)}
    >
      <View className="flex-1">
        <Text variant="label" color="accent">
          {label}
        </Text>
        <Text>{source.mechanism}</Text>
      </View>
      <Icon icon={Copy} color="accent" />
    </CardButton>
  );
}

/** While it is blank, offers the mechanism of the incident's first patient who has one. */
export function MechanismField(): ReactElement {
  const source = useNote((note) =>
    note.otherPatients.find(({ mechanism }) => hasContent(mechanism)),
  );
  return (
    <NoteTextField name="mechanism" isRequired>
      {source && <MechanismOffer source={source} />}
    </NoteTextField>
  );
}
