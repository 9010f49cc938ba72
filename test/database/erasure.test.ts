import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildIntervention, buildVitalSet } from '../builders/entries';
import { createFakeServices } from '../fakes/fakeServices';
import { createFakeSqlDriver } from '../fakes/fakeSqlDriver';
import { createTemporaryDirectory } from './temporaryDirectory';

const NOTE_COUNT = 60;

/** Lowercase in the file if it is search data, and uppercase otherwise. */
const getMarker = (noteIndex) => `MARKER${noteIndex}X`;

/** Returns the note indexes whose marker occurs in the bytes of any file in `directory`. */
function findMarkedIndexes(directory) {
  const content = readdirSync(directory)
    .map((fileName) => readFileSync(join(directory, fileName), 'latin1'))
    .join('\n');
  const indexes = [...content.matchAll(/marker(\d+)x/gi)].map((match) => Number(match[1]));
  return [...new Set(indexes)].sort((first, second) => first - second);
}

/** Writes `text` to every table that holds text, cut to the limit of each field. */
async function writeText(repository, noteId, text) {
  const shortText = text.slice(0, 200);
  await repository.editNote(noteId, {
    type: 'setFields',
    patch: { patientLabel: text.slice(0, 40) },
  });
  await repository.editNote(noteId, {
    type: 'setFields',
    patch: { chiefComplaint: shortText, notes: text },
  });
  await repository.editNote(noteId, { type: 'setFields', patch: { anticipated: shortText } });
  await repository.editNote(noteId, { type: 'setFields', patch: { monitoring: shortText } });
  await repository.editNote(noteId, { type: 'setFields', patch: { reasons: shortText } });
  await repository.editNote(noteId, {
    type: 'setFinding',
    region: 'head',
    patch: { text: shortText },
  });
  await repository.editNote(noteId, {
    type: 'saveDifferential',
    differential: { id: noteId, text: shortText },
  });
  await repository.editNote(noteId, {
    type: 'saveEntry',
    entry: buildVitalSet({ note: shortText }),
  });
  await repository.editNote(noteId, {
    type: 'saveEntry',
    entry: buildIntervention({ description: shortText }),
  });
  const record = buildIntervention({ id: noteId, description: shortText });
  await repository.editNote(noteId, {
    type: 'savePendingEntry',
    pendingEntry: { kind: 'intervention', record },
  });
}

/** Overwrites the text of each note at several lengths, so that rows move between B-tree pages. */
async function createMarkedNotes(noteCount) {
  const directory = createTemporaryDirectory();
  const driver = createFakeSqlDriver(directory);
  const repository = await createFakeServices({ driver }).getRepository();
  // Durability is not under test, and an fsync per write would dominate the run time.
  driver.getDatabase().pragma('synchronous = OFF');
  const noteIds = [];
  for (let index = 0; index < noteCount; index++) {
    noteIds.push((await repository.createNote({ providerName: getMarker(index) })).id);
  }
  for (const repeatCount of [2, 100, 9]) {
    for (const [index, noteId] of noteIds.entries()) {
      await writeText(
        repository,
        noteId,
        `${getMarker(index)} 山山山山山山山山`.repeat(repeatCount),
      );
    }
  }
  return { directory, driver, repository, noteIds };
}

it('erases a deleted note from the file, and no other note', async () => {
  const { directory, repository, noteIds } = await createMarkedNotes(2);
  expect(findMarkedIndexes(directory)).toEqual([0, 1]);

  await repository.deleteNote(noteIds[0]);

  expect(findMarkedIndexes(directory)).toEqual([1]);
});

it('erases each deleted note from a file of many pages', async () => {
  const { directory, repository, noteIds } = await createMarkedNotes(NOTE_COUNT);
  const retainedIndexes = [];

  // 7 and NOTE_COUNT are coprime, so every index occurs once, in a scattered order.
  for (let step = 0; step < NOTE_COUNT; step++) {
    const index = (step * 7) % NOTE_COUNT;
    await repository.deleteNote(noteIds[index]);
    if (findMarkedIndexes(directory).includes(index)) retainedIndexes.push(index);
  }

  expect(retainedIndexes).toEqual([]);
});

it('erases all notes from the file', async () => {
  const { directory, repository } = await createMarkedNotes(NOTE_COUNT);
  expect(findMarkedIndexes(directory)).toHaveLength(NOTE_COUNT);

  await repository.deleteAllNotes();

  expect(findMarkedIndexes(directory)).toEqual([]);
});

it('erases a note from a small file with secure_delete alone when VACUUM fails', async () => {
  const { directory, driver, repository, noteIds } = await createMarkedNotes(1);
  driver.setStatementHook((sql) => {
    if (sql === 'VACUUM') throw new Error('database or disk is full');
  });

  await repository.deleteNote(noteIds[0]);

  expect(findMarkedIndexes(directory)).toEqual([]);
});
