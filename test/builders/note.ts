import {
  BLANK_FINDING,
  createExam,
  type Exam,
  type ExamFinding,
  type ExamRegion,
  type ExamState,
} from '../../src/domain/exam';
import { type FieldGroupName, type FieldGroups } from '../../src/domain/fields';
import { createBlankNote, type Note } from '../../src/domain/note';
import { DEFAULT_NOW, DEFAULT_UTC_OFFSET_MINUTES } from '../fakes/fakeClock';

const FIELD_GROUP_NAMES = ['details', 'subjective', 'assessment', 'plan', 'evacuation'];

export type NoteOverrides = Partial<Omit<Note, FieldGroupName | 'exam'>> & {
  [Group in FieldGroupName]?: Partial<FieldGroups[Group]>;
} & { exam?: Partial<Record<ExamRegion, Partial<ExamFinding>>> };

export function buildExam(state: ExamState): Exam {
  return createExam(() => ({ ...BLANK_FINDING, state }));
}

/** A newly created draft. Overrides of a field group or of a region are merged into its defaults. */
export function buildNote(overrides: NoteOverrides = {}): Note {
  const note = createBlankNote({
    id: 'note-1',
    patientNumber: 1,
    incidentId: null,
    createdAt: DEFAULT_NOW,
    utcOffsetMinutes: DEFAULT_UTC_OFFSET_MINUTES,
  });
  return {
    ...note,
    ...overrides,
    ...Object.fromEntries(
      FIELD_GROUP_NAMES.map((group) => [group, { ...note[group], ...overrides[group] }]),
    ),
    exam: createExam((region) => ({ ...BLANK_FINDING, ...overrides.exam?.[region] })),
  };
}
