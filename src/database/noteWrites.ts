import { eq, gt, sql } from 'drizzle-orm/sql';
import isDeepEqual from 'fast-deep-equal';

import { updateChangedColumns, writeListChanges } from './listWrites';
import { assessments, evacuations, examFindings, notes, planExtras, subjectives } from './schema';
import type { Database } from './session';
import { EXAM_REGIONS, type ExamRegion } from '../domain/exam';
import { createBlankNote, type Note } from '../domain/note';
import { createSearchText } from '../domain/search';

const GROUP_TABLES = [
  ['subjective', subjectives],
  ['assessment', assessments],
  ['plan', planExtras],
  ['evacuation', evacuations],
] as const;

const SEARCH_REBUILD_PAGE_SIZE = 500;

function createNoteRow(note: Note): typeof notes.$inferInsert {
  const { id, patientNumber, incidentId, status, createdAt, updatedAt, completedAt } = note;
  const { utcOffsetMinutes, isIncidentTimeEntered, unitemizedEditAt, details, subjective } = note;
  return {
    id,
    incidentId,
    status,
    createdAt,
    updatedAt,
    completedAt,
    utcOffsetMinutes,
    isIncidentTimeEntered,
    unitemizedEditAt,
    ...details,
    searchText: createSearchText({ patientNumber, ...details, ...subjective }),
  };
}

async function upsertFindings(
  database: Database,
  note: Note,
  regions: readonly ExamRegion[],
): Promise<void> {
  if (regions.length === 0) return;
  await database
    .insert(examFindings)
    .values(regions.map((region) => ({ noteId: note.id, region, ...note.exam[region] })))
    .onConflictDoUpdate({
      target: [examFindings.noteId, examFindings.region],
      set: {
        state: sql`excluded.state`,
        text: sql`excluded.text`,
        notedAt: sql`excluded.noted_at`,
        unableReason: sql`excluded.unable_reason`,
        unableAt: sql`excluded.unable_at`,
      },
    });
}

/** AUTOINCREMENT records the highest number ever stored, so a deleted note's is not reused. */
export async function selectNextPatientNumber(database: Database): Promise<number> {
  const [row] = await database.values<[number]>(
    sql`SELECT seq FROM sqlite_sequence WHERE name = 'notes'`,
  );
  return (row?.[0] ?? 0) + 1;
}

export async function raisePatientNumberSequence(
  database: Database,
  patientNumber: number,
): Promise<void> {
  if (patientNumber < (await selectNextPatientNumber(database))) return;
  await database.run(sql`DELETE FROM sqlite_sequence WHERE name = 'notes'`);
  await database.run(sql`INSERT INTO sqlite_sequence VALUES ('notes', ${patientNumber})`);
}

export async function insertNote(database: Database, note: Note): Promise<void> {
  await database
    .insert(notes)
    .values({ ...createNoteRow(note), patientNumber: note.patientNumber });
  for (const [group, table] of GROUP_TABLES)
    await database.insert(table).values({ noteId: note.id, ...note[group] });
  await upsertFindings(database, note, EXAM_REGIONS);
  await writeListChanges(database, createBlankNote(note), note);
}

/** Stores the difference between two states of one note. */
export async function writeNoteChanges(
  database: Database,
  before: Note,
  after: Note,
): Promise<void> {
  const noteId = after.id;
  await updateChangedColumns(
    database,
    notes,
    eq(notes.id, noteId),
    createNoteRow(before),
    createNoteRow(after),
  );
  for (const [group, table] of GROUP_TABLES)
    await updateChangedColumns(
      database,
      table,
      eq(table.noteId, noteId),
      before[group],
      after[group],
    );
  const changedRegions = EXAM_REGIONS.filter(
    (region) => !isDeepEqual(before.exam[region], after.exam[region]),
  );
  await upsertFindings(database, after, changedRegions);
  await writeListChanges(database, before, after);
}

/** Computes the search text of every note again, in pages that take two statements each. */
export async function rebuildSearchText(database: Database): Promise<void> {
  let lastPatientNumber: number | undefined = 0;
  while (lastPatientNumber !== undefined) {
    const rows: Parameters<typeof createSearchText>[0][] = await database
      .select({
        patientNumber: notes.patientNumber,
        patientLabel: sql<string>`cast(${notes.patientLabel} AS text)`,
        chiefComplaint: sql<string>`cast(${subjectives.chiefComplaint} AS text)`,
      })
      .from(notes)
      .innerJoin(subjectives, eq(subjectives.noteId, notes.id))
      .where(gt(notes.patientNumber, lastPatientNumber))
      .orderBy(notes.patientNumber)
      .limit(SEARCH_REBUILD_PAGE_SIZE);
    const pairs = JSON.stringify(rows.map((row) => [row.patientNumber, createSearchText(row)]));
    await database.run(sql`UPDATE ${notes} SET search_text = pair.value ->> 1
      FROM json_each(${pairs}) AS pair WHERE ${notes.patientNumber} = pair.value ->> 0`);
    lastPatientNumber = rows.at(-1)?.patientNumber;
  }
}
