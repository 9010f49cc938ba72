import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { SECTION_ICONS } from './sectionIcons';
import {
  listMissingRequirements,
  SECTIONS,
  type MissingRequirement,
  type Section,
} from '../../domain/completion';
import { EXAM_REGIONS } from '../../domain/exam';
import type { Note } from '../../domain/note';
import { formatNameList } from '../../formatting/formatText';
import { strings } from '../../i18n/en';
import { openNotePage } from '../../shell/navigation';
import { useNote, useNoteId } from '../../stores/NoteContext';
import { DividedList } from '../../ui/Card';
import { LinkRow } from '../../ui/CardRows';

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

function selectDescriptions(note: Note): Partial<Record<Section, string>> {
  return Object.fromEntries(
    listMissingRequirements(note).map((missing) => [missing.section, describeRequirement(missing)]),
  );
}

/** One row for each section that lacks something required. A row opens its section. */
export function MissingRequirementList(): ReactElement {
  const noteId = useNoteId();
  const descriptions = useNote(useShallow(selectDescriptions));
  return (
    <DividedList>
      {SECTIONS.filter((section) => section in descriptions).map((section) => (
        <LinkRow
          key={section}
          icon={SECTION_ICONS[section]}
          title={strings.sections[section]}
          subtitle={descriptions[section]}
          onPress={() => openNotePage(noteId, section)}
        />
      ))}
    </DividedList>
  );
}
