import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import type { MessageBatch } from '../../../domain/reportCheckpoint';
import { formatTimeAgo } from '../../../formatting/formatTime';
import { strings } from '../../../i18n/en';
import { countOpenedMessages, hasChangedSinceBatch } from '../../../reports/radio/messageBatch';
import { useNote } from '../../../stores/NoteContext';
import { useNow } from '../../../stores/StoresContext';
import { Notice } from '../../../ui/Notice';
import { useNoteTimeFormat } from '../../useNoteFormat';

const { messages } = strings;

/** States the age and the progress of `batch`, and whether the note has changed since. */
export function BatchNotice({ batch }: { batch: MessageBatch }): ReactElement {
  const note = useNote((openNote) => openNote);
  const now = useNow();
  const { formatRecentTime } = useNoteTimeFormat();
  const sentences = [
    messages.batchAge(formatRecentTime(batch.at), formatTimeAgo(batch.at, now)),
    messages.batchProgress(countOpenedMessages(batch), batch.messages.length),
    ...(hasChangedSinceBatch(note, batch) ? [messages.batchOutdated] : []),
  ];
  return <Notice icon={Clock} message={sentences.join('\n')} />;
}
