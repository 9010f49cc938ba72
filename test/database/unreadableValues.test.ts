import { buildPendingVitalSet, buildVitalSet } from '../builders/entries';
import { openRepositoryWithFullNote } from './sampleEdits';

async function openCorruptNote(script) {
  const fixture = await openRepositoryWithFullNote();
  fixture.driver.getDatabase().exec(script);
  return { ...fixture, corruptNote: await fixture.repository.getNote(fixture.note.id) };
}

it.each([
  [`UPDATE notes SET age = '{"value":'`, { type: 'field', id: 'age' }],
  [`UPDATE notes SET age = '{"value":3,"unit":"weeks"}'`, { type: 'field', id: 'age' }],
  [`UPDATE notes SET sex = 'Unknown'`, { type: 'field', id: 'sex' }],
  [`UPDATE subjectives SET onset_at = 'noon'`, { type: 'field', id: 'onsetAt' }],
  [`UPDATE subjectives SET onset_at = 9e15`, { type: 'field', id: 'onsetAt' }],
  [`UPDATE evacuations SET mode = 'Sled'`, { type: 'field', id: 'mode' }],
  [`UPDATE vital_sets SET pupils = 'Square' WHERE id = 'set'`, { type: 'entry', id: 'set' }],
  [`UPDATE vital_sets SET glucose = '[' WHERE id = 'set'`, { type: 'entry', id: 'set' }],
])('after %s, the rest opens and the value is marked', async (script, expectedMarker) => {
  const { note, corruptNote } = await openCorruptNote(script);

  expect(corruptNote).toEqual({ ...note, unreadableValues: [expectedMarker] });
});

it.each([
  [`UPDATE pending_entries SET entry = '{'`, { type: 'pendingEntry', id: 'set' }],
  [`UPDATE note_items SET item = 'null' WHERE id = 'move'`, { type: 'entry', id: 'move' }],
  [`UPDATE interventions SET category = 'Ritual'`, { type: 'entry', id: 'intervention' }],
  [
    `UPDATE exam_findings SET state = 'Clear' WHERE region = 'neck'`,
    { type: 'finding', id: 'neck' },
  ],
  [`DELETE FROM exam_findings WHERE region = 'neck'`, { type: 'finding', id: 'neck' }],
])('after %s, the note opens with a marker', async (script, expectedMarker) => {
  const { corruptNote } = await openCorruptNote(script);

  expect(corruptNote.unreadableValues).toEqual([expectedMarker]);
});

it('marks the list row of a note with an unreadable value', async () => {
  const { repository } = await openCorruptNote(
    `UPDATE notes SET age = 'x', status = 'Open', created_at = 9e15`,
  );

  expect(await repository.listNotes({ searchText: '', status: null, limit: 1 })).toMatchObject([
    {
      age: null,
      status: 'Draft',
      createdAt: 0,
      chiefComplaint: 'Left ankle pain',
      hasUnreadableValue: true,
    },
  ]);
});

it('leaves an unreadable value in the file when its neighbor is edited', async () => {
  const { storeEdits, driver } = await openCorruptNote(`UPDATE notes SET age = '34 or so'`);

  await storeEdits({ type: 'setFields', patch: { patientLabel: 'J.R.' } });

  expect(driver.getDatabase().prepare('SELECT age FROM notes').pluck().get()).toBe('34 or so');
});

it('unmarks a field that is entered again', async () => {
  const { repository, note } = await openCorruptNote(`UPDATE notes SET sex = 'Unknown'`);

  const editedNote = await repository.editNote(note.id, {
    type: 'setFields',
    patch: { sex: 'Male' },
  });

  expect(editedNote.unreadableValues).toEqual([]);
});

it.each([
  { type: 'deletePendingEntry', entryId: 'set' },
  {
    type: 'savePendingEntry',
    pendingEntry: buildPendingVitalSet({ record: buildVitalSet({ id: 'set' }) }),
  },
])('$type replaces an unreadable pending entry', async (edit) => {
  const { storeEdits } = await openCorruptNote(`UPDATE pending_entries SET entry = '{'`);

  expect((await storeEdits(edit)).unreadableValues).toEqual([]);
});
