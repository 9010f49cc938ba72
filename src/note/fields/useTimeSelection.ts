import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';

import {
  createTimeSelection,
  resolveTimeSelection,
  type TimeSelection,
} from '../../domain/keyedTime';
import { useServices } from '../../services/ServicesContext';
import { useNote } from '../../stores/NoteContext';
import { useNow } from '../../stores/StoresContext';
import { applyKeypadKey, DELETE_KEY, type KeypadKey } from '../../ui/Keypad';
import { useNoteTimeFormat } from '../useNoteFormat';

export interface TimeSelectionControls {
  /** Null while the keyed digits are not a time of day. */
  selectedInstant: number | null;
  dayText: string;
  timeText: string;
  /** The next digit replaces `timeText`. */
  isTextSelected: boolean;
  /** The provider keyed digits or chose a day. */
  isKeyed: boolean;
  /** The selection holds input that closing the sheet would lose. */
  hasInput: boolean;
  applyKey(key: KeypadKey): void;
  shiftDays(dayCount: number): void;
  shiftMinutes(minuteCount: number): void;
  selectNow(): void;
  selectText(): void;
}

function formatDigits(digits: string): string {
  return digits.length < 3 ? digits : `${digits.slice(0, -2)}:${digits.slice(-2)}`;
}

/** The state of a time sheet's input. `onChange` is called on each input. */
export function useTimeSelection(
  initialInstant: number,
  onChange: () => void,
): TimeSelectionControls {
  const { clock } = useServices();
  const { formatTime, formatDay } = useNoteTimeFormat();
  const utcOffsetMinutes = useNote((note) => note.utcOffsetMinutes);
  /** Null until the first input. */
  const [editedSelection, setEditedSelection] = useState<TimeSelection | null>(null);
  const [isTextSelected, setIsTextSelected] = useState(true);
  const selection = editedSelection ?? createTimeSelection(initialInstant);
  const { baseInstant, digits, isDayChosen } = selection;
  const selectedInstant = resolveTimeSelection(selection, useNow(), utcOffsetMinutes);
  const displayedInstant = selectedInstant ?? baseInstant;
  const timeText = digits === null ? formatTime(baseInstant) : formatDigits(digits);

  function updateSelection(changes: Partial<TimeSelection>): void {
    const updated = { ...selection, ...changes };
    setEditedSelection(updated);
    setIsTextSelected(updated.digits === null);
    onChange();
  }

  return {
    selectedInstant,
    timeText,
    isTextSelected,
    dayText: formatDay(displayedInstant),
    isKeyed: digits !== null || isDayChosen,
    hasInput: editedSelection !== null && digits !== '',
    applyKey(key) {
      const isReplacing = isTextSelected && key !== DELETE_KEY;
      const editedDigits = isReplacing ? '' : timeText.replace(':', '');
      updateSelection({ digits: applyKeypadKey(editedDigits, key) });
    },
    shiftDays: (dayCount) =>
      updateSelection({
        baseInstant: displayedInstant + dayCount * millisecondsInDay,
        isDayChosen: true,
      }),
    shiftMinutes: (minuteCount) =>
      updateSelection({
        baseInstant: displayedInstant + minuteCount * millisecondsInMinute,
        digits: null,
      }),
    selectNow: () => updateSelection(createTimeSelection(clock.getNow())),
    selectText: () => setIsTextSelected(true),
  };
}
