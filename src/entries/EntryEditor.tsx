import type { ReactElement } from 'react';

import { InterventionEditor } from './InterventionEditor';
import { VitalSetEditor } from './VitalSetEditor';
import type { PendingEntry } from '../domain/pendingEntry';

export function EntryEditor({ entry }: { entry: PendingEntry }): ReactElement {
  return entry.kind === 'vitalSet' ? (
    <VitalSetEditor initialEntry={entry} />
  ) : (
    <InterventionEditor initialEntry={entry} />
  );
}
