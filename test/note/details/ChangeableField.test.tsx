import { screen } from '@testing-library/react-native';

import { buildHistoryEntry } from '../../builders/entries';
import { parseLocalTime } from '../../builders/time';
import { DEFAULT_NOW } from '../../fakes/fakeClock';
import { blurInput, enterText, getButton, getInput, pressControl } from '../../support/actions';
import { renderNote } from '../../support/renderApp';

describe.each([
  {
    kind: 'move',
    name: 'locationText',
    label: 'Location',
    addLabel: 'Patient moved',
    inputLabel: 'New location',
    currentLabel: 'Current location',
  },
  {
    kind: 'providerChange',
    name: 'providerName',
    label: 'Provider',
    addLabel: 'Change provider',
    inputLabel: 'New provider',
    currentLabel: 'Current provider',
  },
] as const)('$addLabel', ({ kind, name, label, addLabel, inputLabel, currentLabel }) => {
  /** The field holds "First". `textByTime` gives its stored changes. */
  function renderDetails(textByTime = {}) {
    const entryEdits = Object.entries(textByTime).map(([time, text]) => ({
      type: 'saveEntry' as const,
      entry: buildHistoryEntry({ kind, at: parseLocalTime(time), [name]: text }),
    }));
    return renderNote({
      page: 'details',
      seedDatabase: (repository, noteId) =>
        repository.editNote(
          noteId,
          { type: 'setFields', patch: { [name]: 'First' } },
          ...entryEdits,
        ),
    });
  }

  it('adds a timed entry and keeps the first value', async () => {
    const { readNote } = await renderDetails();

    await pressControl(addLabel);
    await enterText(inputLabel, 'Second');
    await pressControl('Save');

    expect(await readNote()).toMatchObject({
      details: { [name]: 'First' },
      historyEntries: [{ kind, at: DEFAULT_NOW, [name]: 'Second' }],
    });
  });

  it('rejects blank text', async () => {
    await renderDetails();
    await pressControl(addLabel);

    await pressControl('Save');

    expect(screen.getByRole('alert', { name: 'Fill in the required field.' })).toBeVisible();
  });

  it('marks only the latest entry as current', async () => {
    await renderDetails({ '13:50': 'Third', '13:30': 'Second' });

    expect(getButton(new RegExp(currentLabel))).toHaveAccessibleName(
      `13:50, ${currentLabel}: Third`,
    );
  });

  it('states since when the current value holds', async () => {
    await renderDetails({ '13:30': 'Second', '13:50': 'Third' });

    expect(screen.getByText(/^Since /)).toHaveTextContent('Since 13:50');
  });

  it('edits an entry', async () => {
    const { readNote } = await renderDetails({ '13:30': 'Second' });

    await pressControl(/^13:30/);
    await enterText(inputLabel, 'Corrected');
    await pressControl('Save');

    expect((await readNote()).historyEntries).toMatchObject([{ [name]: 'Corrected' }]);
  });

  it('makes the earlier entry current when the latest is deleted', async () => {
    await renderDetails({ '13:30': 'Second', '13:50': 'Third' });

    await pressControl(/^13:50/);
    await pressControl('Delete entry');
    await pressControl('Delete entry');

    expect(getButton(`13:30, ${currentLabel}: Second`)).toBeVisible();
  });

  it('adds no entry when the field itself is edited', async () => {
    const { readNote } = await renderDetails();

    await enterText(label, 'Corrected');
    await blurInput(label);

    expect(await readNote()).toMatchObject({
      details: { [name]: 'Corrected' },
      historyEntries: [],
    });
  });

  it('resumes a half-entered entry after a force-quit', async () => {
    const app = await renderDetails();
    await pressControl(addLabel);
    await enterText(inputLabel, 'Sec');

    await app.relaunch(`${app.notePath}/details`);
    await pressControl('Resume');
    await pressControl('Resume at 14:00');

    expect(getInput(inputLabel)).toHaveDisplayValue('Sec');
  });
});
