import { screen } from '@testing-library/react-native';

import { TEXT_DEBOUNCE_DELAY_MS } from '../../../src/note/fields/useAutosave';
import { blurInput, enterText, getInput, pressElement, selectRadio } from '../../support/actions';
import { listAnnouncements } from '../../support/device';
import { renderNote } from '../../support/renderApp';
import { advanceTimers } from '../../support/time';

const FIELD_LABELS = {
  chiefComplaint: 'Chief complaint',
  mechanism: 'Mechanism',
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

it('stores pain 0 as a value, and clears it on a second tap', async () => {
  const { readNote } = await renderSubjective();
  await selectRadio('0');
  expect((await readNote()).subjective.painScore).toBe(0);

  await selectRadio('0');

  expect((await readNote()).subjective.painScore).toBeNull();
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

it('renders no other input again when one is typed in and saved', async () => {
  const { readNote } = await renderSubjective();
  const initialProps = LABELS.map((label) => getInput(label).props);

  await enterText('Symptoms', 'Nausea');
  await advanceTimers(TEXT_DEBOUNCE_DELAY_MS);

  expect((await readNote()).subjective.symptoms).toBe('Nausea');
  expect(LABELS.filter((label, index) => getInput(label).props !== initialProps[index])).toEqual([
    'Symptoms',
  ]);
});
