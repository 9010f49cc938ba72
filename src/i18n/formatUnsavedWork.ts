import { strings } from './en';
import type { UnsavedWork } from '../domain/pendingEntry';

/** States that unsaved work exists, without any of its values. Empty if there is none. */
export function describeUnsavedWork({ pendingEntries, hasFailedSave }: UnsavedWork): string[] {
  const messages: string[] = [
    ...new Set(pendingEntries.map(({ kind }) => strings.unsaved.pending[kind])),
  ];
  return hasFailedSave ? [...messages, strings.unsaved.failedSave] : messages;
}
