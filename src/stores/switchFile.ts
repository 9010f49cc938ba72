import type { NoteCommands } from './noteCommands';
import type { StateStores } from './stateStores';
import type { Note } from '../domain/note';
import type { NoteStorage } from '../domain/repository';

/** The open notes and each readable other patient of their incidents, by patient number. */
async function readNotesToCopy({ databaseStore, openNotesStore }: StateStores): Promise<Note[]> {
  const openNotes = Object.values(openNotesStore.getState().openNotes);
  const notes = new Map(openNotes.map(({ storedNote }) => [storedNote.id, storedNote]));
  for (const { id } of openNotes.flatMap(({ storedNote }) => storedNote.otherPatients)) {
    const note =
      notes.get(id) ??
      (await databaseStore
        .getState()
        .repository?.getNote(id)
        .catch(() => null));
    if (note) notes.set(id, note);
  }
  // importNote keeps a patientNumber only if it is the highest in the file.
  return [...notes.values()].sort((first, second) => first.patientNumber - second.patientNumber);
}

/** The highest number among the notes that were read from the active file, or 0. */
function getHighestPatientNumber({ noteListStore }: StateStores, notes: Note[]): number {
  const summaries = [
    ...(noteListStore.getState().result?.notes ?? []),
    ...notes.flatMap(({ otherPatients }) => otherPatients),
  ];
  return summaries.reduce((highest, { patientNumber }) => Math.max(highest, patientNumber), 0);
}

export async function switchFile(
  fileNumber: number,
  stores: StateStores,
  { flushEdits, loadNote }: NoteCommands,
  noteStorage: NoteStorage,
): Promise<void> {
  const { databaseStore, openNotesStore, noteListStore } = stores;
  await flushEdits();
  const notes = await readNotesToCopy(stores);
  const highestPatientNumber = getHighestPatientNumber(stores, notes);
  await noteStorage.selectFile(fileNumber);
  await databaseStore.getState().openDatabase();
  try {
    const repository = databaseStore.getState().getRepository();
    for (const note of notes) await repository.importNote(note);
    // A radio report names a patient by number, so a new patient must not take a used one.
    await repository.reservePatientNumber(highestPatientNumber);
    for (const noteId of Object.keys(openNotesStore.getState().openNotes)) await loadNote(noteId);
    await flushEdits();
  } finally {
    noteListStore.getState().resetList();
  }
}
