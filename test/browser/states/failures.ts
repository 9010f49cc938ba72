import { defineState, type Tour } from './tour';

const SAVE_FAILED = 'Could not save, try again';

export const FAILED_SAVE_TOUR: Tour = {
  name: 'failed-save',
  states: [
    defineState('new-note', SAVE_FAILED, async (app) => {
      await app.launch('/?samples');
      await app.expectText('Raft guest');
      await app.setWritesFailing(true);
      await app.tap('New note');
    }),
    defineState('text-field', SAVE_FAILED, async (app) => {
      await app.tapEach(/^J\.R\./, /^Subjective/);
      await app.fillFields({ 'Chief complaint': 'Left ankle pain, now numb' });
    }),
    defineState('overview', /not (be )?saved|Could not save/, (app) => app.tap('Back')),
    defineState('vital-set', SAVE_FAILED, (app) => app.tapEach('Add vitals', '9', '2', 'Save set')),
    defineState('exam', SAVE_FAILED, (app) =>
      app.tapEach('Close', /^Exam/, 'Mark rest no findings'),
    ),
    defineState('delete-note', SAVE_FAILED, (app) => app.tapEach('Back', 'Delete', 'Delete note')),
    defineState('share', 'Could not open the share sheet', async (app) => {
      await app.setShareFailing(true);
      await app.tapEach('Cancel', 'Handoff summary', 'Share as text');
    }),
    defineState('list', 'A change is not saved', (app) => app.tapEach('Back', 'Back')),
    defineState('settings', SAVE_FAILED, async (app) => {
      await app.page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new DOMException('localStorage is full', 'QuotaExceededError');
        };
      });
      await app.tap('Settings');
      await app.choose('Temperature', '°F');
    }),
  ],
};

export const FAILED_LOAD_TOUR: Tour = {
  name: 'failed-load',
  states: [
    defineState('unknown-route', 'Screen not found', async (app) => {
      await app.launch('/?samples');
      await app.expectText('Raft guest');
      await app.page.goto('/no-such-screen');
    }),
    defineState('unknown-note', 'Note not found', (app) => app.page.goto('/note/no-such-id')),
    defineState('note', 'Could not load this note', async (app) => {
      await app.tap('Back to notes');
      await app.expectText('Raft guest');
      await app.executeSql('ALTER TABLE interventions RENAME TO renamed_interventions');
      await app.tap(/^J\.R\./);
    }),
    defineState('list', 'Could not load your notes', async (app) => {
      await app.executeSql('ALTER TABLE subjectives RENAME TO renamed_subjectives');
      await app.tap('Back to notes');
    }),
    defineState('newer-database', 'newer version of Talus', async (app) => {
      await app.executeSql('PRAGMA user_version = 999');
      await app.page.reload();
    }),
    defineState('second-file', 'Notes file in use', (app) =>
      app.tapEach('Continue in a new file', 'Settings', /^Your data/),
    ),
  ],
};

export const FAILED_RENDER_TOUR: Tour = {
  name: 'failed-render',
  expectedConsoleError: /RangeError: Invalid time value/,
  states: [
    defineState('note', 'This screen stopped working', async (app) => {
      await app.launch('/?samples');
      await app.expectText('Raft guest');
      // The value exceeds the range of Date, so formatting it throws.
      await app.executeSql('UPDATE notes SET incident_at = 9e15');
      await app.tap(/^J\.R\./);
    }),
  ],
};
