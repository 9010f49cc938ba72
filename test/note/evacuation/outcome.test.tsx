import { screen } from '@testing-library/react-native';

import { strings } from '../../../src/i18n/en';
import { parseLocalTime } from '../../builders/time';
import { DEFAULT_NOW } from '../../fakes/fakeClock';
import {
  blurInput,
  enterDigits,
  enterText,
  pressControl,
  selectRadio,
} from '../../support/actions';
import { renderNote } from '../../support/renderApp';
import { seedFields } from '../fields/seedFields';

const DECLINED_AT = parseLocalTime('13:20');
const DECLINED = { outcome: 'Declined', outcomeAt: DECLINED_AT } as const;

async function renderOutcome(fields = {}) {
  const { readNote } = await renderNote({ page: 'evacuation', seedDatabase: seedFields(fields) });
  return { readEvacuation: async () => (await readNote()).evacuation };
}

it.each([
  ['Handed over', 'HandedOver'],
  ['Released', 'Released'],
  ['Declined care or evacuation', 'Declined'],
  ['Died', 'Died'],
])('stores "%s" with the current time', async (label, outcome) => {
  const { readEvacuation } = await renderOutcome();

  await selectRadio(label);

  expect(await readEvacuation()).toMatchObject({ outcome, outcomeAt: DEFAULT_NOW });
});

it('stores who received the patient', async () => {
  const { readEvacuation } = await renderOutcome();

  await enterText('Received or witnessed by', 'County SAR');
  await blurInput('Received or witnessed by');

  expect((await readEvacuation()).outcomeParty).toBe('County SAR');
});

it('asks to confirm an outcome time with a large gap', async () => {
  await renderOutcome(DECLINED);

  await pressControl('Outcome time, Today 13:20');
  await enterDigits('120');
  await pressControl('Set time');

  expect(screen.getByText('12 h 00 min earlier than 13:20.')).toBeVisible();
});

it('offers no way to clear the time of an outcome', async () => {
  await renderOutcome(DECLINED);

  await pressControl('Outcome time, Today 13:20');

  expect(screen.queryByRole('button', { name: strings.time.clear })).toBeNull();
});

describe('replacing an outcome', () => {
  it.each([
    ['Use the current time', DEFAULT_NOW],
    ['Keep 13:20', DECLINED_AT],
  ])('takes its time from "%s"', async (buttonLabel, outcomeAt) => {
    const { readEvacuation } = await renderOutcome(DECLINED);
    await selectRadio('Handed over');

    await pressControl(buttonLabel);

    expect(await readEvacuation()).toMatchObject({ outcome: 'HandedOver', outcomeAt });
  });

  it('takes a keyed time', async () => {
    const { readEvacuation } = await renderOutcome(DECLINED);
    await selectRadio('Handed over');

    await pressControl('Enter another time');
    await enterDigits('1345');
    await pressControl('Set time');

    expect(await readEvacuation()).toMatchObject({
      outcome: 'HandedOver',
      outcomeAt: parseLocalTime('13:45'),
    });
  });

  it('changes nothing if no time is chosen', async () => {
    const { readEvacuation } = await renderOutcome(DECLINED);
    await selectRadio('Handed over');

    await pressControl('Close');

    expect(await readEvacuation()).toMatchObject(DECLINED);
  });

  it('asks nothing within the same minute', async () => {
    const { readEvacuation } = await renderOutcome();
    await selectRadio('Released');

    await selectRadio('Handed over');

    expect((await readEvacuation()).outcome).toBe('HandedOver');
  });
});

describe('an earlier outcome', () => {
  const ROW_NAME = '13:20, Earlier outcome: Declined care or evacuation';

  async function renderEarlierOutcome() {
    const app = await renderNote({ page: 'evacuation', seedDatabase: seedFields(DECLINED) });
    await selectRadio('Handed over');
    await pressControl('Use the current time');
    return app;
  }

  it('takes another time', async () => {
    const { readNote } = await renderEarlierOutcome();

    await pressControl(ROW_NAME);
    await pressControl('Time, 13:20');
    await enterDigits('1310');
    await pressControl('Set time');
    await pressControl('Save');

    expect((await readNote()).historyEntries).toMatchObject([
      { outcome: 'Declined', at: parseLocalTime('13:10') },
    ]);
  });

  it('can be deleted', async () => {
    const { readNote } = await renderEarlierOutcome();

    await pressControl(ROW_NAME);
    await pressControl('Delete entry');
    await pressControl('Delete entry');

    expect(await readNote()).toMatchObject({
      historyEntries: [],
      evacuation: { outcome: 'HandedOver' },
    });
  });
});

describe('clearing an outcome', () => {
  it('clears its time too', async () => {
    const { readEvacuation } = await renderOutcome(DECLINED);
    await selectRadio('Declined care or evacuation');

    await pressControl('Clear outcome');

    expect(await readEvacuation()).toMatchObject({ outcome: null, outcomeAt: null });
  });

  it('changes nothing on Cancel', async () => {
    const { readEvacuation } = await renderOutcome(DECLINED);
    await selectRadio('Declined care or evacuation');

    await pressControl('Cancel');

    expect(await readEvacuation()).toMatchObject(DECLINED);
  });

  it('asks nothing within the same minute', async () => {
    const { readEvacuation } = await renderOutcome({ outcome: 'Died', outcomeAt: DEFAULT_NOW });

    await selectRadio('Died');

    expect(await readEvacuation()).toMatchObject({ outcome: null, outcomeAt: null });
  });
});
