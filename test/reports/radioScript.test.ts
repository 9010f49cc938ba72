import { buildRadioScript, formatRadioText } from '../../src/reports/radioScript';
import { buildIntervention, buildPendingVitalSet, buildVitalSet } from '../builders/entries';
import { buildHandoffInput } from '../builders/handoffInput';
import { buildExam } from '../builders/note';
import { parseLocalTime } from '../builders/time';

const buildScript = (note, input) => buildRadioScript(buildHandoffInput(note, input));
const listLines = (note, input) =>
  buildScript(note, input).map(({ label, value }) => `${label}: ${value}`);

/** `valuesByTime` maps "HH:mm" to the values of a set, oldest first. */
function listSignLines(valuesByTime) {
  const vitalSets = Object.entries(valuesByTime).map(([time, values]) =>
    buildVitalSet({ takenAt: parseLocalTime(time), ...values }),
  );
  return listLines({ vitalSets }).filter((line) => line.startsWith('Signs'));
}

it('reads location, ATMIST, allergies and evacuation, in that order and without the label', () => {
  const script = buildScript({
    status: 'Complete',
    isIncidentTimeEntered: true,
    details: {
      patientLabel: 'Jo Rivera',
      locationText: 'North col',
      age: { value: 34, unit: 'years' },
      sex: 'Female',
      weight: { value: 60, unit: 'kg' },
      incidentAt: parseLocalTime('13:20'),
    },
    subjective: {
      mechanism: 'Fell on scree',
      chiefComplaint: 'Ankle pain',
      painScore: 6,
      onsetAt: parseLocalTime('13:25'),
      allergies: 'Penicillin',
    },
    exam: { ...buildExam('NoFindings'), leftLeg: { state: 'Findings', text: 'Swollen' } },
    vitalSets: [
      buildVitalSet({ avpu: 'A', hr: 96, rr: 18, sbp: 118, dbp: 78, spo2: 97, tempC: 37 }),
    ],
    interventions: [buildIntervention({ description: 'Splint', response: 'Pain eased' })],
    evacuation: { urgency: 'Urgent', mode: 'Air', destination: 'Clinic', reasons: 'Cannot walk' },
  });

  expect(formatRadioText(script)).toBe(
    [
      'Location: North col.',
      'Age and sex: 34 years, female, 60 kg.',
      'Time: Incident 13:20 (UTC-07:00). Onset 13:25.',
      'Mechanism: Fell on scree.',
      'Complaint: Ankle pain. Pain 6/10.',
      'Findings: Left leg: Swollen. No findings in 12 regions.',
      'Signs at 14:00: Alert. HR 96, RR 18, BP 118/78, SpO2 97%, Temp 37.0 C.',
      'Treatment at 14:00: Splint. Response: Pain eased.',
      'Allergies: Penicillin.',
      'Evacuation: Urgent. Mode air. Destination: Clinic. Reasons: Cannot walk.',
    ].join(' '),
  );
});

it('reads a blank draft as gaps, and its time as the start of the note', () => {
  expect(listLines()).toEqual([
    'Location: Not recorded',
    'Age and sex: Not recorded',
    'Time: Note started 14:00 (UTC-07:00).',
    'Mechanism: Not recorded',
    'Complaint: Not recorded',
    'Findings: Not recorded',
    'Signs: Not recorded',
    'Treatment: Not recorded',
    'Allergies: Not recorded',
    'Evacuation: Not recorded',
    'Note status: Draft.',
  ]);
});

it.each([
  [{ details: { sex: 'Male' } }, 'Age and sex: Age not recorded, male'],
  [{ details: { age: { value: 6, unit: 'months' } } }, 'Age and sex: 6 months, sex not recorded'],
  [{ subjective: { painScore: 0 } }, 'Complaint: Not recorded. Pain 0/10.'],
  [{ evacuation: { urgency: 'None' } }, 'Evacuation: Urgency none. Mode undecided.'],
  [{ evacuation: { mode: 'WalkOut' } }, 'Evacuation: Urgency not recorded. Mode walk out.'],
])('reads the partial entry %j as "%s"', (note, expectedLine) => {
  expect(listLines(note)).toContain(expectedLine);
});

it("names an unedited time that was copied from another patient's note", () => {
  expect(listLines({ details: { incidentAt: parseLocalTime('13:40') } })).toContain(
    'Time: First note of this incident started 13:40 (UTC-07:00).',
  );
});

