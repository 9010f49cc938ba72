import { EXAM_REGIONS } from '../../../src/domain/exam';
import { buildIntervention, buildVitalSet } from '../../builders/entries';
import { parseLocalTime } from '../../builders/time';
import { press, renderAllListRows } from '../../support/actions';
import { renderNote } from '../../support/renderApp';
import { listTexts } from '../../ui/listTexts';

const FIELD_GROUPS = ['details', 'subjective', 'assessment', 'plan', 'evacuation'];
const COLLECTIONS = ['vitalSets', 'exam', 'differentials', 'interventions'];
/** Properties of a note that the provider does not enter, or that are outside the record. */
const UNMARKED_PROPERTIES = [
  'id',
  'patientNumber',
  'status',
  'createdAt',
  'updatedAt',
  'completedAt',
  'utcOffsetMinutes',
  'isIncidentTimeEntered',
  'isEditedAfterCompletion',
  'pendingEntries',
];

/** The [value, expected text] of each field that is not free text. */
const TYPED_MARKERS = {
  'details.age': [{ value: 34, unit: 'months' }, '34 months'],
  'details.sex': ['Female', 'Female'],
  'details.weight': [{ value: 13.5, unit: 'kg' }, '13.5 kg'],
  'details.incidentAt': [parseLocalTime('09:01'), '09:01'],
  'subjective.onsetAt': [parseLocalTime('09:02'), '09:02'],
  'subjective.painScore': [7, '7/10'],
  'evacuation.urgency': ['Emergent', 'Emergent'],
  'evacuation.mode': ['CarryOut', 'Carry-out'],
  'evacuation.handoverAt': [parseLocalTime('09:03'), '09:03'],
  'intervention.at': [parseLocalTime('09:04'), '09:04'],
  'vitalSet.takenAt': [parseLocalTime('09:05'), '09:05'],
  'vitalSet.hr': [143, '143'],
  'vitalSet.rr': [29, '29'],
  'vitalSet.spo2': [87, '87'],
  'vitalSet.sbp': [171, '171/'],
  'vitalSet.dbp': [68, '/68'],
  'vitalSet.tempC': [38.6, '38.6'],
  'vitalSet.avpu': ['V', /(^| )V$/m],
  'vitalSet.orientation': [1, 'A+Ox1'],
  'vitalSet.pulseStrength': ['Bounding', 'bounding'],
  'vitalSet.pulseRhythm': ['Irregular', /Pulse[^.]* irregular/],
  'vitalSet.radialPulse': ['Absent', 'Radial pulse absent'],
  'vitalSet.breathingEffort': ['Labored', 'labored'],
  'vitalSet.breathingRhythm': ['Regular', /Breathing[^.]* regular/],
  'vitalSet.pupils': ['Pinpoint', 'Pupils pinpoint'],
  'vitalSet.painScore': [4, '4/10'],
  'vitalSet.skinColor': ['Mottled', 'mottled'],
  'vitalSet.skinTemperature': ['Cold', 'cold'],
  'vitalSet.skinMoisture': ['Moist', 'moist'],
};

/** Marks every field of a blank stored note, and returns the text that each must produce. */
async function storeMarkers(repository, noteId) {
  const expectedTexts = [];
  function markFields(recordName, record) {
    const entries = Object.entries(record).map(([name, blankValue]) => {
      if (name === 'id') return [name, blankValue];
      const path = `${recordName}.${name}`;
      const marker = blankValue === '' ? [`<${path}>`, `<${path}>`] : TYPED_MARKERS[path];
      if (!marker) throw new Error(`TYPED_MARKERS has no entry for ${path}`);
      expectedTexts.push(marker[1]);
      return [name, marker[0]];
    });
    return Object.fromEntries(entries);
  }

  const blankNote = await repository.getNote(noteId);
  for (const group of FIELD_GROUPS) {
    await repository.editNote(noteId, {
      type: 'setFields',
      patch: markFields(group, blankNote[group]),
    });
  }
  for (const region of EXAM_REGIONS) {
    const { state, ...finding } = blankNote.exam[region];
    await repository.editNote(noteId, {
      type: 'setFinding',
      region,
      patch: {
        state: 'Findings',
        ...markFields(region, finding),
      },
    });
  }
  await repository.editNote(noteId, {
    type: 'saveEntry',
    entry: markFields('vitalSet', buildVitalSet()),
  });
  await repository.editNote(noteId, {
    type: 'saveDifferential',
    differential: markFields('differential', { id: 'first', text: '' }),
  });
  await repository.editNote(noteId, {
    type: 'saveEntry',
    entry: markFields('intervention', buildIntervention({ description: '' })),
  });
  return expectedTexts;
}

async function renderMarkedHandoff() {
  let expectedTexts;
  const app = await renderNote({
    page: 'handoff',
    seed: async (repository, noteId) => (expectedTexts = await storeMarkers(repository, noteId)),
  });
  const listMissingMarkers = (text) =>
    expectedTexts.filter((marker) =>
      marker instanceof RegExp ? !marker.test(text) : !text.includes(marker),
    );
  return { ...app, listMissingMarkers };
}

it('accounts for every property of a stored note', async () => {
  const { readNote } = await renderNote({ page: 'details' });

  expect(Object.keys(await readNote()).sort()).toEqual(
    [...FIELD_GROUPS, ...COLLECTIONS, ...UNMARKED_PROPERTIES].sort(),
  );
});

it('shows every entered value on the handoff screen', async () => {
  const { listMissingMarkers } = await renderMarkedHandoff();
  await renderAllListRows();

  expect(listMissingMarkers(listTexts(/./).join('\n'))).toEqual([]);
});

it('shares every entered value', async () => {
  const { services, listMissingMarkers } = await renderMarkedHandoff();

  await press('Share as text');

  expect(listMissingMarkers(services.share.messages[0])).toEqual([]);
});
