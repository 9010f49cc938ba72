import type { PreviewApp } from '../support/previewApp';
import { defineState, type Scenario } from '../support/scenario';

const MINUTE_SECONDS = 60;

async function openRadioTab(app: PreviewApp, ...buttonNames: (string | RegExp)[]) {
  await app.tapButtons(...buttonNames, 'Handoff summary');
  await app.tapControl('Radio', 'tab');
}

async function shareFirstMessage(app: PreviewApp) {
  await app.tapControl(/^Share 1 of/);
  await app.readSharedText();
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'empty',
    states: [
      defineState('radio-empty', /^Not recorded: location/, async (app) => {
        await app.launchApp();
        await openRadioTab(app, 'New note');
      }),
    ],
  },
  {
    name: 'report',
    states: [
      defineState('radio', 'Emergent, by air.', async (app) => {
        await app.launchApp('/?samples');
        await openRadioTab(app, /^M\.K\./);
      }),
      defineState('messages', /Share each in turn/, (app) => app.tapControl('Messages')),
      defineState('messages-opened', 'Opened', shareFirstMessage),
      defineState('unopened-messages', 'What was given?', (app) => app.tapControl('Mark reported')),
      defineState('radio-reported', /^Reported at/, (app) =>
        app.tapControl(/messages were given$/),
      ),
    ],
  },
  {
    name: 'update',
    states: [
      defineState('radio-outdated-batch', /They lack later changes/, async (app) => {
        await app.launchApp('/?samples');
        await openRadioTab(app, /^M\.K\./);
        await app.tapButtons('Mark reported', 'Messages');
        await shareFirstMessage(app);
        await app.advanceClock(38 * MINUTE_SECONDS);
        await app.tapButtons('Close', 'Back', 'Add vitals');
        await app.pressKeys('118');
        await openRadioTab(app, 'Save set');
      }),
      defineState('radio-update', 'HR 118 from 122.', (app) =>
        app.tapButtons('Messages', 'Discard', 'Close'),
      ),
    ],
  },
  {
    name: 'scene',
    states: [
      defineState('scene-report', '2 patients.', async (app) => {
        await app.launchApp('/?samples');
        await app.tapControl('Scene report');
      }),
      defineState('scene-messages', 'Short messages', (app) => app.tapControl('Messages')),
      defineState('scene-messages-opened', 'Opened', shareFirstMessage),
      defineState('scene-report-opened', /^Messages of/, (app) => app.tapControl('Close')),
    ],
  },
];
