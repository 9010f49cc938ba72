import { openRepositoryWithFullNote, SAMPLE_EDITS } from './sampleEdits';

const countChangedRows = (driver) =>
  driver.getDatabase().prepare('SELECT total_changes()').pluck().get();

describe.each(SAMPLE_EDITS)('%s (edit %#)', (_method, applyEdit) => {
  it('resolves with the note as it is stored', async () => {
    const { repository, note } = await openRepositoryWithFullNote();

    expect(await applyEdit(repository, note.id)).toEqual(await repository.getNote(note.id));
  });

  it('sets updatedAt to now', async () => {
    const { repository, clock, note } = await openRepositoryWithFullNote();
    clock.advanceMinutes(5);

    expect((await applyEdit(repository, note.id)).updatedAt).toBe(clock.getNow());
  });

  it('increases updatedAt while the clock does not advance', async () => {
    const { repository, note } = await openRepositoryWithFullNote();

    expect((await applyEdit(repository, note.id)).updatedAt).toBeGreaterThan(note.updatedAt);
  });

  it('writes no row when it is repeated', async () => {
    const { repository, driver, clock, note } = await openRepositoryWithFullNote();
    await applyEdit(repository, note.id);
    const expectedRowCount = countChangedRows(driver);
    clock.advanceMinutes(5);

    await applyEdit(repository, note.id);

    expect(countChangedRows(driver)).toBe(expectedRowCount);
  });

  it('leaves a complete note Complete, with an amendment', async () => {
    const { repository, clock, note } = await openRepositoryWithFullNote();
    const { completedAt } = await repository.editNote(note.id, { type: 'completeNote' });
    clock.advanceMinutes(5);

    await applyEdit(repository, note.id);

    expect(await repository.getNote(note.id)).toMatchObject({
      status: 'Complete',
      completedAt,
      amendments: expect.arrayContaining([expect.objectContaining({ at: clock.getNow() })]),
    });
  });

  it('rejects for a deleted note', async () => {
    const { repository, note } = await openRepositoryWithFullNote();
    await repository.deleteNote(note.id);

    await expect(applyEdit(repository, note.id)).rejects.toMatchObject({ name: 'StorageError' });
  });
});

it.each([
  ['an unchanged value', { chiefComplaint: 'Left ankle pain' }],
  ['an undefined value', { chiefComplaint: undefined }],
  ['no value', {}],
])('does not treat a patch with %s as an edit after completion', async (_name, patch) => {
  const { repository, clock, note } = await openRepositoryWithFullNote();
  const completedNote = await repository.editNote(note.id, { type: 'completeNote' });
  clock.advanceMinutes(5);

  expect(await repository.editNote(note.id, { type: 'setFields', patch })).toEqual(completedNote);
});

it('saves a correction as a later revision after the clock is set back', async () => {
  const { repository, clock, note } = await openRepositoryWithFullNote();
  const completedNote = await repository.editNote(note.id, { type: 'completeNote' });
  clock.advanceMinutes(-60);

  await repository.editNote(note.id, {
    type: 'saveEntry',
    entry: { ...note.vitalSets[0], hr: 88 },
  });

  expect(await repository.getNote(note.id)).toMatchObject({
    vitalSets: [{ hr: 88 }, { hr: 96 }],
    updatedAt: completedNote.updatedAt + 1,
  });
});
