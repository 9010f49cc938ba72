import { setEntryTime } from '../../src/domain/timedEntry';
import { formatTimelineText } from '../../src/reports/timelineText';
import { buildHandoffInput } from '../builders/handoffInput';
import { parseLocalTime } from '../builders/time';
import { editNoteAt } from './editedNote';
import { formatFullNote } from './fullNoteText';
import {
  buildEditedNote,
  deleteEntry,
  editAfterReport,
  listLines,
  setFields,
} from './radio/radioNotes';

const setOutcome = (outcome, time: string) =>
  setFields({ outcome, outcomeAt: parseLocalTime(time) });

const DECLINED_NOTE = buildEditedNote(
  setOutcome('Declined', '14:00'),
  setFields({ outcomeParty: 'Her brother' }),
);
const HAND_OVER = setOutcome('HandedOver', '16:00');
const HANDED_OVER_NOTE = editNoteAt(DECLINED_NOTE, '18:30', HAND_OVER);
const DECLINED_TEXT = 'Declined care or evacuation. Received or witnessed by: Her brother';

describe('an outcome that is replaced at a later time', () => {
  it('stays in the full note with its time and witness', () => {
    expect(formatFullNote(HANDED_OVER_NOTE)).toContain(
      `Earlier outcome at 14:00: ${DECLINED_TEXT}`,
    );
  });

  it('stays in the timeline', () => {
    expect(formatTimelineText(buildHandoffInput(HANDED_OVER_NOTE))).toContain(
      `14:00 Earlier outcome: ${DECLINED_TEXT}`,
    );
  });

  it('does not leave its witness as the receiver of the new outcome', () => {
    expect(HANDED_OVER_NOTE.evacuation.outcomeParty).toBe('');
  });

  it('is in the radio report without its witness', () => {
    expect(listLines(HANDED_OVER_NOTE, /Declined/)).toEqual([
      'Earlier outcome at 14:00 | Declined care or evacuation.',
    ]);
  });

  it('is a timed change in the update', () => {
    expect(listLines(editAfterReport(DECLINED_NOTE, HAND_OVER), /declined|Corrections/i)).toEqual([
      'Handed over at 16:00 (was declined care or evacuation at 14:00).',
    ]);
  });

  it('has a correction in the update if its reported time is edited', () => {
    const note = editAfterReport(DECLINED_NOTE, HAND_OVER);
    const entry = setEntryTime(note.historyEntries[0], parseLocalTime('14:10'));

    expect(
      listLines(editNoteAt(note, '18:56', { type: 'saveEntry', entry }), /^Corrections/),
    ).toEqual([
      'Corrections | Earlier outcome at 14:10: Declined care or evacuation (was: Declined care or evacuation at 14:00).',
    ]);
  });

  it('is withdrawn in the update if it is deleted after a report', () => {
    const note = editAfterReport(
      HANDED_OVER_NOTE,
      deleteEntry(HANDED_OVER_NOTE.historyEntries[0].id),
    );

    expect(listLines(note, /^Corrections/)).toEqual([
      'Corrections | Earlier outcome at 14:00: Withdrawn (was: Declined care or evacuation at 14:00).',
    ]);
  });
});

describe('a correction of the outcome', () => {
  it.each([
    ['the same time', setOutcome('Released', '14:00')],
    ['an earlier time', setOutcome('Released', '13:00')],
    ['a later time alone', setOutcome('Declined', '15:00')],
  ])('to %s keeps no earlier outcome', (_name, edit) => {
    expect(editNoteAt(DECLINED_NOTE, '18:30', edit).historyEntries).toEqual([]);
  });

  it('is read as a correction', () => {
    const note = editAfterReport(DECLINED_NOTE, setOutcome('Released', '14:00'));

    expect(listLines(note, /^Corrections/)).toEqual([
      'Corrections | Outcome: Released (was: Declined care or evacuation).',
    ]);
  });
});
