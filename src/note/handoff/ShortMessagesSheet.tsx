import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { useHandoffInput } from './useHandoffInput';
import { useShare } from './useShare';
import { getAsciiNotation } from '../../formatting/formatVitals';
import { strings } from '../../i18n/en';
import { buildRadioScript, formatRadioText } from '../../reports/radioScript';
import { GSM_MESSAGE_LIMIT, splitIntoMessages } from '../../reports/shortMessages';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FailureNotice } from '../../ui/Notice';
import { ListContent } from '../../ui/ScrollContent';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { usePatientHeader } from '../useNoteFormat';

const { radio } = strings;

interface MessageCardProps {
  message: string;
  buttonLabel: string;
  /** The share sheet was opened for it. Whether it was sent is not known. */
  wasOpened: boolean;
  onOpened(): void;
}

function MessageCard({
  message,
  buttonLabel,
  wasOpened,
  onOpened,
}: MessageCardProps): ReactElement {
  const { share, hasFailed } = useShare(() => {
    onOpened();
    return message;
  });
  const isMarkedOpened = wasOpened && !hasFailed;
  return (
    <Card className="gap-3 p-4">
      <Text variant="input">{message}</Text>
      {isMarkedOpened && <Text color="textSecondary">{radio.opened}</Text>}
      <FailureNotice hasFailed={hasFailed} retry={share} message={strings.handoff.shareFailed} />
      <Button
        label={buttonLabel}
        variant={isMarkedOpened ? 'outline' : 'accent'}
        icon={Share}
        onPress={share}
      />
    </Card>
  );
}

export function ShortMessagesSheet(): ReactElement {
  // The messages are fixed while the sheet is open, so that parts sent minutes apart still match.
  const [input] = useState(useHandoffInput(getAsciiNotation));
  const [openedIndexes, setOpenedIndexes] = useState<number[]>([]);
  const { messages, lengthLimit } = splitIntoMessages(
    formatRadioText(buildRadioScript(input)),
    input.note.patientNumber,
  );
  const summary = [radio.messagesSummary(messages.length, lengthLimit)];
  if (lengthLimit < GSM_MESSAGE_LIMIT) summary.push(radio.shorterLimit);

  return (
    <Sheet {...usePatientHeader()} isFullHeight title={radio.messagesTitle}>
      <ListContent
        data={messages}
        initialNumToRender={6}
        renderItem={({ item, index }) => (
          <MessageCard
            message={item}
            buttonLabel={radio.shareMessage(index + 1, messages.length)}
            wasOpened={openedIndexes.includes(index)}
            onOpened={() => setOpenedIndexes((indexes) => [...indexes, index])}
          />
        )}
        ListHeaderComponent={<Text color="textSecondary">{summary.join(' ')}</Text>}
      />
    </Sheet>
  );
}
