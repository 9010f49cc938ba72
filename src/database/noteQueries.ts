import { eq, sql } from 'drizzle-orm/sql';
import * as v from 'valibot';

import { parseRow } from './parseRow';
import {
  assessments,
  differentials,
  evacuations,
  examFindings,
  interventions,
  noteItems,
  notes,
  pendingEntries,
  planExtras,
  subjectives,
  vitalSets,
} from './schema';
import { cachePerDatabase, type Database } from './session';
import { NOTE_HEADER_SCHEMA, selectOtherPatients } from './summaryQueries';
import { AMENDMENT_SCHEMA } from '../domain/amendment';
import { DIFFERENTIAL_SCHEMA } from '../domain/differential';
import { BLANK_FINDING, createExam, EXAM_FINDING_SCHEMA } from '../domain/exam';
import { createFieldGroups, FIELDS_SCHEMA } from '../domain/fields';
import { HISTORY_ENTRY_SCHEMA } from '../domain/historyEntry';
import { createBlankIntervention, INTERVENTION_SCHEMA } from '../domain/intervention';
import type { Note, UnreadableValue } from '../domain/note';
import { PENDING_ENTRY_SCHEMA } from '../domain/pendingEntry';
import { MESSAGE_BATCH_SCHEMA, REPORT_CHECKPOINT_SCHEMA } from '../domain/reportCheckpoint';
import { INSTANT_SCHEMA } from '../domain/time';
import { sortByTime } from '../domain/timedEntry';
import { createBlankVitalSet, VITAL_SET_SCHEMA } from '../domain/vitalSet';

const METADATA_SCHEMA = v.object({
  ...NOTE_HEADER_SCHEMA.entries,
  updatedAt: v.optional(INSTANT_SCHEMA, 0),
  unitemizedEditAt: v.optional(v.nullable(INSTANT_SCHEMA), null),
});

const NOTE_ID = sql.placeholder('noteId');

const getNoteQueries = cachePerDatabase((database) => ({
  groups: database
    .select()
    .from(notes)
    .innerJoin(subjectives, eq(subjectives.noteId, notes.id))
    .innerJoin(assessments, eq(assessments.noteId, notes.id))
    .innerJoin(planExtras, eq(planExtras.noteId, notes.id))
    .innerJoin(evacuations, eq(evacuations.noteId, notes.id))
    .where(eq(notes.id, NOTE_ID))
    .prepare(),
  findings: database.select().from(examFindings).where(eq(examFindings.noteId, NOTE_ID)).prepare(),
  vitalSets: database
    .select()
    .from(vitalSets)
    .where(eq(vitalSets.noteId, NOTE_ID))
    .orderBy(vitalSets.entryOrder)
    .prepare(),
  interventions: database
    .select()
    .from(interventions)
    .where(eq(interventions.noteId, NOTE_ID))
    .orderBy(interventions.entryOrder)
    .prepare(),
  differentials: database
    .select()
    .from(differentials)
    .where(eq(differentials.noteId, NOTE_ID))
    .orderBy(differentials.order)
    .prepare(),
  pendingEntries: database
    .select()
    .from(pendingEntries)
    .where(eq(pendingEntries.noteId, NOTE_ID))
    .orderBy(pendingEntries.entryOrder)
    .prepare(),
  items: database
    .select()
    .from(noteItems)
    .where(eq(noteItems.noteId, NOTE_ID))
    .orderBy(noteItems.entryOrder)
    .prepare(),
}));

/** The queries start together, so that their round trips to the SQLite thread overlap. */
async function selectRows(database: Database, noteId: string) {
  const queries = getNoteQueries(database);
  const [[groups], findings, vitalSets, interventions, differentials, pendingEntries, items] =
    await Promise.all([
      queries.groups.all({ noteId }),
      queries.findings.all({ noteId }),
      queries.vitalSets.all({ noteId }),
      queries.interventions.all({ noteId }),
      queries.differentials.all({ noteId }),
      queries.pendingEntries.all({ noteId }),
      queries.items.all({ noteId }),
    ]);
  if (!groups) return null;
  const note = {
    ...groups.subjectives,
    ...groups.assessments,
    ...groups.plan_extras,
    ...groups.evacuations,
    ...groups.notes,
  };
  return { note, findings, vitalSets, interventions, differentials, pendingEntries, items };
}

