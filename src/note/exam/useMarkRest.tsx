import { useState } from 'react';

import { UnableReasonSheet } from './UnableReasons';
import { listRegionsInState, type ExamRegion } from '../../domain/exam';
import { useServices } from '../../services/ServicesContext';
import { useNoteCommands } from '../../stores/NoteContext';
import { useCommand } from '../../ui/CommandRunner';
import { useSheets } from '../../ui/SheetHost';

export interface MarkedRegions {
  state: 'NoFindings' | 'UnableToExamine';
  /** The regions that the last "Mark rest" changed, less those that the provider set since. */
  regions: ExamRegion[];
}

export interface MarkRestControls {
  marked: MarkedRegions;
  markRest(state: MarkedRegions['state']): void;
  undoMarkRest(): void;
  excludeFromUndo(region: ExamRegion): void;
}

const NO_MARKED_REGIONS: MarkedRegions = { state: 'NoFindings', regions: [] };

export function useMarkRest(): MarkRestControls {
  const { playHaptic } = useServices();
  const { openSheet } = useSheets();
  const { editNote, getNote } = useNoteCommands();
  const [marked, setMarked] = useState(NO_MARKED_REGIONS);

  const markRest = useCommand(async (state: MarkedRegions['state']) => {
    const regions = listRegionsInState(getNote().exam, 'NotExamined');
    // Retry can run after the provider has set every remaining region by hand.
    if (regions.length === 0) return;
    await editNote({ type: 'changeExamStates', regions, from: 'NotExamined', to: state });
    playHaptic('confirm');
    setMarked({ state, regions });
    if (state === 'UnableToExamine') openSheet(<UnableReasonSheet regions={regions} />);
  });

  const undoMarkRest = useCommand(async () => {
    const { regions, state } = marked;
    await editNote({ type: 'changeExamStates', regions, from: state, to: 'NotExamined' });
    setMarked(NO_MARKED_REGIONS);
  });

  function excludeFromUndo(region: ExamRegion): void {
    setMarked((current) =>
      current.regions.includes(region)
        ? { ...current, regions: current.regions.filter((other) => other !== region) }
        : current,
    );
  }

  return { marked, markRest, undoMarkRest, excludeFromUndo };
}
