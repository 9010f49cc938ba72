import { formatNameList } from './formatText';
import { listRegionsInState, type Exam, type ExamState } from '../domain/exam';
import { hasContent } from '../domain/text';
import { strings } from '../i18n/en';

/** "Upper back, right leg". Empty if no region is in `state`. */
export function formatRegionsInState(exam: Exam, state: ExamState): string {
  return formatNameList(
    listRegionsInState(exam, state).map((region) => strings.exam.regions[region]),
  );
}

export function formatFindingText(text: string): string {
  return hasContent(text) ? text : strings.exam.notDescribed;
}
