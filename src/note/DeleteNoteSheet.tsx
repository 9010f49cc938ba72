import type { ReactElement } from 'react';

import { strings } from '../i18n/en';
import { useStores } from '../stores/StoresContext';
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
  const { databaseStore, autosaveStore } = useStores();

  async function deleteNote(): Promise<void> {
    await databaseStore.getState().deleteNote(noteId);
    autosaveStore.getState().discardChanges((change) => change.noteId === noteId);
    onDeleted?.();
  }

  return (
    <ConfirmationSheet
      title={strings.deleteNote.title}
      body={strings.deleteNote.body(patientTitle)}
      confirmLabel={strings.deleteNote.confirm}
      onConfirm={deleteNote}
    />
  );
}
