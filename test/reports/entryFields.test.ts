import { buildIntervention } from '../builders/entries';
import { parseLocalTime } from '../builders/time';
import { buildEntryAt } from './editedNote';
import { formatFullNote, listFullNoteLines } from './fullNoteText';

describe('an intervention', () => {
  const formatIntervention = (values) =>
    formatFullNote({ interventions: [buildIntervention({ description: 'Sling', ...values })] });

  it.each([
    [{ category: null }, 'Intervention at 14:00: Sling'],
    [{ category: 'Medication', description: 'Aspirin' }, 'Medication at 14:00: Aspirin'],
    [
      { category: 'FluidOut', description: 'Urine', volumeMl: 0 },
      'Fluid out at 14:00: Urine, 0 mL',
    ],
    [{ response: 'Eased' }, 'Sling\n  Response: Eased'],
    [
      { response: 'Eased', responseAt: parseLocalTime('14:20') },
      'Sling\n  Response at 14:20: Eased',
    ],
    [{ isOngoing: true }, 'Treatment at 14:00: Sling\n  Ongoing'],
    [{ isOngoing: true, stoppedAt: parseLocalTime('15:10') }, 'Sling\n  Stopped at 15:10'],
  ])('with %j prints %j', (values, expectedText) => {
    expect(formatIntervention(values)).toContain(`${expectedText}\n`);
  });
});

describe('an Ongoing entry', () => {
  const tourniquet = buildIntervention({ description: 'Tourniquet', isOngoing: true });
  const formatNote = (overrides, now = parseLocalTime('15:41')) =>
    formatFullNote({ interventions: [tourniquet], ...overrides }, { now });

  it('precedes the sections, with its elapsed time', () => {
    expect(formatNote()).toContain(
      'Ongoing since 14:00: Tourniquet\n  1 h 41 min as of 15:41\n\nSUBJECTIVE',
    );
  });

  it('stops counting at the handover', () => {
    const evacuation = { outcome: 'HandedOver', outcomeAt: parseLocalTime('14:30') };

    expect(formatNote({ evacuation })).toContain('30 min as of 14:30');
  });

  it('dates the end of its elapsed time on a later day', () => {
    expect(formatNote({}, parseLocalTime('02:00', 11))).toContain('12 h 00 min as of 11 Jan 02:00');
  });

  it('is not listed as ongoing once stopped', () => {
    const interventions = [{ ...tourniquet, stoppedAt: parseLocalTime('14:30') }];

    expect(formatNote({ interventions })).not.toContain('Ongoing');
  });
});

describe('fluid totals', () => {
  const buildFluid = (category, volumeMl, dayOfMonth = 10) =>
    buildIntervention({ category, volumeMl, at: parseLocalTime('15:00', dayOfMonth) });
  const listTotals = (...interventions) =>
    listFullNoteLines({ interventions }).filter((line) => /^Fluid(s on| totals)/.test(line));

  it('are one line for one day', () => {
    expect(listTotals(buildFluid('FluidIn', 500), buildFluid('FluidOut', 200))).toEqual([
      'Fluid totals: in 500 mL, out 200 mL',
    ]);
  });

  it('are per day and overall for several days', () => {
    expect(listTotals(buildFluid('FluidIn', 500), buildFluid('FluidIn', 250, 11))).toEqual([
      'Fluids on 10 Jan: in 500 mL',
      'Fluids on 11 Jan: in 250 mL',
      'Fluid totals: in 750 mL',
    ]);
  });

  it('count an entry with no volume, and do not total it as zero', () => {
    expect(listTotals(buildFluid('FluidIn', 500), buildFluid('FluidOut', null))).toEqual([
      'Fluid totals: in 500 mL, 1 entry with no volume',
    ]);
  });
});

it('keeps the incident location after a move', () => {
  const text = formatFullNote({
    details: { locationText: 'Scree field' },
    historyEntries: [buildEntryAt('16:00', 'move', { locationText: 'Hut' })],
  });

  expect(text).toContain('Incident location: Scree field\nPatient moved at 16:00: Hut');
});

it('credits the earlier provider after a change', () => {
  const text = formatFullNote({
    details: { providerName: 'Ana' },
    historyEntries: [buildEntryAt('22:00', 'providerChange', { providerName: 'Ben' })],
  });

  expect(text).toContain('First provider: Ana\nProvider changed at 22:00: Ben');
});

it.each([
  ['urgencyChange', null, 'Urgent', 'Urgency at 14:10: Urgent'],
  ['urgencyChange', 'Urgent', 'Emergent', 'Urgency at 14:10: Emergent, changed from Urgent'],
  ['urgencyChange', 'Urgent', null, 'Urgency at 14:10: Cleared, changed from Urgent'],
  ['modeChange', 'Undecided', 'Boat', 'Mode at 14:10: Boat'],
  ['modeChange', 'CarryOut', 'Air', 'Mode at 14:10: Air, changed from Carry-out'],
])('prints a %s from %s to %s with its time', (kind, from, to, expectedLine) => {
  const historyEntries = [buildEntryAt('14:10', kind, { from, to })];

  expect(listFullNoteLines({ historyEntries })).toContain(expectedLine);
});

it('states the outcome before the urgency', () => {
  const evacuation = { urgency: 'Emergent', outcome: 'Died', outcomeAt: parseLocalTime('15:00') };

  expect(formatFullNote({ evacuation })).toContain(
    'EVACUATION\nOutcome: Died\nOutcome time: 15:00\nUrgency: Emergent',
  );
});

it('lists the time of each report given', () => {
  const reportCheckpoints = ['14:52', '15:30'].map((time) => ({ at: parseLocalTime(time) }));

  expect(listFullNoteLines({ reportCheckpoints })).toContain('Reports given: 14:52, 15:30');
});

it('prints no elapsed time after an ending outcome that has no time', () => {
  const text = formatFullNote({
    interventions: [buildIntervention({ isOngoing: true })],
    evacuation: { outcome: 'Died', outcomeAt: null },
  });

  expect(text).not.toContain(' as of ');
});
