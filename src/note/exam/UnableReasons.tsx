import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';

import { EXAM_STATE_ICONS } from './examStateIcons';
import { listRegionsInState, type ExamRegion } from '../../domain/exam';
import { TEXT_LIMITS } from '../../domain/limits';
import { hasContent } from '../../domain/text';
import { formatNameList } from '../../formatting/formatText';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { useNote, useNoteCommands } from '../../stores/NoteContext';
import { Button } from '../../ui/Button';
import { GroupedCard } from '../../ui/Card';
import { LinkRow } from '../../ui/CardRows';
import { ScrollContent } from '../../ui/ScrollContent';
import { Sheet } from '../../ui/Sheet';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { usePatientHeader } from '../useNoteFormat';

/** Autosaves one reason to all of `regions`, which are in the UnableToExamine state. */
export function UnableReasonSheet({ regions }: { regions: ExamRegion[] }): ReactElement {
  const { createId } = useServices();
  const { closeSheet } = useSheets();
  const { stageTextEdit, flushEdits } = useNoteCommands();
  const [editSessionId] = useState(createId);
  const reason = useNote(({ exam }) => regions[0] && exam[regions[0]].unableReason) ?? '';

  function stageReason(unableReason: string): void {
    for (const region of regions)
      stageTextEdit({ type: 'setFinding', region, patch: { unableReason } }, editSessionId);
  }

  return (
    <Sheet
      {...usePatientHeader()}
      isFullHeight
      title={strings.exam.states.UnableToExamine}
      footer={
        <Button label={strings.common.done} variant="accent" icon={Check} onPress={closeSheet} />
      }
    >
      <ScrollContent>
        <TextField
          isSingleLine
          label={strings.exam.reason}
          value={reason}
          maxLength={TEXT_LIMITS.unableReason}
          onChangeText={stageReason}
          onBlur={flushEdits}
        />
        <Text color="textSecondary">
          {strings.exam.reasonHint(
            formatNameList(regions.map((region) => strings.exam.regions[region])),
          )}
        </Text>
      </ScrollContent>
    </Sheet>
  );
}

/** One row for each distinct reason. It opens the reason for editing. */
export function UnableReasonList(): ReactElement | null {
  const { openSheet } = useSheets();
  const exam = useNote((note) => note.exam);
  const unableRegions = listRegionsInState(exam, 'UnableToExamine');
  const reasons = [...new Set(unableRegions.map((region) => exam[region].unableReason))];
  if (reasons.length === 0) return null;
  return (
    <GroupedCard>
      {reasons.map((reason) => {
        const regions = unableRegions.filter((region) => exam[region].unableReason === reason);
        return (
          <LinkRow
            key={reason}
            icon={EXAM_STATE_ICONS.UnableToExamine}
            title={strings.exam.unableCount(regions.length)}
            subtitle={hasContent(reason) ? reason : strings.exam.addReason}
            onPress={() => openSheet(<UnableReasonSheet regions={regions} />)}
          />
        );
      })}
    </GroupedCard>
  );
}
