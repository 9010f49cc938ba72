import { screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../../src/ui/DoubleTapGuard';
import { buildVitalSet } from '../../builders/entries';
import { seedInterventions, seedVitalSets } from '../../builders/storedEntries';
import { parseLocalTime } from '../../builders/time';
import { createFakeServices } from '../../fakes/fakeServices';
import { pressControl, renderAllListRows } from '../../support/actions';
import { renderNote } from '../../support/renderApp';
import { advanceTimers } from '../../support/time';
import { listTexts } from '../../ui/listTexts';

const SHARE_FAILURE = 'Could not open the share sheet';

const renderHandoff = (options) => renderNote({ page: 'handoff', ...options });

it('opens on the full note, also after a report was given', async () => {
  const checkpoint = { id: 'first', at: parseLocalTime('14:00'), changes: [] };
  await renderHandoff({
    seedDatabase: (repository, noteId) =>
      repository.editNote(noteId, { type: 'addCheckpoint', checkpoint }),
  });

  expect(screen.getByRole('tab', { name: 'Full note' })).toBeSelected();
});

it.each(['Full note', 'Timeline'])('marks a draft on the %s tab', async (tabName) => {
  await renderHandoff();

  await pressControl(tabName, 'tab');

  expect(screen.getByText('Draft, not marked complete')).toBeVisible();
});

it('splits the vitals into tables, oldest first, and keeps the latest sets together', async () => {
  await renderHandoff({
    seedDatabase: seedVitalSets({ hr: 0 }, { rr: 16 }, { hr: 82 }, { hr: 83 }),
  });
  await renderAllListRows();

  expect(screen.getAllByLabelText(/^HR,/).map(({ props }) => props['aria-label'])).toEqual([
    'HR, 0 at 14:00',
    'HR, Not recorded at 14:00, 82 at 14:00, 83 at 14:00',
  ]);
});

it('mounts only the first tables of a note with many sets', async () => {
  const edits = Array.from({ length: 90 }, () => ({
    type: 'saveEntry',
    entry: buildVitalSet({ hr: 80 }),
  }));

  await renderHandoff({
    seedDatabase: (repository, noteId) => repository.editNote(noteId, ...edits),
  });

  expect(screen.getAllByLabelText(/^HR,/).length).toBeLessThan(10);
});

it('advances the elapsed time of an Ongoing entry', async () => {
  const { advanceMinutes } = await renderHandoff({
    seedDatabase: seedInterventions({ isOngoing: true }),
  });

  await advanceMinutes(5);

  expect(screen.getByText('5 min as of 14:05')).toBeVisible();
});

it('shows the timeline with a heading at each change of day', async () => {
  await renderHandoff({
    seedDatabase: seedInterventions(
      { at: parseLocalTime('23:50', 9) },
      { at: parseLocalTime('00:10') },
    ),
  });

  await pressControl('Timeline', 'tab');

  expect(listTexts(/^\d\d:\d\d$|2027$/)).toEqual([
    'Sat 9 Jan 2027',
    '23:50',
    'Sun 10 Jan 2027',
    '00:10',
    '14:00',
  ]);
});

describe('the wake lock', () => {
  it('is held on every tab', async () => {
    const { services } = await renderHandoff();

    await pressControl('Radio', 'tab');

    expect(services.getWakeLockCount()).toBe(1);
  });

  it('is released when the screen closes', async () => {
    const { services } = await renderHandoff();

    await pressControl('Back');

    expect(services.getWakeLockCount()).toBe(0);
  });
});

describe('Share as text', () => {
  it.each([
    ['Full note', 'SOAP NOTE'],
    ['Timeline', 'TIMELINE'],
  ])('shares the %s tab under the title %s', async (tabName, expectedTitle) => {
    const { services } = await renderHandoff();
    await pressControl(tabName, 'tab');

    await pressControl('Share as text');

    expect(services.share.messages.map((text) => text.split('\n')[0])).toEqual([expectedTitle]);
  });

  it('reports a failure', async () => {
    const { services } = await renderHandoff();
    services.share.injectFailure();

    await pressControl('Share as text');

    expect(screen.getByRole('alert', { name: SHARE_FAILURE })).toBeVisible();
  });

  it('does not offer Retry on another tab', async () => {
    const { services } = await renderHandoff();
    services.share.injectFailure();
    await pressControl('Share as text');

    await pressControl('Timeline', 'tab');

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('shares the displayed note when the database cannot be read', async () => {
    const { services } = await renderHandoff({ seedDatabase: seedVitalSets({ hr: 143 }) });
    services.driver.injectFailure('read');

    await pressControl('Share as text');

    expect(services.share.messages).toEqual([expect.stringContaining('14:00 | 143')]);
  });

  it('opens one share sheet on a double tap', async () => {
    const { services } = await renderHandoff();

    await pressControl('Share as text');
    await pressControl('Share as text');

    expect(services.share.messages).toHaveLength(1);
  });

  it('works again after a share that never settles', async () => {
    const shareText = jest.fn(() => new Promise(() => {}));
    await renderHandoff({ services: { ...createFakeServices(), shareText } });
    await pressControl('Share as text');

    await advanceTimers(DOUBLE_TAP_INTERVAL_MS);
    await pressControl('Share as text');

    expect(shareText).toHaveBeenCalledTimes(2);
  });
});
