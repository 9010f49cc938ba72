import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { useReportMarking, type MarkListenerProps } from './useReportMarking';
import type { MessageBatch } from '../../../domain/reportCheckpoint';
import { strings } from '../../../i18n/en';
import { countOpenedMessages } from '../../../reports/radio/messageBatch';
import { useNote } from '../../../stores/NoteContext';
import { Button } from '../../../ui/Button';
import { ScrollContent } from '../../../ui/ScrollContent';
import { Sheet } from '../../../ui/Sheet';
import { useSheets } from '../../../ui/SheetHost';
import { Text } from '../../../ui/Text';
import { useNoteTimeFormat, usePatientHeader } from '../../useNoteFormat';

const { unopened } = strings.messages;

/** Asks what the receiver got, because marking `batch` would cover messages that were not opened. */
function UnopenedMessagesSheet({
  batch,
  onMarked,
}: MarkListenerProps & { batch: MessageBatch }): ReactElement {
  const { markBatch, markScript } = useReportMarking(onMarked);
  const { formatRecentTime } = useNoteTimeFormat();
  const { closeSheet } = useSheets();
  const total = batch.messages.length;
  return (
    <Sheet {...usePatientHeader()} title={unopened.title}>
      <ScrollContent>
        <Text color="textSecondary">
          {unopened.body(countOpenedMessages(batch), total, formatRecentTime(batch.at))}
        </Text>
        <Button label={unopened.markBatch(total)} onPress={() => markBatch(batch)} />
        <Button label={unopened.markScript} onPress={markScript} />
        <Button label={unopened.cancel} variant="primary" onPress={closeSheet} />
      </ScrollContent>
    </Sheet>
  );
}

/** Marks the message batch if there is one, and otherwise the script on screen. */
export function MarkReportedButton({
  variant,
  onMarked,
}: MarkListenerProps & { variant: 'accent' | 'outline' }): ReactElement {
  const batch = useNote((note) => note.messageBatch);
  const { markBatch, markScript } = useReportMarking(onMarked);
  const { replaceSheet } = useSheets();

  function handlePress(): void {
    if (!batch) markScript();
    else if (countOpenedMessages(batch) === batch.messages.length) markBatch(batch);
    else replaceSheet(<UnopenedMessagesSheet batch={batch} onMarked={onMarked} />);
  }

  return (
    <Button
      label={strings.radio.markReported}
      variant={variant}
      icon={Check}
      onPress={handlePress}
    />
  );
}