type NoteRows = NonNullable<Awaited<ReturnType<typeof selectRows>>>;

/** An unreadable column takes its default and an unreadable JSON item is omitted. Both are listed. */
function parseNote(rows: NoteRows): Omit<Note, 'otherPatients'> {
  const unreadableValues: UnreadableValue[] = [];

  function parseColumns<Value extends object>(
    schema: v.GenericSchema<unknown, Value>,
    row: object,
    getDefaults: () => Value,
    marker: UnreadableValue,
  ): Value {
    const { value, invalidKeys } = parseRow(schema, row, getDefaults);
    if (invalidKeys.length > 0) unreadableValues.push(marker);
    return value;
  }

  function parseJson<Value>(
    schema: v.GenericSchema<unknown, Value>,
    json: unknown,
    marker: UnreadableValue,
  ): Value[] {
    const result = v.safeParse(schema, json);
    if (!result.success) unreadableValues.push(marker);
    return result.success ? [result.output] : [];
  }

  function parseItems<Value>(
    list: NoteRows['items'][number]['list'],
    schema: v.GenericSchema<unknown, Value>,
  ): Value[] {
    const type = list === 'historyEntries' ? 'entry' : 'other';
    return rows.items
      .filter((row) => row.list === list)
      .flatMap(({ id, item }) => parseJson(schema, item, { type, id }));
  }

  const { id, patientNumber, incidentId, isIncidentTimeEntered } = rows.note;
  const metadata = parseColumns(METADATA_SCHEMA, rows.note, () => v.parse(METADATA_SCHEMA, {}), {
    type: 'other',
    id,
  });
  const fields = parseRow(FIELDS_SCHEMA, rows.note, () =>
    v.parse(FIELDS_SCHEMA, { incidentAt: metadata.createdAt }),
  );
  unreadableValues.push(
    ...fields.invalidKeys.map((name) => ({ type: 'field', id: name }) as const),
  );

  return {
    id,
    patientNumber,
    incidentId,
    isIncidentTimeEntered: isIncidentTimeEntered && !fields.invalidKeys.includes('incidentAt'),
    ...metadata,
    ...createFieldGroups(fields.value),
    exam: createExam((region) =>
      parseColumns(
        EXAM_FINDING_SCHEMA,
        rows.findings.find((row) => row.region === region) ?? {},
        () => BLANK_FINDING,
        { type: 'finding', id: region },
      ),
    ),
    vitalSets: sortByTime(
      rows.vitalSets.map((row) =>
        parseColumns(
          VITAL_SET_SCHEMA,
          { ...row, kind: 'vitalSet', sortAt: row.sortAt ?? row.takenAt },
          () => createBlankVitalSet(row.id, metadata.createdAt),
          { type: 'entry', id: row.id },
        ),
      ),
    ),
    interventions: sortByTime(
      rows.interventions.map((row) =>
        parseColumns(
          INTERVENTION_SCHEMA,
          { ...row, kind: 'intervention', sortAt: row.sortAt ?? row.at },
          () => ({ ...createBlankIntervention(row.id, metadata.createdAt), category: null }),
          { type: 'entry', id: row.id },
        ),
      ),
    ),
    differentials: rows.differentials.flatMap((row) =>
      parseJson(DIFFERENTIAL_SCHEMA, row, { type: 'other', id: row.id }),
    ),
    pendingEntries: rows.pendingEntries.flatMap((row) =>
      parseJson(PENDING_ENTRY_SCHEMA, row.entry, { type: 'pendingEntry', id: row.id }),
    ),
    historyEntries: sortByTime(parseItems('historyEntries', HISTORY_ENTRY_SCHEMA)),
    amendments: parseItems('amendments', AMENDMENT_SCHEMA),
    reportCheckpoints: parseItems('reportCheckpoints', REPORT_CHECKPOINT_SCHEMA),
    messageBatch: parseItems('messageBatch', MESSAGE_BATCH_SCHEMA).at(-1) ?? null,
    unreadableValues,
  };
}

export async function selectNote(database: Database, noteId: string): Promise<Note | null> {
  const rows = await selectRows(database, noteId);
  if (!rows) return null;
  const otherPatients = await selectOtherPatients(database, noteId, rows.note.incidentId);
  return { ...parseNote(rows), otherPatients };
}
