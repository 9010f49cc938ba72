import { screen } from '@testing-library/react-native';

import { enterDigits, getButton, getRadio, pressControl, selectRadio } from '../../support/actions';
import { renderNote } from '../../support/renderApp';
import { seedFields } from '../fields/seedFields';

const renderEvacuation = () => renderNote({ page: 'evacuation' });

it('starts with no urgency and an undecided mode', async () => {
  await renderEvacuation();

  expect(screen.getAllByRole('radio', { checked: true })).toEqual([getRadio('Undecided')]);
});

it('stores the urgency "None" as a choice', async () => {
  const { readNote } = await renderEvacuation();

  await selectRadio('None');

  expect((await readNote()).evacuation.urgency).toBe('None');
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

it('stores Boat as the mode', async () => {
  const { readNote } = await renderEvacuation();

  await selectRadio('Boat');

  expect((await readNote()).evacuation.mode).toBe('Boat');
});

describe('a change of urgency', () => {
  const ROW_NAME = /^14:30, Urgency: Emergent/;

  async function changeUrgency() {
    const app = await renderNote({
      page: 'evacuation',
      seedDatabase: seedFields({ urgency: 'Urgent' }),
    });
    await app.advanceMinutes(30);
    await selectRadio('Emergent');
    return app;
  }

  it('is listed with the earlier one', async () => {
    await changeUrgency();

    expect(getButton('14:00, Urgency: Urgent')).toBeVisible();
    expect(getButton(ROW_NAME)).toBeVisible();
  });

  it('has an editable time', async () => {
    await changeUrgency();
    await pressControl(ROW_NAME);

    await pressControl('Time, 14:30');
    await enterDigits('1420');
    await pressControl('Set time');
    await pressControl('Save');

    expect(screen.getByText('Since 14:20')).toBeVisible();
  });

  it('is deleted without a change to the current urgency', async () => {
    const { readNote } = await changeUrgency();
    await pressControl(ROW_NAME);

    await pressControl('Delete entry');
    await pressControl('Delete entry');

    expect(await readNote()).toMatchObject({
      evacuation: { urgency: 'Emergent' },
      historyEntries: [{ to: 'Urgent' }],
    });
  });
});

it('lists a change of mode', async () => {
  await renderEvacuation();

  await selectRadio('Air');

  expect(getButton('14:00, Mode: Air')).toBeVisible();
});
