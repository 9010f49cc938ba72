import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { DifferentialSheet } from './DifferentialSheet';
import { useDeleteBlankDifferentials } from './useDeleteBlankDifferentials';
import { MAX_DIFFERENTIAL_COUNT } from '../../domain/limits';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { useNote } from '../../stores/NoteContext';
import { Button } from '../../ui/Button';
import { useCommand } from '../../ui/CommandRunner';
import { ButtonPair } from '../../ui/Grid';
import { Notice } from '../../ui/Notice';
import { useSheets } from '../../ui/SheetHost';
import { NextSectionButton } from '../NoteScreen';

interface AssessmentFooterProps {
  problemCount: number;
  /** Receives the id that the new problem will have. */
  onAdd(id: string): void;
}

export function AssessmentFooter({ problemCount, onAdd }: AssessmentFooterProps): ReactElement {
  const { createId } = useServices();
  const { openSheet } = useSheets();
  const hasBlankRows = useNote((note) => note.differentials.length) > problemCount;
  const deleteBlankDifferentials = useDeleteBlankDifferentials();

  function addDifferential(): void {
    const id = createId();
    onAdd(id);
    openSheet(<DifferentialSheet initialDifferential={{ id, text: '' }} />);
  }

  const replaceBlankRows = useCommand(() => deleteBlankDifferentials().then(addDifferential));

  if (problemCount >= MAX_DIFFERENTIAL_COUNT) {
    return (
      <>
        <Notice message={strings.assessment.limitReached(MAX_DIFFERENTIAL_COUNT)} />
        <NextSectionButton section="assessment" />
      </>
    );
  }
  return (
    <ButtonPair>
      <Button
        label={strings.assessment.add}
        variant="accent"
        icon={Plus}
        onPress={hasBlankRows ? replaceBlankRows : addDifferential}
      />
      <NextSectionButton section="assessment" />
    </ButtonPair>
  );
}
