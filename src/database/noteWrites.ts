import { and, eq, getTableColumns, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { assessments, evacuations, examFindings, notes, planExtras, subjectives } from './schema';
import type { Database } from './session';
import { EXAM_REGIONS, type ExamFinding, type ExamRegion } from '../domain/exam';
import type { FieldGroupName, FieldGroups, Note } from '../domain/note';
import type { ExamStateChange } from '../domain/repository';
import { normalizeSearchText } from '../domain/text';
import { formatPatientLabel } from '../formatting/formatPatient';

const CHILD_GROUP_TABLES = {
  subjective: subjectives,
  assessment: assessments,
  plan: planExtras,
  evacuation: evacuations,
};

/** Updates the matching rows in which a value differs from `patch`. Returns whether any did. */
export async function updateChangedRows(
  database: Database,
  table: SQLiteTable,
  condition: SQL | undefined,
  patch: object,
): Promise<boolean> {
  const columns = getTableColumns(table);
  const differences = Object.entries(patch)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => sql`${columns[name]} IS NOT ${sql.param(value, columns[name])}`);
  if (differences.length === 0) return false;
  const updatedRows = await database
    .update(table)
    .set(patch)
    .where(and(condition, or(...differences)))
    .returning({ isUpdated: sql`1` });
  return updatedRows.length > 0;
}

export async function insertNote(
  database: Database,
  row: typeof notes.$inferInsert,
): Promise<void> {
  const noteId = row.id;
  await database.insert(notes).values(row);
  for (const table of Object.values(CHILD_GROUP_TABLES))
    await database.insert(table).values({ noteId });
  await database.insert(examFindings).values(EXAM_REGIONS.map((region) => ({ noteId, region })));
}

export function updateFieldGroup<Group extends FieldGroupName>(
  database: Database,
  noteId: string,
  group: Group,
  patch: Partial<FieldGroups[Group]>,
): Promise<boolean> {
  if (group === 'details') {
    const hasIncidentTime = 'incidentAt' in patch && patch.incidentAt !== undefined;
    const flags = hasIncidentTime ? { isIncidentTimeEntered: true } : {};
    return updateChangedRows(database, notes, eq(notes.id, noteId), { ...patch, ...flags });
  }
  const table = CHILD_GROUP_TABLES[group as Exclude<FieldGroupName, 'details'>];
  return updateChangedRows(database, table, eq(table.noteId, noteId), patch);
}

export function updateExamFinding(
  database: Database,
  noteId: string,
  region: ExamRegion,
  patch: Partial<ExamFinding>,
): Promise<boolean> {
  const condition = and(eq(examFindings.noteId, noteId), eq(examFindings.region, region));
  return updateChangedRows(database, examFindings, condition, patch);
}

export function updateExamStates(
  database: Database,
  noteId: string,
  { regions, from, to }: ExamStateChange,
): Promise<boolean> {
  const condition = and(
    eq(examFindings.noteId, noteId),
    inArray(examFindings.region, regions),
    eq(examFindings.state, from),
  );
  return updateChangedRows(database, examFindings, condition, { state: to });
}

/** Stores `note`'s revision columns and rebuilds its search text. */
export async function updateNoteMetadata(database: Database, note: Note): Promise<void> {
  const { status, updatedAt, completedAt, isEditedAfterCompletion } = note;
  const label = formatPatientLabel(note.details.patientLabel, note.patientNumber);
  // A normalized query contains no newline, so it cannot match across the two fields.
  const searchText = [label, note.subjective.chiefComplaint].map(normalizeSearchText).join('\n');
  await database
    .update(notes)
    .set({ status, updatedAt, completedAt, isEditedAfterCompletion, searchText })
    .where(eq(notes.id, note.id));
}

export async function deleteAllNotes(database: Database): Promise<void> {
  await database.delete(notes);
  // Patient numbers restart at 1.
  await database.run(sql`DELETE FROM sqlite_sequence WHERE name = 'notes'`);
}
