import { EXAM_REGIONS } from '../../../src/domain/exam';
import { buildScript } from '../../../src/reports/radio/radioText';
import { parseLocalTime } from '../../builders/time';
import { editNoteAt } from '../editedNote';
import {
  buildEditedNote,
  buildInput,
  listLines,
  listMessages,
  listScriptLines,
  saveCare,
  saveHistory,
  saveLegFinding,
  saveLegRecheck,
  saveProblem,
  saveSet,
  setFields,
} from './radioNotes';

describe('the whole report', () => {
  it('gives the most decisive facts first', () => {
    const note = buildEditedNote(
      setFields({
        locationText: 'Lower lake',
        urgency: 'Emergent',
        mode: 'Air',
        destination: 'County hospital',
        conditions: 'Hoist needed',
        age: { value: 44, unit: 'years' },
        sex: 'Male',
        weight: { value: 80, unit: 'kg' },
        chiefComplaint: 'Leg pain',
        mechanism: 'Fell 8 m',
        incidentAt: parseLocalTime('17:00'),
        allergies: 'None known',
        medications: 'Warfarin',
        symptoms: 'Thirsty',
        painScore: 9,
        anticipated: 'Cold',
        reasons: 'Cannot walk',
      }),
      saveProblem('Open fracture'),
      saveCare('17:10', 'Tourniquet', { isOngoing: true }),
      saveCare('17:20', 'Rockfall', { category: 'Event' }),
      saveCare('17:30', 'Splint'),
      saveCare('17:40', 'Tea', { category: 'FluidIn', volumeMl: 500 }),
      saveSet('18:00', { hr: 112 }),
      saveLegFinding('17:05', 'Open shin'),
    );

    expect(listLines(note)).toEqual([
      'Lower lake.',
      'Emergent, by air.',
      'Destination: County hospital.',
      'Terrain, weather, resources: Hoist needed.',
      'Patient | 44 years, male.',
      'Patient | Weight: 80 kg.',
      'Patient | Complaint: Leg pain.',
      'Patient | Mechanism: Fell 8 m.',
      'Patient | Incident time: 17:00.',
      'Problems | 1. Open fracture.',
      'Ongoing | Tourniquet, since 17:10 (1 h 50 min).',
      'Signs at 18:00 | HR 112.',
      'Left leg at 17:05 | Open shin.',
      'Exam | Not examined: 12 regions.',
      'Treatment at 17:30 | Splint.',
      'Event at 17:20 | Rockfall.',
      'Fluid in at 17:40 | Tea, 500 mL.',
      'Fluid totals since 17:40 | in 500 mL.',
      'History | Allergies: None known.',
      'History | Own medications: Warfarin.',
      'History | Symptoms: Thirsty.',
      'History | Initial pain: 9/10.',
      'History | Anticipated problems: Cold.',
      "History | Provider's reasons: Cannot walk.",
    ]);
  });

  it('opens with the patient number, the position in the incident and the current provider', () => {
    const note = {
      ...buildEditedNote(
        setFields({ providerName: 'Ana' }),
        saveHistory('18:00', 'providerChange', { providerName: 'Ben' }),
      ),
      otherPatients: [{ patientNumber: 6 }, { patientNumber: 9 }],
    };

    expect(buildScript(buildInput(note), 'whole')).toMatchObject({
      title: 'Patient 7, report at 19:00',
      byline: '2 of 3. From Ben.',
    });
  });

  it('omits the label and the emergency contact', () => {
    const note = buildEditedNote(
      setFields({ patientLabel: 'Marta', emergencyContact: 'Marta Sr' }),
    );

    expect(
      JSON.stringify([buildScript(buildInput(note), 'whole'), listMessages(note)]),
    ).not.toContain('Marta');
  });

  it('gives the current location of a moved patient, with its time', () => {
    const note = buildEditedNote(
      setFields({ locationText: 'Ridge' }),
      saveHistory('18:10', 'move', { locationText: 'Hut' }),
    );

    expect(listLines(note, /Ridge|Hut/)).toEqual(['Moved at 18:10 to: Hut.']);
  });

  it('gives the outcome before the urgency', () => {
    const outcomeAt = parseLocalTime('18:20');
    const note = buildEditedNote(
      setFields({ urgency: 'Urgent', mode: 'Boat', outcome: 'HandedOver', outcomeAt }),
    );

    expect(listLines(note).slice(0, 2)).toEqual(['Handed over at 18:20.', 'Urgent, by boat.']);
  });

  it('omits an undecided mode when the urgency is None', () => {
    expect(listLines(buildEditedNote(setFields({ urgency: 'None' })))[0]).toBe('Urgency none.');
  });

  it('closes with what is not recorded', () => {
    expect(listLines(buildEditedNote()).at(-1)).toBe(
      'Notice | Not recorded: location, urgency, vitals, allergies.',
    );
  });

  it('dates a time that is not on the day of the report', () => {
    const input = buildInput(
      buildEditedNote(saveSet('18:00', { hr: 80 })),
      parseLocalTime('07:00', 11),
    );

    expect(listScriptLines(buildScript(input, 'whole'))).toContain(
      'Signs at 10 Jan 18:00 | HR 80.',
    );
  });

  it("separates the lines of the provider's text", () => {
    const note = buildEditedNote(setFields({ allergies: 'Latex no\nPenicillin yes' }));

    expect(listLines(note)).toContain('History | Allergies: Latex no; Penicillin yes.');
  });

  it('discloses an edit after completion, in the messages too', () => {
    const note = editNoteAt(
      buildEditedNote({ type: 'completeNote' }),
      '18:40',
      setFields({ allergies: 'Bees' }),
    );

    expect(listLines(note).at(-1)).toContain('Edited after completion');
    expect(listMessages(note).join(' ')).toContain('Edited after completion');
  });
});

