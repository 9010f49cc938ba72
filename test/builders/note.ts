import { EXAM_REGIONS, type Exam, type ExamState } from '../../src/domain/exam';
import type { FieldGroupName, FieldGroups } from '../../src/domain/fields';
import type { Note } from '../../src/domain/note';
import { DEFAULT_NOW, DEFAULT_UTC_OFFSET_MINUTES } from '../fakes/fakeClock';

export type NoteOverrides = Partial<Omit<Note, FieldGroupName | 'exam'>> & {
  [Group in FieldGroupName]?: Partial<FieldGroups[Group]>;
} & { exam?: Partial<Exam> };

export function buildExam(state: ExamState): Exam {
  return Object.fromEntries(EXAM_REGIONS.map((region) => [region, { state, text: '' }])) as Exam;
}

/** A newly created draft. Overrides of a field group or of `exam` are merged into its defaults. */
export function buildNote(overrides: NoteOverrides = {}): Note {
  return {
    id: 'note-1',
    patientNumber: 1,
    status: 'Draft',
    createdAt: DEFAULT_NOW,
    updatedAt: DEFAULT_NOW,
    completedAt: null,
    utcOffsetMinutes: DEFAULT_UTC_OFFSET_MINUTES,
    isIncidentTimeEntered: false,
    isEditedAfterCompletion: false,
    vitalSets: [],
    differentials: [],
    interventions: [],
    pendingEntries: [],
    ...overrides,
    details: {
      patientLabel: '',
      age: null,
      sex: null,
      weight: null,
      emergencyContact: '',
      incidentAt: DEFAULT_NOW,
      locationText: '',
      providerName: '',
      ...overrides.details,
    },
    subjective: {
      chiefComplaint: '',
      mechanism: '',
      onsetAt: null,
      symptoms: '',
      allergies: '',
      medications: '',
      history: '',
      lastIntake: '',
      events: '',
      painScore: null,
      notes: '',
      ...overrides.subjective,
    },
    exam: { ...buildExam('NotExamined'), ...overrides.exam },
    assessment: { anticipated: '', ...overrides.assessment },
    plan: { monitoring: '', ...overrides.plan },
    evacuation: {
      urgency: null,
      mode: 'Undecided',
      reasons: '',
      conditions: '',
      destination: '',
      handoverTo: '',
      handoverAt: null,
      ...overrides.evacuation,
    },
  };
}
