import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { PositionControls } from './PositionControls';
import { useDeleteBlankDifferentials } from './useDeleteBlankDifferentials';
import type { Differential } from '../../domain/differential';
import { TEXT_LIMITS } from '../../domain/limits';
import type { AutosavedEdit } from '../../domain/noteEdit';
import { hasContent } from '../../domain/text';
import { strings } from '../../i18n/en';
import { useNoteCommands } from '../../stores/NoteContext';
import { Button } from '../../ui/Button';
import { useCommand } from '../../ui/CommandRunner';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { Sheet } from '../../ui/Sheet';
import { useSheets } from '../../ui/SheetHost';
import { AutosavedTextField } from '../fields/AutosavedTextField';
import { FormContent } from '../fields/FormContent';
import { usePatientHeader } from '../useNoteFormat';

const { assessment } = strings;

/** Autosaves a problem's text. A blank `initialDifferential` is a new problem. */
export function DifferentialSheet({
  initialDifferential: { id, text: initialText },
}: {
  initialDifferential: Differential;
}): ReactElement {
  const { openSheet, closeSheet } = useSheets();
  const { editNote } = useNoteCommands();
  const header = usePatientHeader();
  const deleteBlankDifferentials = useDeleteBlankDifferentials();
  const discardNewDifferential = useCommand(() => {
    // The sheet closes first, so that a failed write cannot keep it open.
    closeSheet();
    return deleteBlankDifferentials();
  });
  const [text, setText] = useState(initialText);
  const isNew = !hasContent(initialText);

  /** While the field is blank, the note keeps `initialText`: a removal requires confirmation. */
  const getStoredText = (typedText: string): string =>
    hasContent(typedText) ? typedText : initialText;

  function createEdit(typedText: string): AutosavedEdit {
    return { type: 'saveDifferential', differential: { id, text: getStoredText(typedText) } };
  }

  function confirmRemoval(): void {
    setText(getStoredText(text));
    openSheet(
      <ConfirmationSheet
        label={header.label}
        title={assessment.removeTitle}
        body={`${getStoredText(text).trim()}\n\n${strings.common.cannotUndo}`}
        confirmLabel={assessment.remove}
        onConfirm={() =>
          editNote({ type: 'deleteDifferential', differentialId: id }).then(closeSheet)
        }
      />,
    );
  }

  function finishEditing(): void {
    if (hasContent(text)) closeSheet();
    else if (isNew) discardNewDifferential();
    else confirmRemoval();
  }

  return (
    <Sheet
      {...header}
      isFullHeight
      title={isNew ? assessment.add : assessment.edit}
      onDismiss={finishEditing}
      footer={
        <Button label={strings.common.done} variant="accent" icon={Check} onPress={finishEditing} />
      }
    >
      <FormContent>
        <AutosavedTextField
          isSingleLine
          autoFocus={isNew}
          label={assessment.field}
          value={text}
          maxLength={TEXT_LIMITS.differentialText}
          createEdit={createEdit}
          onChangeText={setText}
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
      </FormContent>
    </Sheet>
  );
}
