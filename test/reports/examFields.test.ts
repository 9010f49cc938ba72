import { BLANK_FINDING } from '../../src/domain/exam';
import { buildExam } from '../builders/note';
import { parseLocalTime } from '../builders/time';
import { buildEntryAt } from './editedNote';
import { formatFullNote, listFullNoteLines } from './fullNoteText';

const buildFinding = (state, values) => ({ ...BLANK_FINDING, state, ...values });
const SWELLING = { text: 'Swollen', notedAt: parseLocalTime('14:05') };

it('lists each region under its own state', () => {
  const exam = {
    ...buildExam('NoFindings'),
    head: buildFinding('NotExamined'),
    face: buildFinding('UnableToExamine'),
    leftLeg: buildFinding('Findings', SWELLING),
  };

  expect(formatFullNote({ exam })).toContain(
    [
      'Left leg at 14:05: Swollen',
      'No findings: Neck, chest, abdomen, pelvis, upper back, lower back, left arm, right arm, right leg, skin',
      'Unable to examine: Face',
      'Not examined: Head\n',
    ].join('\n'),
  );
});

it('prints no time for a finding that has none', () => {
  const exam = { neck: buildFinding('Findings', { text: 'Tender' }) };

  expect(listFullNoteLines({ exam })).toContain('Neck: Tender');
});

it('states that a finding without text is not described', () => {
  const exam = { neck: buildFinding('Findings', { text: ' ' }) };

  expect(listFullNoteLines({ exam })).toContain('Neck: Findings, not described');
});

it.each(['NoFindings', 'NotExamined'])('omits a finding entered in error, now %s', (state) => {
  const text = formatFullNote({
    exam: { neck: buildFinding(state, SWELLING) },
    historyEntries: [buildEntryAt('14:30', 'recheck', { region: 'neck', text: 'Bruised' })],
  });

  expect(text).not.toMatch(/Swollen|Bruised/);
});

it('keeps the history of a resolved finding', () => {
  const text = formatFullNote({
    exam: { leftLeg: buildFinding('NoFindings', SWELLING) },
    historyEntries: [
      buildEntryAt('14:30', 'recheck', { region: 'leftLeg', text: 'Less swollen' }),
      buildEntryAt('15:00', 'resolution', { region: 'leftLeg' }),
    ],
  });

  expect(text).toContain(
    [
      'Left leg at 14:05: Swollen',
      'Left leg recheck at 14:30: Less swollen',
      'Left leg findings at 15:00: Resolved',
    ].join('\n'),
  );
});

it('groups the regions that could not be examined by reason', () => {
  const buildUnable = (unableReason) => buildFinding('UnableToExamine', { unableReason });
  const exam = {
    head: buildUnable('Helmet on'),
    face: buildUnable('Helmet on'),
    pelvis: buildUnable('Declined'),
  };

  expect(formatFullNote({ exam })).toContain(
    [
      'Unable to examine: Head, face',
      '  Reason: Helmet on',
      'Unable to examine: Pelvis',
      '  Reason: Declined',
    ].join('\n'),
  );
});
