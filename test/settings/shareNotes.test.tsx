import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { BUSY_DELAY_MS } from '../../src/ui/BusyOverlay';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/ui/DoubleTapGuard';
import { createBlankNotes, createLabeledNotes } from '../builders/labeledNotes';
import { DEFAULT_NOW } from '../fakes/fakeClock';
import { createFakeServices } from '../fakes/fakeServices';
import { getButton, getRadio, pressControl, selectRadio } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { advanceTimers } from '../support/time';

const AGE_IN_DAYS_BY_LABEL = { Summit: 90, Glacier: 20, Creek: 3, Ridge: 0 };

async function seedAgedNotes(repository, { clock }) {
  for (const [label, ageInDays] of Object.entries(AGE_IN_DAYS_BY_LABEL)) {
    clock.setNow(DEFAULT_NOW - ageInDays * millisecondsInDay);
    await createLabeledNotes(repository, [label]);
  }
}

async function seedLongNotes(repository) {
  for (const noteId of await createBlankNotes(repository, 50))
    await repository.editNote(noteId, { type: 'setFields', patch: { notes: 'x'.repeat(2000) } });
}

async function openShareSheet(options = {}) {
  const app = await renderApp({ initialUrl: '/settings', seedDatabase: seedAgedNotes, ...options });
  await pressControl(/^Share notes/);
  return app.services;
}

it.each(['Today (1)', '7 days (2)', '30 days (3)', 'All (4)'])('offers %s', async (name) => {
  await openShareSheet();

  expect(getRadio(name)).toBeVisible();
});

it('shares the notes of the selected period, oldest first', async () => {
  const { share } = await openShareSheet();
  await selectRadio('7 days (2)');

  await pressControl('Share 2 notes');

  expect(share.messages).toEqual([expect.stringMatching(/Creek[^]*Ridge/)]);
  expect(share.messages[0]).not.toContain('Glacier');
});

it('says that there are no notes to share', async () => {
  await openShareSheet({ seedDatabase: undefined });

  expect(screen.getByText('No notes to share')).toBeVisible();
});

it('says that a period has no notes', async () => {
  await openShareSheet({
    async seedDatabase(repository, services) {
      await seedAgedNotes(repository, services);
      services.clock.setNow(DEFAULT_NOW + millisecondsInDay);
    },
  });

  expect(screen.getByText('None started in this period.')).toBeVisible();
  expect(getButton('Nothing to share')).toBeDisabled();
});

it('says that a kept file is not included', async () => {
  await openShareSheet({ seedDatabase: (_, { noteStorage }) => noteStorage.selectFile(2) });

  expect(screen.getByText('The notes in 1 kept file are not included.')).toBeVisible();
});

it('names the count of unreadable notes before it shares', async () => {
  const { driver, share } = await openShareSheet();
  driver.getDatabase().exec('DELETE FROM assessments WHERE rowid = 1');
  await selectRadio('All (4)');

  await pressControl('Share 4 notes');

  expect(screen.getByRole('alert')).toHaveTextContent(
    '1 note could not be read and is not included.',
  );
  expect(share.messages).toEqual([]);
});

it('shows a busy state while it reads the notes', async () => {
  const { driver } = await openShareSheet();
  driver.setStatementHook(() => new Promise((resolve) => setTimeout(resolve, 2 * BUSY_DELAY_MS)));

  await pressControl('Share 1 note');
  await advanceTimers(BUSY_DELAY_MS);

  expect(screen.getByRole('progressbar')).toBeVisible();
});

it('shares once on a double tap', async () => {
  const { share } = await openShareSheet();

  await pressControl('Share 1 note');
  await pressControl('Share 1 note');

  expect(share.messages).toHaveLength(1);
});

it('shares again while the promise of an earlier share is pending', async () => {
  const shareText = jest.fn(() => new Promise<void>(() => undefined));
  await openShareSheet({ services: { ...createFakeServices(), shareText } });
  await pressControl('Share 1 note');
  await advanceTimers(DOUBLE_TAP_INTERVAL_MS);

  await pressControl('Share 1 note');

  expect(shareText).toHaveBeenCalledTimes(2);
});

describe('a rejected share', () => {
  async function failShare() {
    const { share } = await openShareSheet();
    share.injectFailure();
    await pressControl('Share 1 note');
    share.clearFailures();
    return share;
  }

  it('is reported', async () => {
    await failShare();

    expect(screen.getByRole('alert')).toHaveTextContent('Could not open the share sheet');
  });

  it('is repeated by Retry', async () => {
    const share = await failShare();

    await pressControl('Retry');

    expect(share.messages).toEqual([expect.stringContaining('Ridge')]);
  });

  it('is no longer reported once its sheet closes', async () => {
    await failShare();

    await pressControl('Close');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('text that needs several parts', () => {
  async function openParts() {
    const { share } = await openShareSheet({ seedDatabase: seedLongNotes });
    await pressControl('Share 50 notes');
    return share;
  }

  it('shares the part that is tapped', async () => {
    const share = await openParts();

    await pressControl('Share 2 of 2');

    expect(share.messages).toEqual([expect.stringMatching(/^PART 2 OF 2/)]);
  });

  it('marks a part as opened', async () => {
    await openParts();

    await pressControl('Share 1 of 2');

    expect(screen.getByText('Opened')).toBeVisible();
  });

  it('does not mark a part whose share was rejected', async () => {
    (await openParts()).injectFailure();

    await pressControl('Share 1 of 2');

    expect(screen.queryByText('Opened')).toBeNull();
  });
});
