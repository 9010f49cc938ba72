import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Pencil from 'lucide-react-native/icons/pencil';

import { DashedCircle } from './DashedCircle';
import type { ExamState } from '../../domain/exam';

export const EXAM_STATE_ICONS: Record<ExamState, LucideIcon> = {
  NotExamined: DashedCircle,
  NoFindings: Check,
  Findings: Pencil,
  UnableToExamine: CircleSlash,
};
