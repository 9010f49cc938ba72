import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { createDifferentialKey, useDifferentialText } from './useDifferentials';
import { TEXT_LIMITS } from '../../domain/limits';
import { hasContent } from '../../domain/text';
import { strings } from '../../i18n/en';
import { useStores } from '../../stores/StoresContext';
import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { Field } from '../../ui/Field';
import { ButtonPair } from '../../ui/Grid';
import { FailureNotice } from '../../ui/Notice';
import { ScrollContent } from '../../ui/ScrollContent';
import { Sheet } from '../../ui/Sheet';
import { useSheets } from '../../ui/SheetHost';
import { useAction } from '../../ui/useAction';
import { AutosavedTextField } from '../fields/AutosavedTextField';
import { useNote, useNoteId } from '../../stores/NoteContext';
import { usePatientHeader } from '../useNoteFormat';
import { useNoteCommands } from '../useNoteCommands';

const { assessment } = strings;

function PositionControls({ id }: { id: string }): ReactElement | null {
  const { writeNote } = useNoteCommands();
  const index = useNote((note) =>
    note.differentials.findIndex((differential) => differential.id === id),
  );
  const differentialCount = useNote((note) => note.differentials.length);
  const moving = useAction((toIndex: number) =>
    writeNote((repository, noteId) => repository.moveDifferential(noteId, id, toIndex)),
  );
  if (index === -1 || differentialCount < 2) return null;

  return (
    <Field label={assessment.position(index + 1, differentialCount)}>
      <ButtonPair>
        <Button
          label={assessment.moveUp}
          icon={ArrowUp}
          disabled={index === 0}
          onPress={() => moving.run(index - 1)}
        />
        <Button
          label={assessment.moveDown}
          icon={ArrowDown}
          disabled={index === differentialCount - 1}
          onPress={() => moving.run(index + 1)}
        />
      </ButtonPair>
      <FailureNotice {...moving} />
    </Field>
  );
}

export function DifferentialSheet({ id, isNew }: { id: string; isNew?: boolean }): ReactElement {
  const { autosaveStore } = useStores();
  const { openSheet, closeSheet } = useSheets();
  const { writeNote } = useNoteCommands();
  const noteId = useNoteId();
  const text = useDifferentialText(id);

  async function removeDifferential(): Promise<void> {
    await writeNote((repository) => repository.deleteDifferential(noteId, id));
    autosaveStore.getState().discardChanges(({ key }) => key === createDifferentialKey(noteId, id));
    closeSheet();
  }

  const finishing = useAction(async () =>
    hasContent(text.value) ? closeSheet() : removeDifferential(),
  );

  function confirmRemoval(): void {
    openSheet(
      <ConfirmationSheet
        title={assessment.removeTitle}
        body={strings.common.cannotUndo}
        confirmLabel={assessment.remove}
        onConfirm={removeDifferential}
      />,
    );
  }

  return (
    <Sheet
      {...usePatientHeader()}
      isFullHeight
      title={isNew ? assessment.add : assessment.edit}
      footer={
        <>
          <FailureNotice {...finishing} />
          <Button
            label={strings.common.done}
            variant="accent"
            icon={Check}
            onPress={finishing.run}
          />
        </>
      }
    >
      <ScrollContent>
        <AutosavedTextField
          isSingleLine
          autoFocus={isNew}
          text={text}
          label={assessment.field}
          maxLength={TEXT_LIMITS.differentialText}
        />
        {!isNew && <PositionControls id={id} />}
        {!isNew && (
          <Button
            label={assessment.remove}
            variant="dangerOutline"
            icon={Trash}
            onPress={confirmRemoval}
          />
        )}
      </ScrollContent>
    </Sheet>
  );
}
