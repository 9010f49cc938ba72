import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import type { ExamFinding, ExamRegion } from '../../domain/exam';
import { TEXT_LIMITS } from '../../domain/limits';
import type { AutosavedEdit } from '../../domain/noteEdit';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { useNote, useNoteCommands } from '../../stores/NoteContext';
import { Button, IconButton } from '../../ui/Button';
import { useSheets } from '../../ui/SheetHost';
import { EntryTimeButton } from '../entries/EntryTimeButton';
import { AutosavedTextField } from '../fields/AutosavedTextField';
import { TimeSheet } from '../fields/TimeSheet';
import { useNoteTimeFormat } from '../useNoteFormat';

/** The values that choosing Findings restored after "Entered in error". */
export type RestoredFinding = Pick<ExamFinding, 'text' | 'notedAt'>;

interface FindingTextFieldProps {
  region: ExamRegion;
  autoFocus?: boolean;
  restoredFinding?: RestoredFinding;
}

/** The first change to `restoredFinding` makes it a new finding, which takes the current time. */
export function FindingTextField({
  region,
  autoFocus,
  restoredFinding,
}: FindingTextFieldProps): ReactElement {
  const { clock } = useServices();
  const { getNote } = useNoteCommands();

  function createEdit(text: string): AutosavedEdit {
    const current = getNote().exam[region];
    const isAsRestored =
      current.text === restoredFinding?.text && current.notedAt === restoredFinding.notedAt;
    const patch = isAsRestored ? { text, notedAt: clock.getNow() } : { text };
    return { type: 'setFinding', region, patch };
  }

  return (
    <AutosavedTextField
      label={strings.exam.findingsField(strings.exam.regions[region])}
      value={useNote((note) => note.exam[region].text)}
      maxLength={TEXT_LIMITS.findingText}
      autoFocus={autoFocus}
      createEdit={createEdit}
    />
  );
}

/** Offers the time of `restoredFinding` while the finding has another one. */
export function KeepTimeButton({
  region,
  restoredFinding: { notedAt },
}: {
  region: ExamRegion;
  restoredFinding: RestoredFinding;
}): ReactElement | null {
  const { stageEdit } = useNoteCommands();
  const { formatRecentTime } = useNoteTimeFormat();
  const isRetimed = useNote((note) => note.exam[region].notedAt !== notedAt);
  if (!isRetimed) return null;
  return (
    <Button
      label={
        notedAt === null
          ? strings.exam.keepNoTime
          : strings.exam.keepTime(formatRecentTime(notedAt))
      }
      onPress={() => stageEdit({ type: 'setFinding', region, patch: { notedAt } })}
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
