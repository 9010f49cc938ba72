import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import type { ExamRegion } from '../../domain/exam';
import { TEXT_LIMITS } from '../../domain/limits';
import { strings } from '../../i18n/en';
import { useNote, useNoteCommands } from '../../stores/NoteContext';
import { IconButton } from '../../ui/Button';
import { useSheets } from '../../ui/SheetHost';
import { EntryTimeButton } from '../entries/EntryTimeButton';
import { AutosavedTextField } from '../fields/AutosavedTextField';
import { TimeSheet } from '../fields/TimeSheet';

export function FindingTextField({
  region,
  autoFocus,
}: {
  region: ExamRegion;
  autoFocus?: boolean;
}): ReactElement {
  return (
    <AutosavedTextField
      label={strings.exam.findingsField(strings.exam.regions[region])}
      value={useNote((note) => note.exam[region].text)}
      maxLength={TEXT_LIMITS.findingText}
      autoFocus={autoFocus}
      createEdit={(text) => ({ type: 'setFinding', region, patch: { text } })}
    />
  );
}

/** A finding that was stored in format 1 has no time, and shows only the button that sets one. */
export function FindingTimeButton({ region }: { region: ExamRegion }): ReactElement {
  const { openSheet } = useSheets();
  const { stageEdit } = useNoteCommands();
  const notedAt = useNote((note) => note.exam[region].notedAt);
  const label = strings.exam.findingTime(strings.exam.regions[region]);

  function setNotedAt(instant: number): void {
    stageEdit({ type: 'setFinding', region, patch: { notedAt: instant } });
  }

  if (notedAt !== null)
    return <EntryTimeButton label={label} instant={notedAt} onSet={setNotedAt} />;
  return (
    <IconButton
      label={label}
      icon={Clock}
      onPress={() =>
        openSheet(<TimeSheet isTimeOfCare label={label} instant={null} onSet={setNotedAt} />)
      }
    />
  );
}
