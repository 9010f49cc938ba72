import { defineState, type Tour } from './tour';

export const DRAFT_TOUR: Tour = {
  name: 'draft',
  states: [
    defineState('list', 'Raft guest', (app) => app.launch('/?samples')),
    defineState('overview', 'Latest vitals', (app) => app.tap(/^J\.R\./)),
    defineState('add-vitals', 'Last: 96', async (app) => {
      await app.tap('Add vitals');
      await app.pressKeys('108');
      await app.tap('Next');
      await app.pressKeys('20');
      await app.choose('Responsiveness', 'A');
      await app.tap('Next');
    }),
    defineState('details', 'Emergency contact', (app) =>
      app.tapEach('Close', 'Resume', 'Discard', /^Details/),
    ),
    defineState('subjective', 'SAMPLE history', (app) => app.tapEach('Back', /^Subjective/)),
    defineState('vitals-trends', 'Heart rate', (app) => app.tap('Next: Vitals')),
    defineState('vitals-sets', '6 min ago', (app) => app.tap('Sets (3)', 'tab')),
    defineState('edit-vitals', 'Edit vitals', (app) => app.tap('Edit set')),
    defineState('delete-set', /Delete the .* set\?/, (app) => app.tapEach('Close', 'Delete set')),
    defineState('exam', '9 of 13', (app) => app.tapEach('Cancel', 'Next: Physical exam')),
    defineState('assessment', 'Cold and wet', (app) => app.tap('Next: Assessment')),
    defineState('problem-edit', 'Number 1 of 2', (app) => app.tap(/^1, /)),
    defineState('problem-remove', 'Remove this problem?', (app) => app.tap('Remove problem')),
    defineState('plan', 'Splint, left ankle', (app) => app.tapEach('Cancel', 'Done', 'Next: Plan')),
    defineState('intervention-edit', 'Delete intervention', (app) => app.tap('Edit intervention')),
    defineState('intervention-delete', /Delete the .* intervention\?/, (app) =>
      app.tap('Delete intervention'),
    ),
    defineState('evacuation', 'Handed over to', (app) =>
      app.tapEach('Cancel', 'Close', 'Next: Evacuation'),
    ),
    defineState('handoff', 'Share as text', (app) => app.tap('Handoff summary')),
    defineState('radio', 'Age and sex', (app) => app.tap('Radio', 'tab')),
    defineState('short-messages', 'Share sheet opened', async (app) => {
      await app.tapEach('Share as short messages', /^Share 1 of/);
      await app.readSharedText();
    }),
    defineState('timeline', 'Incident', async (app) => {
      await app.tap('Close');
      await app.tap('Timeline', 'tab');
    }),
  ],
};

export const COMPLETION_TOUR: Tour = {
  name: 'completion',
  states: [
    defineState('exam-undo', '4 regions marked no findings', async (app) => {
      await app.launch('/?samples');
      await app.tapEach(/^J\.R\./, /^Exam/, 'Mark rest no findings');
    }),
    defineState('completion-unsaved', 'Not in the note yet', async (app) => {
      await app.tapEach('Back', 'Add vitals', '9', 'Close', 'Mark complete');
    }),
    defineState('handoff-complete', 'Share as text', (app) =>
      app.tapEach('Close', 'Resume', 'Discard', 'Mark complete'),
    ),
    defineState('overview-complete', 'Completed 14:52', (app) => app.tap('Back')),
    defineState('overview-edited', 'Missing from this complete note', async (app) => {
      await app.advanceClock(600);
      await app.tap(/^Evacuation/);
      await app.choose('Urgency', 'Non-urgent');
      await app.tap('Back');
    }),
    defineState('handoff-edited', /edited after completion/i, (app) => app.tap('Handoff summary')),
    defineState('overview-another-patient', 'Patient 4', (app) =>
      app.tapEach('Back', 'Another patient, same incident'),
    ),
    defineState('multi-day-trends', 'Heart rate', (app) =>
      app.tapEach('Back', /^Patient 2/, /^Vitals/),
    ),
    defineState('multi-day-sets', 'Ate a full meal', (app) => app.tap('Sets (4)', 'tab')),
    defineState('multi-day-plan', 'Second rest day', (app) => app.tapEach('Back', /^Plan/)),
    defineState('multi-day-handoff', 'Share as text', (app) =>
      app.tapEach('Back', 'Handoff summary'),
    ),
    defineState('multi-day-timeline', 'Incident', (app) => app.tap('Timeline', 'tab')),
    defineState('utc-offset-list', 'UTC+05:45', async (app) => {
      await app.executeSql('UPDATE notes SET utc_offset_minutes = 345');
      await app.tapEach('Back', 'Back');
    }),
    defineState('utc-offset-overview', 'Times in this note', (app) => app.tap(/^Patient 2/)),
    defineState('utc-offset-add-vitals', 'Save set', (app) => app.tap('Add vitals')),
    defineState('utc-offset-time-sheet', 'By this phone’s clock', (app) => app.tap(/^Time,/)),
  ],
};
