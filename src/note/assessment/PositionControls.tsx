import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { listFilledDifferentials } from '../../domain/completion';
import { strings } from '../../i18n/en';
import { useNote, useNoteCommands } from '../../stores/NoteContext';
import { Button } from '../../ui/Button';
import { useCommand } from '../../ui/CommandRunner';
import { Field } from '../../ui/Field';
import { ButtonPair } from '../../ui/Grid';

const { assessment } = strings;

export function PositionControls({ id }: { id: string }): ReactElement | null {
  const { getNote, editNote } = useNoteCommands();
  const ids = useNote(useShallow((note) => listFilledDifferentials(note).map((row) => row.id)));
  const index = ids.indexOf(id);

  /** `toIndex` is an index of the stored list, which can also have blank rows. */
  function movePastNeighbor(step: -1 | 1): Promise<void> {
    const toIndex = getNote().differentials.findIndex((row) => row.id === ids[index + step]);
    return editNote({ type: 'moveDifferential', differentialId: id, toIndex });
  }
  const moveUp = useCommand(() => movePastNeighbor(-1));
  const moveDown = useCommand(() => movePastNeighbor(1));
  if (index === -1 || ids.length < 2) return null;

  return (
    <Field label={assessment.position(index + 1, ids.length)}>
      <ButtonPair>
        <Button label={assessment.moveUp} icon={ArrowUp} disabled={index === 0} onPress={moveUp} />
        <Button
          label={assessment.moveDown}
          icon={ArrowDown}
          disabled={index === ids.length - 1}
          onPress={moveDown}
        />
      </ButtonPair>
    </Field>
  );
}
