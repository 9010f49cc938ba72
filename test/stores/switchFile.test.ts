import { createStores } from '../../src/stores/StoresContext';
import { createFakeServices } from '../fakes/fakeServices';

/** Patients 1 to 3 share an incident and patient 4 is alone. Switches files with patient 2 open. */
async function switchFileDuringIncident() {
  const services = createFakeServices();
  const { commands, noteListStore } = createStores(services);
  await commands.openDatabase();
  const repository = await services.getRepository();
  const addPatient = (sameIncidentAs) =>
    repository.createNote({ providerName: '', sameIncidentAs });
  const { id: noteId } = await addPatient((await addPatient(undefined)).id);
  await addPatient(noteId);
  await addPatient(undefined);
  await noteListStore.getState().reloadNotes();
  commands.retainNote(noteId);
  await commands.loadNote(noteId);

  await commands.switchFile(2);
  return { commands, noteId };
}

it('copies the other patients of the open incident with their numbers', async () => {
  const { commands, noteId } = await switchFileDuringIncident();

  expect(commands.getOpenNote(noteId).otherPatients).toMatchObject([
    { patientNumber: 1 },
    { patientNumber: 3 },
  ]);
});

it('gives a new patient a number that the earlier file has not used', async () => {
  const { commands } = await switchFileDuringIncident();

  const noteId = await commands.createNote();

  expect(commands.getOpenNote(noteId).patientNumber).toBe(5);
});
