import type { TempUnit } from '../../domain/temperature';
import type { VitalsNotation } from '../../formatting/formatVitals';
import type { HandoffInput } from '../../reports/handoffModel';
import { useNow, useSetting } from '../../stores/StoresContext';
import { useNote } from '../../stores/NoteContext';
import { useUnsavedWork } from '../useUnsavedWork';

export function useHandoffInput(getNotation: (tempUnit: TempUnit) => VitalsNotation): HandoffInput {
  const note = useNote((openNote) => openNote);
  const unsavedWork = useUnsavedWork();
  const tempUnit = useSetting('tempUnit');
  const now = useNow();
  return { note, unsavedWork, now, notation: getNotation(tempUnit) };
}
