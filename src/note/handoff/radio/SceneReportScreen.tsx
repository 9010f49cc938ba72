import Satellite from 'lucide-react-native/icons/satellite';
import { useState, type ReactElement } from 'react';
import { createStore, useStore } from 'zustand';

import { SnapshotNotice } from './BatchNotice';
import { SceneMessagesSheet, type SceneMessagesState } from './SceneMessagesSheet';
import { ScriptView } from './ScriptView';
import { useOtherPatients } from './useOtherPatients';
import { useRadioInput } from './useRadioInput';
import { strings } from '../../../i18n/en';
import { buildSceneScript } from '../../../reports/radio/radioText';
import { returnToPreviousScreen } from '../../../shell/navigation';
import { BackButton } from '../../../ui/BackButton';
import { Button } from '../../../ui/Button';
import { Header } from '../../../ui/Header';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { ScrollContent } from '../../../ui/ScrollContent';
import { useSheets } from '../../../ui/SheetHost';
import { useWakeLock } from '../../../ui/useWakeLock';
import { usePatientHeader } from '../../useNoteFormat';

const { scene } = strings;

export function SceneReportScreen(): ReactElement {
  const input = useRadioInput();
  const { state, retry } = useOtherPatients();
  const { openSheet } = useSheets();
  const { caption } = usePatientHeader();
  const [messagesStore] = useState(() =>
    createStore<SceneMessagesState>(() => ({ snapshot: null })),
  );
  const { snapshot } = useStore(messagesStore);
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
        openSheet(<SceneMessagesSheet otherPatients={state.patients} store={messagesStore} />)
      }
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <ScriptView script={buildSceneScript(input, state.patients)}>
        {snapshot && <SnapshotNotice snapshot={snapshot} />}
      </ScriptView>
    </Screen>
  );
}
