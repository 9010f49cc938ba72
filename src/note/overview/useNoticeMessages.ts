import { useShallow } from 'zustand/react/shallow';

import { listNoteNotices, type NoteNotice } from '../../formatting/noteNotices';
import { useNote } from '../../stores/NoteContext';
import { useNoteTimeFormat } from '../useNoteFormat';

/** A failed save is excluded as a `kind`, because the pinned notice states it on every screen. */
export function useNoticeMessages(kind: Exclude<NoteNotice['kind'], 'failedSave'>): string[] {
  const { formatRecentTime } = useNoteTimeFormat();
  return useNote(
    useShallow((note) =>
      listNoteNotices({ note, hasFailedSave: false }, formatRecentTime)
        .filter((notice) => notice.kind === kind)
        .map(({ message }) => message),
    ),
  );
}
