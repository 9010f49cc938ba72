import { screen } from '@testing-library/react-native';

import { DEFAULT_NOW } from '../../fakes/fakeClock';
import { enterText, getRadio, press, selectRadio } from '../../support/actions';
import { renderNote } from '../../support/renderApp';

const renderEvacuation = () => renderNote({ page: 'evacuation' });

it('starts with no urgency and an undecided mode', async () => {
  await renderEvacuation();

  expect(screen.getAllByRole('radio', { checked: true })).toEqual([getRadio('Undecided')]);
});

it('stores the urgency "None" as a choice', async () => {
  const { readNote } = await renderEvacuation();

  await selectRadio('None');
  await selectRadio('Walk out');

  expect((await readNote()).evacuation).toMatchObject({ urgency: 'None', mode: 'WalkOut' });
});

it('gives every selected urgency the same appearance', async () => {
  await renderEvacuation();
  const styles = [];

  for (const label of ['None', 'Non-urgent', 'Urgent', 'Emergent']) {
    await selectRadio(label);
    styles.push(getRadio(label).props.style);
  }

  expect(styles).toEqual(Array(4).fill(styles[0]));
  expect(getRadio('None').props.style).not.toEqual(styles[0]);
});

describe('the handover', () => {
  it('reaches the shared text with who and when', async () => {
    const { services } = await renderEvacuation();
    await press('Handover time, Not set');
    await press('5 min earlier');
    await press('Set time');
    await enterText('Handed over to', 'County SAR');

    await press('Handoff summary');
    await press('Share as text');

    expect(services.share.messages[0]).toContain(
      'Handed over to: County SAR\nHandover time: 13:55',
    );
  });

  it('has a time that can be cleared', async () => {
    const { readNote } = await renderNote({
      page: 'evacuation',
      seed: (repository, noteId) =>
        repository.editNote(noteId, { type: 'setFields', patch: { handoverAt: DEFAULT_NOW } }),
    });

    await press('Handover time, Today 14:00');
    await press('Clear time');

    expect((await readNote()).evacuation.handoverAt).toBeNull();
  });
});
