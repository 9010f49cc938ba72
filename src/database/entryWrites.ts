import { and, eq, max } from 'drizzle-orm';

import { INTERVENTION_COLUMNS, VITAL_SET_COLUMNS } from './noteQueries';
import { updateChangedRows } from './noteWrites';
import { differentials, interventions, pendingEntries, vitalSets } from './schema';
import type { Database } from './session';
import type { Differential, Intervention } from '../domain/note';
import type { PendingEntry } from '../domain/pendingEntry';
import { validateIntervention, validateText, validateVitalSet } from '../domain/validation';
import type { VitalSet } from '../domain/vitalSet';

// Writes to the lists of a note. A boolean result states whether the record changed.

type EntryTable =
  typeof vitalSets | typeof interventions | typeof differentials | typeof pendingEntries;

function matchEntry(table: EntryTable, noteId: string, entryId: string) {
  return and(eq(table.noteId, noteId), eq(table.id, entryId));
}

export async function deleteEntry(
  database: Database,
  table: EntryTable,
  noteId: string,
  entryId: string,
): Promise<boolean> {
  const deletedRows = await database
    .delete(table)
    .where(matchEntry(table, noteId, entryId))
    .returning({ id: table.id });
  return deletedRows.length > 0;
}

export async function upsertVitalSet(
  database: Database,
  noteId: string,
  vitalSet: VitalSet,
  now: number,
): Promise<boolean> {
  const condition = matchEntry(vitalSets, noteId, vitalSet.id);
  const [stored] = await database.select(VITAL_SET_COLUMNS).from(vitalSets).where(condition);
  validateVitalSet(vitalSet, stored, now);
  if (stored) return updateChangedRows(database, vitalSets, condition, vitalSet);
  await database.insert(vitalSets).values({ ...vitalSet, noteId });
  return true;
}

export async function upsertIntervention(
  database: Database,
  noteId: string,
  intervention: Intervention,
  now: number,
): Promise<boolean> {
  const condition = matchEntry(interventions, noteId, intervention.id);
  const [stored] = await database.select(INTERVENTION_COLUMNS).from(interventions).where(condition);
  validateIntervention(intervention, stored, now);
  if (stored) return updateChangedRows(database, interventions, condition, intervention);
  await database.insert(interventions).values({ ...intervention, noteId });
  return true;
}

export async function upsertDifferential(
  database: Database,
  noteId: string,
  { id, text }: Differential,
): Promise<boolean> {
  validateText('differentialText', text);
  const condition = matchEntry(differentials, noteId, id);
  const [stored] = await database.select().from(differentials).where(condition);
  if (stored) return updateChangedRows(database, differentials, condition, { text });
  const [last] = await database
    .select({ order: max(differentials.order) })
    .from(differentials)
    .where(eq(differentials.noteId, noteId));
  await database.insert(differentials).values({ id, noteId, text, order: (last?.order ?? -1) + 1 });
  return true;
}

export async function moveDifferential(
  database: Database,
  noteId: string,
  differentialId: string,
  toIndex: number,
): Promise<boolean> {
  const rows = await database
    .select()
    .from(differentials)
    .where(eq(differentials.noteId, noteId))
    .orderBy(differentials.order);
  const fromIndex = rows.findIndex(({ id }) => id === differentialId);
  if (fromIndex === -1 || toIndex === fromIndex || !rows[toIndex]) return false;
  rows.splice(toIndex, 0, ...rows.splice(fromIndex, 1));
  for (const [order, { id }] of rows.entries()) {
    await updateChangedRows(database, differentials, eq(differentials.id, id), { order });
  }
  return true;
}

export async function upsertPendingEntry(
  database: Database,
  noteId: string,
  entry: PendingEntry,
): Promise<void> {
  await database
    .insert(pendingEntries)
    .values({ id: entry.record.id, noteId, entry })
    .onConflictDoUpdate({ target: pendingEntries.id, set: { entry } });
}
