import Satellite from 'lucide-react-native/icons/satellite';
import { useState, type ReactElement } from 'react';

import { MessageList } from './MessageList';
import { ScriptView } from './ScriptView';
import { useOtherNotes } from './useOtherNotes';
import { useRadioInput } from './useRadioInput';
import { strings } from '../../../i18n/en';
import { createUnopenedMessages, setMessageOpened } from '../../../reports/radio/messageBatch';
import { buildSceneMessages, buildSceneScript } from '../../../reports/radio/radioText';
import { returnToPreviousScreen } from '../../../shell/navigation';
import { BackButton } from '../../../ui/BackButton';
import { Button } from '../../../ui/Button';
import { Header } from '../../../ui/Header';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { ScrollContent } from '../../../ui/ScrollContent';
import { Sheet } from '../../../ui/Sheet';
import { useSheets } from '../../../ui/SheetHost';
import { Text } from '../../../ui/Text';
import { useWakeLock } from '../../../ui/useWakeLock';
import { usePatientHeader } from '../../useNoteFormat';

const { scene } = strings;

/** `texts` stay as they are while the sheet is open, so that parts sent minutes apart match. */
function SceneMessagesSheet({ texts }: { texts: string[] }): ReactElement {
  const [messages, setMessages] = useState(() => createUnopenedMessages(texts));
  return (
    <Sheet isFullHeight label={scene.title} title={strings.messages.title}>
      <MessageList
        messages={messages}
        header={<Text color="textSecondary">{strings.messages.summary(texts.length)}</Text>}
        onOpenedChange={(index, wasOpened) =>
          setMessages((current) => setMessageOpened(current, index, wasOpened))
        }
      />
    </Sheet>
  );
}

export function SceneReportScreen(): ReactElement {
  const input = useRadioInput();
  const { state, retry } = useOtherNotes();
  const { openSheet } = useSheets();
  const { caption } = usePatientHeader();
  useWakeLock();

  const header = (
    <Header
      label={scene.label}
      title={scene.title}
      caption={caption}
      leading={<BackButton onPress={returnToPreviousScreen} />}
    />
  );
  if (state.status !== 'loaded') {
    const action = { label: strings.common.retry, onPress: retry };
    return (
      <Screen header={header}>
        <ScrollContent>
          {state.status === 'failed' && (
            <Notice isError message={scene.loadFailed} action={action} />
          )}
        </ScrollContent>
      </Screen>
    );
  }

  const footer = (
    <Button
      label={strings.radio.messages}
      variant="accent"
      icon={Satellite}
      onPress={() =>
        openSheet(<SceneMessagesSheet texts={buildSceneMessages(input, state.notes)} />)
      }
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <ScriptView script={buildSceneScript(input, state.notes)} />
    </Screen>
  );
}
