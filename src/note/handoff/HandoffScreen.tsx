import { useState, type ReactElement } from 'react';

import { FullNoteView } from './FullNoteView';
import { INITIAL_RADIO_TAB_STATE, RadioTabContent, RadioTabFooter } from './radio/RadioTab';
import { ShareTextButton } from './ShareTextButton';
import { TimelineView } from './TimelineView';
import { strings } from '../../i18n/en';
import { formatHandoffText } from '../../reports/handoffText';
import { formatTimelineText } from '../../reports/timelineText';
import { createChoices } from '../../ui/ChoiceGroup';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useWakeLock } from '../../ui/useWakeLock';
import { NoteScreen } from '../NoteScreen';

const { handoff } = strings;

const TABS = ['fullNote', 'radio', 'timeline'] as const;
const TAB_CHOICES = createChoices(TABS, handoff.tabs);

type HandoffTab = (typeof TABS)[number];

/** The tabs share one NoteScreen, so that the header and a screen reader's focus in it persist. */
export function HandoffScreen(): ReactElement {
  const [selectedTab, setSelectedTab] = useState<HandoffTab>('fullNote');
  const [radioState, setRadioState] = useState(INITIAL_RADIO_TAB_STATE);
  useWakeLock();

  function selectTab(tab: HandoffTab): void {
    setSelectedTab(tab);
    if (tab !== 'radio') setRadioState(INITIAL_RADIO_TAB_STATE);
  }

  // Without its key, one button's Retry would share the text of the other tab.
  const { content, footer } = {
    fullNote: {
      content: <FullNoteView />,
      footer: <ShareTextButton key="fullNote" formatText={formatHandoffText} />,
    },
    radio: {
      content: <RadioTabContent state={radioState} onChange={setRadioState} />,
      footer: <RadioTabFooter state={radioState} onChange={setRadioState} />,
    },
    timeline: {
      content: <TimelineView />,
      footer: <ShareTextButton key="timeline" formatText={formatTimelineText} />,
    },
  }[selectedTab];

  return (
    <NoteScreen
      isHandoff
      title={handoff.title}
      tabs={
        <SegmentedControl
          kind="tab"
          label={handoff.view}
          choices={TAB_CHOICES}
          selectedValue={selectedTab}
          onSelect={selectTab}
        />
      }
      footer={footer}
    >
      {content}
    </NoteScreen>
  );
}
