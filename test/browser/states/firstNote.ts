import { defineState, type Tour } from './tour';

export const FIRST_NOTE_TOUR: Tour = {
  name: 'first-note',
  states: [
    defineState('disclaimer', 'I understand', (app) => app.page.goto('/')),
    defineState('list-empty', 'No notes yet', (app) => app.tap('I understand')),
    defineState('overview-empty', 'Add location', (app) => app.tap('New note')),
    defineState('completion-missing', 'Still to record', (app) => app.tap('Mark complete')),
    defineState('details-empty', 'Emergency contact', (app) => app.tapEach('Close', /^Details/)),
    defineState('age-sheet', 'Months', (app) => app.tap(/^Age,/)),
    defineState('weight-refused', 'Choose a unit.', async (app) => {
      await app.tapEach('Close', /^Weight,/);
      await app.pressKeys('61');
      await app.tap('Save');
    }),
    defineState('time-sheet', 'Set time', (app) => app.tapEach('Close', /^Incident time,/)),
    defineState('time-refused', 'in the future', (app) => app.tapEach('Next day', 'Set time')),
    defineState('subjective-empty', 'SAMPLE history', (app) =>
      app.tapEach('Close', 'Back', /^Subjective/),
    ),
    defineState('vitals-empty', 'No vitals recorded', (app) => app.tap('Next: Vitals')),
    defineState('exam-empty', '0 of 13', (app) => app.tap('Next: Physical exam')),
    defineState('assessment-empty', 'No problems listed', (app) => app.tap('Next: Assessment')),
    defineState('problem-add', '0/200', (app) => app.tap('Add problem')),
    defineState('plan-empty', 'No interventions', (app) => app.tapEach('Done', 'Next: Plan')),
    defineState('evacuation-empty', 'Handed over to', (app) => app.tap('Next: Evacuation')),
    defineState('handoff-empty', 'Share as text', (app) => app.tap('Handoff summary')),
    defineState('radio-empty', 'Age and sex', (app) => app.tap('Radio', 'tab')),
    defineState('timeline-empty', 'Note started', (app) => app.tap('Timeline', 'tab')),
    defineState('list-one-note', 'No complaint recorded', (app) => app.tapEach('Back', 'Back')),
  ],
};
