import { and, count, desc, eq, gte, inArray, ne, or, sql, type SQL } from 'drizzle-orm/sql';
import * as v from 'valibot';

import { parseRow } from './parseRow';
import { evacuations, notes, subjectives, vitalSets } from './schema';
import type { Database } from './session';
import { FIELDS_SCHEMA } from '../domain/fields';
import { NOTE_STATUSES, type NoteSummary } from '../domain/note';
import type { NoteQuery } from '../domain/repository';
import { parseSearchQuery, type SearchTerm } from '../domain/search';
import { INSTANT_SCHEMA, UTC_OFFSET_SCHEMA } from '../domain/time';

/** The columns of `notes` that a note and its summary share. The defaults replace unreadable values. */
export const NOTE_HEADER_SCHEMA = v.object({
  status: v.optional(v.picklist(NOTE_STATUSES), 'Draft'),
  createdAt: v.optional(INSTANT_SCHEMA, 0),
  completedAt: v.optional(v.nullable(INSTANT_SCHEMA), null),
  utcOffsetMinutes: v.optional(UTC_OFFSET_SCHEMA, 0),
});

const SUMMARY_VALUES_SCHEMA = v.object({
  ...NOTE_HEADER_SCHEMA.entries,
  ...v.pick(FIELDS_SCHEMA, [
    'patientLabel',
    'age',
    'locationText',
    'chiefComplaint',
    'mechanism',
    'urgency',
    'outcome',
  ]).entries,
  lastVitalsAt: v.optional(v.nullable(INSTANT_SCHEMA), null),
});

const SUMMARY_COLUMNS = {
  id: notes.id,
  patientNumber: notes.patientNumber,
  incidentId: notes.incidentId,
  status: notes.status,
  createdAt: notes.createdAt,
  completedAt: notes.completedAt,
  utcOffsetMinutes: notes.utcOffsetMinutes,
  patientLabel: notes.patientLabel,
  age: notes.age,
  locationText: notes.locationText,
  chiefComplaint: subjectives.chiefComplaint,
  mechanism: subjectives.mechanism,
  urgency: evacuations.urgency,
  outcome: evacuations.outcome,
  lastVitalsAt: sql`(SELECT ${vitalSets.takenAt} FROM ${vitalSets} WHERE ${vitalSets.noteId} = ${notes.id}
    ORDER BY coalesce(${vitalSets.sortAt}, ${vitalSets.takenAt}) DESC LIMIT 1)`,
  incidentPatientCount: sql<number>`(SELECT max(count(*), 1) FROM ${notes} AS member
    WHERE member.incident_id = ${notes.incidentId})`,
};

/** Newest first. A `limit` of -1 is no limit. */
async function selectSummaries(
  database: Database,
  condition: SQL | undefined,
  limit: number,
): Promise<NoteSummary[]> {
  const rows = await database
    .select(SUMMARY_COLUMNS)
    .from(notes)
    .innerJoin(subjectives, eq(subjectives.noteId, notes.id))
    .innerJoin(evacuations, eq(evacuations.noteId, notes.id))
    .where(condition)
    .orderBy(desc(notes.createdAt), desc(notes.patientNumber))
    .limit(limit);
  return rows.map((row) => {
    const { value, invalidKeys } = parseRow(SUMMARY_VALUES_SCHEMA, row, () =>
      v.parse(SUMMARY_VALUES_SCHEMA, {}),
    );
    return { ...row, ...value, hasUnreadableValue: invalidKeys.length > 0 };
  });
}

function matchTerm({ text, patientNumbers }: SearchTerm): SQL | undefined {
  return or(
    sql`instr(${notes.searchText}, ${text}) > 0`,
    // The unary plus keeps the planner on the notes_list index, which also gives the order.
    patientNumbers.length > 0 ? inArray(sql`+${notes.patientNumber}`, patientNumbers) : undefined,
  );
}

export function selectNoteSummaries(database: Database, query: NoteQuery): Promise<NoteSummary[]> {
  const { status, after, limit, searchText } = query;
  const condition = and(
    status ? eq(notes.status, status) : undefined,
    ...parseSearchQuery(searchText).map(matchTerm),
    after &&
      sql`(${notes.createdAt}, ${notes.patientNumber}) < (${after.createdAt}, ${after.patientNumber})`,
  );
  return selectSummaries(database, condition, limit);
}

export async function selectOtherPatients(
  database: Database,
  noteId: string,
  incidentId: string | null,
): Promise<NoteSummary[]> {
  if (incidentId === null) return [];
  const condition = and(eq(notes.incidentId, incidentId), ne(notes.id, noteId));
  const summaries = await selectSummaries(database, condition, -1);
  return summaries.sort((first, second) => first.patientNumber - second.patientNumber);
}

export async function selectNoteIds(database: Database, createdSince: number): Promise<string[]> {
  const rows = await database
    .select({ id: notes.id })
    .from(notes)
    .where(gte(notes.createdAt, createdSince))
    .orderBy(notes.createdAt, notes.patientNumber);
  return rows.map(({ id }) => id);
}

export async function selectNoteCount(database: Database): Promise<number> {
  const [row] = await database.select({ noteCount: count() }).from(notes);
  return row?.noteCount ?? 0;
}
