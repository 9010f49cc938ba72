import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isSectionDone, listFilledDifferentials, type Section } from '../../domain/completion';
import { countExaminedRegions, EXAM_REGIONS } from '../../domain/exam';
import type { Note } from '../../domain/note';
import { hasContent } from '../../domain/text';
import { strings } from '../../i18n/en';
import { openNotePage } from '../../shell/navigation';
import { useNote, useNoteId } from '../../stores/NoteContext';
import { CardButton } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

const { overview } = strings;

function summarizeSection(note: Note, section: Section): string {
  const isDone = isSectionDone(note, section);
  const describeCount = (count: number, formatCount: (count: number) => string): string => {
    if (count > 0) return formatCount(count);
    return isDone ? overview.recorded : overview.notStarted;
  };
  switch (section) {
    case 'subjective': {
      if (isDone) return overview.recorded;
      const isStarted = Object.values(note.subjective).some(
        (value) => value !== null && hasContent(String(value)),
      );
      return isStarted ? overview.started : overview.notStarted;
    }
    case 'vitals':
      return describeCount(note.vitalSets.length, overview.setCount);
    case 'exam':
      return strings.exam.progress(countExaminedRegions(note.exam), EXAM_REGIONS.length);
    case 'assessment':
      return describeCount(listFilledDifferentials(note).length, overview.problemCount);
    case 'plan':
      return describeCount(note.interventions.length, overview.interventionCount);
    case 'evacuation':
      return note.evacuation.urgency
        ? strings.evacuation.urgencies[note.evacuation.urgency]
        : strings.common.notSet;
  }
}

export function SectionTile({ section }: { section: Section }): ReactElement {
  const noteId = useNoteId();
  const isDone = useNote((note) => isSectionDone(note, section));
  const summary = useNote((note) => summarizeSection(note, section));
  const title = section === 'exam' ? overview.examTile : strings.sections[section];
  return (
    <CardButton
      aria-label={`${title}, ${summary}, ${isDone ? overview.sectionDone : overview.sectionOpen}`}
      className="min-h-[68px] grow flex-row items-center py-2 pl-3 pr-2"
      onPress={() => openNotePage(noteId, section)}
    >
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text color="textSecondary">{summary}</Text>
      </View>
      {isDone ? (
        <View className="h-7 w-7 items-center justify-center rounded-full bg-accent">
          <Icon icon={Check} color="onAccent" size={18} />
        </View>
      ) : (
        <Icon icon={CircleDashed} color="outline" size={28} />
      )}
    </CardButton>
  );
}
