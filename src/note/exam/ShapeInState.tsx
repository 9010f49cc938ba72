import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { RegionShape } from './bodyShapes';
import type { ExamState } from '../../domain/exam';
import { useColors } from '../../ui/theme';

/** The states differ in outline, fill and mark as well as color. */
export function ShapeInState({
  shape,
  state,
}: {
  shape: RegionShape;
  state: ExamState;
}): ReactElement {
  const colors = useColors();
  const [x, y] = shape.center;
  const { mark, ...paint } = {
    NotExamined: { fill: 'none', stroke: colors.outline, strokeDasharray: '3 3', mark: null },
    NoFindings: { fill: colors.divider, stroke: colors.textSecondary, mark: null },
    Findings: {
      fill: colors.accent,
      stroke: colors.accent,
      mark: { d: `M${x - 2.5} ${y - 2.5}l5 5m0-5l-5 5`, stroke: colors.onAccent },
    },
    UnableToExamine: {
      fill: 'none',
      stroke: colors.textSecondary,
      mark: { d: `M${x - 2.5} ${y + 2.5}l5-5`, stroke: colors.text },
    },
  }[state];
  return (
    <>
      <Path d={shape.path} strokeWidth={1.25} strokeLinejoin="round" {...paint} />
      {mark && <Path strokeWidth={1.75} strokeLinecap="round" {...mark} />}
    </>
  );
}
