import { buildMessages, type ReportScope } from './radioText';
import { groupUnreportedChanges, hasChanges } from './unreportedChanges';
import type { Note } from '../../domain/note';
import { listUnreportedChanges } from '../../domain/noteFacts';
import type { MessageBatch, ReportCheckpoint, ShortMessage } from '../../domain/reportCheckpoint';
import type { ReportInput } from '../reportInput';

/** Messages whose text and time no longer follow the note. */
export type MessageSnapshot = Pick<MessageBatch, 'at' | 'messages'>;

/** The checkpoint of a report or an update that states `note`. */
export function createCheckpoint(note: Note, id: string, at: number): ReportCheckpoint {
  return { id, at, changes: listUnreportedChanges(note).map(({ key, after }) => ({ key, after })) };
}

export function createUnopenedMessages(texts: string[]): ShortMessage[] {
  return texts.map((text) => ({ text, wasOpened: false }));
}

/** Snapshots the messages of `input`, and the content that marking them reported covers. */
export function createMessageBatch(
  input: ReportInput,
  scope: ReportScope,
  id: string,
): MessageBatch {
  return {
    ...createCheckpoint(input.note, id, input.now),
    messages: createUnopenedMessages(buildMessages(input, scope)),
  };
}

export function getBatchCheckpoint({ id, at, changes }: MessageBatch): ReportCheckpoint {
  return { id, at, changes };
}

export function setMessageOpened(
  messages: ShortMessage[],
  messageIndex: number,
  wasOpened: boolean,
): ShortMessage[] {
  return messages.map((message, index) =>
    index === messageIndex ? { ...message, wasOpened } : message,
  );
}

export function countOpenedMessages({ messages }: MessageSnapshot): number {
  return messages.filter(({ wasOpened }) => wasOpened).length;
}

/** Whether the update after `batch` has any changes. */
export function hasChangedSinceBatch(note: Note, batch: MessageBatch): boolean {
  const reportCheckpoints = [...note.reportCheckpoints, batch];
  return hasChanges(groupUnreportedChanges({ ...note, reportCheckpoints }));
}
