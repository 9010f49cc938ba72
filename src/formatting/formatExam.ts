import { formatNameList } from './formatText';
import { listRegionsInState, type Exam, type ExamState } from '../domain/exam';
import { strings } from '../i18n/en';

/** "Upper back, right leg". Empty if no region is in `state`. */
export function formatRegionsInState(exam: Exam, state: ExamState): string {
  return formatNameList(
    listRegionsInState(exam, state).map((region) => strings.exam.regions[region]),
  );
}
