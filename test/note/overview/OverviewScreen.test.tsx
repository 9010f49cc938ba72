import { screen } from '@testing-library/react-native';

import { EXAM_REGIONS } from '../../../src/domain/exam';
import type { Fields } from '../../../src/domain/fields';
import type { NoteEdit } from '../../../src/domain/noteEdit';
import { buildHistoryEntry } from '../../builders/entries';
import { seedInterventions } from '../../builders/storedEntries';
import { fillRequiredFields } from '../../builders/storedNote';
import { parseLocalTime } from '../../builders/time';
import { getButton, pressControl, pressElement } from '../../support/actions';
import { renderNote } from '../../support/renderApp';

function renderEdits(...edits: NoteEdit[]) {
  return renderNote({
    seedDatabase: (repository, noteId) => repository.editNote(noteId, ...edits),
  });
}

function renderFields(patch: Partial<Fields>) {
  return renderEdits({ type: 'setFields', patch });
}

function listTileNames() {
  return screen.getAllByLabelText(/, (not )?done$/).map((tile) => tile.props.accessibilityLabel);
}

describe('the header', () => {
  it('names a labeled patient with the age and number', async () => {
    await renderFields({ patientLabel: 'M.K.', age: { value: 44, unit: 'years' } });

    expect(screen.getByRole('heading', { name: 'M.K., 44 y · Pt 1' })).toBeVisible();
  });

  it('shows the status and the elapsed time', async () => {
    const app = await renderNote();

    await app.advanceMinutes(12);

    expect(screen.getByText('Draft · 12 min')).toBeVisible();
  });
});

describe('the patient card', () => {
  it('invites details on a new note', async () => {
    await renderNote();

    expect(
      getButton('Details, Add patient details, Incident 14:00, Allergies: Not recorded'),
    ).toBeVisible();
  });

  it('shows the complaint, the incident time, the location and the allergies', async () => {
    await renderFields({
      chiefComplaint: 'Wrist pain',
      incidentAt: parseLocalTime('13:05'),
      locationText: 'North col',
      allergies: 'Penicillin',
    });

    expect(getButton(/^Details/)).toHaveTextContent(
      'Wrist pain13:05 · North colAllergies Penicillin',
    );
  });

  it('shows where the patient was moved', async () => {
    await renderEdits(
      { type: 'setFields', patch: { locationText: 'North col' } },
      { type: 'saveEntry', entry: buildHistoryEntry({ kind: 'move', locationText: 'Hut' }) },
    );

    expect(screen.getByText('14:00 · Moved to Hut')).toBeVisible();
  });
});

it('shows the outcome with its time and party', async () => {
  const outcomeAt = parseLocalTime('13:55');
  await renderFields({ outcome: 'HandedOver', outcomeAt, outcomeParty: 'Medic 4' });

  expect(getButton('Handed over, 13:55, Medic 4')).toBeVisible();
});

it('shows an ongoing treatment', async () => {
  await renderNote({
    seedDatabase: seedInterventions({ description: 'Tourniquet', isOngoing: true }),
  });

  expect(getButton(/Tourniquet/)).toBeVisible();
});

it.each([[/^Details/, 'details']])(
  'opens the screen of the button %s',
  async (name, expectedPage) => {
    const app = await renderNote();

    await pressControl(name);

    expect(app.getPathname()).toBe(`${app.notePath}/${expectedPage}`);
  },
);

it('returns to the list after the note is deleted', async () => {
  await renderNote();
  await pressControl('Delete');

  await pressControl('Delete note');

  expect(screen.getByText('No notes yet')).toBeVisible();
});

describe('the section tiles', () => {
  it('have no tick on a new note', async () => {
    await renderNote();

    expect(listTileNames()).toEqual([
      'Subjective, Not started, not done',
      'Vitals, Not started, not done',
      'Exam, 0 of 13, not done',
      'Assessment, Not started, not done',
      'Plan, Not started, not done',
      'Evacuation, Not set, not done',
    ]);
  });

  it('tick the sections whose required fields are filled', async () => {
    await renderNote({ seedDatabase: fillRequiredFields });

    expect(listTileNames()).toEqual([
      'Subjective, Recorded, done',
      'Vitals, 1 set, done',
      'Exam, 13 of 13, done',
      'Assessment, Not started, not done',
      'Plan, Not started, not done',
      'Evacuation, Non-urgent, done',
    ]);
  });

  it.each([
    [{ monitoring: 'Every 15 min' }, 'Plan, Recorded, done'],
    [{ monitoring: '  ' }, 'Plan, Not started, not done'],
    [{ allergies: 'Latex' }, 'Subjective, Started, not done'],
  ])('with the fields %j, include "%s"', async (patch, expectedName) => {
    await renderFields(patch);

    expect(listTileNames()).toContain(expectedName);
  });

  it('tick regions that could not be examined without counting them as examined', async () => {
    await renderEdits({
      type: 'changeExamStates',
      regions: [...EXAM_REGIONS],
      from: 'NotExamined',
      to: 'UnableToExamine',
    });

    expect(getButton('Exam, 0 of 13, 13 unable, done')).toBeVisible();
  });
});

it.each([
  ['header button', 0],
  ['action row', 1],
])('opens the handoff from its %s', async (_name, index) => {
  const app = await renderNote();

  await pressElement(screen.getAllByRole('button', { name: 'Handoff summary' })[index]);

  expect(app.getPathname()).toBe(`${app.notePath}/handoff`);
});
