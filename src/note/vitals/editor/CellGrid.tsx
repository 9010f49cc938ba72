import type { ReactElement } from 'react';

import { useEditorDispatch, useEditorState } from './EditorContext';
import type { EditorState } from './editorState';
import type { CellName } from '../../../domain/pendingEntry';
import { getCellText } from '../../../domain/vitalSetEntry';
import { getMetricLabel } from '../../../formatting/formatTrend';
import { strings } from '../../../i18n/en';
import { Grid } from '../../../ui/Grid';
import { KeypadCell } from '../../../ui/KeypadCell';

export const CELL_GRID = { maxColumnCount: 3, minColumnWidth: 96 };

/** The keypad page has the glucose unit in a control of its own, so the label omits it there. */
function getCellLabel({ entry, page }: EditorState, name: CellName): string {
  if (name !== 'glucose') return getMetricLabel(name, entry.tempUnit);
  const label = strings.metrics.shortNames.glucose;
  return page === 'moreSigns' && entry.glucoseUnit ? `${label} ${entry.glucoseUnit}` : label;
}

function SignCell({ name }: { name: CellName }): ReactElement {
  const dispatch = useEditorDispatch();
  const label = useEditorState((state) => getCellLabel(state, name));
  const text = useEditorState((state) => getCellText(state.entry, name));
  const isActive = useEditorState((state) => state.page === 'keypad' && state.activeCell === name);
  const isTextSelected = useEditorState((state) => isActive && state.isTextSelected);
  const isInvalid = useEditorState((state) => state.issue?.field === name);
  return (
    <KeypadCell
      label={label}
      text={text}
      isActive={isActive}
      isTextSelected={isTextSelected}
      isInvalid={isInvalid}
      onPress={() => dispatch({ type: 'selectCell', name })}
    />
  );
}

export function CellGrid({ names }: { names: CellName[] }): ReactElement {
  return (
    <Grid {...CELL_GRID}>
      {names.map((name) => (
        <SignCell key={name} name={name} />
      ))}
    </Grid>
  );
}
