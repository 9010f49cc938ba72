import type { ReactElement } from 'react';

import { BatchNotice } from './BatchNotice';
import { MarkReportedButton } from './MarkReportedButton';
import { MessageList } from './MessageList';
import { useRadioInput } from './useRadioInput';
import type { MarkListenerProps } from './useReportMarking';
import { strings } from '../../../i18n/en';
import {
  countOpenedMessages,
  createMessageBatch,
  createUnopenedMessages,
  setMessageOpened,
} from '../../../reports/radio/messageBatch';
import { buildMessages, type ReportScope } from '../../../reports/radio/radioText';
import { useServices } from '../../../services/ServicesContext';
import { useNoteCommands } from '../../../stores/NoteContext';
import { Button } from '../../../ui/Button';
import { ButtonPair } from '../../../ui/Grid';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { usePatientHeader } from '../../useNoteFormat';

/** Shows the immutable batch if the note has one. Until then, the messages follow the note and the clock. */
export function MessagesSheet({
  scope,
  onMarked,
}: MarkListenerProps & { scope: ReportScope }): ReactElement {
  const { createId } = useServices();
  const { getNote, stageEdit } = useNoteCommands();
  const input = useRadioInput();
  const batch = input.note.messageBatch;
  const messages = batch?.messages ?? createUnopenedMessages(buildMessages(input, scope));

  // The batch is staged, so that a storage failure cannot block a share.
  function handleOpenedChange(index: number, wasOpened: boolean): void {
    const currentBatch = getNote().messageBatch ?? createMessageBatch(input, scope, createId());
    const updatedBatch = {
      ...currentBatch,
      messages: setMessageOpened(currentBatch.messages, index, wasOpened),
    };
    stageEdit({
      type: 'setMessageBatch',
      batch: countOpenedMessages(updatedBatch) > 0 ? updatedBatch : null,
    });
  }

  const footer = batch && (
    <ButtonPair>
      <Button
        label={strings.messages.discard}
        onPress={() => stageEdit({ type: 'setMessageBatch', batch: null })}
      />
      <MarkReportedButton
        variant={countOpenedMessages(batch) === messages.length ? 'accent' : 'outline'}
        onMarked={onMarked}
      />
    </ButtonPair>
  );
  const header = batch ? (
    <BatchNotice batch={batch} />
  ) : (
    <Text color="textSecondary">{strings.messages.summary(messages.length)}</Text>
  );

  return (
    <Sheet {...usePatientHeader()} isFullHeight title={strings.messages.title} footer={footer}>
      <MessageList messages={messages} header={header} onOpenedChange={handleOpenedChange} />
    </Sheet>
  );
}
