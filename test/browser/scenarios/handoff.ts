import { defineState, type AppState, type Scenario } from '../support/scenario';

/** The Full note tab of a sample patient, and then its Timeline tab. */
function defineSampleScenario(name: string, rowName: RegExp, expectedText: string): Scenario {
  const states: AppState[] = [
    defineState('handoff', expectedText, async (app) => {
      await app.launchApp('/?samples');
      await app.tapButtons(rowName, 'Handoff summary');
    }),
    defineState('timeline', 'Incident', (app) => app.tapControl('Timeline', 'tab')),
  ];
  return { name, states };
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'empty',
    states: [
      defineState('handoff-empty', 'Share as text', async (app) => {
        await app.launchApp();
        await app.tapButtons('New note', 'Handoff summary');
      }),
      defineState('timeline-empty', 'Note started', (app) => app.tapControl('Timeline', 'tab')),
    ],
  },
  defineSampleScenario('ongoing', /^M\.K\./, 'Ongoing since'),
  defineSampleScenario('multi-day', /^Climber/, 'Incident'),
  defineSampleScenario('amended', /^Raft guest/, 'Edited after completion'),
];
