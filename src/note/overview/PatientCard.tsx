import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { getCurrentLocation } from '../../domain/currentState';
import type { Note } from '../../domain/note';
import { hasContent } from '../../domain/text';
import { isolateDirection } from '../../formatting/formatPatient';
import { strings } from '../../i18n/en';
import { openNotePage } from '../../shell/navigation';
import { useNote, useNoteId } from '../../stores/NoteContext';
import { CardButton } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useNoteTimeFormat } from '../useNoteFormat';

const { overview } = strings;

interface PatientFacts {
  /** Each text is empty while it is not recorded. */
  complaint: string;
  location: string;
  allergies: string;
  incidentAt: number;
  hasDetails: boolean;
  areAllergiesUnreadable: boolean;
}

function selectPatientFacts(note: Note): PatientFacts {
  const { details, subjective, unreadableValues } = note;
  const { value, since } = getCurrentLocation(note);
  const location = isolateDirection(value.trim());
  return {
    complaint: subjective.chiefComplaint.trim(),
    location: since === null ? location : overview.movedTo(location),
    allergies: subjective.allergies.trim(),
    incidentAt: details.incidentAt,
    hasDetails: hasContent(details.patientLabel) || details.age !== null,
    areAllergiesUnreadable: unreadableValues.some(({ id }) => id === 'allergies'),
  };
}

export function PatientCard(): ReactElement {
  const noteId = useNoteId();
  const facts = useNote(useShallow(selectPatientFacts));
  const { complaint, location, allergies, hasDetails } = facts;
  const incidentTime = useNoteTimeFormat().formatRecentTime(facts.incidentAt);
  const title = complaint || (hasDetails ? strings.noteList.noComplaint : overview.addDetails);
  const promptColor = hasDetails ? 'textSecondary' : 'accent';
  const incidentLine = location
    ? `${incidentTime} · ${location}`
    : overview.incidentAt(incidentTime);
  const allergiesText =
    allergies || (facts.areAllergiesUnreadable ? overview.unreadable : strings.common.notRecorded);

  return (
    <CardButton
      aria-label={[
        strings.details.title,
        title,
        incidentLine,
        `${strings.fields.allergies}: ${allergiesText}`,
      ].join(', ')}
      className="flex-row items-center gap-3 px-4 py-3"
      onPress={() => openNotePage(noteId, 'details')}
    >
      <View className="flex-1">
        <Text variant="heading" color={complaint ? 'text' : promptColor} numberOfLines={3}>
          {title}
        </Text>
        <Text color="textSecondary">{incidentLine}</Text>
        <Text color="textSecondary">
          {strings.fields.allergies} <Text variant="label">{allergiesText}</Text>
        </Text>
      </View>
      <Icon icon={Pencil} color="accent" size={24} />
    </CardButton>
  );
}
