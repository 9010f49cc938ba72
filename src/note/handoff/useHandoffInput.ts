import type { TempUnit } from '../../domain/temperature';
import type { VitalsNotation } from '../../formatting/vitalsNotation';
import type { ReportInput } from '../../reports/reportInput';
import { useHasFailedSave, useNote } from '../../stores/NoteContext';
import { useNow, useSetting } from '../../stores/StoresContext';

export function useHandoffInput(getNotation: (tempUnit: TempUnit) => VitalsNotation): ReportInput {
  const note = useNote((openNote) => openNote);
  const hasFailedSave = useHasFailedSave(note.id);
  const tempUnit = useSetting('tempUnit');
  const now = useNow();
  return { note, hasFailedSave, now, notation: getNotation(tempUnit) };
}