describe('signs', () => {
  const listSignLines = (...edits) =>
    listLines(buildEditedNote(...edits), /^(Signs|First set|Earlier note|Vitals)/);

  it('carries over only the signs that the latest set lacks, and ends on that set', () => {
    expect(
      listSignLines(
        saveSet('18:00', { avpu: 'A', sbp: 120, dbp: 80, tempC: 36.5, pupils: 'Perrl' }),
        saveSet('18:30', { avpu: 'P', pupils: 'Unequal' }),
      ),
    ).toEqual([
      'Signs at 18:00 | BP 120/80. Temp 36.5\u00a0°C.',
      'Signs at 18:30 | Responds to pain (from Alert). Pupils unequal from PERRL.',
    ]);
  });

  it('keeps breathing effort when a later set has only the rhythm', () => {
    expect(
      listSignLines(
        saveSet('18:00', { breathingEffort: 'Labored' }),
        saveSet('18:15', { breathingRhythm: 'Regular' }),
      ),
    ).toEqual(['Signs at 18:00 | Breathing labored.', 'Signs at 18:15 | Breathing regular.']);
  });

  it('keeps the note of an earlier set when a later set has one', () => {
    expect(
      listSignLines(
        saveSet('18:00', { note: 'Core temp 23.5 C' }),
        saveSet('18:15', { note: 'air -10 C' }),
      ),
    ).toEqual(['Earlier note at 18:00 | Core temp 23.5 C.', 'Signs at 18:15 | Note: air -10 C.']);
  });

  it('reads three earlier notes and counts the rest', () => {
    const sets = [1, 2, 3, 4, 5].map((index) => saveSet(`18:0${index}`, { note: `n${index}` }));

    expect(listSignLines(...sets).slice(0, 4)).toEqual([
      'Earlier note at 18:02 | n2.',
      'Earlier note at 18:03 | n3.',
      'Earlier note at 18:04 | n4.',
      'Vitals | 1 more earlier note in the full note.',
    ]);
  });

  it('reads the numbers and AVPU of the first of three sets', () => {
    expect(
      listSignLines(
        saveSet('18:00', { avpu: 'A', hr: 90, pupils: 'Perrl' }),
        saveSet('18:10', { hr: 112 }),
        saveSet('18:20', { avpu: 'A', hr: 122, pupils: 'Perrl' }),
      ),
    ).toEqual([
      'First set at 18:00 | Alert. HR 90.',
      'Signs at 18:20 | Alert. HR 122 from 112. Pupils PERRL.',
    ]);
  });

  it('never pairs pressures from two sets', () => {
    expect(
      listSignLines(saveSet('18:00', { sbp: 120, dbp: 80 }), saveSet('18:10', { sbp: 90 })),
    ).toEqual(['Signs at 18:00 | Diastolic 80.', 'Signs at 18:10 | Systolic 90 from 120.']);
  });

  it('reads an out-of-range reading as the temperature at its time', () => {
    expect(
      listSignLines(saveSet('18:00', { tempC: 26 }), saveSet('18:10', { outOfRangeTempC: 23.5 })),
    ).toEqual(['Signs at 18:10 | Temp 23.5\u00a0°C from 26.0\u00a0°C.']);
  });

  it('ends on the set that was saved last after the clock was set back', () => {
    const note = editNoteAt(
      buildEditedNote(saveSet('18:30', { hr: 80 })),
      '18:00',
      saveSet('18:00', { hr: 130 }),
    );

    expect(listLines(note, /^Signs/)).toEqual(['Signs at 18:00 | HR 130 from 80.']);
  });
});

