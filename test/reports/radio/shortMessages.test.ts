import { convertToGsm, measureMessage } from '../../../src/reports/radio/gsmText';
import {
  buildEditedNote,
  editAfterReport,
  listMessages,
  saveCare,
  saveLegFinding,
  saveLegRecheck,
  saveProblem,
  saveSet,
  setFields,
} from './radioNotes';

const PATIENT = setFields({
  providerName: 'Ana Lind',
  locationText: 'Foot of the east gully, 2900 m',
  urgency: 'NonUrgent',
  mode: 'CarryOut',
  age: { value: 44, unit: 'years' },
  sex: 'Male',
  chiefComplaint: 'Leg pain',
  allergies: 'None known',
  conditions: 'Litter and six carriers needed, loose scree, wind rising, dark by 20:00',
});

const listPatientMessages = (...edits) => listMessages(buildEditedNote(PATIENT, ...edits));

describe('the first message', () => {
  it('says where, how urgent and what is wrong', () => {
    expect(listPatientMessages(saveProblem('Open fracture'))[0]).toMatch(
      /^Pt7 19:00 \(1\/\d\) Foot of the east gully, 2900 m\. Non-urgent, carry-out\. 44y M\. Problem 1: Open fracture/,
    );
  });

  it('has the complaint if there is no problem', () => {
    expect(listPatientMessages()[0]).toContain('44y M. CC: Leg pain');
  });
});

describe('an update', () => {
  it('fits four new numbers, with their previous values, in one message', () => {
    const note = editAfterReport(
      buildEditedNote(
        setFields({ urgency: 'Emergent', mode: 'Air' }),
        saveSet('18:00', { hr: 122, rr: 24, sbp: 104, dbp: 70, spo2: 93 }),
      ),
      saveSet('18:50', { hr: 118, rr: 22, sbp: 108, dbp: 72, spo2: 95 }),
    );

    expect(listMessages(note)).toEqual([
      'Pt7 19:00 (1/1) Update. Emergent, by air. 18:50: HR 118 from 122; RR 22 from 24; BP 108/72 from 104/70; SpO2 95% from 93%',
    ]);
  });

  it('omits what the receiver already has if a reassessment then fits one message', () => {
    const saveMedication = (time: string) =>
      saveCare(time, 'Ibuprofen 400 mg PO', { category: 'Medication' });
    const note = editAfterReport(
      buildEditedNote(
        PATIENT,
        saveSet('18:00', { hr: 96, rr: 18, orientation: 4, pupils: 'Perrl' }),
        saveMedication('18:05'),
        saveLegFinding('18:00', 'Swollen'),
      ),
      saveSet('18:50', { hr: 112, rr: 22, orientation: 3, pupils: 'Unequal' }),
      saveLegRecheck('18:52', 'numb'),
      saveMedication('18:54'),
    );

    expect(listMessages(note)).toEqual([
      'Pt7 19:00 (1/1) Non-urgent, carry-out. 18:50: HR 112; RR 22; A+Ox3; Pupils unequal. L leg 18:52: numb. 18:54: Ibuprofen 400 mg PO (2nd)',
    ]);
  });

  it('labels each part of a long replaced value as wrong', () => {
    const note = editAfterReport(
      buildEditedNote(setFields({ allergies: 'outdated '.repeat(40) })),
      setFields({ allergies: 'Bees' }),
    );
    const replacedParts = listMessages(note).filter((message) => message.includes('outdated'));

    expect(replacedParts.length).toBeGreaterThan(1);
    for (const part of replacedParts) expect(part).toMatch(/Wrong, Allergies( cont)?: outdated/);
  });
});

describe('packing', () => {
  it.each(['no crepitus, flail segment or tracheal deviation', 'Foot warm, pulse present, CRT <3'])(
    'keeps "%s" in one message, wherever the message boundary is',
    (text) => {
      for (let length = 1; length < 120; length++) {
        const messages = listPatientMessages(
          saveSet('18:00', { note: 'x'.repeat(length) }),
          saveLegFinding('18:00', text),
        );

        expect(messages).toContainEqual(expect.stringContaining(`L leg 18:00: ${text}`));
      }
    },
  );

  it('repeats the label and the time in each later part of a long fact', () => {
    const parts = listPatientMessages(saveLegFinding('18:00', 'tender '.repeat(60))).filter(
      (message) => message.includes('tender'),
    );

    expect(parts.length).toBeGreaterThan(2);
    for (const part of parts.slice(1)) expect(part).toMatch(/\) L leg 18:00 cont: tender/);
  });

  it('needs at most one more message for a tilde', () => {
    const countMessages = (mechanism: string) =>
      listPatientMessages(setFields({ mechanism })).length;

    expect(countMessages('Fell ~5 m')).toBeLessThanOrEqual(countMessages('Fell 5 m') + 1);
  });

  it('lowers the limit of only the message with a letter outside the alphabet', () => {
    const messages = listPatientMessages(saveLegFinding('18:00', 'Łydka'));

    expect(messages.filter((message) => measureMessage(message).limit === 70)).toEqual([
      expect.stringContaining('Łydka'),
    ]);
  });

  it('removes bidirectional controls', () => {
    expect(listPatientMessages(saveProblem('\u202eBurn\u202c'))[0]).toContain('Problem 1: Burn');
  });
});

describe('the GSM alphabet', () => {
  it.each([
    ['left—not right', 'left-not right'],
    ['38°C', '38 deg C'],
    ['45° slope', '45 deg slope'],
    ['1½ tablets', '1 1/2 tablets'],
    ['50 µg', '50 ug'],
    ['37·5 mg · 2', '37.5 mg * 2'],
    ['50 μg', '50 ug'],
    ['μύτη', 'μύτη'],
    ['10²', '10^2'],
    ['“can’t”…', '"can\'t"...'],
    ['SpO₂ ≥ 90', 'SpO2 >= 90'],
    ['cafe\u0301', 'café'],
  ])('converts %s to %s', (text, expectedText) => {
    expect(convertToGsm(text)).toBe(expectedText);
  });

  it('counts an extension character as two', () => {
    expect(measureMessage('[~5]')).toEqual({ length: 7, limit: 140 });
  });
});
