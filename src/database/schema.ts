import {
  customType,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

// Columns have SQLite's types only. The domain's schemas check each value when it is read.

/** Text that is not JSON is read as it is, and then fails the schema of its value. */
function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return json;
  }
}

const createJsonColumn = customType<{ data: unknown; driverData: string }>({
  dataType: () => 'text',
  toDriver: (value) => JSON.stringify(value),
  fromDriver: parseJson,
});
const createTextColumn = () => text().notNull().default('');
const createFlagColumn = () => integer({ mode: 'boolean' }).notNull().default(false);
/** Null means that `sortAt` equals the entry's time. */
const createSortTimeColumn = () => integer();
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
    status: text().notNull().default('Draft'),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
    completedAt: integer(),
    utcOffsetMinutes: integer().notNull(),
    isIncidentTimeEntered: createFlagColumn(),
    unitemizedEditAt: integer(),
    incidentId: text(),
    patientLabel: createTextColumn(),
    age: createJsonColumn(),
    sex: text(),
    weight: createJsonColumn(),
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
    index('notes_by_incident').on(table.incidentId),
  ],
);

export const subjectives = sqliteTable('subjectives', {
  noteId: createNoteIdColumn().primaryKey(),
  chiefComplaint: createTextColumn(),
  mechanism: createTextColumn(),
  positionFound: createTextColumn(),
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
    sortAt: createSortTimeColumn(),
    hr: integer(),
    rr: integer(),
    spo2: integer(),
    sbp: integer(),
    dbp: integer(),
    tempC: real(),
    outOfRangeTempC: real(),
    gcs: integer(),
    glucose: createJsonColumn(),
    avpu: text(),
    orientation: integer(),
    pulseStrength: text(),
    pulseRhythm: text(),
    radialPulse: text(),
    breathingEffort: text(),
    breathingDepth: text(),
    breathingRhythm: text(),
    pupils: text(),
    painScore: integer(),
    skinColor: text(),
    skinTemperature: text(),
    skinMoisture: text(),
    skin: createTextColumn(),
    note: createTextColumn(),
  },
  (table) => [index('vital_sets_by_note').on(table.noteId, table.takenAt)],
);

export const examFindings = sqliteTable(
  'exam_findings',
  {
    noteId: createNoteIdColumn(),
    region: text().notNull(),
    state: text().notNull().default('NotExamined'),
    text: createTextColumn(),
    notedAt: integer(),
    unableReason: createTextColumn(),
    unableAt: integer(),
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
    sortAt: createSortTimeColumn(),
    category: text(),
    description: createTextColumn(),
    volumeMl: integer(),
    isOngoing: createFlagColumn(),
    stoppedAt: integer(),
    response: createTextColumn(),
    responseAt: integer(),
  },
  (table) => [index('interventions_by_note').on(table.noteId)],
);

export const planExtras = sqliteTable('plan_extras', {
  noteId: createNoteIdColumn().primaryKey(),
  monitoring: createTextColumn(),
});

export const evacuations = sqliteTable('evacuations', {
  noteId: createNoteIdColumn().primaryKey(),
  urgency: text(),
  mode: text().notNull().default('Undecided'),
  reasons: createTextColumn(),
  conditions: createTextColumn(),
  destination: createTextColumn(),
  outcome: text(),
  outcomeAt: integer(),
  outcomeParty: createTextColumn(),
});

export const pendingEntries = sqliteTable(
  'pending_entries',
  {
    entryOrder: integer().primaryKey(),
    id: text().notNull().unique(),
    noteId: createNoteIdColumn(),
    entry: createJsonColumn().notNull(),
  },
  (table) => [index('pending_entries_by_note').on(table.noteId)],
);

/** The lists of a note that are stored as JSON, so that one query reads them all. */
export const noteItems = sqliteTable(
  'note_items',
  {
    entryOrder: integer().primaryKey(),
    noteId: createNoteIdColumn(),
    list: text({
      enum: ['historyEntries', 'amendments', 'reportCheckpoints', 'messageBatch'],
    }).notNull(),
    id: text().notNull(),
    item: createJsonColumn().notNull(),
  },
  (table) => [uniqueIndex('note_items_by_note').on(table.noteId, table.list, table.id)],
);

/** Has a row from the deletion of a note until VACUUM has rebuilt the file. */
export const pendingRebuilds = sqliteTable('pending_rebuilds', { id: integer().primaryKey() });
