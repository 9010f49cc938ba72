import { BLANK_FINDING } from '../../src/domain/exam';
import { formatTimelineText } from '../../src/reports/timelineText';
import { buildIntervention, buildVitalSet } from '../builders/entries';
import { buildHandoffInput } from '../builders/handoffInput';
import { buildNote } from '../builders/note';
import { parseLocalTime } from '../builders/time';
import { buildEntryAt, editNoteAt } from './editedNote';

const formatText = (note) => formatTimelineText(buildHandoffInput(note));
const listLinesAfterStart = (note) => formatText(note).split('Note started\n')[1].split('\n');
const buildFinding = (values) => ({ ...BLANK_FINDING, state: 'Findings', ...values });

it('identifies the patient and the UTC offset', () => {
  expect(formatText({ details: { patientLabel: 'J.R.' } }).split('\n')).toEqual([
    'TIMELINE',
    'Draft, not marked complete',
    'Patient: J.R.',
    'Patient number: 1',
    'All times: UTC-07:00',
    '',
    'Sun 10 Jan 2027',
    '14:00 Note started',
  ]);
});

it('lists every kind of event in time order', () => {
  const lines = listLinesAfterStart({
    subjective: { onsetAt: parseLocalTime('14:01'), chiefComplaint: 'Headache' },
    vitalSets: [buildVitalSet({ takenAt: parseLocalTime('14:30'), hr: 80 })],
    exam: { head: buildFinding({ text: 'Cut', notedAt: parseLocalTime('14:10') }) },
    interventions: [buildIntervention({ at: parseLocalTime('14:20'), description: 'Dressing' })],
    historyEntries: [
      buildEntryAt('14:15', 'urgencyChange', { from: null, to: 'Urgent' }),
      buildEntryAt('14:40', 'recheck', { region: 'head', text: 'Dry' }),
      buildEntryAt('15:00', 'move', { locationText: 'Hut' }),
    ],
    reportCheckpoints: [{ at: parseLocalTime('14:50') }],
    completedAt: parseLocalTime('15:30'),
    evacuation: { outcome: 'Released', outcomeAt: parseLocalTime('16:00') },
  });

  expect(lines).toEqual([
    '14:01 Onset: Headache',
    '14:10 Head findings: Cut',
    '14:15 Urgency: Urgent',
    '14:20 Treatment: Dressing',
    '14:30 Vitals: HR 80.',
    '14:40 Head recheck: Dry',
    '14:50 Report given',
    '15:00 Patient moved: Hut',
    '15:30 Marked complete',
    '16:00 Outcome: Released',
  ]);
});

it('keeps the entry order of sets in the same minute', () => {
  const vitalSets = [
    buildVitalSet({ takenAt: parseLocalTime('14:05') + 40_000, hr: 80 }),
    buildVitalSet({ takenAt: parseLocalTime('14:05'), hr: 96 }),
  ];

  expect(listLinesAfterStart({ vitalSets })).toEqual([
    '14:05 Vitals: HR 80.',
    '14:05 Vitals: HR 96.',
  ]);
});

it('has a heading at each change of day', () => {
  const vitalSets = [buildVitalSet({ takenAt: parseLocalTime('00:00', 11), hr: 80 })];

  expect(listLinesAfterStart({ vitalSets })).toEqual([
    '',
    'Mon 11 Jan 2027',
    '00:00 Vitals: HR 80.',
  ]);
});

it('does not present a default incident time as the time of the mechanism', () => {
  expect(formatText({ subjective: { mechanism: 'Fell' } })).not.toContain('Fell');
});

describe('an intervention', () => {
  const listLines = (values) =>
    listLinesAfterStart({ interventions: [buildIntervention({ description: 'CPR', ...values })] });

  it('has its timed response as a later event', () => {
    expect(listLines({ response: 'Pulse', responseAt: parseLocalTime('14:12') })).toEqual([
      '14:00 Treatment: CPR',
      '14:12 Response: Pulse',
      '  To the 14:00 entry: CPR',
    ]);
  });

  it('keeps a response that has no time', () => {
    expect(listLines({ response: 'Pulse' })).toEqual(['14:00 Treatment: CPR', '  Response: Pulse']);
  });

  it('has its stop as a later event', () => {
    expect(listLines({ isOngoing: true, stoppedAt: parseLocalTime('14:35') })).toEqual([
      '14:00 Treatment: CPR',
      '14:35 Stopped: CPR',
      '  Started at 14:00, lasted 35 min',
    ]);
  });
});

it('lists a finding and an outcome that have no time last', () => {
  const lines = listLinesAfterStart({
    exam: { neck: buildFinding({ text: 'Tender' }) },
    evacuation: { outcome: 'HandedOver' },
  });

  expect(lines).toEqual(['', 'Time not recorded', 'Neck findings: Tender', 'Outcome: Handed over']);
});

it('omits the recheck of a finding that was entered in error', () => {
  const historyEntries = [buildEntryAt('14:30', 'recheck', { region: 'neck', text: 'Bruised' })];

  expect(formatText({ historyEntries })).not.toContain('Bruised');
});

describe('an edit after completion', () => {
  const edit = { type: 'setFields', patch: { allergies: 'Sulfa' } };
  const note = editNoteAt(buildNote({ status: 'Complete' }), '16:00', edit);

  it('is stated at the top', () => {
    expect(formatText(note).split('\n')[1]).toBe('Edited after completion, Sun 10 Jan 2027, 16:00');
  });

  it('is an event with both values', () => {
    expect(listLinesAfterStart(note)).toEqual([
      '16:00 Amended: Allergies changed',
      '  Old: Not recorded',
      '  New: Sulfa',
    ]);
  });
});
