import { defineState, type Scenario } from '../support/scenario';

export const SCENARIOS: Scenario[] = [
  {
    name: 'empty',
    states: [
      defineState('exam-empty', '0 of 13', async (app) => {
        await app.launchApp();
        await app.tapButtons('New note', /^Exam/);
      }),
    ],
  },
  {
    name: 'samples',
    states: [
      defineState('exam', '9 of 13', async (app) => {
        await app.launchApp('/?samples');
        await app.tapButtons(/^J\.R\./, /^Exam/);
      }),
      defineState('exam-undo', '4 regions marked no findings', (app) =>
        app.tapControl('Mark rest no findings'),
      ),
    ],
  },
];
