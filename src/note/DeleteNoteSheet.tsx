import type { ReactElement } from 'react';

import { strings } from '../i18n/en';
import { useCommands } from '../stores/StoresContext';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

interface DeleteNoteSheetProps {
  noteId: string;
  patientTitle: string;
  onDeleted?(): void;
}

export function DeleteNoteSheet({
  noteId,
  patientTitle,
  onDeleted,
}: DeleteNoteSheetProps): ReactElement {
  const { deleteNote } = useCommands();

  return (
    <ConfirmationSheet
      title={strings.deleteNote.title}
      body={strings.deleteNote.body(patientTitle)}
      confirmLabel={strings.deleteNote.confirm}
      onConfirm={() => deleteNote(noteId).then(onDeleted)}
    />
  );
}
