import { EXAM_REGIONS, type ExamRegion } from '../../src/domain/exam';
import type { Fields } from '../../src/domain/fields';
import { createBlankIntervention, type Intervention } from '../../src/domain/intervention';
import type { NoteEdit } from '../../src/domain/noteEdit';
import { createBlankVitalSet, type VitalSet } from '../../src/domain/vitalSet';

/** One edit of a sample note. Its minutes count from the start of the note. */
export interface SampleStep {
  minute: number;
  createEdit(id: string, getInstant: (minute: number) => number): NoteEdit;
}

/** A fictional note. */
export interface SamplePatient {
  startedMinutesAgo: number;
  /** Links the note to the incident of the preceding sample. */
  isSameIncident?: boolean;
  steps: SampleStep[];
}

export function setFields(minute: number, patch: Partial<Fields>): SampleStep {
  return { minute, createEdit: () => ({ type: 'setFields', patch }) };
}

export function setTime(name: 'incidentAt' | 'outcomeAt', minute: number): SampleStep {
  return {
    minute: Math.max(0, minute),
    createEdit: (_id, getInstant) => ({ type: 'setFields', patch: { [name]: getInstant(minute) } }),
  };
}

export function addVitalSet(minute: number, signs: Partial<VitalSet>): SampleStep {
  return {
    minute,
    createEdit: (id, getInstant) => ({
      type: 'saveEntry',
      entry: { ...createBlankVitalSet(id, getInstant(minute)), ...signs },
    }),
  };
}

/** A response is noted `responseDelayMinutes` after the intervention. */
export function addIntervention(
  minute: number,
  values: Partial<Intervention>,
  responseDelayMinutes = 0,
): SampleStep {
  const responseMinute = minute + responseDelayMinutes;
  return {
    minute: responseMinute,
    createEdit: (id, getInstant) => ({
      type: 'saveEntry',
      entry: {
        ...createBlankIntervention(id, getInstant(minute)),
        responseAt: getInstant(responseMinute),
        ...values,
      },
    }),
  };
}

export function addHistoryEntry(
  minute: number,
  values:
    | { kind: 'recheck'; region: ExamRegion; text: string }
    | { kind: 'resolution'; region: ExamRegion }
    | { kind: 'move'; locationText: string }
    | { kind: 'providerChange'; providerName: string },
): SampleStep {
  return {
    minute,
    createEdit: (id, getInstant) => ({
      type: 'saveEntry',
      entry: { ...values, id, at: getInstant(minute), sortAt: getInstant(minute) },
    }),
  };
}

export function addFinding(minute: number, region: ExamRegion, text: string): SampleStep {
  return {
    minute,
    createEdit: () => ({ type: 'setFinding', region, patch: { state: 'Findings', text } }),
  };
}

export function markNoFindings(minute: number, skippedRegions: ExamRegion[] = []): SampleStep {
  const regions = EXAM_REGIONS.filter((region) => !skippedRegions.includes(region));
  return {
    minute,
    createEdit: () => ({
      type: 'changeExamStates',
      regions,
      from: 'NotExamined',
      to: 'NoFindings',
    }),
  };
}

export function addProblem(minute: number, text: string): SampleStep {
  return { minute, createEdit: (id) => ({ type: 'saveDifferential', differential: { id, text } }) };
}

export function completeNote(minute: number): SampleStep {
  return { minute, createEdit: () => ({ type: 'completeNote' }) };
}
