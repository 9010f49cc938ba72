import { screen } from '@testing-library/react-native';

import type { PendingEntry } from '../../../src/domain/pendingEntry';
import {
  buildHistoryEntry,
  buildPendingIntervention,
  buildPendingVitalSet,
} from '../../builders/entries';
import { DEFAULT_NOW } from '../../fakes/fakeClock';
import { enterDigits, getButton, pressControl, queryButton } from '../../support/actions';
import { renderNote } from '../../support/renderApp';

function renderPendingEntry(pendingEntry: PendingEntry) {
  return renderNote({
    seedDatabase: (repository, noteId) =>
      repository.editNote(noteId, { type: 'savePendingEntry', pendingEntry }),
  });
}

async function relaunchAfterSql(app, sql: string) {
  app.services.driver.getDatabase().exec(sql);
  await app.relaunch(app.notePath);
}

describe('a pending entry', () => {
  const move = buildHistoryEntry({ kind: 'move', locationText: 'Hut' });

  it.each<[string, PendingEntry, string, string | RegExp]>([
    ['vital set', buildPendingVitalSet({ typedText: { hr: '88' } }), 'Save set', /Heart rate 88/],
    ['intervention', buildPendingIntervention(), 'Save', 'Plan, 1 logged, done'],
    ['move', { kind: 'history', openedAt: DEFAULT_NOW, record: move }, 'Save', /Moved to Hut/],
  ])('that is a %s is resumed in its editor', async (_, entry, saveLabel, expectedName) => {
    await renderPendingEntry(entry);

    await pressControl('Resume');
    await pressControl('Resume at 14:00');
    await pressControl(saveLabel);

    expect(getButton(expectedName)).toBeVisible();
  });

  it('is offered when its editor is closed', async () => {
    await renderNote();
    await pressControl('Add vitals');
    await enterDigits('88');

    await pressControl('Close');

    expect(screen.getByText('Unsaved vitals, 14:00')).toBeVisible();
  });
});

describe('an unreadable value', () => {
  it.each([
    [`UPDATE notes SET age = '{'`, 'Age'],
    [`UPDATE evacuations SET urgency = 'Soon'`, 'Urgency'],
    [`UPDATE pending_entries SET entry = '{'`, 'An unsaved entry'],
  ])('is named after %s', async (sql, expectedName) => {
    const app = await renderPendingEntry(buildPendingIntervention());

    await relaunchAfterSql(app, sql);

    expect(screen.getByText(`Could not be read from the phone: ${expectedName}.`)).toBeVisible();
  });

  it('is not shown as allergies that were not recorded', async () => {
    const app = await renderNote();

    await relaunchAfterSql(app, `UPDATE subjectives SET allergies = x'00'`);

    expect(screen.getByText('Allergies Could not be read')).toBeVisible();
  });

  it('cannot be discarded if it is part of the note', async () => {
    const app = await renderNote();

    await relaunchAfterSql(app, `UPDATE notes SET age = '{'`);

    expect(queryButton('Discard')).toBeNull();
  });

  it('can be discarded if it is a pending entry', async () => {
    const app = await renderPendingEntry(buildPendingIntervention());
    await relaunchAfterSql(app, `UPDATE pending_entries SET entry = '{'`);

    await pressControl('Discard');
    await pressControl('Discard entry');

    expect(screen.queryByText(/Could not be read/)).toBeNull();
    expect(app.services.driver.countRows('pending_entries')).toBe(0);
  });
});
