import type { InstantFormatter } from './formatTime';
import { isEditedAfterCompletion, type Note, type UnreadableValue } from '../domain/note';
import { hasClockChanged } from '../domain/timedEntry';
import { strings } from '../i18n/en';

const { noteNotices } = strings;

export interface NoteNotice {
  kind: 'editedAfterCompletion' | 'pendingEntry' | 'failedSave' | 'clockChanged' | 'unreadable';
  /** ASCII, and never a value of a pending entry. */
  message: string;
}

function getUnreadableName(value: UnreadableValue): string {
  switch (value.type) {
    case 'field':
      return value.id === 'reasons' ? strings.handoff.reasons : strings.fields[value.id];
    case 'finding':
      return strings.exam.findingsField(strings.exam.regions[value.id]);
    default:
      return noteNotices.unreadableNames[value.type];
  }
}

function getLastEditTime({ amendments, unitemizedEditAt }: Note): number {
  return amendments.reduce((latest, { at }) => Math.max(latest, at), unitemizedEditAt ?? 0);
}

/**
 * What a reader must know about the record itself, for the overview and every report. If
 * `hasFailedSave`, `note` already includes the values whose save failed.
 */
export function listNoteNotices(
  { note, hasFailedSave }: { note: Note; hasFailedSave: boolean },
  formatInstant: InstantFormatter,
): NoteNotice[] {
  const notices: NoteNotice[] = [];
  if (isEditedAfterCompletion(note)) {
    const message = noteNotices.editedAt(formatInstant(getLastEditTime(note)));
    notices.push({ kind: 'editedAfterCompletion', message });
  }
  for (const entryKind of new Set(note.pendingEntries.map(({ record }) => record.kind))) {
    const message = noteNotices.pendingEntry(strings.unsaved.names[entryKind]);
    notices.push({ kind: 'pendingEntry', message });
  }
  if (hasFailedSave) notices.push({ kind: 'failedSave', message: noteNotices.failedSave });
  if (hasClockChanged(note))
    notices.push({ kind: 'clockChanged', message: noteNotices.clockChanged });
  if (note.unreadableValues.length > 0) {
    const names = [...new Set(note.unreadableValues.map(getUnreadableName))];
    notices.push({ kind: 'unreadable', message: noteNotices.unreadable(names.join('; ')) });
  }
  return notices;
}
