import { ValidationError } from '../../../../src/domain/validationError';
import { getCellText } from '../../../../src/domain/vitalSetEntry';
import {
  createEditorState,
  reduceEditorState,
} from '../../../../src/note/vitals/editor/editorState';
import { DELETE_KEY } from '../../../../src/ui/Keypad';
import { buildPendingVitalSet, buildVitalSet } from '../../../builders/entries';

const NEXT = { type: 'selectNextCell' };
const selectCell = (name) => ({ type: 'selectCell', name });
const pressKeys = (keys) => [...keys].map((key) => ({ type: 'pressKey', key }));

function applyActions(storedValues, ...actions) {
  const entry = buildPendingVitalSet({ record: buildVitalSet(storedValues) });
  return actions.flat().reduce(reduceEditorState, createEditorState(entry));
}

it('neither drops a digit nor advances by itself', () => {
  const { entry, activeCell } = applyActions({}, pressKeys('1200'));

  expect([activeCell, getCellText(entry, 'hr')]).toEqual(['hr', '1200']);
});

it('replaces the value that Next moves to', () => {
  const { entry } = applyActions({ rr: 6 }, NEXT, pressKeys('18'));

  expect(getCellText(entry, 'rr')).toBe('18');
});

it('replaces typed text once its cell is selected again', () => {
  const { entry } = applyActions({}, pressKeys('80'), selectCell('hr'), pressKeys('9'));

  expect(getCellText(entry, 'hr')).toBe('9');
});

it('replaces a rejected value', () => {
  const rejection = { type: 'rejectEntry', issue: new ValidationError('hr', 'outOfRange') };

  const { entry } = applyActions({}, pressKeys('310'), NEXT, rejection, pressKeys('130'));

  expect(getCellText(entry, 'hr')).toBe('130');
});

it('deletes the whole of a selected value', () => {
  const { entry } = applyActions({ hr: 80 }, pressKeys([DELETE_KEY]));

  expect(getCellText(entry, 'hr')).toBe('');
});

it('deletes one digit of a value that is being typed', () => {
  const { entry } = applyActions({}, pressKeys(['8', '0', DELETE_KEY]));

  expect(getCellText(entry, 'hr')).toBe('8');
});

it.each(['tempC', 'glucose'])('stops Next at %s, the last cell of its page', (name) => {
  expect(applyActions({}, selectCell(name), NEXT).activeCell).toBe(name);
});

it('returns from GCS to the heart rate on Keypad', () => {
  const actions = [selectCell('gcs'), { type: 'showMoreSigns' }, { type: 'showKeypad' }];

  expect(applyActions({}, actions).activeCell).toBe('hr');
});

it('moves sortAt with the time, so that a blank set with a new time stays blank', () => {
  const { entry } = applyActions({}, { type: 'setTime', instant: 60_000 });

  expect(entry.record).toMatchObject({ takenAt: 60_000, sortAt: 60_000 });
});
