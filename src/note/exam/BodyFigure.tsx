import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import {
  BACK_SHAPES,
  FIGURE_SIZE,
  FRONT_SHAPES,
  SWATCH_SHAPE,
  type RegionShape,
} from './bodyShapes';
import { ExamLegend } from './ExamLegend';
import { ShapeInState } from './ShapeInState';
import { EXAM_STATES, type Exam, type ExamRegion, type ExamState } from '../../domain/exam';
import { formatRegionsInState } from '../../formatting/formatExam';
import { formatLabeledText } from '../../formatting/formatText';
import { strings } from '../../i18n/en';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';

// The side and view labels are sized to the drawing, which does not follow the text scale.
const MAX_LABEL_SCALE = 1.3;

/** Both views, with the gaps and the card padding around them. */
const FIGURES_WIDTH = 2 * FIGURE_SIZE.width + 32;
const LEGEND_WIDTH = 154;

interface FigureViewProps {
  exam: Exam;
  title: string;
  shapes: [ExamRegion, RegionShape][];
  /** The patient's sides, as they appear from the viewer's left to right. */
  sides: [string, string];
}

function FigureView({ exam, title, shapes, sides }: FigureViewProps): ReactElement {
  return (
    <View className="items-center">
      <Svg {...FIGURE_SIZE}>
        {shapes.map(([region, shape]) => (
          <ShapeInState key={region} shape={shape} state={exam[region].state} />
        ))}
      </Svg>
      <View className="absolute inset-x-2.5 top-0 flex-row justify-between">
        {sides.map((side) => (
          <Text
            key={side}
            variant="label"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            {side}
          </Text>
        ))}
      </View>
      <Text color="textSecondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {title}
      </Text>
    </View>
  );
}

function Swatch({ state, label }: { state: ExamState; label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Svg width={20} height={20}>
        <ShapeInState shape={SWATCH_SHAPE} state={state} />
      </Svg>
      <Text color="textSecondary" className="shrink">
        {label}
      </Text>
    </View>
  );
}

function describeExam(exam: Exam): string {
  const stateDescriptions = EXAM_STATES.flatMap((state) => {
    return formatLabeledText(strings.exam.states[state], formatRegionsInState(exam, state)) ?? [];
  });
  return [strings.exam.figure, ...stateDescriptions].join('. ');
}

/** Front and back views with their legend. `children` is shown beside the views. */
export function BodyFigure({
  exam,
  children,
}: {
  exam: Exam;
  children?: ReactElement;
}): ReactElement {
  const { front, back, patientLeft, patientRight, regions } = strings.exam;
  const { contentWidth, textScale } = useLayout();
  const isSideBySide = contentWidth >= FIGURES_WIDTH + LEGEND_WIDTH * textScale;
  const legend = <ExamLegend isHorizontal={!isSideBySide} />;
  return (
    <View className="gap-3">
      <View
        className={`flex-row items-center justify-around gap-2 ${isSideBySide ? '' : 'flex-wrap'}`}
      >
        <View accessible role="img" aria-label={describeExam(exam)} className="items-center gap-1">
          <View className="flex-row gap-1">
            <FigureView
              exam={exam}
              title={front}
              shapes={FRONT_SHAPES}
              sides={[patientRight, patientLeft]}
            />
            <FigureView
              exam={exam}
              title={back}
              shapes={BACK_SHAPES}
              sides={[patientLeft, patientRight]}
            />
          </View>
          <Swatch state={exam.skin.state} label={regions.skin} />
        </View>
        <View className="shrink gap-3">
          {children}
          {isSideBySide && legend}
        </View>
      </View>
      {!isSideBySide && legend}
    </View>
  );
}
