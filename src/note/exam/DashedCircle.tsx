import type { LucideProps } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import { memo, type ReactElement } from 'react';

/** One eighth of the circumference, at the icon's radius of 10. */
const DASH_PERIOD = (2 * Math.PI * 10) / 8;
const DASH_LENGTH = 3.8;
const DASH_PATTERN = [DASH_LENGTH, DASH_PERIOD - DASH_LENGTH];

/** Lucide's CircleDashed as one native shape instead of eight, since every region has one. */
export const DashedCircle = memo(function DashedCircle(props: LucideProps): ReactElement {
  return <Circle strokeDasharray={DASH_PATTERN} strokeDashoffset={DASH_LENGTH / 2} {...props} />;
});
