import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BodyFigure } from './BodyFigure';
import { RegionCard } from './RegionCard';
import {
  countExaminedRegions,
  EXAM_REGIONS,
  listRegionsInState,
  type ExamRegion,
} from '../../domain/exam';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DoubleTapGuard } from '../../ui/DoubleTapGuard';
import { Notice } from '../../ui/Notice';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { useCommand } from '../../ui/CommandRunner';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useNote, useNoteCommands } from '../../stores/NoteContext';
import { NextSectionButton, NoteScreen } from '../NoteScreen';

/** The most region cards that a phone shows without scrolling. */
const VISIBLE_REGION_COUNT = 4;

function useHasUnexaminedRegions(): boolean {
  return useNote((note) => countExaminedRegions(note.exam) < EXAM_REGIONS.length);
}

function ExamSummary(): ReactElement {
  const exam = useNote((note) => note.exam);
  return (
    <Card className="px-2 py-3">
      <BodyFigure exam={exam}>
        <View accessible>
          <Text variant="title">
            {strings.exam.progress(countExaminedRegions(exam), EXAM_REGIONS.length)}
          </Text>
          <Text color="textSecondary">{strings.exam.examined}</Text>
        </View>
      </BodyFigure>
    </Card>
  );
}

function ExamFooter(): ReactElement {
  const { playHaptic } = useServices();
  const { editNote, getNote } = useNoteCommands();
  const hasUnexaminedRegions = useHasUnexaminedRegions();
  const [markedRegions, setMarkedRegions] = useState<ExamRegion[]>([]);
  const markedMessage =
    markedRegions.length > 0 && !hasUnexaminedRegions
      ? strings.exam.markedRest(markedRegions.length)
      : null;
  useAnnouncement(markedMessage);

  const marking = useCommand(async () => {
    const regions = listRegionsInState(getNote().exam, 'NotExamined');
    await editNote({ type: 'changeExamStates', regions, from: 'NotExamined', to: 'NoFindings' });
    playHaptic('confirm');
    setMarkedRegions(regions);
  });

  const undoing = useCommand(async () => {
    await editNote({
      type: 'changeExamStates',
      regions: markedRegions,
      from: 'NoFindings',
      to: 'NotExamined',
    });
    setMarkedRegions([]);
  });

  return (
    <>
      {markedMessage && (
        <Notice
          icon={CheckCheck}
          message={markedMessage}
          action={{ label: strings.exam.undo, onPress: undoing }}
        />
      )}
      {hasUnexaminedRegions ? (
        <Button
          label={strings.exam.markRest}
          variant="primary"
          icon={CheckCheck}
          onPress={marking}
        />
      ) : (
        <NextSectionButton section="exam" />
      )}
      <DoubleTapGuard key={String(hasUnexaminedRegions)} />
    </>
  );
}

/** While the footer offers "Mark rest no findings", the link to the next section is at the end of the list. */
function TrailingNextButton(): ReactElement | null {
  return useHasUnexaminedRegions() ? <NextSectionButton section="exam" variant="outline" /> : null;
}

function renderRegionCard(region: ExamRegion): ReactElement {
  return <RegionCard key={region} region={region} />;
}

export function ExamScreen(): ReactElement {
  return (
    <NoteScreen title={strings.sections.exam} footer={<ExamFooter />}>
      <ScrollContent gap={8}>
        <ExamSummary />
        {EXAM_REGIONS.slice(0, VISIBLE_REGION_COUNT).map(renderRegionCard)}

        {EXAM_REGIONS.slice(VISIBLE_REGION_COUNT).map(renderRegionCard)}
        <TrailingNextButton />
      </ScrollContent>
    </NoteScreen>
  );
}
