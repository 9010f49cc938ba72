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
  it("labels a linked note's default incident time as the start of the first note", () => {
    const note = buildEditedNote();
    const details = { ...note.details, incidentAt: note.createdAt - 3_600_000 };

    expect(listLines({ ...note, details }, /First note of incident started/)).toHaveLength(1);
  });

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
      'Hoist needed.',
      'Patient | 44 years, male.',
      'Patient | Weight: 80 kg.',
      'Patient | Complaint: Leg pain.',
      'Patient | Mechanism: Fell 8 m.',
      'Patient | Incident time: 17:00.',
      'Problems | 1. Open fracture.',
      'Ongoing | Tourniquet, since 17:10 (1 h 50 min).',
      'Signs at 18:00 | HR 112.',
      'Left leg at 17:05 | Open shin.',
      'Exam | Not examined: 12 other regions.',
      'Treatment at 17:30 | Splint.',
      'Event at 17:20 | Rockfall.',
      'Fluid in at 17:40 | Tea, 500 mL.',
      'Fluid totals since 17:40 | In 500 mL.',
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
      headerLine: '2 of 3 patients. From Ben.',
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
      'Exam | No findings: 12 other regions.',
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

    expect(listLines(note, /Oxygen/)).toEqual([
      'Ongoing | Oxygen, since 17:00 (40 min as of 17:40).',
    ]);
  });
});
