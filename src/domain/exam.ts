// There is no spine region: a receiver could read "Spine: no findings" as a cleared spine.
export const EXAM_REGIONS = [
  'head',
  'face',
  'neck',
  'chest',
  'abdomen',
  'pelvis',
  'upperBack',
  'lowerBack',
  'leftArm',
  'rightArm',
  'leftLeg',
  'rightLeg',
  'skin',
] as const;

export const EXAM_STATES = ['NotExamined', 'NoFindings', 'Findings'] as const;

export type ExamRegion = (typeof EXAM_REGIONS)[number];
export type ExamState = (typeof EXAM_STATES)[number];

export interface ExamFinding {
  state: ExamState;
  /** Retained in every state, and reported only in the Findings state. */
  text: string;
}

export type Exam = Record<ExamRegion, ExamFinding>;

export function listRegionsInState(exam: Exam, state: ExamState): ExamRegion[] {
  return EXAM_REGIONS.filter((region) => exam[region].state === state);
}

export function countExaminedRegions(exam: Exam): number {
  return EXAM_REGIONS.length - listRegionsInState(exam, 'NotExamined').length;
}
