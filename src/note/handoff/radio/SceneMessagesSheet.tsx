import type { ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { SnapshotNotice } from './BatchNotice';
import { MessageList } from './MessageList';
import { useRadioInput } from './useRadioInput';
import { strings } from '../../../i18n/en';
import type { ScenePatient } from '../../../reports/radio/buildSceneReport';
import {
  countOpenedMessages,
  createUnopenedMessages,
  setMessageOpened,
  type MessageSnapshot,
} from '../../../reports/radio/messageBatch';
import { buildSceneMessages } from '../../../reports/radio/radioText';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';

export interface SceneMessagesState {
  /** Null until a message is opened. */
  snapshot: MessageSnapshot | null;
}

interface SceneMessagesSheetProps {
  otherPatients: ScenePatient[];
  /** The screen owns it, so that the snapshot outlasts the sheet. */
  store: StoreApi<SceneMessagesState>;
}

/** Opening a message snapshots all of them, so that parts that are sent minutes apart match. */
export function SceneMessagesSheet({
  otherPatients,
  store,
}: SceneMessagesSheetProps): ReactElement {
  const input = useRadioInput();
  const { snapshot } = useStore(store);
  const messages =
    snapshot?.messages ?? createUnopenedMessages(buildSceneMessages(input, otherPatients));

  function handleOpenedChange(index: number, wasOpened: boolean): void {
    store.setState((state) => {
      const current = state.snapshot ?? { at: input.now, messages };
      const updated = {
        ...current,
        messages: setMessageOpened(current.messages, index, wasOpened),
      };
      return { snapshot: countOpenedMessages(updated) > 0 ? updated : null };
    });
  }

  const footer = snapshot && (
    <Button label={strings.messages.discard} onPress={() => store.setState({ snapshot: null })} />
  );
  const header = snapshot ? (
    <SnapshotNotice snapshot={snapshot} />
  ) : (
    <Text color="textSecondary">{strings.messages.summary(messages.length)}</Text>
  );

  return (
    <Sheet isFullHeight label={strings.scene.title} title={strings.messages.title} footer={footer}>
      <MessageList messages={messages} header={header} onOpenedChange={handleOpenedChange} />
    </Sheet>
  );
}
