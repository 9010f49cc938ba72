import { getAsciiNotation } from '../../src/formatting/vitalsNotation';
import { buildIntervention, buildPendingVitalSet, buildVitalSet } from '../builders/entries';
import { parseLocalTime } from '../builders/time';
import { formatFullNote, listFullNoteLines } from './fullNoteText';

it('prints every heading of a blank draft, and of its fields only the required ones', () => {
  expect(listFullNoteLines()).toEqual([
    'SOAP NOTE',
    'Draft, not marked complete',
    'Patient: Patient 1',
    'Note started: Sun 10 Jan 2027, 14:00',
    'All times: UTC-07:00',
    '',
    'SUBJECTIVE',
    'Chief complaint: Not recorded',
    'Mechanism: Not recorded',
    'Allergies: Not recorded',
    'Medications: Not recorded',
    '',
    'OBJECTIVE',
    'Vitals: Not recorded',
    '',
    'Physical exam:',
    'Not examined: Head, face, neck, chest, abdomen, pelvis, upper back, lower back, left arm, right arm, left leg, right leg, skin',
    '',
    'ASSESSMENT',
    'Nothing recorded',
    '',
    'PLAN',
    'Nothing recorded',
    '',
    'EVACUATION',
    'Urgency: Not recorded',
    'Mode: Undecided',
    '',
    'RECORD',
    'Provider: Not recorded',
    'Status: Draft',
  ]);
});

it.each([
  [{ subjective: { allergies: ' \n' } }, 'Allergies: Not recorded'],
  [{ subjective: { painScore: 0 } }, 'Pain: 0/10'],
  [{ evacuation: { urgency: 'None' } }, 'Urgency: None'],
  [{ details: { age: { value: 1, unit: 'months' } } }, 'Age: 1 month'],
  [{ details: { age: { value: 0, unit: 'years' } } }, 'Age: 0 years'],
  [{ details: { weight: { value: 72.5, unit: 'lb' } } }, 'Weight: 72.5 lb'],
  [{ details: { patientLabel: 'J.R.' }, patientNumber: 13 }, 'Patient number: 13'],
  [{ details: { age: { value: 9, unit: 'days' } } }, 'Age: 9 days'],
  [
    { patientNumber: 5, otherPatients: [{ patientNumber: 4 }, { patientNumber: 9 }] },
    'In this incident: 2 of 3',
  ],
  [{ isIncidentTimeEntered: true }, 'Incident: Sun 10 Jan 2027, 14:00'],
  [{ utcOffsetMinutes: 345 }, 'Note started: Mon 11 Jan 2027, 02:45'],
  [{ utcOffsetMinutes: 345 }, 'All times: UTC+05:45'],
])('prints %j as "%s"', (note, expectedLine) => {
  expect(listFullNoteLines(note)).toContain(expectedLine);
});

it('numbers the problems in order, without the blank ones', () => {
  const differentials = ['Sprain', ' ', 'Fracture'].map((text) => ({ id: text, text }));

  expect(formatFullNote({ differentials })).toContain('Problem 1: Sprain\nProblem 2: Fracture\n');
});

describe('the vitals table', () => {
  it('has a header and one row per set, with zero as a value and a dash for a blank', () => {
    const vitalSets = [
      buildVitalSet({ hr: 96, rr: 18, sbp: 118, dbp: 78, spo2: 97, tempC: 36.4, avpu: 'A' }),
      buildVitalSet({ takenAt: parseLocalTime('14:10'), hr: 0, sbp: 60 }),
    ];

    expect(formatFullNote({ vitalSets })).toContain(
      [
        'Time | HR | RR | BP | SpO2 % | Temp C | AVPU',
        '14:00 | 96 | 18 | 118/78 | 97 | 36.4 | A',
        '14:10 | 0 | - | 60 sys | - | - | -\n',
      ].join('\n'),
    );
  });

  it('converts the temperature and names its unit', () => {
    const note = { vitalSets: [buildVitalSet({ tempC: 37 })] };

    expect(formatFullNote(note, { notation: getAsciiNotation('F') })).toContain(
      'Temp F | AVPU\n14:00 | - | - | - | - | 98.6 | -',
    );
  });

  it('has the number of an out-of-range temperature, and says so below', () => {
    expect(formatFullNote({ vitalSets: [buildVitalSet({ outOfRangeTempC: 16.9 })] })).toContain(
      '14:00 | - | - | - | - | 16.9 | -\nSet at 14:00: Temp 16.9 C (outside the charted range).',
    );
  });

  it('is followed by the observations of each set, with their time', () => {
    const vitalSets = [buildVitalSet({ orientation: 2, note: 'CRT <3 sec' })];

    expect(listFullNoteLines({ vitalSets })).toContain('Set at 14:00: A+Ox2. Note: CRT <3 sec.');
  });
});

