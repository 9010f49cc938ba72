import { strings } from './en';
import { formatNameList } from './formatText';
import { listRegionsInState, type Exam, type ExamState } from '../domain/exam';

/** "Upper back, right leg". Empty if no region is in `state`. */
export function formatRegionsInState(exam: Exam, state: ExamState): string {
  return formatNameList(
    listRegionsInState(exam, state).map((region) => strings.exam.regions[region]),
  );
}
