import type { PendingVitalSet } from '../../domain/pendingEntry';
import type { ValidationError } from '../../domain/validationError';
import { NUMERIC_METRICS, type NumericMetric } from '../../domain/metrics';
import { type VitalSet } from '../../domain/vitalSet';
import { getCellText, setCellText } from '../../domain/vitalSetEntry';
import { applyKeypadKey, type KeypadKey } from '../../ui/Keypad';

export interface VitalSetEditorState {
  entry: PendingVitalSet;
  page: 'keypad' | 'observations';
  activeMetric: NumericMetric;
  /** The metric that Next moved to. Screen reader focus stays on the key, so it is announced. */
  announcedMetric: NumericMetric | null;
  /** Why the last save was refused. Any edit clears it. */
  issue: ValidationError | null;
}

export type VitalSetEditorAction =
  | { type: 'pressKey'; key: KeypadKey }
  | { type: 'replaceCellText'; text: string }
  | { type: 'selectMetric'; metric: NumericMetric }
  | { type: 'selectNextMetric' }
  | { type: 'updateRecord'; patch: Partial<VitalSet> }
  | { type: 'togglePage' }
  | { type: 'refuse'; issue: ValidationError };

export function createEditorState(entry: PendingVitalSet): VitalSetEditorState {
  return {
    entry,
    page: 'keypad',
    activeMetric: 'hr',
    announcedMetric: null,
    issue: null,
  };
}

export function reduceEditorState(
  state: VitalSetEditorState,
  action: VitalSetEditorAction,
): VitalSetEditorState {
  const { entry, activeMetric } = state;
  switch (action.type) {
    case 'pressKey': {
      const text = applyKeypadKey(getCellText(entry, activeMetric), action.key);
      return reduceEditorState(state, { type: 'replaceCellText', text });
    }
    case 'replaceCellText':
      return { ...state, entry: setCellText(entry, activeMetric, action.text), issue: null };
    case 'selectMetric':
      return { ...state, activeMetric: action.metric, announcedMetric: null };
    case 'selectNextMetric': {
      const nextMetric = NUMERIC_METRICS[NUMERIC_METRICS.indexOf(activeMetric) + 1] ?? activeMetric;
      return { ...state, activeMetric: nextMetric, announcedMetric: nextMetric };
    }
    case 'updateRecord':
      return {
        ...state,
        entry: { ...entry, record: { ...entry.record, ...action.patch } },
        issue: null,
      };
    case 'togglePage':
      return { ...state, page: state.page === 'keypad' ? 'observations' : 'keypad' };
    case 'refuse': {
      const refusedMetric = NUMERIC_METRICS.find((metric) => metric === action.issue.field);
      return {
        ...state,
        issue: action.issue,
        page: 'keypad',
        activeMetric: refusedMetric ?? activeMetric,
      };
    }
  }
}
