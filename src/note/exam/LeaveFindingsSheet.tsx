import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';

import type { ExamRegion, ExamState } from '../../domain/exam';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { useNoteCommands } from '../../stores/NoteContext';
import { GroupedCard } from '../../ui/Card';
import { LinkRow } from '../../ui/CardRows';
import { useCommand } from '../../ui/CommandRunner';
import { ScrollContent } from '../../ui/ScrollContent';
import { Sheet } from '../../ui/Sheet';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { usePatientHeader } from '../useNoteFormat';

interface LeaveFindingsSheetProps {
  region: ExamRegion;
  /** The state after "Entered in error". A resolved region is always in NoFindings. */
  selectedState: ExamState;
}

/** Asks why a region with recorded findings leaves the Findings state. */
export function LeaveFindingsSheet({
  region,
  selectedState,
}: LeaveFindingsSheetProps): ReactElement {
  const { exam } = strings;
  const { clock, createId, playHaptic } = useServices();
  const { editNote, stageEdit } = useNoteCommands();
  const { closeSheet } = useSheets();

  const resolveFindings = useCommand(async () => {
    const at = clock.getNow();
    await editNote({
      type: 'saveEntry',
      entry: { kind: 'resolution', id: createId(), at, sortAt: at, region },
    });
    playHaptic('confirm');
    closeSheet();
  });

  function markEnteredInError(): void {
    stageEdit({ type: 'setFinding', region, patch: { state: selectedState } });
    closeSheet();
  }

  return (
    <Sheet {...usePatientHeader()} title={exam.findingsField(exam.regions[region])}>
      <ScrollContent>
        <Text color="textSecondary">{exam.leaveQuestion}</Text>
        <GroupedCard tone="inset">
          <LinkRow
            icon={CircleCheck}
            title={strings.entryKinds.resolution}
            subtitle={exam.resolvedEffect}
            onPress={resolveFindings}
          />
          <LinkRow
            icon={Eraser}
            title={exam.enteredInError}
            subtitle={exam.enteredInErrorEffect}
            onPress={markEnteredInError}
          />
        </GroupedCard>
      </ScrollContent>
    </Sheet>
  );
}
