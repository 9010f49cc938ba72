import { screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../../src/ui/DoubleTapGuard';
import { seedInterventions, seedVitalSets } from '../../builders/storedEntries';
import { parseLocalTime } from '../../builders/time';
import { createFakeServices } from '../../fakes/fakeServices';
import { press, renderAllListRows } from '../../support/actions';
import { renderNote } from '../../support/renderApp';
import { advanceTimers } from '../../support/time';
import { listTexts } from '../../ui/listTexts';

const SHARE_FAILURE = 'Could not open the share sheet';

const renderHandoff = (options) => renderNote({ page: 'handoff', ...options });

it('opens on the full note, marked as a draft', async () => {
  await renderHandoff();

  expect(screen.getByRole('tab', { name: 'Full note' })).toBeSelected();
  expect(screen.getByText('Draft, not marked complete')).toBeVisible();
});

it('continues the vitals in a further table, oldest first', async () => {
  await renderHandoff({ seed: seedVitalSets({ hr: 0 }, { rr: 16 }, { hr: 82 }, { hr: 83 }) });
  await renderAllListRows();

  expect(screen.getAllByLabelText(/^HR,/).map(({ props }) => props['aria-label'])).toEqual([
    'HR, 0 at 14:00, Not recorded at 14:00, 82 at 14:00',
    'HR, 83 at 14:00',
  ]);
});

it('shows the radio script with the symbols of the screen', async () => {
  await renderHandoff({
    seed: seedVitalSets({ spo2: 97, tempC: 37 }),
    settings: { tempUnit: 'F' },
  });

  await press('Radio', 'tab');

  expect(screen.getByText('SpO₂ 97%, Temp 98.6 °F.')).toBeVisible();
});

it('shows the timeline with a heading at each change of day', async () => {
  await renderHandoff({
    seed: seedInterventions({ at: parseLocalTime('23:50', 9) }, { at: parseLocalTime('00:10') }),
  });

  await press('Timeline', 'tab');

  expect(listTexts(/^\d\d:\d\d$|2027$/)).toEqual([
    'Sat 9 Jan 2027',
    '23:50',
    'Sun 10 Jan 2027',
    '00:10',
    '14:00',
  ]);
});

it('keeps the screen awake until it is left', async () => {
  const { services } = await renderHandoff();
  await press('Timeline', 'tab');
  expect(services.getWakeLockCount()).toBe(1);

  await press('Back');

  expect(services.getWakeLockCount()).toBe(0);
});

describe('Share as text', () => {
  it('reports a failure, and shares on Retry', async () => {
    const { services } = await renderHandoff();
    services.share.injectFailure();
    await press('Share as text');
    expect(screen.getByRole('alert', { name: SHARE_FAILURE })).toBeVisible();

    services.share.clearFailures();
    await press('Retry');

    expect(services.share.messages).toEqual([expect.stringMatching(/^SOAP NOTE/)]);
    expect(screen.queryByText(SHARE_FAILURE)).toBeNull();
  });

  it('opens one share sheet on a double tap', async () => {
    const { services } = await renderHandoff();

    await press('Share as text');
    await press('Share as text');

    expect(services.share.messages).toHaveLength(1);
  });

  it('works again after a share that never settles', async () => {
    const shareText = jest.fn(() => new Promise(() => {}));
    await renderHandoff({ services: { ...createFakeServices(), shareText } });
    await press('Share as text');

    await advanceTimers(DOUBLE_TAP_INTERVAL_MS);
    await press('Share as text');

    expect(shareText).toHaveBeenCalledTimes(2);
  });
});

describe('Share as short messages', () => {
  async function openShortMessages(locationText = 'North col') {
    const app = await renderHandoff({
      seed: (repository, noteId) =>
        repository.editNote(noteId, { type: 'setFields', patch: { locationText } }),
    });
    await press('Radio', 'tab');
    await press('Share as short messages');
    return app;
  }

  it('shares each message as it is displayed', async () => {
    const { services } = await openShortMessages();

    for (const position of [1, 2]) await press(`Share ${position} of 2`);

    expect(services.share.messages).toEqual(listTexts(/^Pt 1 \d\/2 /));
    expect(services.share.messages[0]).toMatch(/^Pt 1 1\/2 Location: North col\./);
  });

  it('marks only the message whose share sheet opened', async () => {
    await openShortMessages();

    await press('Share 1 of 2');

    expect(listTexts(/^Pt 1|opened/)).toEqual([
      expect.stringMatching(/^Pt 1 1/),
      'Share sheet opened',
      expect.stringMatching(/^Pt 1 2/),
    ]);
  });

  it('does not mark a message whose share failed', async () => {
    const { services } = await openShortMessages();
    services.share.injectFailure();

    await press('Share 1 of 2');

    expect(screen.getByText(SHARE_FAILURE)).toBeVisible();
    expect(screen.queryByText('Share sheet opened')).toBeNull();
  });

  it('explains the shorter limit of text outside the GSM basic set', async () => {
    await openShortMessages('46°N');

    expect(screen.getByText(/up to 70 characters.*each one holds less/)).toBeVisible();
  });
});
