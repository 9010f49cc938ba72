import { CHARTS_TOUR } from './charts';
import { ENTRIES_TOUR } from './entries';
import { FAILED_LOAD_TOUR, FAILED_RENDER_TOUR, FAILED_SAVE_TOUR } from './failures';
import { FIRST_NOTE_TOUR } from './firstNote';
import { LIST_AND_SETTINGS_TOUR } from './listAndSettings';
import { LONGEST_TEXT_TOUR } from './longestText';
import { COMPLETION_TOUR, DRAFT_TOUR } from './sampleNotes';

export const ALL_TOURS = [
  DRAFT_TOUR,
  LONGEST_TEXT_TOUR,
  FIRST_NOTE_TOUR,
  ENTRIES_TOUR,
  COMPLETION_TOUR,
  LIST_AND_SETTINGS_TOUR,
  CHARTS_TOUR,
  FAILED_SAVE_TOUR,
  FAILED_LOAD_TOUR,
  FAILED_RENDER_TOUR,
];
