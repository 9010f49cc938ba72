import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { listUnreportedChanges } from '../../src/domain/noteFacts';
import {
  buildHistoryEntry,
  buildIntervention,
  buildPendingIntervention,
  buildVitalSet,
} from '../builders/entries';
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
  await repository.editNote(
    noteId,
    {
      type: 'savePendingEntry',
      pendingEntry: buildPendingIntervention({ id: noteId, description: shortText }),
    },
    {
      type: 'saveEntry',
      entry: buildHistoryEntry({ kind: 'recheck', region: 'head', text: shortText }),
    },
  );
  const changes = listUnreportedChanges(await repository.getNote(noteId));
  const checkpoint = { id: randomUUID(), at: 0, changes };
  await repository.editNote(noteId, { type: 'addCheckpoint', checkpoint });
}

/** Overwrites the text of each note at several lengths, so that rows move between B-tree pages. */
async function createMarkedNotes(noteCount) {
  const directory = createTemporaryDirectory();
  const driver = createFakeSqlDriver(directory);
  const services = createFakeServices({ driver });
  const repository = await services.getRepository();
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
  return { directory, services, repository, noteIds };
}

it('erases a deleted note from the file, and no other note', async () => {
  const { directory, repository, noteIds } = await createMarkedNotes(2);
  expect(findMarkedIndexes(directory)).toEqual([0, 1]);

  await repository.deleteNote(noteIds[0]);

  expect(findMarkedIndexes(directory)).toEqual([1]);
});

it('erases each deleted note from a file of many pages when it is rebuilt', async () => {
  const { directory, repository, noteIds } = await createMarkedNotes(NOTE_COUNT);
  const retainedIndexes = [];

  // 7 and NOTE_COUNT are coprime, so every index occurs once, in a scattered order.
  for (let step = 0; step < NOTE_COUNT; step++) {
    const index = (step * 7) % NOTE_COUNT;
    await repository.deleteNote(noteIds[index]);
    await repository.rebuildFile();
    if (findMarkedIndexes(directory).includes(index)) retainedIndexes.push(index);
  }

  expect(retainedIndexes).toEqual([]);
});

it('erases all notes from the file', async () => {
  const { directory, services } = await createMarkedNotes(NOTE_COUNT);
  expect(findMarkedIndexes(directory)).toHaveLength(NOTE_COUNT);

  await services.noteStorage.deleteAllFiles();

  expect(findMarkedIndexes(directory)).toEqual([]);
});
