import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getCategoryIcon } from './categoryIcons';
import { listDetailLines } from './formatLog';
import type { Occurrence } from './logRows';
import { useInterventionSheets } from './useInterventionSheets';
import type { Intervention } from '../../domain/intervention';
import { getCategoryLabel } from '../../formatting/formatIntervention';
import { strings } from '../../i18n/en';
import { useNow } from '../../stores/StoresContext';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useLayout } from '../../ui/useLayout';
import { useNoteTimeFormat } from '../useNoteFormat';

interface InterventionRowProps extends Occurrence {
  intervention: Intervention;
}

/** Pressing the text opens the entry for editing. */
export function InterventionRow({
  intervention,
  position,
  count,
}: InterventionRowProps): ReactElement {
  const { editIntervention, repeatIntervention } = useInterventionSheets();
  const { formatTime, formatShortDate, isSameDay } = useNoteTimeFormat();
  const { isNarrow } = useLayout();
  const now = useNow();
  const { at, description } = intervention;

  // The day heading gives the date of `at`, so only a time on another day needs its own.
  function formatInstant(instant: number): string {
    const time = formatTime(instant);
    return isSameDay(instant, at) ? time : `${formatShortDate(instant)} ${time}`;
  }
  const lines = listDetailLines(intervention, { position, count }, { now, formatInstant });

  return (
    <View className="-mr-1.5 flex-row items-start gap-1.5">
      <Touchable
        aria-label={[formatTime(at), description, ...lines].join(', ')}
        accessibilityHint={strings.plan.edit(getCategoryLabel(intervention))}
        className={`flex-1 py-3 ${isNarrow ? '' : 'flex-row gap-3'}`}
        onPress={() => editIntervention(intervention)}
      >
        <View className={isNarrow ? 'flex-row items-center gap-2' : 'min-w-[54px] gap-1'}>
          <Text variant="label" color="accent">
            {formatTime(at)}
          </Text>
          <Icon icon={getCategoryIcon(intervention)} color="textSecondary" />
        </View>
        <View className={isNarrow ? '' : 'flex-1'}>
          <Text variant="label">{description}</Text>
          {lines.map((line) => (
            <Text key={line} color="textSecondary">
              {line}
            </Text>
          ))}
        </View>
      </Touchable>
      <View className="py-2.5">
        <IconButton
          label={strings.plan.repeat}
          icon={Repeat}
          variant="tinted"
          accessibilityHint={description}
          onPress={() => repeatIntervention(intervention)}
        />
      </View>
    </View>
  );
}
