import { NUMERIC_METRICS } from '../../../domain/metrics';
import { CELL_NAMES, type CellName, type PendingVitalSet } from '../../../domain/pendingEntry';
import type { GlucoseUnit } from '../../../domain/quantity';
import { setEntryTime } from '../../../domain/timedEntry';
import type { ValidationError } from '../../../domain/validationError';
import type { VitalSet } from '../../../domain/vitalSet';
import { getCellText, keepOutOfRangeTemperature, setCellText } from '../../../domain/vitalSetEntry';
import { applyKeypadKey, type KeypadKey } from '../../../ui/Keypad';

const METRIC_CELLS: CellName[] = NUMERIC_METRICS;
const FIRST_CELL: CellName = 'hr';

/** The cells that have no chart. They are under More signs, and share a keypad page. */
export const NEURO_CELLS = CELL_NAMES.filter((name) => !METRIC_CELLS.includes(name));

export type SignGroupName = 'neuro' | 'skin' | 'pulse' | 'breath';

export interface EditorState {
  entry: PendingVitalSet;
  page: 'keypad' | 'moreSigns';
  signGroup: SignGroupName;
  activeCell: CellName;
  /** The next key replaces the text of `activeCell`. */
  isTextSelected: boolean;
  /** The cell that Next moved to. Screen reader focus stays on the key, so it is announced. */
  announcedCell: CellName | null;
  /** Why the last save was rejected. Any edit clears it. */
  issue: ValidationError | null;
}

export type EditorAction =
  | { type: 'pressKey'; key: KeypadKey }
  | { type: 'replaceCellText'; text: string }
  | { type: 'selectCell'; name: CellName }
  | { type: 'selectNextCell' }
  | { type: 'updateRecord'; patch: Partial<VitalSet> }
  | { type: 'setTime'; instant: number }
  | { type: 'setGlucoseUnit'; unit: GlucoseUnit }
  | { type: 'keepTemperature' }
  | { type: 'showKeypad' }
  | { type: 'showMoreSigns' }
  | { type: 'selectSignGroup'; signGroup: SignGroupName }
  | { type: 'rejectEntry'; issue: ValidationError }
  | { type: 'clearIssue' };

/** The cells of the keypad page that has the cell `name`, in the order that Next follows. */
export function getPageCells(name: CellName): CellName[] {
  return METRIC_CELLS.includes(name) ? METRIC_CELLS : NEURO_CELLS;
}

export function createEditorState(entry: PendingVitalSet): EditorState {
  return {
    entry,
    page: 'keypad',
    signGroup: 'neuro',
    activeCell: FIRST_CELL,
    isTextSelected: true,
    announcedCell: null,
    issue: null,
  };
}

function selectCell(state: EditorState, activeCell: CellName): EditorState {
  return { ...state, page: 'keypad', activeCell, isTextSelected: true, announcedCell: null };
}

function setEntry(state: EditorState, entry: PendingVitalSet): EditorState {
  return { ...state, entry, issue: null };
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  const { entry, activeCell } = state;
  switch (action.type) {
    case 'pressKey': {
      const retainedText = state.isTextSelected ? '' : getCellText(entry, activeCell);
      const text = applyKeypadKey(retainedText, action.key);
      return { ...setEntry(state, setCellText(entry, activeCell, text)), isTextSelected: false };
    }
    case 'replaceCellText':
      return selectCell(setEntry(state, setCellText(entry, activeCell, action.text)), activeCell);
    case 'selectCell':
      return selectCell(state, action.name);
    case 'selectNextCell': {
      const pageCells = getPageCells(activeCell);
      const nextCell = pageCells[pageCells.indexOf(activeCell) + 1];
      return nextCell ? { ...selectCell(state, nextCell), announcedCell: nextCell } : state;
    }
    case 'updateRecord':
      return setEntry(state, { ...entry, record: { ...entry.record, ...action.patch } });
    case 'setTime':
      return setEntry(state, { ...entry, record: setEntryTime(entry.record, action.instant) });
    case 'setGlucoseUnit':
      return setEntry(state, { ...entry, glucoseUnit: action.unit });
    case 'keepTemperature':
      return selectCell(setEntry(state, keepOutOfRangeTemperature(entry)), 'tempC');
    case 'showKeypad':
      return selectCell(state, METRIC_CELLS.includes(activeCell) ? activeCell : FIRST_CELL);
    case 'showMoreSigns':
      return { ...state, page: 'moreSigns', issue: null };
    case 'selectSignGroup':
      return { ...state, signGroup: action.signGroup };
    case 'rejectEntry': {
      const invalidCell = CELL_NAMES.find((name) => name === action.issue.field);
      return { ...selectCell(state, invalidCell ?? activeCell), issue: action.issue };
    }
    case 'clearIssue':
      return { ...state, issue: null };
  }
}
