import type { HandoffField } from './handoffModel';
import { listRegionsInState, type Exam } from '../domain/exam';
import type { Intervention } from '../domain/note';
import { hasContent } from '../domain/text';
import { formatLabeledText } from '../formatting/formatText';
import { strings } from '../i18n/en';

// Fields that read the same in the full note, the radio script and the timeline.

export function createInterventionField(
  label: string,
  { description, response }: Intervention,
): HandoffField {
  return {
    label,
    value: description,
    detail: formatLabeledText(strings.fields.response, response),
  };
}

export function listFindingFields(exam: Exam): HandoffField[] {
  return listRegionsInState(exam, 'Findings').map((region) => ({
    label: strings.exam.regions[region],
    value: hasContent(exam[region].text) ? exam[region].text : strings.exam.notDescribed,
  }));
}
