import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DifferentialSheet } from './DifferentialSheet';
import { strings } from '../../i18n/en';
import { useNote } from '../../stores/NoteContext';
import { Icon } from '../../ui/Icon';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** Subscribes to its own text, so that typing in one problem renders no other row. */
export function DifferentialRow({ id, position }: { id: string; position: number }): ReactElement {
  const { openSheet } = useSheets();
  const text = useNote((note) => note.differentials.find((row) => row.id === id)?.text ?? '');
  return (
    <Touchable
      aria-label={`${position}, ${text.trim()}`}
      accessibilityHint={strings.assessment.edit}
      className="flex-row items-center gap-3 py-3"
      onPress={() => openSheet(<DifferentialSheet initialDifferential={{ id, text }} />)}
    >
      <View className="min-h-10 min-w-10 items-center justify-center rounded-full bg-accentSubtle px-2">
        <Text variant="label" color="accent">
          {position}
        </Text>
      </View>
      <Text variant="label" className="flex-1">
        {text.trim()}
      </Text>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Touchable>
  );
}
