import { describePendingEntry } from '../../src/formatting/describePendingEntry';
import { buildIntervention, buildPendingVitalSet, buildVitalSet } from '../builders/entries';

const describeValues = (overrides) => describePendingEntry(buildPendingVitalSet(overrides)).text;

it('shows invalid keypad text as typed', () => {
  expect(describeValues({ typedText: { hr: '3100', rr: '18' } })).toBe('HR 3100, RR 18.');
});

it('shows a typed temperature in the unit that it was typed in', () => {
  expect(describeValues({ typedText: { tempC: '98.6' }, tempUnit: 'F' })).toBe('Temp 98.6 °F.');
});

it('shows typed text in place of the stored value', () => {
  const record = buildVitalSet({ hr: 80, orientation: 3 });

  expect(describeValues({ record, typedText: { hr: '96' } })).toBe('HR 96. A+Ox3.');
});

it('omits a stored value whose cell was cleared', () => {
  const record = buildVitalSet({ hr: 80, outOfRangeTempC: 20 });

  expect(describeValues({ record, typedText: { tempC: '' } })).toBe('HR 80.');
});

it('describes an intervention with its volume and response', () => {
  const record = buildIntervention({ description: 'Tea', volumeMl: 250, response: 'Kept down' });

  expect(describePendingEntry({ kind: 'intervention', record })).toEqual({
    title: 'Unsaved intervention',
    text: 'Tea, 250 mL\nResponse: Kept down',
  });
});

it('names the region of a recheck', () => {
  const record = { kind: 'recheck', region: 'leftLeg', text: 'Numb' };

  expect(describePendingEntry({ kind: 'history', record })).toEqual({
    title: 'Unsaved recheck',
    text: 'Left leg recheck: Numb',
  });
});
