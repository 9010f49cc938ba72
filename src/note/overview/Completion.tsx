import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { MissingRequirementList } from './MissingRequirementList';
import { listMissingRequirements } from '../../domain/completion';
import { isEditedAfterCompletion } from '../../domain/note';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { openNotePage } from '../../shell/navigation';
import { useNote, useNoteCommands, useNoteId } from '../../stores/NoteContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useCommand } from '../../ui/CommandRunner';
import { Notice } from '../../ui/Notice';
import { ScrollContent } from '../../ui/ScrollContent';
import { Sheet } from '../../ui/Sheet';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { useNoteTimeFormat, usePatientHeader } from '../useNoteFormat';

const { completion, overview } = strings;

/** Returns a function that marks the note Complete and opens its handoff. */
function useCompleteNote(): () => Promise<void> {
  const { playHaptic } = useServices();
  const { editNote } = useNoteCommands();
  const noteId = useNoteId();
  return async () => {
    await editNote({ type: 'completeNote' });
    playHaptic('confirm');
    openNotePage(noteId, 'handoff');
  };
}

/** Lists what is missing or unsaved. Unsaved work alone does not prevent completion. */
function CompletionSheet(): ReactElement {
  const { closeSheet } = useSheets();
  const requirements = listMissingRequirements(useNote((note) => note));
  const unsavedMessages = useNote((note) => note.pendingEntries).map(
    ({ record }) => strings.entryText.pendingTitles[record.kind],
  );
  const completing = useCommand(useCompleteNote());
  const isBlocked = requirements.length > 0;

  return (
    <Sheet
      {...usePatientHeader()}
      isClosedFromFooter
      title={isBlocked ? completion.missingTitle : completion.unsavedTitle}
      footer={
        <>
          {!isBlocked && <Button label={completion.completeAnyway} onPress={completing} />}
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
  const { getNote } = useNoteCommands();
  const completeNote = useCompleteNote();

  const completing = useCommand(async () => {
    const isReady =
      listMissingRequirements(getNote()).length === 0 && getNote().pendingEntries.length === 0;
    if (isReady) await completeNote();
    else openSheet(<CompletionSheet />);
  });

  return (
    <>
      <Button label={overview.markComplete} icon={Check} onPress={completing} />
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
  if (isEditedAfterCompletion(note))
    lines.push(overview.editedAt(formatRecentTime(note.updatedAt)));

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
