import { enterMetrics } from '../support/entrySteps';
import { defineState, type Tour } from './tour';

export const ENTRIES_TOUR: Tour = {
  name: 'entries',
  states: [
    defineState('add-vitals-empty', 'Save set', async (app) => {
      await app.launch();
      await app.tapEach('New note', 'Add vitals');
    }),
    defineState('add-vitals-refused-blank', 'at least one value', (app) => app.tap('Save set')),
    defineState('count-duration', 'The timer starts', (app) => app.tap('Count')),
    defineState('count-running', 'seconds left', async (app) => {
      await app.tap('15 seconds');
      await app.advanceClock(4);
    }),
    defineState('count-finished', 'Time is up', (app) => app.advanceClock(11)),
    defineState('count-refused', 'Enter the number that you counted', (app) => app.tap('Accept')),
    defineState('count-entered', '24 in 15 s = 96 per min', (app) => app.pressKeys('24')),
    defineState('add-vitals-refused-range', 'can go in the set’s note', async (app) => {
      await app.tap('Accept');
      await enterMetrics(app, { RR: '18', Systolic: '124', Diastolic: '82', Temp: '16.9' });
      await app.tap('Save set');
    }),
    defineState('observations', 'Skin color', async (app) => {
      await app.tapEach('Clear', 'Skin, notes…');
      await app.choose('Skin color', 'Pale');
    }),
    defineState('overview-pending-entry', 'Unsaved vitals', (app) => app.tap('Close')),
    defineState('handoff-pending-entry', 'An unsaved vital set exists', (app) =>
      app.tap('Handoff summary'),
    ),
    defineState('resume-sheet', 'Keep it and start another', async (app) => {
      await app.advanceClock(300);
      await app.tapEach('Back', 'Add vitals');
    }),
    defineState('add-vitals-resumed', 'Save set', (app) => app.tap(/^Resume at \d/)),
    defineState('intervention-refused', 'Describe the intervention', (app) =>
      app.tapEach('Save set', 'Intervention', 'Save'),
    ),
    defineState('plan-pending-entry', 'Unsaved intervention', async (app) => {
      await app.fillFields({ Description: 'Sling, right arm' });
      await app.tapEach('Close', /^Plan/);
    }),
    defineState('plan-one-intervention', 'Repeat', (app) =>
      app.tapEach('Resume', 'Resume at the current time', 'Save'),
    ),
    defineState('add-vitals-clock-set-back', 'clock is earlier', async (app) => {
      await app.advanceClock(-3600);
      await app.tapEach('Back', 'Add vitals');
    }),
  ],
};
