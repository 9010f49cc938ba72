import { inspect } from 'node:util';

import { buildIntervention, buildPendingVitalSet, buildVitalSet } from '../builders/entries';
import { DEFAULT_NOW } from '../fakes/fakeClock';
import { failStatementAt, openRepositoryWithNote, readAllRows } from './repositoryFixture';
import { openRepositoryWithFullNote, SAMPLE_EDITS } from './sampleEdits';

const NEXT_MINUTE = DEFAULT_NOW + 60_000;
const PATIENT_TEXT = 'Penicillin';

const ALL_WRITES = [
  ...SAMPLE_EDITS,
  ['createNote', (repository) => repository.createNote({ providerName: '' })],
  ['completeNote', (repository, noteId) => repository.editNote(noteId, { type: 'completeNote' })],
  ['deleteNote', (repository, noteId) => repository.deleteNote(noteId)],
  [
    'createNote',
    (repository, noteId) => repository.createNote({ providerName: '', sameIncidentAs: noteId }),
  ],
  [
    'savePendingEntry',
    (repository, id) =>
      repository.editNote(id, { type: 'savePendingEntry', pendingEntry: buildPendingVitalSet() }),
  ],
  [
    'deletePendingEntry',
    (repository, noteId) =>
      repository.editNote(noteId, { type: 'deletePendingEntry', entryId: 'set' }),
  ],
];

async function countTransactionStatements(applyWrite) {
  const { repository, driver, note } = await openRepositoryWithFullNote();
  let statementCount = 0;
  driver.setStatementHook(() => void statementCount++);
  await applyWrite(repository, note.id);
  return statementCount;
}

it.each(ALL_WRITES)('%s (write %#) rolls back whichever statement fails', async (_, applyWrite) => {
  expect.hasAssertions();
  const statementCount = await countTransactionStatements(applyWrite);
  const { repository, driver, note } = await openRepositoryWithFullNote();
  const expectedRows = readAllRows(driver.getDatabase());

  for (let failureIndex = 0; failureIndex < statementCount; failureIndex++) {
    driver.setStatementHook(null);
    // Reading the note makes each attempt start from the same cached state.
    await repository.getNote(note.id);
    failStatementAt(driver, failureIndex);
    await expect(applyWrite(repository, note.id)).rejects.toMatchObject({ name: 'StorageError' });
    expect(readAllRows(driver.getDatabase())).toEqual(expectedRows);
  }
});

const buildSaveEdit = (entry) => ({ type: 'saveEntry', entry });

it.each([
  ['outOfRange', buildSaveEdit(buildVitalSet({ id: 'set', hr: 310, rr: 16 }))],
  ['notBelowSystolic', buildSaveEdit(buildVitalSet({ sbp: 80, dbp: 80 }))],
  ['empty', buildSaveEdit(buildVitalSet())],
  ['inFuture', buildSaveEdit(buildVitalSet({ id: 'set', hr: 96, takenAt: NEXT_MINUTE }))],
  ['empty', buildSaveEdit(buildIntervention({ description: '' }))],
  ['inFuture', buildSaveEdit(buildIntervention({ at: NEXT_MINUTE }))],
  ['tooLong', { type: 'saveDifferential', differential: { id: 'first', text: 'a'.repeat(201) } }],
  ['tooLong', { type: 'setFinding', region: 'head', patch: { text: 'a'.repeat(501) } }],
  ['tooLong', { type: 'setFields', patch: { events: 'Fall', notes: 'a'.repeat(2001) } }],
  ['inFuture', { type: 'setFields', patch: { incidentAt: NEXT_MINUTE } }],
])('the issue %s (edit %#) changes no row, pending entries included', async (code, edit) => {
  const { repository, driver, note } = await openRepositoryWithFullNote();
  const expectedRows = readAllRows(driver.getDatabase());

  await expect(repository.editNote(note.id, edit)).rejects.toMatchObject({
    name: 'ValidationError',
    code,
  });

  expect(readAllRows(driver.getDatabase())).toEqual(expectedRows);
});

