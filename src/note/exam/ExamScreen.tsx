import CheckCheck from 'lucide-react-native/icons/check-check';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { BodyFigure } from './BodyFigure';
import { EXAM_STATE_ICONS } from './examStateIcons';
import { RegionRow } from './RegionRow';
import { UnableReasonList } from './UnableReasons';
import { useMarkRest, type MarkedRegions } from './useMarkRest';
import {
  countExaminedRegions,
  EXAM_REGIONS,
  listRegionsInState,
  type ExamRegion,
} from '../../domain/exam';
import type { Note } from '../../domain/note';
import { isRegionEntry } from '../../domain/regionHistory';
import { strings } from '../../i18n/en';
import { useNote, useNoteCommands } from '../../stores/NoteContext';
import { Button } from '../../ui/Button';
import { Card, GroupedListRow } from '../../ui/Card';
import { DoubleTapGuard } from '../../ui/DoubleTapGuard';
import { Notice } from '../../ui/Notice';
import { ScrollContent, type ScrollContentRef } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useLayout } from '../../ui/useLayout';
import { HistoryEntryEditor } from '../entries/HistoryEntryEditor';
import { PendingEntryNotices } from '../entries/PendingEntryNotices';
import { NextSectionButton, NoteScreen } from '../NoteScreen';

function ExamSummary(): ReactElement {
  const exam = useNote((note) => note.exam);
  const { isNarrow } = useLayout();
  return (
    <Card className="px-2 py-3">
      <BodyFigure exam={exam}>
        <View accessible>
          <Text variant={isNarrow ? 'heading' : 'title'}>
            {strings.exam.progress(countExaminedRegions(exam), EXAM_REGIONS.length)}
          </Text>
          <Text color="textSecondary">{strings.exam.examined}</Text>
        </View>
      </BodyFigure>
    </Card>
  );
}

/** Hidden while the keyboard is open, when it would cover the focused field on a short phone. */
function UndoNotice({
  marked,
  onUndo,
}: {
  marked: MarkedRegions;
  onUndo(): void;
}): ReactElement | null {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const message = strings.exam.markedRest[marked.state](marked.regions.length);
  useAnnouncement(message);
  if (isKeyboardVisible) return null;
  return (
    <Notice
      message={message}
      icon={EXAM_STATE_ICONS[marked.state]}
      action={{ label: strings.exam.undo, onPress: onUndo }}
    />
  );
}

/** The first region with findings, unless the top of the screen has a pending entry to resume. */
function findInitialRegion({ exam, pendingEntries }: Note): ExamRegion | undefined {
  if (pendingEntries.some(({ record }) => isRegionEntry(record))) return undefined;
  return listRegionsInState(exam, 'Findings').at(0);
}

interface ExamContentProps {
  onSelect(region: ExamRegion): void;
  /** Shown under the regions. */
  children: ReactNode;
}

/** Opens scrolled to the initial region, so that its Recheck button is in view. */
function ExamContent({ onSelect, children }: ExamContentProps): ReactElement {
  const { getNote } = useNoteCommands();
  const [initialRegion] = useState(() => findInitialRegion(getNote()));
  const scrollRef = useRef<ScrollContentRef>(null);
  const hasScrolled = useRef(false);

  function scrollToRowOnce({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <ScrollContent ref={scrollRef} gap={0}>
      <View className="gap-3 pb-3">
        <PendingEntryNotices Editor={HistoryEntryEditor} kinds={['recheck', 'resolution']} />
        <ExamSummary />
      </View>
      {EXAM_REGIONS.map((region, index) => (
        <View key={region} onLayout={region === initialRegion ? scrollToRowOnce : undefined}>
          <GroupedListRow isFirst={index === 0} isLast={index === EXAM_REGIONS.length - 1}>
            <RegionRow region={region} onSelect={onSelect} />
          </GroupedListRow>
        </View>
      ))}
      <View className="gap-3 pt-3">{children}</View>
    </ScrollContent>
  );
}

export function ExamScreen(): ReactElement {
  const { marked, markRest, undoMarkRest, excludeFromUndo } = useMarkRest();
  const hasUnexaminedRegions = useNote(
    (note) => listRegionsInState(note.exam, 'NotExamined').length > 0,
  );
  const footer = (
    <>
      {marked.regions.length > 0 && <UndoNotice marked={marked} onUndo={undoMarkRest} />}
      {hasUnexaminedRegions ? (
        <Button
          label={strings.exam.markRest}
          variant="primary"
          icon={CheckCheck}
          onPress={() => markRest('NoFindings')}
        />
      ) : (
        <NextSectionButton section="exam" />
      )}
      <DoubleTapGuard key={String(hasUnexaminedRegions)} />
    </>
  );

  return (
    <NoteScreen title={strings.sections.exam} footer={footer}>
      <ExamContent onSelect={excludeFromUndo}>
        <UnableReasonList />
        {hasUnexaminedRegions && (
          <>
            <Button
              label={strings.exam.markRestUnable}
              icon={EXAM_STATE_ICONS.UnableToExamine}
              onPress={() => markRest('UnableToExamine')}
            />
            <NextSectionButton section="exam" variant="outline" />
          </>
        )}
      </ExamContent>
    </NoteScreen>
  );
}
