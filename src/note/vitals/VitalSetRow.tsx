import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { METRIC_GROUPS, type MetricGroup } from './metricGroups';
import { useVitalSetSheets } from './useVitalSetSheets';
import { METRICS } from '../../domain/metrics';
import type { TempUnit } from '../../domain/temperature';
import { summarizeMetric } from '../../domain/trend';
import type { VitalSet } from '../../domain/vitalSet';
import { formatBloodPressure, SIGN_NAMES } from '../../formatting/formatSigns';
import { formatReading, getMetricLabel } from '../../formatting/formatTrend';
import { describeVitalSet } from '../../formatting/formatVitals';
import { getScreenNotation } from '../../formatting/vitalsNotation';
import { strings } from '../../i18n/en';
import { useSetting } from '../../stores/StoresContext';
import { IconButton } from '../../ui/Button';
import { Grid } from '../../ui/Grid';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { DeleteEntrySheet } from '../entries/DeleteEntrySheet';
import { EntryCard } from '../entries/EntryCard';
import { useNoteTimeFormat } from '../useNoteFormat';

const UNCHARTED_SIGNS = SIGN_NAMES.filter((name) => METRICS.every((metric) => metric !== name));

function formatCell(
  [metric]: MetricGroup,
  vitalSet: VitalSet,
  tempUnit: TempUnit,
): { label: string; value: string | null } {
  if (metric === 'sbp')
    return { label: strings.metrics.bloodPressure, value: formatBloodPressure(vitalSet) };
  const { latest } = summarizeMetric([vitalSet], metric);
  return {
    label: getMetricLabel(metric, tempUnit),
    value: latest ? formatReading(metric, latest.value, tempUnit) : null,
  };
}

interface VitalSetRowProps {
  vitalSet: VitalSet;
  previousInstant: number | undefined;
}

export function VitalSetRow({ vitalSet, previousInstant }: VitalSetRowProps): ReactElement {
  const { vitals } = strings;
  const tempUnit = useSetting('tempUnit');
  const time = useNoteTimeFormat().formatRecentTime(vitalSet.takenAt);
  const { openSheet } = useSheets();
  const { editVitalSet } = useVitalSetSheets();
  const cells = METRIC_GROUPS.map((group) => formatCell(group, vitalSet, tempUnit));
  const otherSigns = describeVitalSet(vitalSet, getScreenNotation(tempUnit), UNCHARTED_SIGNS);

  return (
    <EntryCard
      instant={vitalSet.takenAt}
      previousInstant={previousInstant}
      actions={
        <>
          <IconButton
            label={vitals.deleteSet}
            icon={Trash}
            accessibilityHint={time}
            onPress={() =>
              openSheet(<DeleteEntrySheet entry={vitalSet} confirmLabel={vitals.deleteSet} />)
            }
          />
          <IconButton
            label={vitals.editSet}
            icon={Pencil}
            variant="tinted"
            accessibilityHint={time}
            onPress={() => editVitalSet(vitalSet)}
          />
        </>
      }
    >
      {cells.some(({ value }) => value !== null) && (
        <View className="mt-1.5 border-t border-divider pt-2">
          <Grid isDense maxColumnCount={3} minColumnWidth={96} inset={30}>
            {cells.map(({ label, value }) => (
              <View key={label} accessible className="pb-1">
                <Text color="textSecondary">{label}</Text>
                <Text variant="heading" color={value === null ? 'textSecondary' : 'text'}>
                  {value ?? strings.common.blankValue}
                </Text>
              </View>
            ))}
          </Grid>
        </View>
      )}
      {otherSigns !== '' && (
        <View className="mt-1 border-t border-divider pt-2.5">
          <Text>{otherSigns}</Text>
        </View>
      )}
    </EntryCard>
  );
}
