import { useState, type ReactElement } from 'react';

import { FullNoteView } from './FullNoteView';
import { RadioTab } from './radio/RadioTab';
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

/** Each of these tabs shares the text form of what it shows. */
const TEXT_TABS = {
  fullNote: { Content: FullNoteView, formatText: formatHandoffText },
  timeline: { Content: TimelineView, formatText: formatTimelineText },
};

export function HandoffScreen(): ReactElement {
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>('fullNote');
  useWakeLock();

  const tabs = (
    <SegmentedControl
      kind="tab"
      label={handoff.view}
      choices={TAB_CHOICES}
      selectedValue={selectedTab}
      onSelect={setSelectedTab}
    />
  );
  if (selectedTab === 'radio') return <RadioTab tabs={tabs} />;

  const { Content, formatText } = TEXT_TABS[selectedTab];
  return (
    <NoteScreen
      title={handoff.title}
      tabs={tabs}
      isHandoff
      footer={<ShareTextButton formatText={formatText} />}
    >
      <Content />
    </NoteScreen>
  );
}
