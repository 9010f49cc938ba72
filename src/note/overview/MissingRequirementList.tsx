import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';

import type { MissingRequirement } from '../../domain/completion';
import { EXAM_REGIONS } from '../../domain/exam';
import { formatNameList } from '../../formatting/formatText';
import { strings } from '../../i18n/en';
import { openNotePage } from '../../shell/navigation';
import { useNoteId } from '../../stores/NoteContext';
import { DividedList, LinkRow } from '../../ui/Card';

function describeRequirement(requirement: MissingRequirement): string {
  switch (requirement.section) {
    case 'subjective':
      return formatNameList(requirement.fields.map((field) => strings.fields[field]));
    case 'vitals':
      return strings.completion.missingVitals;
    case 'exam':
      return requirement.regions.length === EXAM_REGIONS.length
        ? strings.completion.allRegions(EXAM_REGIONS.length)
        : formatNameList(requirement.regions.map((region) => strings.exam.regions[region]));
    case 'evacuation':
      return strings.fields.urgency;
  }
}

export function MissingRequirementList({
  requirements,
}: {
  requirements: MissingRequirement[];
}): ReactElement {
  const noteId = useNoteId();
  return (
    <DividedList>
      {requirements.map((requirement) => (
        <LinkRow
          key={requirement.section}
          icon={CircleDashed}
          title={strings.sections[requirement.section]}
          subtitle={describeRequirement(requirement)}
          onPress={() => openNotePage(noteId, requirement.section)}
        />
      ))}
    </DividedList>
  );
}
