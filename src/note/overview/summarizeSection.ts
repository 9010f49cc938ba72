import { isSectionDone, listFilledDifferentials, type Section } from '../../domain/completion';
import { countExaminedRegions, EXAM_REGIONS, listRegionsInState } from '../../domain/exam';
import type { Note } from '../../domain/note';
import { hasContent } from '../../domain/text';
import { formatEvacuationStatus } from '../../formatting/formatEvacuation';
import { strings } from '../../i18n/en';

const { overview } = strings;

/** The line under the title of the section's tile. */
export function summarizeSection(note: Note, section: Section): string {
  const isDone = isSectionDone(note, section);
  const describeCount = (count: number, formatCount: (count: number) => string): string => {
    if (count > 0) return formatCount(count);
    return isDone ? overview.recorded : overview.notStarted;
  };
  switch (section) {
    case 'subjective': {
      if (isDone) return overview.recorded;
      const isStarted = Object.values(note.subjective).some(
        (value) => value !== null && hasContent(String(value)),
      );
      return isStarted ? overview.started : overview.notStarted;
    }
    case 'vitals':
      return describeCount(note.vitalSets.length, overview.setCount);
    case 'exam': {
      const progress = strings.exam.progress(countExaminedRegions(note.exam), EXAM_REGIONS.length);
      const unableCount = listRegionsInState(note.exam, 'UnableToExamine').length;
      return unableCount > 0 ? `${progress}, ${overview.unableCount(unableCount)}` : progress;
    }
    case 'assessment':
      return describeCount(listFilledDifferentials(note).length, overview.problemCount);
    case 'plan':
      return describeCount(note.interventions.length, overview.interventionCount);
    case 'evacuation':
      return formatEvacuationStatus(note.evacuation) ?? strings.common.notSet;
  }
}
