import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { useVitalSetSheets } from './useVitalSetSheets';
import type { VitalSet } from '../../domain/vitalSet';
import { describeVitalSet } from '../../formatting/formatVitals';
import { getScreenNotation } from '../../formatting/vitalsNotation';
import { strings } from '../../i18n/en';
import { useSetting } from '../../stores/StoresContext';
import { IconButton } from '../../ui/Button';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { DeleteEntrySheet } from '../entries/DeleteEntrySheet';
import { EntryCard } from '../entries/EntryCard';

interface VitalSetRowProps {
  vitalSet: VitalSet;
  previousInstant: number | undefined;
}

export function VitalSetRow({ vitalSet, previousInstant }: VitalSetRowProps): ReactElement {
  const { vitals } = strings;
  const notation = getScreenNotation(useSetting('tempUnit'));
  const { openSheet } = useSheets();
  const { editVitalSet } = useVitalSetSheets();
  const confirmDeletion = (): void =>
    openSheet(<DeleteEntrySheet entry={vitalSet} confirmLabel={vitals.deleteSet} />);
  return (
    <EntryCard
      instant={vitalSet.takenAt}
      previousInstant={previousInstant}
      actions={
        <>
          <IconButton label={vitals.deleteSet} icon={Trash} onPress={confirmDeletion} />
          <IconButton label={vitals.editSet} icon={Pencil} onPress={() => editVitalSet(vitalSet)} />
        </>
      }
    >
      <Text>{describeVitalSet(vitalSet, notation)}</Text>
    </EntryCard>
  );
}
