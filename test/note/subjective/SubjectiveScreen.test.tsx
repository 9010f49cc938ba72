import { screen } from '@testing-library/react-native';

import {
  blurInput,
  enterText,
  getInput,
  pressControl,
  pressElement,
  queryButton,
  selectRadio,
} from '../../support/actions';
import { listAnnouncements } from '../../support/device';
import { renderNote } from '../../support/renderApp';
import { seedFields } from '../fields/seedFields';

const FIELD_LABELS = {
  chiefComplaint: 'Chief complaint',
  mechanism: 'Mechanism',
  positionFound: 'Position found',
  symptoms: 'Symptoms',
  allergies: 'Allergies',
  medications: 'Medications',
  history: 'Pertinent history',
  lastIntake: 'Last intake and output',
  events: 'Events',
  notes: 'Notes',
};
const LABELS = Object.values(FIELD_LABELS);

const renderSubjective = () => renderNote({ page: 'subjective' });
const listQuickAnswers = (name) => screen.getAllByRole('button', { name });

it('stores each input in its own field', async () => {
  const { readNote } = await renderSubjective();

  for (const label of LABELS) {
    await enterText(label, label);
    await blurInput(label);
  }

  expect((await readNote()).subjective).toMatchObject(FIELD_LABELS);
});

describe('quick answers', () => {
  it.each([
    ['None known', 'allergies'],
    ['Unable to obtain', 'history'],
  ])('store "%s" in %s', async (answer, name) => {
    const { readNote } = await renderSubjective();

    await pressElement(
      listQuickAnswers(answer).find(({ props }) => props.accessibilityHint === FIELD_LABELS[name]),
    );

    expect((await readNote()).subjective).toMatchObject({ medications: '', [name]: answer });
  });

  it('are offered only on an empty field', async () => {
    await renderSubjective();

    await enterText('Allergies', 'Penicillin');

    expect(listQuickAnswers('None known').map(({ props }) => props.accessibilityHint)).toEqual([
      'Medications',
      'Pertinent history',
    ]);
  });
});

it('stores pain 0 as a value', async () => {
  const { readNote } = await renderSubjective();

  await selectRadio('0');

  expect((await readNote()).subjective.painScore).toBe(0);
});

describe('the mechanism of a linked note', () => {
  const OFFER_NAME = 'Same as Patient 1: Avalanche';

  async function renderSecondPatient(firstMechanism) {
    const app = await renderNote({ seedDatabase: seedFields({ mechanism: firstMechanism }) });
    const repository = await app.services.getRepository();
    const { id } = await repository.createNote({ providerName: '', sameIncidentAs: app.noteId });
    await app.relaunch(`/note/${id}/subjective`);
    return { readNote: async () => (await app.services.getRepository()).getNote(id) };
  }

  it('takes that of the first patient with one tap', async () => {
    const { readNote } = await renderSecondPatient('Avalanche');

    await pressControl(OFFER_NAME);

    expect((await readNote()).subjective.mechanism).toBe('Avalanche');
  });

  it('has no offer once it has text', async () => {
    await renderSecondPatient('Avalanche');

    await enterText('Mechanism', 'Fell');

    expect(queryButton(OFFER_NAME)).toBeNull();
  });

  it('has no offer if that of the first patient is blank', async () => {
    await renderSecondPatient(' ');

    expect(queryButton(/^Same as/)).toBeNull();
  });
});

describe('the text limit', () => {
  it('is native, with a counter', async () => {
    await renderSubjective();

    await enterText('Chief complaint', 'a'.repeat(199));

    expect(getInput('Chief complaint')).toHaveProp('maxLength', 200);
    expect(screen.getByText('199/200')).toBeVisible();
    expect(listAnnouncements()).not.toContain('Limit reached');
  });

  it('is shown and announced when it is reached, in UTF-16 units', async () => {
    await renderSubjective();

    await enterText('Chief complaint', '🙂'.repeat(100));

    expect(screen.getByText('Limit reached 200/200')).toBeVisible();
    expect(listAnnouncements()).toContain('Limit reached');
  });
});

it('turns off autocorrect and autofill in every input', async () => {
  await renderSubjective();

  for (const label of LABELS) {
    expect(getInput(label).props).toMatchObject({ autoCorrect: false, autoComplete: 'off' });
  }
});
