import { defineState, type Scenario } from '../support/scenario';

export const SCENARIOS: Scenario[] = [
  {
    name: 'earlier',
    states: [
      defineState('change', /stays in the note/, async (app) => {
        await app.launchApp();
        await app.tapButtons('New note', /^Evacuation/);
        await app.tapControl('Declined care or evacuation', 'radio');
        await app.fillFields({ 'Received or witnessed by': 'Her brother' });
        await app.advanceClock(20 * 60);
        await app.tapControl('Handed over', 'radio');
      }),
      defineState('row', 'Earlier outcome', (app) => app.tapControl('Use the current time')),
      defineState('editor', 'Delete entry', (app) => app.tapControl(/Earlier outcome: /)),
    ],
  },
];
