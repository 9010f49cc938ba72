import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ShortMessage } from '../../../domain/reportCheckpoint';
import { strings } from '../../../i18n/en';
import { measureMessage } from '../../../reports/radio/gsmText';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { ListContent } from '../../../ui/ScrollContent';
import { Text } from '../../../ui/Text';
import { useShare } from '../../../ui/useShare';

interface MessageCardProps {
  message: ShortMessage;
  buttonLabel: string;
  /** It is the first message that was not opened. */
  isNext: boolean;
  onOpenedChange(wasOpened: boolean): void;
}

function MessageCard({
  message,
  buttonLabel,
  isNext,
  onOpenedChange,
}: MessageCardProps): ReactElement {
  const { length, limit } = measureMessage(message.text);
  const wasOpenedBefore = useRef(false);
  const shareMessage = useShare(
    () => {
      wasOpenedBefore.current = message.wasOpened;
      onOpenedChange(true);
      return message.text;
    },
    () => onOpenedChange(wasOpenedBefore.current),
  );
  return (
    <Card tone="inset" className="gap-2.5 p-4">
      <Text variant="input">{message.text}</Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text color="textSecondary">{strings.messages.size(length, limit)}</Text>
        {message.wasOpened && (
          <View className="flex-row items-center gap-1">
            <Icon icon={Check} color="accent" />
            <Text variant="label" color="accent">
              {strings.messages.opened}
            </Text>
          </View>
        )}
      </View>
      <Button
        label={buttonLabel}
        variant={isNext ? 'accent' : 'outline'}
        icon={Share}
        onPress={shareMessage}
      />
    </Card>
  );
}

interface MessageListProps {
  messages: ShortMessage[];
  header: ReactNode;
  /** Called before the share sheet opens, and again if it could not open. */
  onOpenedChange(index: number, wasOpened: boolean): void;
}

export function MessageList({ messages, header, onOpenedChange }: MessageListProps): ReactElement {
  const nextIndex = messages.findIndex(({ wasOpened }) => !wasOpened);
  return (
    <ListContent
      data={messages}
      initialNumToRender={4}
      renderItem={({ item, index }) => (
        <MessageCard
          message={item}
          buttonLabel={strings.messages.share(index + 1, messages.length)}
          isNext={index === nextIndex}
          onOpenedChange={(wasOpened) => onOpenedChange(index, wasOpened)}
        />
      )}
      ListHeaderComponent={<View>{header}</View>}
    />
  );
}
