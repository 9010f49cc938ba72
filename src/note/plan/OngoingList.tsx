import type { ReactElement } from 'react';

import { listRunningInterventions } from '../../domain/intervention';
import { openNotePage } from '../../shell/navigation';
import { useNote, useNoteId } from '../../stores/NoteContext';
import { Button } from '../../ui/Button';

/** One row for each intervention that is ongoing. A row opens Plan. */
export function OngoingList(): ReactElement[] {
  const noteId = useNoteId();
  return listRunningInterventions(useNote((note) => note.interventions)).map(
    ({ id, description }) => (
      <Button key={id} label={description} onPress={() => openNotePage(noteId, 'plan')} />
    ),
  );
}
