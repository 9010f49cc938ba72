import { and, eq, sql, type SQL } from 'drizzle-orm/sql';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import isDeepEqual from 'fast-deep-equal';

import { differentials, interventions, noteItems, pendingEntries, vitalSets } from './schema';
import type { Database } from './session';
import type { Note } from '../domain/note';
import { getEntryTime, type TimedEntry } from '../domain/timedEntry';

type ListTable =
  | typeof vitalSets
  | typeof interventions
  | typeof differentials
  | typeof pendingEntries
  | typeof noteItems;

interface ListRow {
  id: string;
  /** A row whose time changes is inserted again, which makes it the last one of its minute. */
  time?: number;
  values: object;
}

/** Updates the columns in which `after` differs from `before`. The others keep their stored bytes. */
export async function updateChangedColumns(
  database: Database,
  table: SQLiteTable,
  condition: SQL | undefined,
  before: object,
  after: object,
): Promise<void> {
  const storedValues = new Map(Object.entries(before));
  const changes = Object.entries(after).filter(
    ([name, value]) => !isDeepEqual(storedValues.get(name), value),
  );
  if (changes.length > 0)
    await database.update(table).set(Object.fromEntries(changes)).where(condition);
}

function createEntryRow(entry: TimedEntry, values: object = entry): ListRow {
  return { id: entry.id, time: getEntryTime(entry), values };
}

/** One statement, which writes only the rows whose index changed. */
async function updateDifferentialOrder(database: Database, note: Note): Promise<void> {
  const ids = JSON.stringify(note.differentials.map(({ id }) => id));
  await database.run(sql`UPDATE ${differentials} SET "order" = item.key FROM json_each(${ids}) AS item
    WHERE ${differentials.id} = item.value AND ${differentials.order} != item.key`);
}

/** Stores the difference between the lists of two states of one note. */
export async function writeListChanges(
  database: Database,
  before: Note,
  after: Note,
): Promise<void> {
  const noteId = after.id;

  async function writeList(
    table: ListTable,
    listRows: (note: Note) => ListRow[],
    list?: typeof noteItems.$inferInsert.list,
  ): Promise<void> {
    const matchRow = (id: string): SQL | undefined =>
      and(eq(table.noteId, noteId), list && eq(noteItems.list, list), eq(table.id, id));
    const indexRows = (note: Note): Map<string, ListRow> =>
      new Map(listRows(note).map((row) => [`${row.id} ${row.time}`, row]));
    const [storedRows, rows] = [indexRows(before), indexRows(after)];

    for (const [key, { id }] of storedRows) {
      if (!rows.has(key)) await database.delete(table).where(matchRow(id));
    }
    for (const [key, { id, values }] of rows) {
      const stored = storedRows.get(key);
      if (!stored)
        await database.insert<SQLiteTable>(table).values({ ...values, id, noteId, list });
      else if (stored.values !== values)
        await updateChangedColumns(database, table, matchRow(id), stored.values, values);
    }
  }

  const listWriters = {
    vitalSets: () =>
      writeList(vitalSets, (note) => note.vitalSets.map((entry) => createEntryRow(entry))),
    interventions: () =>
      writeList(interventions, (note) => note.interventions.map((entry) => createEntryRow(entry))),
    historyEntries: () =>
      writeList(
        noteItems,
        (note) => note.historyEntries.map((item) => createEntryRow(item, { item })),
        'historyEntries',
      ),
    amendments: () =>
      writeList(
        noteItems,
        (note) => note.amendments.map((item) => ({ id: item.id, values: { item } })),
        'amendments',
      ),
    reportCheckpoints: () =>
      writeList(
        noteItems,
        (note) => note.reportCheckpoints.map((item) => ({ id: item.id, values: { item } })),
        'reportCheckpoints',
      ),
    messageBatch: () =>
      writeList(
        noteItems,
        ({ messageBatch: item }) => (item ? [{ id: item.id, values: { item } }] : []),
        'messageBatch',
      ),
    // An unreadable pending entry has a row that only its marker refers to. A new one can replace it.
    unreadableValues: () =>
      writeList(pendingEntries, (note) =>
        note.unreadableValues
          .filter(({ type }) => type === 'pendingEntry')
          .map(({ id }) => ({ id, values: { entry: '' } })),
      ),
    pendingEntries: () =>
      writeList(pendingEntries, (note) =>
        note.pendingEntries.map((entry) => ({ id: entry.record.id, values: { entry } })),
      ),
    async differentials() {
      await writeList(differentials, (note) =>
        note.differentials.map(({ id, text }) => ({ id, values: { text, order: -1 } })),
      );
      await updateDifferentialOrder(database, after);
    },
  };

  for (const name of Object.keys(listWriters) as (keyof typeof listWriters)[]) {
    if (before[name] !== after[name]) await listWriters[name]();
  }
}
