import type { Exam } from './exam';
import type { PendingEntry } from './pendingEntry';
import type { VitalSet } from './vitalSet';

export const NOTE_STATUSES = ['Draft', 'Complete'] as const;
export const SEXES = ['Female', 'Male', 'Other'] as const;
export const AGE_UNITS = ['years', 'months'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const URGENCIES = ['None', 'NonUrgent', 'Urgent', 'Emergent'] as const;
export const EVACUATION_MODES = ['WalkOut', 'CarryOut', 'Vehicle', 'Air', 'Undecided'] as const;
export const SAMPLE_HISTORY_FIELDS = [
  'symptoms',
  'allergies',
  'medications',
  'history',
  'lastIntake',
  'events',
] as const;

export type NoteStatus = (typeof NOTE_STATUSES)[number];
export type AgeUnit = (typeof AGE_UNITS)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

/** A number in the unit that it was entered in. It is never converted. */
export interface Quantity<Unit extends AgeUnit | WeightUnit> {
  value: number;
  unit: Unit;
}

export interface Details {
  patientLabel: string;
  age: Quantity<AgeUnit> | null;
  sex: (typeof SEXES)[number] | null;
  weight: Quantity<WeightUnit> | null;
  emergencyContact: string;
  incidentAt: number;
  locationText: string;
  providerName: string;
}

export interface Subjective {
  chiefComplaint: string;
  mechanism: string;
  onsetAt: number | null;
  symptoms: string;
  allergies: string;
  medications: string;
  history: string;
  lastIntake: string;
  events: string;
  painScore: number | null;
  notes: string;
}

export interface Evacuation {
  urgency: (typeof URGENCIES)[number] | null;
  mode: (typeof EVACUATION_MODES)[number];
  reasons: string;
  conditions: string;
  destination: string;
  handoverTo: string;
  handoverAt: number | null;
}

/** The groups of single-valued fields. Each is one database row per note. */
export interface FieldGroups {
  details: Details;
  subjective: Subjective;
  assessment: { anticipated: string };
  plan: { monitoring: string };
  evacuation: Evacuation;
}

export type FieldGroupName = keyof FieldGroups;

export interface Differential {
  id: string;
  text: string;
}

export interface Intervention {
  id: string;
  at: number;
  description: string;
  response: string;
}

/** Every instant is in epoch milliseconds and is displayed at `utcOffsetMinutes`. */
export interface Note extends FieldGroups {
  id: string;
  patientNumber: number;
  status: NoteStatus;
  createdAt: number;
  updatedAt: number;
  completedAt: number | null;
  utcOffsetMinutes: number;
  /** False while `details.incidentAt` still holds its default. */
  isIncidentTimeEntered: boolean;
  isEditedAfterCompletion: boolean;
  /** Oldest first. Entries within the same minute keep their entry order. */
  vitalSets: VitalSet[];
  exam: Exam;
  differentials: Differential[];
  /** Ordered as `vitalSets` is. */
  interventions: Intervention[];
  pendingEntries: PendingEntry[];
}

export type NoteSummary = Pick<
  Note,
  'id' | 'patientNumber' | 'status' | 'createdAt' | 'completedAt' | 'utcOffsetMinutes'
> &
  Pick<Details, 'patientLabel' | 'age'> &
  Pick<Subjective, 'chiefComplaint'> & { lastVitalsAt: number | null };
