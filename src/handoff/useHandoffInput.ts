import type { HandoffInput } from './handoffModel';
import type { TempUnit } from '../domain/temperature';
import type { VitalsNotation } from '../i18n/formatVitals';
import { useNote } from '../notes/NoteContext';
import { useUnsavedWork } from '../notes/useUnsavedWork';
import { useNow, useSetting } from '../stores/StoresContext';

export function useHandoffInput(getNotation: (tempUnit: TempUnit) => VitalsNotation): HandoffInput {
  const note = useNote((openNote) => openNote);
  const unsavedWork = useUnsavedWork();
  const tempUnit = useSetting('tempUnit');
  const now = useNow();
  return { note, unsavedWork, now, notation: getNotation(tempUnit) };
}
