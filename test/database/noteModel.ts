import * as fc from 'fast-check';

import { EXAM_REGIONS, EXAM_STATES } from '../../src/domain/exam';
import { buildIntervention, buildPendingVitalSet, buildVitalSet } from '../builders/entries';
import { DEFAULT_NOW } from '../fakes/fakeClock';

// An in-memory model of the repository's edits. It shares no logic with src/database or with the
// validators, and each model list is in entry order.

// Few ids and times, so that updates, deletions and equal times are frequent.
const idArbitrary = fc.constantFrom('a', 'b', 'c');
const timeArbitrary = fc.constantFrom(-2, -1, 0).map((minutes) => DEFAULT_NOW + minutes * 60_000);
const textArbitrary = fc.oneof(
  fc.constantFrom('', 'Repeated'),
  fc.string({ unit: 'grapheme', maxLength: 4 }).filter((text) => text.length <= 40),
);
const regionArbitrary = fc.constantFrom(...EXAM_REGIONS);
const stateArbitrary = fc.constantFrom(...EXAM_STATES);

const buildPatchArbitrary = (fields) => fc.record(fields, { requiredKeys: [] });
const buildEditArbitrary = (method, ...parameters) => fc.tuple(fc.constant(method), ...parameters);
const buildFieldEditArbitrary = (group, fields) =>
  buildEditArbitrary('updateFields', fc.constant(group), buildPatchArbitrary(fields));

/** Entry ids are unique across notes in the database, so they include the note's index. */
export function buildNoteEditArbitrary(noteIndex) {
  const id = idArbitrary.map((letter) => `${letter}${noteIndex}`);
  const hr = fc.oneof(fc.integer({ min: 0, max: 300 }), fc.constantFrom(80, 301));
  const vitalSet = fc.record({ id, takenAt: timeArbitrary, hr }).map(buildVitalSet);
  const intervention = fc.record({ id, at: timeArbitrary, response: textArbitrary });
  const examChange = fc.record({
    regions: fc.subarray([...EXAM_REGIONS]),
    from: stateArbitrary,
    to: stateArbitrary,
  });
  return fc.oneof(
    buildFieldEditArbitrary('details', {
      patientLabel: textArbitrary,
      locationText: textArbitrary,
    }),
    buildFieldEditArbitrary('subjective', {
      chiefComplaint: textArbitrary,
      painScore: fc.option(fc.integer({ min: 0, max: 10 })),
    }),
    buildFieldEditArbitrary('assessment', { anticipated: textArbitrary }),
    buildFieldEditArbitrary('plan', { monitoring: textArbitrary }),
    buildFieldEditArbitrary('evacuation', { urgency: fc.constantFrom(null, 'None', 'Urgent') }),
    buildEditArbitrary(
      'updateExamFinding',
      regionArbitrary,
      buildPatchArbitrary({ state: stateArbitrary, text: textArbitrary }),
    ),
    buildEditArbitrary('changeExamStates', examChange),
    buildEditArbitrary('saveVitalSet', vitalSet),
    buildEditArbitrary('deleteVitalSet', id),
    buildEditArbitrary('saveIntervention', intervention.map(buildIntervention)),
    buildEditArbitrary('deleteIntervention', id),
    buildEditArbitrary('saveDifferential', fc.record({ id, text: textArbitrary })),
    buildEditArbitrary('moveDifferential', id, fc.integer({ min: -1, max: 3 })),
    buildEditArbitrary('deleteDifferential', id),
    buildEditArbitrary(
      'savePendingEntry',
      vitalSet.map((record) => buildPendingVitalSet({ record })),
    ),
    buildEditArbitrary('deletePendingEntry', id),
  );
}

const getEntryId = (entry) => entry.id ?? entry.record.id;

function upsertEntry(entries, entry) {
  const index = entries.findIndex((other) => getEntryId(other) === getEntryId(entry));
  entries[index === -1 ? entries.length : index] = entry;
}

function removeEntry(entries, id) {
  const index = entries.findIndex((entry) => getEntryId(entry) === id);
  return index === -1 ? undefined : entries.splice(index, 1)[0];
}

function commitEntry(model, entries, entry) {
  upsertEntry(entries, entry);
  removeEntry(model.pendingEntries, entry.id);
}

function deleteEntry(model, entries, id) {
  removeEntry(entries, id);
  removeEntry(model.pendingEntries, id);
}

const MODEL_EDITS = {
  updateFields: (model, group, patch) => Object.assign(model[group], patch),
  updateExamFinding: (model, region, patch) => Object.assign(model.exam[region], patch),
  changeExamStates(model, { regions, from, to }) {
    for (const region of regions) {
      if (model.exam[region].state === from) model.exam[region].state = to;
    }
  },
  saveVitalSet: (model, vitalSet) => commitEntry(model, model.vitalSets, vitalSet),
  deleteVitalSet: (model, id) => deleteEntry(model, model.vitalSets, id),
  saveIntervention: (model, intervention) => commitEntry(model, model.interventions, intervention),
  deleteIntervention: (model, id) => deleteEntry(model, model.interventions, id),
  saveDifferential: (model, differential) => upsertEntry(model.differentials, differential),
  moveDifferential({ differentials }, id, toIndex) {
    if (toIndex < 0 || toIndex >= differentials.length) return;
    const differential = removeEntry(differentials, id);
    if (differential) differentials.splice(toIndex, 0, differential);
  },
  deleteDifferential: (model, id) => removeEntry(model.differentials, id),
  savePendingEntry: (model, entry) => upsertEntry(model.pendingEntries, entry),
  deletePendingEntry: (model, id) => removeEntry(model.pendingEntries, id),
};

export function isValidEdit([method, parameter]) {
  return method !== 'saveVitalSet' || parameter.hr <= 300;
}

/** Mutates `model`. The clock does not advance, so a change to the record adds 1 to `updatedAt`. */
export function applyEditToModel(model, [method, ...parameters]) {
  const serializeRecord = () => JSON.stringify({ ...model, pendingEntries: [] });
  const previousRecord = serializeRecord();
  MODEL_EDITS[method](model, ...parameters);
  if (serializeRecord() !== previousRecord) model.updatedAt += 1;
}

export function convertModelToNote(model) {
  return {
    ...model,
    vitalSets: [...model.vitalSets].sort((first, second) => first.takenAt - second.takenAt),
    interventions: [...model.interventions].sort((first, second) => first.at - second.at),
  };
}
