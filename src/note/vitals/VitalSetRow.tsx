import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { VitalSet } from '../../domain/vitalSet';
import {
  describeObservations,
  describeVitalSet,
  listTableCells,
  listTableHeadings,
} from '../../formatting/formatVitals';
import { getScreenNotation } from '../../formatting/vitalsNotation';
import { strings } from '../../i18n/en';
import { useSetting } from '../../stores/StoresContext';
import { IconButton } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { Grid } from '../../ui/Grid';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { EntryCard } from '../entries/EntryCard';
import { useEntryRemoval } from '../entries/useEntryRemoval';
import { useEntrySheets } from '../entries/useEntrySheets';
import { useNoteTimeFormat } from '../useNoteFormat';

interface VitalSetRowProps {
  vitalSet: VitalSet;
  previousInstant: number | undefined;
}

export const VitalSetRow = memo(function VitalSetRow({
  vitalSet,
  previousInstant,
}: VitalSetRowProps): ReactElement {
  const { vitals } = strings;
  const notation = getScreenNotation(useSetting('tempUnit'));
  const time = useNoteTimeFormat().formatRecentTime(vitalSet.takenAt);
  const { openSheet } = useSheets();
  const { editVitalSet } = useEntrySheets();
  const deleteVitalSet = useEntryRemoval('deleteVitalSet');
  const cells = listTableCells(vitalSet, notation);
  const observations = describeObservations(vitalSet);

  function confirmDeletion(): void {
    openSheet(
      <ConfirmationSheet
        title={vitals.deleteTitle(time)}
        body={`${describeVitalSet(vitalSet, notation)}\n\n${strings.common.cannotUndo}`}
        confirmLabel={vitals.deleteSet}
        onConfirm={() => deleteVitalSet(vitalSet.id)}
      />,
    );
  }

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
            onPress={confirmDeletion}
          />
          <IconButton
            label={vitals.editSet}
            icon={Pencil}
            accessibilityHint={time}
            onPress={() => editVitalSet(vitalSet)}
          />
        </>
      }
    >
      <Grid isDense maxColumnCount={3} minColumnWidth={98} inset={30}>
        {listTableHeadings(notation).map((heading, index) => (
          <View key={heading} accessible>
            <Text color="textSecondary">{heading}</Text>
            <Text variant="heading" color={cells[index] ? 'text' : 'textSecondary'}>
              {cells[index] ?? strings.common.blankValue}
            </Text>
          </View>
        ))}
      </Grid>
      {observations !== '' && <Text className="mt-1">{observations}</Text>}
    </EntryCard>
  );
});
