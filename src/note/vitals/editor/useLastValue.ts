import { useEditorState } from './EditorContext';
import { sortByRecency } from '../../../domain/timedEntry';
import { findLatestValues } from '../../../domain/trend';
import type { VitalSet } from '../../../domain/vitalSet';
import { strings } from '../../../i18n/en';
import { useNote } from '../../../stores/NoteContext';
import { useNoteTimeFormat } from '../../useNoteFormat';

/** Returns null if the sign is blank in `vitalSet`. */
export type SignFormatter = (vitalSet: VitalSet) => string | null;

/**
 * "Last: A+Ox4 at 14:20", from the sets before the edited one. Values from one set share their
 * time. Null if no formatter finds a value.
 */
export function useLastValue(formatters: SignFormatter[]): string | null {
  const { formatRecentTime } = useNoteTimeFormat();
  const editedSetId = useEditorState((state) => state.entry.record.id);
  const vitalSets = sortByRecency(useNote((note) => note.vitalSets));
  const editedIndex = vitalSets.findIndex(({ id }) => id === editedSetId);
  const earlierSets = editedIndex === -1 ? vitalSets : vitalSets.slice(0, editedIndex);

  const textsByTime = new Map<number, string[]>();
  for (const formatSign of formatters) {
    const { latest } = findLatestValues(earlierSets, (vitalSet) => {
      const text = formatSign(vitalSet);
      return text === null ? null : { text, takenAt: vitalSet.takenAt };
    });
    if (latest)
      textsByTime.set(latest.takenAt, [...(textsByTime.get(latest.takenAt) ?? []), latest.text]);
  }
  const phrases = [...textsByTime].map(
    ([takenAt, texts]) => `${texts.join(', ')} ${strings.trend.at(formatRecentTime(takenAt))}`,
  );
  return phrases.length === 0 ? null : strings.vitals.lastValue(phrases.join('; '));
}