describe('the queue', () => {
  it('runs a read after a slow write that was called before it', async () => {
    const { repository, driver, note } = await openRepositoryWithNote();
    driver.setWriteDelay(20);

    const [updatedNote, readNote] = await Promise.all([
      repository.editNote(note.id, { type: 'setFields', patch: { monitoring: 'Hourly' } }),
      repository.getNote(note.id),
    ]);

    expect(readNote).toEqual(updatedNote);
  });

  it('commits a write that was queued behind a failing one', async () => {
    const { repository, driver, note } = await openRepositoryWithNote();
    failStatementAt(driver, 2);

    await Promise.allSettled([
      repository.editNote(note.id, { type: 'setFields', patch: { allergies: 'Bees' } }),
      repository.editNote(note.id, { type: 'setFields', patch: { events: 'Fall' } }),
    ]);

    expect((await repository.getNote(note.id)).subjective).toMatchObject({
      allergies: '',
      events: 'Fall',
    });
  });

  it('recovers on retry from a failed ROLLBACK, without committing the failed write', async () => {
    const { repository, driver, note } = await openRepositoryWithNote();
    driver.setStatementHook((sql) => {
      if (sql === 'COMMIT' || sql === 'ROLLBACK') throw new Error(`Injected ${sql} failure`);
    });
    await expect(
      repository.editNote(note.id, { type: 'setFields', patch: { monitoring: 'Lost' } }),
    ).rejects.toThrow();
    driver.setStatementHook(null);

    const saveAssessment = () =>
      repository.editNote(note.id, { type: 'setFields', patch: { anticipated: 'Swelling' } });
    await saveAssessment().catch(saveAssessment);

    expect(await repository.getNote(note.id)).toMatchObject({
      plan: { monitoring: '' },
      assessment: { anticipated: 'Swelling' },
    });
  });
});

describe('a full disk', () => {
  const LONG_TEXT = '山'.repeat(2000);

  async function openFullDatabase() {
    const fixture = await openRepositoryWithNote();
    const database = fixture.driver.getDatabase();
    database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true })}`);
    const saveLongText = () =>
      fixture.repository.editNote(fixture.note.id, {
        type: 'setFields',
        patch: { notes: LONG_TEXT },
      });
    return { ...fixture, database, saveLongText };
  }

  it('rejects with the reason diskFull, and leaves the note unchanged', async () => {
    const { repository, note, saveLongText } = await openFullDatabase();

    await expect(saveLongText()).rejects.toMatchObject({ reason: 'diskFull' });

    expect(await repository.getNote(note.id)).toEqual(note);
  });

  it('accepts a retry after space is freed', async () => {
    const { database, saveLongText } = await openFullDatabase();
    await expect(saveLongText()).rejects.toThrow();

    database.pragma('max_page_count = 1000');

    expect((await saveLongText()).subjective.notes).toBe(LONG_TEXT);
  });

  it('still allows a note to be deleted', async () => {
    const { repository, note } = await openFullDatabase();

    await repository.deleteNote(note.id);

    expect(await repository.countNotes()).toBe(0);
  });
});

describe('errors', () => {
  async function expectErrorWithoutPatientText(result, expectedName) {
    const error = await result.catch((rejection) => rejection);
    expect(error.name).toBe(expectedName);
    expect(inspect(error, { showHidden: true, depth: null })).not.toMatch(
      new RegExp(PATIENT_TEXT, 'i'),
    );
  }

  it('omit the parameters of a failed write', async () => {
    const { repository, driver, note } = await openRepositoryWithNote();
    failStatementAt(driver, 1);

    const result = repository.editNote(note.id, {
      type: 'setFields',
      patch: { allergies: PATIENT_TEXT },
    });

    await expectErrorWithoutPatientText(result, 'StorageError');
  });

  it('omit the text of a failed search', async () => {
    const { repository, driver } = await openRepositoryWithNote();
    driver.injectFailure('read');

    const result = repository.listNotes({ searchText: PATIENT_TEXT, status: null, limit: 1 });

    await expectErrorWithoutPatientText(result, 'StorageError');
  });

  it('omit a rejected value', async () => {
    const { repository, note } = await openRepositoryWithNote();

    const patientLabel = PATIENT_TEXT.repeat(5);
    const result = repository.editNote(note.id, { type: 'setFields', patch: { patientLabel } });

    await expectErrorWithoutPatientText(result, 'ValidationError');
  });

  it('take their reason from the driver, not from patient text', async () => {
    const { repository, driver, note } = await openRepositoryWithNote();
    failStatementAt(driver, 1);

    await expect(
      repository.editNote(note.id, { type: 'setFields', patch: { notes: 'disk is full' } }),
    ).rejects.toMatchObject({ reason: 'unknown' });
  });
});
