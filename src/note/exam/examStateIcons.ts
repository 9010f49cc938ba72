import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Pencil from 'lucide-react-native/icons/pencil';

import type { ExamState } from '../../domain/exam';

export const EXAM_STATE_ICONS: Record<ExamState, LucideIcon> = {
  NotExamined: CircleDashed,
  NoFindings: Check,
  Findings: Pencil,
  UnableToExamine: CircleSlash,
};
