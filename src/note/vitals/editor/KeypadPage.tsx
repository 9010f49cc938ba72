import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CELL_GRID, CellGrid } from './CellGrid';
import { useEditorDispatch, useEditorState } from './EditorContext';
import { EditorKeypad } from './EditorKeypad';
import { getPageCells, NEURO_CELLS } from './editorState';
import { useActiveCellInView } from './useActiveCellInView';
import { useKeypadNotice } from './useKeypadNotice';
import { useLastValue } from './useLastValue';
import type { CellName } from '../../../domain/pendingEntry';
import { GLUCOSE_UNITS } from '../../../domain/quantity';
import { AVPU_LEVELS, type VitalSet } from '../../../domain/vitalSet';
import { formatSignValue } from '../../../formatting/formatSigns';
import { getMetricUnit } from '../../../formatting/formatTrend';
import { getScreenNotation } from '../../../formatting/vitalsNotation';
import { strings } from '../../../i18n/en';
import { KeypadLayout } from '../../../ui/KeypadLayout';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useLayout } from '../../../ui/useLayout';

const AVPU_CHOICES = AVPU_LEVELS.map((level) => ({ value: level, label: level }));
const GLUCOSE_UNIT_CHOICES = GLUCOSE_UNITS.map((unit) => ({ value: unit, label: unit }));

function AvpuControl(): ReactElement {
  const dispatch = useEditorDispatch();
  return (
    <SegmentedControl
      label={strings.metrics.names.avpu}
      choices={AVPU_CHOICES}
      selectedValue={useEditorState((state) => state.entry.record.avpu)}
      onSelect={(avpu) => dispatch({ type: 'updateRecord', patch: { avpu } })}
      onClear={() => dispatch({ type: 'updateRecord', patch: { avpu: null } })}
    />
  );
}

function GlucoseUnitControl(): ReactElement {
  const dispatch = useEditorDispatch();
  return (
    <SegmentedControl
      label={strings.vitals.glucoseUnit}
      choices={GLUCOSE_UNIT_CHOICES}
      selectedValue={useEditorState((state) => state.entry.glucoseUnit)}
      onSelect={(unit) => dispatch({ type: 'setGlucoseUnit', unit })}
    />
  );
}

/** The full name, the unit and the last value of the cell `name`. */
function CellHint({ name }: { name: CellName }): ReactElement {
  const tempUnit = useEditorState((state) => state.entry.tempUnit);
  const notation = getScreenNotation(tempUnit);
  const formatValue = (vitalSet: VitalSet): string | null => {
    const isOutOfRange = name === 'tempC' && vitalSet.outOfRangeTempC !== null;
    return formatSignValue(isOutOfRange ? 'outOfRangeTempC' : name, vitalSet, notation);
  };
  const lastValue = useLastValue([formatValue]);
  const fullName = strings.metrics.names[name];
  return (
    <View className="grow items-center justify-center">
      <Text variant="label" className="text-center">
        {name === 'glucose' ? fullName : `${fullName}, ${getMetricUnit(name, tempUnit)}`}
      </Text>
      {lastValue && (
        <Text color="textSecondary" className="text-center">
          {lastValue}
        </Text>
      )}
    </View>
  );
}

export function KeypadPage(): ReactElement {
  const activeCell = useEditorState((state) => state.activeCell);
  const announcedCell = useEditorState((state) => state.announcedCell);
  const notice = useKeypadNotice();
  const { getColumnCount, isShort } = useLayout();
  const pageCells = getPageCells(activeCell);
  const columnCount = getColumnCount(CELL_GRID);
  const activeIndex = pageCells.indexOf(activeCell);
  const rowIndex = Math.floor(activeIndex / columnCount);
  const rowCount = Math.ceil(pageCells.length / columnCount);
  const { scrollRef, scrollToActiveRow, handleViewportLayout, handleGridLayout } =
    useActiveCellInView(rowIndex, rowCount);
  useAnnouncement(announcedCell && strings.metrics.names[announcedCell]);

  return (
    <KeypadLayout
      scrollRef={scrollRef}
      onViewportLayout={handleViewportLayout}
      message={notice}
      // Only on a short phone can the provider scroll the active cell out of view.
      keypad={<EditorKeypad onKeyPressed={isShort ? scrollToActiveRow : undefined} />}
    >
      <View onLayout={handleGridLayout}>
        <CellGrid names={pageCells} />
      </View>
      {!NEURO_CELLS.includes(activeCell) && <AvpuControl />}
      {activeCell === 'glucose' && <GlucoseUnitControl />}
      {!notice && <CellHint name={activeCell} />}
    </KeypadLayout>
  );
}
