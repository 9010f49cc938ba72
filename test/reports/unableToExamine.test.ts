import { formatTimelineText } from '../../src/reports/timelineText';
import { buildHandoffInput } from '../builders/handoffInput';
import { buildNote } from '../builders/note';
import { editNoteAt } from './editedNote';
import { formatFullNote } from './fullNoteText';
import { editAfterReport, listLines } from './radio/radioNotes';

const markUnable = (...regions) => ({
  type: 'changeExamStates',
  regions,
  from: 'NotExamined',
  to: 'UnableToExamine',
  unableReason: 'Helmet on',
});
const UNMARK_HEAD = { type: 'setFinding', region: 'head', patch: { state: 'NotExamined' } };
const NOTE = editNoteAt(buildNote(), '14:10', markUnable('head', 'face'));

it('prints the time at which each group was marked', () => {
  expect(formatFullNote(editNoteAt(NOTE, '14:30', markUnable('neck')))).toContain(
    [
      'Unable to examine at 14:10: Head, face',
      '  Reason: Helmet on',
      'Unable to examine at 14:30: Neck',
    ].join('\n'),
  );
});

it('lists the regions that were marked together as one timeline event', () => {
  expect(formatTimelineText(buildHandoffInput(NOTE))).toContain(
    '14:10 Unable to examine: Head, face\n  Reason: Helmet on',
  );
});

it('keeps the time when the reason is edited', () => {
  const edit = { type: 'setFinding', region: 'head', patch: { unableReason: 'Declined' } };

  expect(formatFullNote(editNoteAt(NOTE, '14:30', edit))).toContain(
    'Unable to examine at 14:10: Head\n',
  );
});

it('clears the time when the region leaves the state', () => {
  expect(editNoteAt(NOTE, '14:30', UNMARK_HEAD).exam.head.unableAt).toBeNull();
});

it('reads no correction when a reported region is marked again', () => {
  expect(listLines(editAfterReport(NOTE, UNMARK_HEAD, markUnable('head')), /^Corrections/)).toEqual(
    [],
  );
});
