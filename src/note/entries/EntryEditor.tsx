import type { ReactElement } from 'react';

import type { PendingEntry } from '../../domain/pendingEntry';
import { InterventionEditor } from '../plan/InterventionEditor';
import { VitalSetEditor } from '../vitals/VitalSetEditor';

export function EntryEditor({ entry }: { entry: PendingEntry }): ReactElement {
  return entry.kind === 'vitalSet' ? (
    <VitalSetEditor initialEntry={entry} />
  ) : (
    <InterventionEditor initialEntry={entry} />
  );
}
