import { buildNote } from '../builders/note';
import { fillRequiredFields } from '../builders/storedNote';
import { DEFAULT_NOW } from '../fakes/fakeClock';
import { createFakeServices } from '../fakes/fakeServices';
import { openRepositoryWithNote, readNoteRows } from './repositoryFixture';
import { openRepositoryWithFullNote } from './sampleEdits';

describe('createNote', () => {
  it('stores a blank draft with the current time, offset and provider', async () => {
    const { repository } = await openRepositoryWithNote();

    const { id } = await repository.createNote({ providerName: 'A.B.' });

    expect(await repository.getNote(id)).toEqual(
      buildNote({ id, patientNumber: 2, details: { providerName: 'A.B.' } }),
    );
  });

  it('rejects a provider name above 60 characters', async () => {
    const { repository } = await openRepositoryWithNote();

    await expect(repository.createNote({ providerName: 'a'.repeat(61) })).rejects.toMatchObject({
      code: 'tooLong',
    });
  });

  it('copies the incident time, offset and location of the same incident, and nothing else', async () => {
    const { repository, clock, note } = await openRepositoryWithFullNote();
    const incident = { incidentAt: DEFAULT_NOW - 3_600_000, locationText: 'North col' };
    await repository.editNote(note.id, {
      type: 'setFields',
      patch: { ...incident, patientLabel: 'J.R.' },
    });
    clock.advanceMinutes(10);
    clock.setUtcOffsetMinutes(-480);

    const created = await repository.createNote({ providerName: '', sameIncidentAs: note.id });

    expect(created).toEqual(
      buildNote({
        id: created.id,
        patientNumber: 2,
        incidentId: expect.any(String),
        otherPatients: [expect.objectContaining({ id: note.id })],
        createdAt: clock.getNow(),
        updatedAt: clock.getNow(),
        utcOffsetMinutes: -420,
        isIncidentTimeEntered: true,
        details: incident,
      }),
    );
  });

  it('does not mark a copied default incident time as entered', async () => {
    const { repository, note } = await openRepositoryWithNote();

    const created = await repository.createNote({ providerName: '', sameIncidentAs: note.id });

    expect(created.isIncidentTimeEntered).toBe(false);
  });

  it('rejects an unknown sameIncidentAs', async () => {
    const { repository } = await openRepositoryWithNote();

    await expect(
      repository.createNote({ providerName: '', sameIncidentAs: 'unknown' }),
    ).rejects.toMatchObject({ name: 'StorageError' });
  });
});

describe('patient numbers', () => {
  it('do not change when an earlier note is deleted', async () => {
    const { repository, note } = await openRepositoryWithNote();
    const secondNote = await repository.createNote({ providerName: '' });

    await repository.deleteNote(note.id);

    expect((await repository.getNote(secondNote.id)).patientNumber).toBe(2);
  });

  it('are not reused after the newest note is deleted', async () => {
    const { repository, note } = await openRepositoryWithNote();

    await repository.deleteNote(note.id);

    expect((await repository.createNote({ providerName: '' })).patientNumber).toBe(2);
  });
});

describe('getNote', () => {
  it('returns null for an unknown id', async () => {
    const { repository } = await openRepositoryWithNote();

    expect(await repository.getNote('unknown')).toBeNull();
  });

  it('returns the whole note after a relaunch', async () => {
    const { services, note } = await openRepositoryWithFullNote();

    const repository = await services.relaunch().getRepository();

    expect(await repository.getNote(note.id)).toEqual(note);
  });
});

describe('completeNote', () => {
  it('rejects a note with missing requirements, which stays a draft', async () => {
    const { repository, note } = await openRepositoryWithNote();

    await expect(repository.editNote(note.id, { type: 'completeNote' })).rejects.toMatchObject({
      code: 'missingRequirements',
    });

    expect(await repository.getNote(note.id)).toEqual(note);
  });

  it('stores the status and the completion time', async () => {
    const { repository, clock, note } = await openRepositoryWithNote();
    await fillRequiredFields(repository, note.id);
    clock.advanceMinutes(20);

    await repository.editNote(note.id, { type: 'completeNote' });

    expect(await repository.getNote(note.id)).toMatchObject({
      status: 'Complete',
      completedAt: clock.getNow(),
      updatedAt: clock.getNow(),
      amendments: [],
    });
  });

  it('keeps the first completion time when it is called again', async () => {
    const { repository, clock, note } = await openRepositoryWithFullNote();
    const completedNote = await repository.editNote(note.id, { type: 'completeNote' });
    clock.advanceMinutes(20);

    expect(await repository.editNote(note.id, { type: 'completeNote' })).toEqual(completedNote);
  });
});

describe('deletion', () => {
  it('starts from a sample note that has a row in every table', async () => {
    const { driver } = await openRepositoryWithFullNote();

    expect(Object.values(readNoteRows(driver.getDatabase()))).not.toContainEqual([]);
  });

  it('deleteNote cascades to every table', async () => {
    const { services, driver, note } = await openRepositoryWithFullNote();
    // The second launch applies no migration, and must still enable foreign keys.
    const repository = await services.relaunch().getRepository();

    await repository.deleteNote(note.id);

    expect(Object.values(readNoteRows(driver.getDatabase())).flat()).toEqual([]);
  });

  it('deleteNote leaves the rows of other notes', async () => {
    const { repository, driver } = await openRepositoryWithFullNote();
    const expectedRows = readNoteRows(driver.getDatabase());
    const otherNote = await repository.createNote({ providerName: '' });

    await repository.deleteNote(otherNote.id);

    expect(readNoteRows(driver.getDatabase())).toEqual(expectedRows);
  });

  it('deleteNote resolves for a note that is already deleted', async () => {
    const { repository, note } = await openRepositoryWithNote();
    await repository.deleteNote(note.id);

    await expect(repository.deleteNote(note.id)).resolves.toBeUndefined();
  });
});

describe('an incident', () => {
  async function createIncident() {
    const fixture = await openRepositoryWithNote();
    const addPatient = (sameIncidentAs) =>
      fixture.repository.createNote({ providerName: '', sameIncidentAs });
    const secondNote = await addPatient(fixture.note.id);
    await addPatient(secondNote.id);
    await addPatient(undefined);
    return { ...fixture, secondNote };
  }

  const listOtherNumbers = ({ otherPatients }) =>
    otherPatients.map(({ patientNumber }) => patientNumber);

  it('links every patient who was added from any of its notes', async () => {
    const { repository, note } = await createIncident();

    expect(listOtherNumbers(await repository.getNote(note.id))).toEqual([2, 3]);
  });

  it('stays linked after its first note is deleted', async () => {
    const { repository, note, secondNote } = await createIncident();

    await repository.deleteNote(note.id);

    expect(listOtherNumbers(await repository.getNote(secondNote.id))).toEqual([3]);
  });

  it('is not an edit of the note that it starts from', async () => {
    const { repository, note } = await createIncident();

    expect((await repository.getNote(note.id)).updatedAt).toBe(note.updatedAt);
  });
});

it('importNote stores a whole note in another file', async () => {
  const { note } = await openRepositoryWithFullNote();
  const otherRepository = await createFakeServices().getRepository();

  await otherRepository.importNote(note);

  expect(await otherRepository.getNote(note.id)).toEqual(note);
});