it('dates its times when it is read on a later day', () => {
  const note = { vitalSets: [buildVitalSet({ hr: 80 })] };

  expect(listLines(note, { now: parseLocalTime('09:00', 11) })).toContain(
    'Signs at 10 Jan 14:00: HR 80.',
  );
});

it('states that a pending entry exists', () => {
  const unsavedWork = { pendingEntries: [buildPendingVitalSet()], hasFailedSave: false };

  expect(listLines({}, { unsavedWork }).at(-1)).toBe(
    'Note status: Draft. An unsaved vital set exists and is not included.',
  );
});

describe('a partial exam', () => {
  it('names the unexamined regions when they are the fewer', () => {
    const exam = { ...buildExam('NoFindings'), neck: { state: 'NotExamined', text: '' } };

    expect(listLines({ exam })).toContain(
      'Findings: No findings in 12 regions. Not examined: neck.',
    );
  });

  it('names the regions without findings when they are the fewer', () => {
    expect(listLines({ exam: { leftArm: { state: 'NoFindings', text: '' } } })).toContain(
      'Findings: No findings: left arm. 12 regions not examined.',
    );
  });
});

describe('the signs', () => {
  it('omit a set that a later one supersedes', () => {
    expect(listSignLines({ '13:00': { hr: 80 }, '13:30': { hr: 0 } })).toEqual([
      'Signs at 13:30: HR 0.',
    ]);
  });

  it("give an older metric its own time and its set's observations and note", () => {
    expect(
      listSignLines({
        '13:00': { hr: 80, rr: 6, breathingEffort: 'Shallow', note: 'By stethoscope' },
        '13:30': { hr: 96, breathingEffort: 'Easy', note: 'Carotid' },
      }),
    ).toEqual([
      'Signs at 13:30: HR 96. Breathing easy. Note: Carotid.',
      'Signs at 13:00: RR 6. Breathing shallow. Note: By stethoscope.',
    ]);
  });

  it('keep an older observation, without those that a later set supersedes', () => {
    expect(
      listSignLines({
        '13:00': { hr: 80, orientation: 4, pupils: 'Unequal', skin: 'Pink' },
        '13:30': { hr: 96, orientation: 2, skin: 'Gray' },
      }),
    ).toEqual(['Signs at 13:30: HR 96. A+Ox2. Skin Gray.', 'Signs at 13:00: Pupils unequal.']);
  });

  it('do not complete a later skin description from an older one', () => {
    expect(
      listSignLines({
        '13:00': { hr: 80, skinColor: 'Pale', skinMoisture: 'Moist' },
        '13:30': { hr: 96, skinColor: 'Pink' },
      }),
    ).toEqual(['Signs at 13:30: HR 96. Skin pink.']);
  });

  it('never pair pressures from two sets', () => {
    expect(listSignLines({ '13:00': { dbp: 70 }, '13:30': { sbp: 90 } })).toEqual([
      'Signs at 13:30: Systolic 90.',
      'Signs at 13:00: Diastolic 70.',
    ]);
  });

  it('keep the last full blood pressure whole after a systolic alone', () => {
    expect(listSignLines({ '13:00': { sbp: 120, dbp: 80 }, '13:30': { sbp: 90 } })).toEqual([
      'Signs at 13:30: Systolic 90.',
      'Signs at 13:00: BP 120/80.',
    ]);
  });

  it.each(['Witnessed arrest', 'Temp not taken. CRT 3 s'])(
    'keep a temperature in an older note after the note "%s"',
    (note) => {
      expect(listSignLines({ '13:00': { note: '16.9 °C' }, '13:30': { note } })).toContain(
        'Signs at 13:00: Note: 16.9 °C.',
      );
    },
  );

  it.each([
    [{ hr: 80 }, 'RR, SpO2, BP, Temp, AVPU: Not recorded'],
    [{ hr: 0, rr: 0, spo2: 0, sbp: 0, avpu: 'U' }, 'Diastolic, Temp: Not recorded'],
    [{ hr: 80, note: 'Knee at 45°, pain 6 c/o cold' }, 'RR, SpO2, BP, Temp, AVPU: Not recorded'],
    [{ hr: 80, note: 'Air temp -5' }, 'RR, SpO2, BP, Temp, AVPU: Not recorded'],
    [{ hr: 6, avpu: 'U', note: 'Core temp 16.9' }, 'RR, SpO2, BP: Not recorded'],
  ])('of %j have the gaps "%s"', (values, expectedLine) => {
    expect(listLines({ vitalSets: [buildVitalSet(values)] })).toContain(expectedLine);
  });
});
