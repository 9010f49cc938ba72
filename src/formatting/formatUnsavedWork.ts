import type { UnsavedWork } from '../domain/pendingEntry';
import { strings } from '../i18n/en';

/** States that unsaved work exists, without any of its values. Empty if there is none. */
export function describeUnsavedWork({ pendingEntries, hasFailedSave }: UnsavedWork): string[] {
  const messages: string[] = [
    ...new Set(pendingEntries.map(({ kind }) => strings.unsaved.pending[kind])),
  ];
  return hasFailedSave ? [...messages, strings.unsaved.failedSave] : messages;
}
