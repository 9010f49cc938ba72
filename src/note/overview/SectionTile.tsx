import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SECTION_ICONS } from './sectionIcons';
import { summarizeSection } from './summarizeSection';
import { isSectionDone, type Section } from '../../domain/completion';
import { strings } from '../../i18n/en';
import { openNotePage } from '../../shell/navigation';
import { useNote, useNoteId } from '../../stores/NoteContext';
import { CardButton } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

const { overview } = strings;

export function SectionTile({ section }: { section: Section }): ReactElement {
  const noteId = useNoteId();
  const isDone = useNote((note) => isSectionDone(note, section));
  const summary = useNote((note) => summarizeSection(note, section));
  const title = section === 'exam' ? overview.examTile : strings.sections[section];
  return (
    <CardButton
      aria-label={`${title}, ${summary}, ${isDone ? overview.sectionDone : overview.sectionOpen}`}
      className="grow gap-0.5 py-2.5 pl-3.5 pr-3"
      onPress={() => openNotePage(noteId, section)}
    >
      <View className="flex-row items-center gap-1">
        <Text variant="label" className="flex-1">
          {title}
        </Text>
        {isDone ? (
          <View className="h-7 w-7 items-center justify-center rounded-full bg-accent">
            <Icon icon={Check} color="onAccent" size={18} />
          </View>
        ) : (
          <View className="h-7 w-7 rounded-full border-2 border-dashed border-outline" />
        )}
      </View>
      <View className="flex-row items-center gap-1.5">
        <Icon icon={SECTION_ICONS[section]} color="accent" size={20} />
        <Text color="textSecondary" className="flex-1">
          {summary}
        </Text>
      </View>
    </CardButton>
  );
}
