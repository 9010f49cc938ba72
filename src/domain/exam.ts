import * as v from 'valibot';

import { INSTANT_SCHEMA } from './time';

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

/** The states of a region's toggle. Only "Mark rest unable to examine" sets the fourth. */
export const TOGGLE_STATES = ['NotExamined', 'NoFindings', 'Findings'] as const;
export const EXAM_STATES = [...TOGGLE_STATES, 'UnableToExamine'] as const;

export type ExamRegion = (typeof EXAM_REGIONS)[number];
export type ExamState = (typeof EXAM_STATES)[number];

export const EXAM_FINDING_SCHEMA = v.object({
  state: v.picklist(EXAM_STATES),
  /** The first finding. It is retained in every state; `getRegionHistory` says if it is reported. */
  text: v.string(),
  /** When the first finding was noted. Null if it was stored in format 1. */
  notedAt: v.nullable(INSTANT_SCHEMA),
  /** Empty in every state other than UnableToExamine. */
  unableReason: v.string(),
  /** When the region was marked UnableToExamine. Null in every other state. */
  unableAt: v.nullable(v.number()),
});

export type ExamFinding = v.InferOutput<typeof EXAM_FINDING_SCHEMA>;
export type Exam = Record<ExamRegion, ExamFinding>;

export const BLANK_FINDING: ExamFinding = {
  state: 'NotExamined',
  text: '',
  notedAt: null,
  unableReason: '',
  unableAt: null,
};

export function createExam(getFinding: (region: ExamRegion) => ExamFinding): Exam {
  return Object.fromEntries(EXAM_REGIONS.map((region) => [region, getFinding(region)])) as Exam;
}

export function listRegionsInState(exam: Exam, state: ExamState): ExamRegion[] {
  return EXAM_REGIONS.filter((region) => exam[region].state === state);
}

export function countExaminedRegions(exam: Exam): number {
  return (
    listRegionsInState(exam, 'NoFindings').length + listRegionsInState(exam, 'Findings').length
  );
}

/** Regions that were marked UnableToExamine together, and have one reason. */
export interface UnableGroup extends Pick<ExamFinding, 'unableAt' | 'unableReason'> {
  regions: ExamRegion[];
}

export function listUnableGroups(exam: Exam): UnableGroup[] {
  const groups = new Map<string, UnableGroup>();
  for (const region of listRegionsInState(exam, 'UnableToExamine')) {
    const { unableAt, unableReason } = exam[region];
    const key = `${unableAt} ${unableReason}`;
    const regions = [...(groups.get(key)?.regions ?? []), region];
    groups.set(key, { unableAt, unableReason, regions });
  }
  return [...groups.values()];
}
