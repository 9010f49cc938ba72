import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EXAM_STATE_ICONS } from './examStateIcons';
import type { ExamState } from '../../domain/exam';
import { strings } from '../../i18n/en';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

/** Each class matches the fill that ShapeInState gives the state. */
const SWATCH_CLASSES: Record<ExamState, string> = {
  Findings: 'bg-accent',
  NoFindings: 'border border-textSecondary bg-divider',
  NotExamined: '',
  UnableToExamine: '',
};

const LEGEND_STATES: ExamState[] = ['Findings', 'NoFindings', 'NotExamined', 'UnableToExamine'];

/** Explains the figure's fills and the icons of the region rows together. */
export function ExamLegend({ isHorizontal }: { isHorizontal: boolean }): ReactElement {
  return (
    <View
      aria-hidden
      className={`gap-y-1.5 ${isHorizontal ? 'flex-row flex-wrap gap-x-4 px-2' : ''}`}
    >
      {LEGEND_STATES.map((state) => (
        <View key={state} className="max-w-full flex-row items-center gap-2">
          <View
            className={`h-7 w-7 items-center justify-center rounded-full ${SWATCH_CLASSES[state]}`}
          >
            <Icon
              icon={EXAM_STATE_ICONS[state]}
              color={state === 'Findings' ? 'onAccent' : 'textSecondary'}
              size={SWATCH_CLASSES[state] ? 16 : 28}
            />
          </View>
          <Text color="textSecondary" className="shrink">
            {strings.exam.states[state]}
          </Text>
        </View>
      ))}
    </View>
  );
}
