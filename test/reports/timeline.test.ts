import { buildTimeline } from '../../src/reports/timeline';
import { buildIntervention, buildVitalSet } from '../builders/entries';
import { buildHandoffInput } from '../builders/handoffInput';
import { parseLocalTime } from '../builders/time';

const listEvents = (note) => buildTimeline(buildHandoffInput(note));
const listLabels = (note) => listEvents(note).map(({ label }) => label);

it('lists every kind of event in time order', () => {
  const labels = listLabels({
    isIncidentTimeEntered: true,
    details: { incidentAt: parseLocalTime('09:00') },
    subjective: { onsetAt: parseLocalTime('22:00', 9) },
    vitalSets: ['10:00', '11:00'].map((time) => buildVitalSet({ takenAt: parseLocalTime(time) })),
    interventions: [buildIntervention({ at: parseLocalTime('10:30') })],
    completedAt: parseLocalTime('12:00'),
    evacuation: { handoverAt: parseLocalTime('13:00') },
  });

  expect(labels).toEqual([
    'Onset',
    'Incident',
    'Vitals',
    'Intervention',
    'Vitals',
    'Marked complete',
    'Handover',
  ]);
});

it('keeps the entry order of sets in the same minute', () => {
  const vitalSets = [
    buildVitalSet({ takenAt: parseLocalTime('14:05') + 40_000, hr: 80 }),
    buildVitalSet({ takenAt: parseLocalTime('14:05'), hr: 96 }),
  ];

  expect(listEvents({ vitalSets }).slice(1)).toMatchObject([
    { value: 'HR 80.' },
    { value: 'HR 96.' },
  ]);
});

it('does not present an unedited incident time as the time of the mechanism', () => {
  expect(listEvents({ subjective: { mechanism: 'Fell' } })).toMatchObject([
    { label: 'Note started', value: '' },
  ]);
});

it('gives an intervention its response', () => {
  const interventions = [buildIntervention({ description: 'Splint', response: 'Pain eased' })];

  expect(listEvents({ interventions }).at(-1)).toMatchObject({
    value: 'Splint',
    detail: 'Response: Pain eased',
  });
});

it('lists a handover without a time last', () => {
  const note = { completedAt: parseLocalTime('15:00'), evacuation: { handoverTo: 'SAR 2' } };

  expect(listEvents(note).at(-1)).toEqual({ instant: null, label: 'Handover', value: 'SAR 2' });
});
