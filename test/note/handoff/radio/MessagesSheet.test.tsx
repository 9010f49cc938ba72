import { screen } from '@testing-library/react-native';

import { pressControl, queryButton } from '../../../support/actions';
import type { NoteApp } from '../../../support/renderApp';
import { LONG_CONDITIONS, renderRadioTab, reopenRadioTab } from './radioScreen';

/** Opens the two messages of a report and shares the first, at 14:00. */
async function shareFirstOfTwo(): Promise<NoteApp> {
  const app = await renderRadioTab({ conditions: LONG_CONDITIONS });
  await pressControl('Messages');
  await pressControl('Share 1 of 2');
  return app;
}

describe('sharing', () => {
  it('shares the text of one message', async () => {
    const app = await shareFirstOfTwo();

    expect(app.services.share.messages).toEqual([
      expect.stringMatching(/^Pt1 14:00 \(1\/2\) Lower lake\. Urgent, by air/),
    ]);
  });

  it('shares the update when the update is on screen', async () => {
    const app = await renderRadioTab();
    await pressControl('Mark reported');
    await app.advanceMinutes(20);

    await pressControl('Messages');
    await pressControl('Share 1 of 1');

    expect(app.services.share.messages).toEqual([
      'Pt1 14:20 (1/1) Update. Urgent, by air. Nothing new since 14:00',
    ]);
  });

  it('takes its time from a clock that was just changed', async () => {
    const app = await renderRadioTab();
    app.services.clock.advanceMinutes(20);

    await pressControl('Messages');

    expect(screen.getByText(/^Pt1 14:20 \(1/)).toBeVisible();
  });

  it('shares while the database rejects writes', async () => {
    const app = await renderRadioTab({ conditions: LONG_CONDITIONS });
    app.services.driver.injectFailure('write');

    await pressControl('Messages');
    await pressControl('Share 1 of 2');
    await pressControl('Share 2 of 2');

    expect(app.services.share.messages).toHaveLength(2);
  });

  it('does not count a message whose share sheet failed to open', async () => {
    const app = await renderRadioTab({ conditions: LONG_CONDITIONS });
    app.services.share.injectFailure();

    await pressControl('Messages');
    await pressControl('Share 1 of 2');

    expect(screen.getByRole('alert')).toHaveTextContent('Could not open the share sheet');
    expect((await app.readNote()).messageBatch).toBeNull();
  });
});

describe('the batch', () => {
  it('keeps its time and its text after a change and a force-quit', async () => {
    const app = await shareFirstOfTwo();
    await app.advanceMinutes(40);
    await reopenRadioTab(app, { allergies: 'Nuts' });

    await pressControl('Messages');
    await pressControl('Share 2 of 2');

    expect(app.services.share.messages.at(-1)).toMatch(/^Pt1 14:00 \(2\/2\) .*Allergies: Bees/);
  });

  it('states its age, its progress and that the note has changed', async () => {
    const app = await shareFirstOfTwo();
    await app.advanceMinutes(40);
    await reopenRadioTab(app, { allergies: 'Nuts' });

    await pressControl('Messages');

    expect(
      screen.getByText(/^Messages of 14:00, 40 min ago\. 1 of 2 opened\. They lack later changes/),
    ).toBeVisible();
  });

  it('is replaced by current messages after Discard', async () => {
    const app = await shareFirstOfTwo();
    await app.advanceMinutes(40);

    await pressControl('Discard');

    expect(screen.getByText(/^Pt1 14:40 \(1\/2\)/)).toBeVisible();
    expect(screen.queryByText('Opened')).toBeNull();
  });
});

describe('marking the batch', () => {
  it('leaves a change made after sharing for the next update', async () => {
    const app = await shareFirstOfTwo();
    await pressControl('Share 2 of 2');
    await reopenRadioTab(app, { medications: 'Warfarin' });

    await pressControl('Mark reported');

    expect(screen.getByText('Own medications: Warfarin.')).toBeVisible();
    expect(screen.queryByText('Allergies: Bees.')).toBeNull();
  });

  it('marks nothing while a message is unopened and the provider has not answered', async () => {
    const app = await shareFirstOfTwo();

    await pressControl('Mark reported');
    await pressControl('Do not mark yet');

    expect((await app.readNote()).reportCheckpoints).toEqual([]);
  });

  it('covers unopened messages if the provider says that they were given', async () => {
    await shareFirstOfTwo();

    await pressControl('Mark reported');
    await pressControl('All 2 messages were given');

    expect(screen.getByText('Nothing new since 14:00.')).toBeVisible();
  });

  it('covers the current script if the provider read it aloud instead', async () => {
    const app = await shareFirstOfTwo();
    await app.advanceMinutes(10);
    await reopenRadioTab(app, { medications: 'Warfarin' });

    await pressControl('Mark reported');
    await pressControl('I read the report aloud');

    expect(screen.getByText('Nothing new since 14:10.')).toBeVisible();
  });

  it('restores the batch on Undo', async () => {
    await shareFirstOfTwo();
    await pressControl('Share 2 of 2');
    await pressControl('Mark reported');

    await pressControl('Undo');

    expect(screen.getByText(/2 of 2 opened/)).toBeVisible();
    expect(queryButton('Undo')).toBeNull();
  });
});
