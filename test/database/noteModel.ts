import * as fc from 'fast-check';

import { EXAM_REGIONS, EXAM_STATES } from '../../src/domain/exam';
import { buildIntervention, buildPendingVitalSet, buildVitalSet } from '../builders/entries';
import { DEFAULT_NOW } from '../fakes/fakeClock';

// An in-memory model of the repository's edits. It shares no logic with src/database or with
// src/domain, and each model list is in entry order.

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
const buildEditArbitrary = (type, values) => fc.record({ type: fc.constant(type), ...values });

/** Entry ids are unique across notes and lists, so they include the list and the note's index. */
export function buildNoteEditArbitrary(noteIndex) {
  const buildIdArbitrary = (prefix) =>
    idArbitrary.map((letter) => `${prefix}${letter}${noteIndex}`);
  const [setId, interventionId, id] = ['set', 'intervention', ''].map(buildIdArbitrary);
  const hr = fc.oneof(fc.integer({ min: 0, max: 300 }), fc.constantFrom(80, 301));
  const vitalSet = fc.record({ id: setId, takenAt: timeArbitrary, hr }).map(buildVitalSet);
  const intervention = fc
    .record({ id: interventionId, at: timeArbitrary, response: textArbitrary })
    .map(buildIntervention);
  return fc.oneof(
    buildEditArbitrary('setFields', {
      patch: buildPatchArbitrary({
        patientLabel: textArbitrary,
        chiefComplaint: textArbitrary,
        painScore: fc.option(fc.integer({ min: 0, max: 10 })),
        anticipated: textArbitrary,
        monitoring: textArbitrary,
        outcome: fc.constantFrom(null, 'Released', 'Died'),
      }),
    }),
    buildEditArbitrary('setFinding', {
      region: regionArbitrary,
      patch: buildPatchArbitrary({ state: stateArbitrary, text: textArbitrary }),
    }),
    buildEditArbitrary('changeExamStates', {
      regions: fc.subarray([...EXAM_REGIONS]),
      from: stateArbitrary,
      to: stateArbitrary,
    }),
    buildEditArbitrary('saveEntry', { entry: vitalSet }),
    buildEditArbitrary('saveEntry', { entry: intervention }),
    buildEditArbitrary('deleteEntry', { entryId: fc.oneof(setId, interventionId) }),
    buildEditArbitrary('saveDifferential', {
      differential: fc.record({ id, text: textArbitrary }, { noNullPrototype: true }),
    }),
    buildEditArbitrary('moveDifferential', {
      differentialId: id,
      toIndex: fc.integer({ min: -1, max: 3 }),
    }),
    buildEditArbitrary('deleteDifferential', { differentialId: id }),
    buildEditArbitrary('savePendingEntry', {
      pendingEntry: vitalSet.map((record) => buildPendingVitalSet({ record })),
    }),
    buildEditArbitrary('deletePendingEntry', { entryId: setId }),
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

function patchFinding(finding, patch) {
  const isFirstFinding =
    patch.state === 'Findings' && finding.state !== 'Findings' && finding.text.trim() === '';
  Object.assign(finding, patch, isFirstFinding ? { notedAt: DEFAULT_NOW } : {});
  finding.unableAt = finding.state === 'UnableToExamine' ? DEFAULT_NOW : null;
}

const MODEL_EDITS = {
  setFields(model, { patch }) {
    const groups = [
      model.details,
      model.subjective,
      model.assessment,
      model.plan,
      model.evacuation,
    ];
    for (const [name, value] of Object.entries(patch))
      groups.find((group) => name in group)[name] = value;
  },
  setFinding: (model, { region, patch }) => patchFinding(model.exam[region], patch),
  changeExamStates(model, { regions, from, to }) {
    for (const region of regions) {
      if (model.exam[region].state === from) patchFinding(model.exam[region], { state: to });
    }
  },
  saveEntry(model, { entry }) {
    const entries = entry.kind === 'vitalSet' ? model.vitalSets : model.interventions;
    if (entries.some(({ id, sortAt }) => id === entry.id && sortAt !== entry.sortAt))
      removeEntry(entries, entry.id);
    upsertEntry(entries, entry);
    removeEntry(model.pendingEntries, entry.id);
  },
  deleteEntry(model, { entryId }) {
    for (const entries of [model.vitalSets, model.interventions, model.pendingEntries])
      removeEntry(entries, entryId);
  },
  saveDifferential: (model, { differential }) => upsertEntry(model.differentials, differential),
  moveDifferential({ differentials }, { differentialId, toIndex }) {
    if (toIndex < 0 || toIndex >= differentials.length) return;
    const differential = removeEntry(differentials, differentialId);
    if (differential) differentials.splice(toIndex, 0, differential);
  },
  deleteDifferential: (model, { differentialId }) =>
    removeEntry(model.differentials, differentialId),
  savePendingEntry: (model, { pendingEntry }) => upsertEntry(model.pendingEntries, pendingEntry),
  deletePendingEntry: (model, { entryId }) => removeEntry(model.pendingEntries, entryId),
};

export function isValidEdit({ entry }) {
  return entry?.kind !== 'vitalSet' || entry.hr <= 300;
}

/** Mutates `model`. The clock does not advance, so a change to the record adds 1 to `updatedAt`. */
export function applyEditToModel(model, edit) {
  const serializeRecord = () => JSON.stringify({ ...model, pendingEntries: [] });
  const previousRecord = serializeRecord();
  MODEL_EDITS[edit.type](model, edit);
  if (serializeRecord() !== previousRecord) model.updatedAt += 1;
}

export function convertModelToNote(model) {
  return {
    ...model,
    vitalSets: [...model.vitalSets].sort((first, second) => first.takenAt - second.takenAt),
    interventions: [...model.interventions].sort((first, second) => first.at - second.at),
  };
}
