import { listEarlierEntries } from '../../../src/note/plan/earlierEntries';
import { buildIntervention } from '../../builders/entries';

const LOG = [
  buildIntervention({ description: 'Aspirin', category: 'Medication' }),
  buildIntervention({ description: 'Water', category: 'FluidIn' }),
  buildIntervention({ description: 'water ', category: 'FluidIn' }),
  buildIntervention({ description: 'Hot water bottle' }),
];

const listDescriptions = (typedText: string) =>
  listEarlierEntries(LOG, typedText).map(({ latest }) => latest.description);

it('lists medications first, and then the most recent', () => {
  expect(listDescriptions('')).toEqual(['Aspirin', 'Hot water bottle', 'water ']);
});

it('lists only descriptions that contain the typed text', () => {
  expect(listDescriptions('WAT')).toEqual(['Hot water bottle', 'water ']);
});

it('lists an exact match first', () => {
  expect(listDescriptions('Water')).toEqual(['water ', 'Hot water bottle']);
});

it('counts descriptions that differ only in case and spacing together', () => {
  expect(listEarlierEntries(LOG, 'Water')[0].count).toBe(2);
});
