import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { MissingRequirementList } from './MissingRequirementList';
import { listMissingRequirements } from '../../domain/completion';
import { describeUnsavedWork } from '../../formatting/formatUnsavedWork';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { openNotePage } from '../../shell/navigation';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FailureNotice, Notice } from '../../ui/Notice';
import { ScrollContent } from '../../ui/ScrollContent';
import { Sheet } from '../../ui/Sheet';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useNote, useNoteGetter, useNoteId } from '../../stores/NoteContext';
import { useNoteTimeFormat, usePatientHeader } from '../useNoteFormat';
import { useNoteCommands } from '../useNoteCommands';
import { useUnsavedWork, useUnsavedWorkGetter } from '../useUnsavedWork';

const { completion, overview } = strings;

/** Returns a function that marks the note Complete and opens its handoff. */
function useCompleteNote(): () => Promise<void> {
  const { playHaptic } = useServices();
  const { writeNote } = useNoteCommands();
  const noteId = useNoteId();
  return async () => {
    await writeNote((repository) => repository.completeNote(noteId));
    playHaptic('confirm');
    openNotePage(noteId, 'handoff');
  };
}

/** Lists what is missing or unsaved. Unsaved work alone does not prevent completion. */
function CompletionSheet(): ReactElement {
  const { closeSheet } = useSheets();
  const requirements = listMissingRequirements(useNote((note) => note));
  const unsavedMessages = describeUnsavedWork(useUnsavedWork());
  const completing = useAction(useCompleteNote());
  const isBlocked = requirements.length > 0;

  return (
    <Sheet
      {...usePatientHeader()}
      isClosedFromFooter
      title={isBlocked ? completion.missingTitle : completion.unsavedTitle}
      footer={
        <>
          <FailureNotice {...completing} />
          {!isBlocked && <Button label={completion.completeAnyway} onPress={completing.run} />}
          <Button label={strings.common.close} variant="primary" onPress={closeSheet} />
        </>
      }
    >
      <ScrollContent gap={8}>
        {isBlocked && <Text color="textSecondary">{completion.missingBody}</Text>}
        {unsavedMessages.map((message) => (
          <Notice key={message} message={message} />
        ))}
        <MissingRequirementList requirements={requirements} />
      </ScrollContent>
    </Sheet>
  );
}

export function MarkCompleteButton(): ReactElement {
  const { openSheet } = useSheets();
  const { flushNote } = useNoteCommands();
  const getNote = useNoteGetter();
  const getUnsavedWork = useUnsavedWorkGetter();
  const completeNote = useCompleteNote();

  const completing = useAction(async () => {
    await flushNote();
    const isReady =
      listMissingRequirements(getNote()).length === 0 &&
      describeUnsavedWork(getUnsavedWork()).length === 0;
    if (isReady) await completeNote();
    else openSheet(<CompletionSheet />);
  });

  return (
    <>
      <Button label={overview.markComplete} icon={Check} onPress={completing.run} />
      <FailureNotice {...completing} />
    </>
  );
}

/** When the note was completed, and any required data that was removed since. */
export function CompletionStatus(): ReactElement | null {
  const note = useNote((openNote) => openNote);
  const { formatRecentTime } = useNoteTimeFormat();
  if (note.completedAt === null) return null;
  const requirements = listMissingRequirements(note);
  const lines = [overview.completedAt(formatRecentTime(note.completedAt))];
  if (note.isEditedAfterCompletion) lines.push(overview.editedAt(formatRecentTime(note.updatedAt)));

  return (
    <>
      <Notice icon={Check} message={lines.join('\n')} />
      {requirements.length > 0 && (
        <Card className="px-4 pt-3">
          <Text role="heading" variant="label" color="accent">
            {completion.missingAfterCompletion}
          </Text>
          <MissingRequirementList requirements={requirements} />
        </Card>
      )}
    </>
  );
}
