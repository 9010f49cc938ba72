import { millisecondsInMinute } from 'date-fns/constants';
import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  max,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';

import {
  assessments,
  differentials,
  evacuations,
  examFindings,
  interventions,
  notes,
  pendingEntries,
  planExtras,
  subjectives,
  vitalSets,
} from './schema';
import type { Database } from './session';
import type { Exam } from '../domain/exam';
import type { Note, NoteSummary } from '../domain/note';
import type { PendingEntry } from '../domain/pendingEntry';
import type { NoteQuery } from '../domain/repository';
import { normalizeSearchText } from '../domain/text';

function omitKeyColumns<Columns extends { noteId: Column; entryOrder?: Column }>({
  noteId,
  entryOrder,
  ...valueColumns
}: Columns): Omit<Columns, 'noteId' | 'entryOrder'> {
  return valueColumns;
}

/** Times are displayed by the minute, so entries that show the same time sort as equal. */
function truncateToMinute(column: Column): SQL {
  return sql`${column} / ${sql.raw(String(millisecondsInMinute))}`;
}

export const VITAL_SET_COLUMNS = omitKeyColumns(getTableColumns(vitalSets));
export const INTERVENTION_COLUMNS = omitKeyColumns(getTableColumns(interventions));

const NOTE_COLUMNS = {
  id: notes.id,
  patientNumber: notes.patientNumber,
  status: notes.status,
  createdAt: notes.createdAt,
  updatedAt: notes.updatedAt,
  completedAt: notes.completedAt,
  utcOffsetMinutes: notes.utcOffsetMinutes,
  isIncidentTimeEntered: notes.isIncidentTimeEntered,
  isEditedAfterCompletion: notes.isEditedAfterCompletion,
  details: {
    patientLabel: notes.patientLabel,
    age: notes.age,
    sex: notes.sex,
    weight: notes.weight,
    emergencyContact: notes.emergencyContact,
    incidentAt: notes.incidentAt,
    locationText: notes.locationText,
    providerName: notes.providerName,
  },
  subjective: omitKeyColumns(getTableColumns(subjectives)),
  assessment: omitKeyColumns(getTableColumns(assessments)),
  plan: omitKeyColumns(getTableColumns(planExtras)),
  evacuation: omitKeyColumns(getTableColumns(evacuations)),
};

export async function selectNote(database: Database, noteId: string): Promise<Note | null> {
  const [noteRow] = await database
    .select(NOTE_COLUMNS)
    .from(notes)
    .innerJoin(subjectives, eq(subjectives.noteId, notes.id))
    .innerJoin(assessments, eq(assessments.noteId, notes.id))
    .innerJoin(planExtras, eq(planExtras.noteId, notes.id))
    .innerJoin(evacuations, eq(evacuations.noteId, notes.id))
    .where(eq(notes.id, noteId));
  if (!noteRow) return null;

  const findingRows = await database
    .select()
    .from(examFindings)
    .where(eq(examFindings.noteId, noteId));
  return {
    ...noteRow,
    exam: Object.fromEntries(
      findingRows.map(({ region, state, text }) => [region, { state, text }]),
    ) as Exam,
    vitalSets: await database
      .select(VITAL_SET_COLUMNS)
      .from(vitalSets)
      .where(eq(vitalSets.noteId, noteId))
      .orderBy(truncateToMinute(vitalSets.takenAt), vitalSets.entryOrder),
    interventions: await database
      .select(INTERVENTION_COLUMNS)
      .from(interventions)
      .where(eq(interventions.noteId, noteId))
      .orderBy(truncateToMinute(interventions.at), interventions.entryOrder),
    differentials: await database
      .select({ id: differentials.id, text: differentials.text })
      .from(differentials)
      .where(eq(differentials.noteId, noteId))
      .orderBy(differentials.order),
    pendingEntries: await selectPendingEntries(database, noteId),
  };
}

export async function selectPendingEntries(
  database: Database,
  noteId: string,
): Promise<PendingEntry[]> {
  const rows = await database
    .select({ entry: pendingEntries.entry })
    .from(pendingEntries)
    .where(eq(pendingEntries.noteId, noteId))
    .orderBy(pendingEntries.entryOrder);
  return rows.map(({ entry }) => entry);
}

export function selectNoteSummaries(database: Database, query: NoteQuery): Promise<NoteSummary[]> {
  const { status, after, limit } = query;
  const searchText = normalizeSearchText(query.searchText);
  const lastVitalsAt = database
    .select({ takenAt: max(vitalSets.takenAt) })
    .from(vitalSets)
    .where(eq(vitalSets.noteId, notes.id));

  return database
    .select({
      id: notes.id,
      patientNumber: notes.patientNumber,
      status: notes.status,
      createdAt: notes.createdAt,
      completedAt: notes.completedAt,
      utcOffsetMinutes: notes.utcOffsetMinutes,
      patientLabel: notes.patientLabel,
      age: notes.age,
      chiefComplaint: subjectives.chiefComplaint,
      lastVitalsAt: sql<number | null>`(${lastVitalsAt})`,
    })
    .from(notes)
    .innerJoin(subjectives, eq(subjectives.noteId, notes.id))
    .where(
      and(
        status ? eq(notes.status, status) : undefined,
        searchText ? sql`instr(${notes.searchText}, ${searchText}) > 0` : undefined,
        after &&
          sql`(${notes.createdAt}, ${notes.patientNumber}) < (${after.createdAt}, ${after.patientNumber})`,
      ),
    )
    .orderBy(desc(notes.createdAt), desc(notes.patientNumber))
    .limit(limit);
}

export async function selectNoteCount(database: Database): Promise<number> {
  const [row] = await database.select({ noteCount: count() }).from(notes);
  return row?.noteCount ?? 0;
}
