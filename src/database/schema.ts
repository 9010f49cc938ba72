import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { EXAM_REGIONS, EXAM_STATES } from '../domain/exam';
import {
  EVACUATION_MODES,
  NOTE_STATUSES,
  SEXES,
  URGENCIES,
  type AgeUnit,
  type Quantity,
  type WeightUnit,
} from '../domain/note';
import type { PendingEntry } from '../domain/pendingEntry';
import { AVPU_LEVELS, OBSERVATION_OPTIONS, type ObservationValue } from '../domain/vitalSet';

const createTextColumn = () => text().notNull().default('');
const createFlagColumn = () => integer({ mode: 'boolean' }).notNull().default(false);
const createNoteIdColumn = () =>
  text()
    .notNull()
    .references(() => notes.id, { onDelete: 'cascade' });

export const notes = sqliteTable(
  'notes',
  {
    // AUTOINCREMENT prevents the number of a deleted note from being assigned again.
    patientNumber: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    status: text({ enum: NOTE_STATUSES }).notNull().default('Draft'),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
    completedAt: integer(),
    utcOffsetMinutes: integer().notNull(),
    isIncidentTimeEntered: createFlagColumn(),
    isEditedAfterCompletion: createFlagColumn(),
    patientLabel: createTextColumn(),
    age: text({ mode: 'json' }).$type<Quantity<AgeUnit>>(),
    sex: text({ enum: SEXES }),
    weight: text({ mode: 'json' }).$type<Quantity<WeightUnit>>(),
    emergencyContact: createTextColumn(),
    incidentAt: integer().notNull(),
    locationText: createTextColumn(),
    providerName: createTextColumn(),
    // The normalized label and chief complaint. SQLite's LIKE ignores case for ASCII only.
    searchText: createTextColumn(),
  },
  // Covers the order and both filters of the list, so a search reads no table row it rejects.
  (table) => [
    index('notes_list').on(table.createdAt, table.patientNumber, table.status, table.searchText),
  ],
);

export const subjectives = sqliteTable('subjectives', {
  noteId: createNoteIdColumn().primaryKey(),
  chiefComplaint: createTextColumn(),
  mechanism: createTextColumn(),
  onsetAt: integer(),
  symptoms: createTextColumn(),
  allergies: createTextColumn(),
  medications: createTextColumn(),
  history: createTextColumn(),
  lastIntake: createTextColumn(),
  events: createTextColumn(),
  painScore: integer(),
  notes: createTextColumn(),
});

export const vitalSets = sqliteTable(
  'vital_sets',
  {
    entryOrder: integer().primaryKey(),
    id: text().notNull().unique(),
    noteId: createNoteIdColumn(),
    takenAt: integer().notNull(),
    hr: integer(),
    rr: integer(),
    spo2: integer(),
    sbp: integer(),
    dbp: integer(),
    tempC: real(),
    avpu: text({ enum: AVPU_LEVELS }),
    orientation: integer().$type<ObservationValue<'orientation'>>(),
    pulseStrength: text({ enum: OBSERVATION_OPTIONS.pulseStrength }),
    pulseRhythm: text({ enum: OBSERVATION_OPTIONS.pulseRhythm }),
    radialPulse: text({ enum: OBSERVATION_OPTIONS.radialPulse }),
    breathingEffort: text({ enum: OBSERVATION_OPTIONS.breathingEffort }),
    breathingRhythm: text({ enum: OBSERVATION_OPTIONS.breathingRhythm }),
    pupils: text({ enum: OBSERVATION_OPTIONS.pupils }),
    painScore: integer().$type<ObservationValue<'painScore'>>(),
    skinColor: text({ enum: OBSERVATION_OPTIONS.skinColor }),
    skinTemperature: text({ enum: OBSERVATION_OPTIONS.skinTemperature }),
    skinMoisture: text({ enum: OBSERVATION_OPTIONS.skinMoisture }),
    skin: createTextColumn(),
    note: createTextColumn(),
  },
  (table) => [index('vital_sets_by_note').on(table.noteId, table.takenAt)],
);

export const examFindings = sqliteTable(
  'exam_findings',
  {
    noteId: createNoteIdColumn(),
    region: text({ enum: EXAM_REGIONS }).notNull(),
    state: text({ enum: EXAM_STATES }).notNull().default('NotExamined'),
    text: createTextColumn(),
  },
  (table) => [primaryKey({ columns: [table.noteId, table.region] })],
);

export const differentials = sqliteTable(
  'differentials',
  {
    id: text().primaryKey(),
    noteId: createNoteIdColumn(),
    order: integer().notNull(),
    text: createTextColumn(),
  },
  (table) => [index('differentials_by_note').on(table.noteId)],
);

export const assessments = sqliteTable('assessments', {
  noteId: createNoteIdColumn().primaryKey(),
  anticipated: createTextColumn(),
});

export const interventions = sqliteTable(
  'interventions',
  {
    entryOrder: integer().primaryKey(),
    id: text().notNull().unique(),
    noteId: createNoteIdColumn(),
    at: integer().notNull(),
    description: createTextColumn(),
    response: createTextColumn(),
  },
  (table) => [index('interventions_by_note').on(table.noteId)],
);

export const planExtras = sqliteTable('plan_extras', {
  noteId: createNoteIdColumn().primaryKey(),
  monitoring: createTextColumn(),
});

export const evacuations = sqliteTable('evacuations', {
  noteId: createNoteIdColumn().primaryKey(),
  urgency: text({ enum: URGENCIES }),
  mode: text({ enum: EVACUATION_MODES }).notNull().default('Undecided'),
  reasons: createTextColumn(),
  conditions: createTextColumn(),
  destination: createTextColumn(),
  handoverTo: createTextColumn(),
  handoverAt: integer(),
});

export const pendingEntries = sqliteTable(
  'pending_entries',
  {
    entryOrder: integer().primaryKey(),
    id: text().notNull().unique(),
    noteId: createNoteIdColumn(),
    entry: text({ mode: 'json' }).$type<PendingEntry>().notNull(),
  },
  (table) => [index('pending_entries_by_note').on(table.noteId)],
);
