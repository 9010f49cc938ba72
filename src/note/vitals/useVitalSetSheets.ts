import { VitalSetEditor } from './VitalSetEditor';
import { createBlankVitalSet, type VitalSet } from '../../domain/vitalSet';
import { createPendingVitalSet } from '../../domain/vitalSetEntry';
import { useSetting } from '../../stores/StoresContext';
import { useEntrySheets } from '../entries/useEntrySheets';

export interface VitalSetSheets {
  addVitalSet(): void;
  editVitalSet(vitalSet: VitalSet): void;
}

export function useVitalSetSheets(): VitalSetSheets {
  const { openEntry } = useEntrySheets(VitalSetEditor);
  const tempUnit = useSetting('tempUnit');
  return {
    addVitalSet: () =>
      openEntry((now, id) => createPendingVitalSet(createBlankVitalSet(id, now), now, tempUnit)),
    editVitalSet: (vitalSet) => openEntry((now) => createPendingVitalSet(vitalSet, now, tempUnit)),
  };
}
