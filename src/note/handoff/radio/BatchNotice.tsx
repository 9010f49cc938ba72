import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import type { MessageBatch } from '../../../domain/reportCheckpoint';
import { formatTimeAgo } from '../../../formatting/formatTime';
import { strings } from '../../../i18n/en';
import {
  countOpenedMessages,
  hasChangedSinceBatch,
  type MessageSnapshot,
} from '../../../reports/radio/messageBatch';
import { useNote } from '../../../stores/NoteContext';
import { useNow } from '../../../stores/StoresContext';
import { Notice } from '../../../ui/Notice';
import { useNoteTimeFormat } from '../../useNoteFormat';

const { messages } = strings;

interface SnapshotNoticeProps {
  snapshot: MessageSnapshot;
  isOutdated?: boolean;
}

/** States the time, the age and the progress of `snapshot`. */
export function SnapshotNotice({ snapshot, isOutdated }: SnapshotNoticeProps): ReactElement {
  const now = useNow();
  const { formatRecentTime } = useNoteTimeFormat();
  const sentences = [
    messages.batchAge(formatRecentTime(snapshot.at), formatTimeAgo(snapshot.at, now)),
    messages.batchProgress(countOpenedMessages(snapshot), snapshot.messages.length),
    ...(isOutdated ? [messages.batchOutdated] : []),
  ];
  return <Notice icon={Clock} message={sentences.join('\n')} />;
}

/** Also states whether the note has changed since `batch`. */
export function BatchNotice({ batch }: { batch: MessageBatch }): ReactElement {
  const note = useNote((openNote) => openNote);
  return <SnapshotNotice snapshot={batch} isOutdated={hasChangedSinceBatch(note, batch)} />;
}
