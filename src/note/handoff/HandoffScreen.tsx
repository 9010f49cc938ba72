import Satellite from 'lucide-react-native/icons/satellite';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FullNoteView } from './FullNoteView';
import { RadioView } from './RadioView';
import { ShortMessagesSheet } from './ShortMessagesSheet';
import { TimelineView } from './TimelineView';
import { useShare } from './useShare';
import { getAsciiNotation } from '../../formatting/formatVitals';
import { strings } from '../../i18n/en';
import { buildFullNote } from '../../reports/fullNote';
import { formatHandoffText } from '../../reports/handoffText';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../stores/StoresContext';
import { Button } from '../../ui/Button';
import { ChoiceGroup, createChoices } from '../../ui/ChoiceGroup';
import { FailureNotice } from '../../ui/Notice';
import { useSheets } from '../../ui/SheetHost';
import { useAction } from '../../ui/useAction';
import { useWakeLock } from '../../ui/useWakeLock';
import { FailedSaveNotice } from '../FailedSaveNotice';
import { useNoteGetter } from '../../stores/NoteContext';
import { NoteScreen } from '../NoteScreen';
import { useNoteCommands } from '../useNoteCommands';
import { useUnsavedWorkGetter } from '../useUnsavedWork';

const { handoff } = strings;

const TAB_VIEWS = { fullNote: FullNoteView, radio: RadioView, timeline: TimelineView };

type HandoffTab = keyof typeof TAB_VIEWS;

const TAB_CHOICES = createChoices(Object.keys(TAB_VIEWS) as HandoffTab[], handoff.tabs);

function ShareTextButton(): ReactElement {
  const { clock } = useServices();
  const { flushNote } = useNoteCommands();
  const getNote = useNoteGetter();
  const getUnsavedWork = useUnsavedWorkGetter();
  const notation = getAsciiNotation(useSetting('tempUnit'));
  const { share, hasFailed } = useShare(async () => {
    await flushNote();
    return formatHandoffText(
      buildFullNote({
        note: getNote(),
        unsavedWork: getUnsavedWork(),
        notation,
        now: clock.getNow(),
      }),
    );
  });
  return (
    <>
      <FailureNotice hasFailed={hasFailed} retry={share} message={handoff.shareFailed} />
      <Button label={handoff.shareText} variant="accent" icon={Share} onPress={share} />
    </>
  );
}

function ShareMessagesButton(): ReactElement {
  const { openSheet } = useSheets();
  const { flushNote } = useNoteCommands();
  const opening = useAction(async () => {
    await flushNote();
    openSheet(<ShortMessagesSheet />);
  });
  return (
    <Button
      label={strings.radio.shareMessages}
      variant="accent"
      icon={Satellite}
      onPress={opening.run}
    />
  );
}

export function HandoffScreen(): ReactElement {
  const [tab, setTab] = useState<HandoffTab>('fullNote');
  const TabView = TAB_VIEWS[tab];
  useWakeLock();

  return (
    <NoteScreen
      title={handoff.title}
      footer={tab === 'radio' ? <ShareMessagesButton /> : <ShareTextButton />}
    >
      <TabView
        header={
          <View className="gap-2">
            <ChoiceGroup
              kind="tab"
              label={handoff.view}
              choices={TAB_CHOICES}
              selectedValue={tab}
              onSelect={setTab}
            />
            <FailedSaveNotice />
          </View>
        }
      />
    </NoteScreen>
  );
}