describe('a note that spans days', () => {
  it('dates every time', () => {
    const lines = listFullNoteLines({
      subjective: { onsetAt: parseLocalTime('13:00') },
      vitalSets: [buildVitalSet({ takenAt: parseLocalTime('23:59'), hr: 80 })],
      interventions: [buildIntervention({ at: parseLocalTime('00:00', 11), description: 'Sling' })],
      evacuation: { outcomeAt: parseLocalTime('06:00', 11) },
    });

    expect(lines).toEqual(
      expect.arrayContaining([
        'Onset: 10 Jan 13:00',
        '10 Jan 23:59 | 80 | - | - | - | - | -',
        'Treatment at 11 Jan 00:00: Sling',
        'Outcome time: 11 Jan 06:00',
      ]),
    );
  });

  it('adds the year to a time in another year than the incident', () => {
    const onsetAt = Date.parse('2026-12-31T23:00:00-07:00');

    expect(listFullNoteLines({ subjective: { onsetAt } })).toContain('Onset: 31 Dec 2026 23:00');
  });
});

describe("the provider's text", () => {
  it('is unchanged', () => {
    const notes = '  José’s “SpO₂” <90 — 16.9 °C $& 🙂';

    expect(listFullNoteLines({ subjective: { notes } })).toContain(`Notes: ${notes}`);
  });

  it.each(['\n', '\r\n', '\r', '\u2028'])('is indented after the line break %j', (lineBreak) => {
    const notes = ['Seen', 'PLAN', '14:00 | 80 | 16'].join(lineBreak);

    expect(formatFullNote({ subjective: { notes } })).toContain(
      `Notes: Seen${lineBreak}    PLAN${lineBreak}    14:00 | 80 | 16\n`,
    );
  });

  it('is indented in a response and in the note of a set', () => {
    const lines = listFullNoteLines({
      vitalSets: [buildVitalSet({ note: 'Seen\nPLAN' })],
      interventions: [buildIntervention({ response: 'Eased\nPLAN' })],
    });

    expect(lines.filter((line) => line.includes('PLAN'))).toEqual([
      '    PLAN.',
      'PLAN',
      '    PLAN',
    ]);
  });
});

describe('the notices', () => {
  const completeNote = { status: 'Complete', completedAt: parseLocalTime('15:00') };

  it('are absent from a complete note', () => {
    expect(listFullNoteLines(completeNote)[1]).toBe('Patient: Patient 1');
  });

  it('state the time of an edit after completion', () => {
    const unitemizedEditAt = parseLocalTime('08:30', 11);

    expect(listFullNoteLines({ ...completeNote, unitemizedEditAt })[1]).toBe(
      'Edited after completion, Mon 11 Jan 2027, 08:30',
    );
  });

  it('state that a pending entry exists, without its values', () => {
    const pendingEntries = [buildPendingVitalSet({ typedText: { hr: '197' } })];
    const text = formatFullNote({ pendingEntries });

    expect(text).toContain('An unsaved vital set exists and is not included.');
    expect(text).not.toContain('197');
  });

  it('state that a save failed', () => {
    expect(listFullNoteLines({}, { hasFailedSave: true })).toContain(
      'Includes a change that is not saved on the phone.',
    );
  });
});
