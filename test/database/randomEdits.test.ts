import * as fc from 'fast-check';

import { buildNote } from '../builders/note';
import { createFakeServices } from '../fakes/fakeServices';
import {
  applyEditToModel,
  buildNoteEditArbitrary,
  convertModelToNote,
  isValidEdit,
} from './noteModel';
import { failStatementAt } from './repositoryFixture';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 40);
const TIMEOUT_PER_RUN_MS = 3000;
const NOTE_INDEXES = [0, 1];

const stepArbitrary = fc.constantFrom(...NOTE_INDEXES).chain((noteIndex) =>
  fc.record({
    noteIndex: fc.constant(noteIndex),
    edit: fc.oneof(
      { weight: 30, arbitrary: buildNoteEditArbitrary(noteIndex) },
      { weight: 1, arbitrary: fc.constant({ type: 'deleteNote' }) },
    ),
    // An index beyond the last statement of the write injects no failure.
    failureIndex: fc.integer({ min: 0, max: 12 }),
    isRelaunchedBefore: fc.nat(9).map((value) => value === 9),
  }),
);

function runWrite(repository, model, edit) {
  if (!model) return repository.createNote({ providerName: '' });
  return edit.type === 'deleteNote'
    ? repository.deleteNote(model.id)
    : repository.editNote(model.id, edit);
}

async function runSteps(steps) {
  let services = createFakeServices();
  const { driver } = services;
  const models = [];
  let createdNoteCount = 0;

  for (const { noteIndex, edit, failureIndex, isRelaunchedBefore } of steps) {
    if (isRelaunchedBefore) services = services.relaunch();
    const repository = await services.getRepository();
    const model = models[noteIndex];
    // A step on a note that does not exist creates it instead.
    const method = model ? edit.type : 'createNote';

    const failure = failStatementAt(driver, failureIndex);
    const [result] = await Promise.allSettled([runWrite(repository, model, edit)]);
    driver.setStatementHook(null);

    const isAcknowledged = result.status === 'fulfilled';
    expect(isAcknowledged).toBe(!failure.isInjected && (!model || isValidEdit(edit)));
    if (isAcknowledged && method === 'createNote') {
      models[noteIndex] = buildNote({ id: result.value.id, patientNumber: ++createdNoteCount });
    } else if (isAcknowledged && method === 'deleteNote') {
      models[noteIndex] = undefined;
    } else if (isAcknowledged) {
      applyEditToModel(model, edit);
    }
    await expectStoredNotes(services, models.filter(Boolean));
  }
}

async function expectStoredNotes({ getRepository, driver }, models) {
  const repository = await getRepository();
  for (const model of models) {
    expect(await repository.getNote(model.id)).toEqual(convertModelToNote(model));
  }
  expect(driver.countRows('notes')).toBe(models.length);
  expect(driver.getDatabase().pragma('foreign_key_check')).toEqual([]);
}

it(
  'stores exactly the acknowledged edits, and no orphan row, when random statements fail',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });

    await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { seed: SEED, numRuns: RUN_COUNT });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
