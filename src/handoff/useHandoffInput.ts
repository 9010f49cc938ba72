import { useMemo } from 'react';

import type { TempUnit } from '../domain/temperature';
import type { VitalsNotation } from '../i18n/formatVitals';
import { useNote } from '../notes/NoteContext';
import { useUnsavedWork } from '../notes/useUnsavedWork';
import { useNow, useSetting } from '../stores/StoresContext';
import type { HandoffInput } from './handoffModel';

export function useHandoffInput(getNotation: (tempUnit: TempUnit) => VitalsNotation): HandoffInput {
  const note = useNote((openNote) => openNote);
  const unsavedWork = useUnsavedWork();
  const tempUnit = useSetting('tempUnit');
  const now = useNow();
  return useMemo(
    () => ({ note, unsavedWork, now, notation: getNotation(tempUnit) }),
    [note, unsavedWork, now, getNotation, tempUnit],
  );
}
