import CircleCheck from 'lucide-react-native/icons/circle-check';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { MissingRequirementList } from './MissingRequirementList';
import { useNoticeMessages } from './useNoticeMessages';
import { hasMissingRequirements } from '../../domain/completion';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { openNotePage } from '../../shell/navigation';
import { useNote, useNoteCommands, useNoteId } from '../../stores/NoteContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ActionRow } from '../../ui/CardRows';
import { useCommand } from '../../ui/CommandRunner';
import { Notice } from '../../ui/Notice';
import { ScrollContent } from '../../ui/ScrollContent';
import { Sheet } from '../../ui/Sheet';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { usePatientHeader } from '../useNoteFormat';

const { completion } = strings;

/** Returns a command that marks the note Complete and opens its handoff. */
function useCompleteNote(): () => void {
  const { playHaptic } = useServices();
  const { editNote } = useNoteCommands();
  const noteId = useNoteId();
  return useCommand(async () => {
    await editNote({ type: 'completeNote' });
    playHaptic('confirm');
    openNotePage(noteId, 'handoff');
  });
}

/** Lists what is missing or pending. A pending entry alone does not prevent completion. */
function CompletionSheet(): ReactElement {
  const { closeSheet } = useSheets();
  const isMissingData = useNote(hasMissingRequirements);
  const pendingMessages = useNoticeMessages('pendingEntry');
  const completeNote = useCompleteNote();

  return (
    <Sheet
      {...usePatientHeader()}
      isClosedFromFooter
      title={isMissingData ? completion.missingTitle : completion.unsavedTitle}
      footer={
        <>
          {!isMissingData && <Button label={completion.completeAnyway} onPress={completeNote} />}
          <Button label={strings.common.close} variant="primary" onPress={closeSheet} />
        </>
      }
    >
      <ScrollContent gap={10}>
        {isMissingData && (
          <>
            <Text color="textSecondary">{completion.missingBody}</Text>
            <Card tone="inset" className="px-4">
              <MissingRequirementList />
            </Card>
          </>
        )}
        {pendingMessages.map((message) => (
          <Notice key={message} icon={History} message={message} />
        ))}
      </ScrollContent>
    </Sheet>
  );
}

export function MarkCompleteRow(): ReactElement {
  const { openSheet } = useSheets();
  const { getNote } = useNoteCommands();
  const completeNote = useCompleteNote();

  function handlePress(): void {
    const note = getNote();
    if (hasMissingRequirements(note) || note.pendingEntries.length > 0)
      openSheet(<CompletionSheet />);
    else completeNote();
  }

  return (
    <ActionRow icon={CircleCheck} label={strings.overview.markComplete} onPress={handlePress} />
  );
}