describe('findings and care', () => {
  it("reads a region's first finding and its latest recheck", () => {
    const note = buildEditedNote(
      saveLegFinding('17:00', 'Bleeding'),
      saveLegRecheck('17:30', 'Oozing'),
      saveLegRecheck('18:00', 'Dry'),
    );

    expect(listLines(note, /^Left leg/)).toEqual([
      'Left leg, first at 17:00 | Bleeding.',
      'Left leg at 18:00 | Dry.',
    ]);
  });

  it('counts the largest group of other regions and names the rest', () => {
    const note = buildEditedNote(
      {
        type: 'changeExamStates',
        regions: ['pelvis'],
        from: 'NotExamined',
        to: 'UnableToExamine',
        unableReason: 'Harness',
      },
      {
        type: 'changeExamStates',
        regions: [...EXAM_REGIONS],
        from: 'NotExamined',
        to: 'NoFindings',
      },
    );

    expect(listLines(note, /^Exam/)).toEqual([
      'Exam | Unable to examine (Harness): pelvis.',
      'Exam | No findings: 12 regions.',
    ]);
  });

  it('groups a repeated medication, with every time and the latest response', () => {
    const category = 'Medication';
    const note = buildEditedNote(
      saveCare('17:00', 'Fentanyl 50 mcg', {
        category,
        response: 'None',
        responseAt: parseLocalTime('17:10'),
      }),
      saveCare('17:30', 'Fentanyl 50 mcg', {
        category,
        response: 'Eased',
        responseAt: parseLocalTime('17:45'),
      }),
    );

    expect(listLines(note, /Fentanyl/)).toEqual([
      'Medication at 17:00, 17:30 | Fentanyl 50 mcg. Response at 17:45: Eased.',
    ]);
  });

  it('gives the start and the end of a stopped treatment', () => {
    const note = buildEditedNote(
      saveCare('17:00', 'CPR', { isOngoing: true, stoppedAt: parseLocalTime('17:25') }),
    );

    expect(listLines(note, /CPR/)).toEqual(['Treatment at 17:00 to 17:25 | CPR.']);
  });

  it('freezes the elapsed time of an ongoing treatment at the handover', () => {
    const note = buildEditedNote(
      saveCare('17:00', 'Oxygen', { isOngoing: true }),
      setFields({ outcome: 'HandedOver', outcomeAt: parseLocalTime('17:40') }),
    );

    expect(listLines(note, /Oxygen/)).toEqual(['Ongoing | Oxygen, since 17:00 (40 min).']);
  });
});
