import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Eraser from 'lucide-react-native/icons/eraser';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type Dispatch, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { CountSheet } from './CountSheet';
import { useActiveCellInView } from './useActiveCellInView';
import type { VitalSetEditorAction, VitalSetEditorState } from './vitalSetEditorState';
import type { TempUnit } from '../../domain/temperature';
import { listReadings } from '../../domain/trend';
import { AVPU_LEVELS, type AvpuLevel } from '../../domain/vitalSet';
import { NUMERIC_METRICS, type NumericMetric } from '../../domain/metrics';
import { getCellText } from '../../domain/vitalSetEntry';
import { formatReading, getMetricLabel, getMetricUnit } from '../../formatting/formatTrend';
import { strings } from '../../i18n/en';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { Grid } from '../../ui/Grid';
import { Keypad, type KeypadKey } from '../../ui/Keypad';
import { Caret, KeypadLayout } from '../../ui/KeypadLayout';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useLayout } from '../../ui/useLayout';
import { useNote } from '../../stores/NoteContext';
import { useNoteTimeFormat } from '../useNoteFormat';

type EditorDispatch = Dispatch<VitalSetEditorAction>;

const CELL_GRID = { maxColumnCount: 3, minColumnWidth: 96 };
const AVPU_CHOICES = AVPU_LEVELS.map((level) => ({ value: level, label: level }));

interface MetricCellProps {
  metric: NumericMetric;
  label: string;
  text: string;
  isActive: boolean;
  isInvalid: boolean;
  dispatch: EditorDispatch;
}

const MetricCell = memo(function MetricCell({
  metric,
  label,
  text,
  isActive,
  isInvalid,
  dispatch,
}: MetricCellProps): ReactElement {
  const { isNarrow } = useLayout();
  const highlightClass = isInvalid
    ? 'border-danger bg-dangerSubtle'
    : 'border-accent bg-accentSubtle';
  // The padding makes up for the thicker border, so that the text does not shift.
  const frameClass =
    isActive || isInvalid ? `border-2 ${highlightClass}` : 'border border-outline p-px';
  return (
    <Touchable
      aria-label={text === '' ? label : `${label}, ${text}`}
      accessibilityState={{ selected: isActive }}
      haptic="key"
      className={`grow rounded-control ${frameClass}`}
      onPress={() => dispatch({ type: 'selectMetric', metric })}
    >
      <View className={isNarrow ? 'px-1' : 'px-2 py-1'}>
        <Text color="textSecondary">{label}</Text>
        <View className="flex-row items-center gap-0.5">
          <Text variant="title" className="min-h-9 shrink">
            {text}
          </Text>
          {isActive && <Caret />}
        </View>
      </View>
    </Touchable>
  );
});

const AvpuChoices = memo(function AvpuChoices({
  avpu,
  dispatch,
}: {
  avpu: AvpuLevel | null;
  dispatch: EditorDispatch;
}): ReactElement {
  return (
    <ChoiceGroup
      label={strings.metrics.names.avpu}
      choices={AVPU_CHOICES}
      selectedValue={avpu}
      minColumnWidth={36}
      onSelect={(level) => dispatch({ type: 'updateRecord', patch: { avpu: level } })}
      onClear={() => dispatch({ type: 'updateRecord', patch: { avpu: null } })}
    />
  );
});

interface MetricHintProps {
  metric: NumericMetric;
  tempUnit: TempUnit;
  editedSetId: string;
}

const MetricHint = memo(function MetricHint({
  metric,
  tempUnit,
  editedSetId,
}: MetricHintProps): ReactElement {
  const vitalSets = useNote((note) => note.vitalSets);
  const { formatRecentTime } = useNoteTimeFormat();
  const editedIndex = vitalSets.findIndex(({ id }) => id === editedSetId);
  const lastReading = listReadings(
    editedIndex === -1 ? vitalSets : vitalSets.slice(0, editedIndex),
    metric,
  ).at(-1);
  return (
    <View className="grow justify-center">
      <Text color="textSecondary">{`${strings.metrics.names[metric]}, ${getMetricUnit(metric, tempUnit)}`}</Text>
      {lastReading && (
        <Text color="textSecondary">
          {strings.vitals.lastValue(
            formatReading(metric, lastReading.value, tempUnit),
            formatRecentTime(lastReading.takenAt),
          )}
        </Text>
      )}
    </View>
  );
});

function EditorKeypad({
  activeMetric,
  dispatch,
}: {
  activeMetric: NumericMetric;
  dispatch: EditorDispatch;
}): ReactElement {
  const { openSheet } = useSheets();
  const countedMetric = activeMetric === 'hr' || activeMetric === 'rr' ? activeMetric : null;
  const handleKey = (key: KeypadKey): void => dispatch({ type: 'pressKey', key });

  const replaceText = (text: string): void => dispatch({ type: 'replaceCellText', text });
  const commandKeys = {
    primary: {
      label: strings.keypad.next,
      icon: ArrowRight,
      onPress: () => dispatch({ type: 'selectNextMetric' }),
    },
    secondary: countedMetric
      ? {
          label: strings.keypad.count,
          icon: Timer,
          onPress: () =>
            openSheet(
              <CountSheet metric={countedMetric} onAccept={(rate) => replaceText(String(rate))} />,
            ),
        }
      : { label: strings.common.clear, icon: Eraser, onPress: () => replaceText('') },
  };

  return <Keypad hasDecimalPoint onKey={handleKey} commandKeys={commandKeys} />;
}

interface MetricsPageProps {
  state: VitalSetEditorState;
  dispatch: EditorDispatch;
  message: ReactNode;
  /** Controls that scroll with the cells. */
  children: ReactNode;
}

export function MetricsPage({
  state,
  dispatch,
  message,
  children,
}: MetricsPageProps): ReactElement {
  const { entry, activeMetric, announcedMetric, issue } = state;
  useAnnouncement(announcedMetric && strings.metrics.names[announcedMetric]);
  const columnCount = useLayout().getColumnCount(CELL_GRID);
  const { scrollRef, handleViewportLayout, handleGridLayout } = useActiveCellInView({
    rowIndex: Math.floor(NUMERIC_METRICS.indexOf(activeMetric) / columnCount),
    rowCount: Math.ceil(NUMERIC_METRICS.length / columnCount),
    cellContent: `${activeMetric} ${getCellText(entry, activeMetric)}`,
  });

  return (
    <KeypadLayout
      scrollRef={scrollRef}
      onViewportLayout={handleViewportLayout}
      message={message}
      keypad={<EditorKeypad activeMetric={activeMetric} dispatch={dispatch} />}
    >
      <View onLayout={handleGridLayout}>
        <Grid {...CELL_GRID}>
          {NUMERIC_METRICS.map((metric) => (
            <MetricCell
              key={metric}
              metric={metric}
              label={getMetricLabel(metric, entry.tempUnit)}
              text={getCellText(entry, metric)}
              isActive={metric === activeMetric}
              isInvalid={metric === issue?.field}
              dispatch={dispatch}
            />
          ))}
        </Grid>
      </View>
      <AvpuChoices avpu={entry.record.avpu} dispatch={dispatch} />
      {children}
      {!message && (
        <MetricHint metric={activeMetric} tempUnit={entry.tempUnit} editedSetId={entry.record.id} />
      )}
    </KeypadLayout>
  );
}
