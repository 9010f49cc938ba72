import { formatCount } from '../formatCount';

export const OVERVIEW_STRINGS = {
  overview: {
    noLocation: 'Add location and details',
    switchThemeLabels: { Dark: 'Switch to dark theme', Light: 'Switch to light theme' },
    latestVitals: (time: string) => `Latest vitals, ${time}`,
    examTile: 'Exam',
    sectionDone: 'done',
    sectionOpen: 'not done',
    recorded: 'Recorded',
    started: 'Started',
    notStarted: 'Not started',
    setCount: (count: number) => formatCount(count, 'set'),
    problemCount: (count: number) => formatCount(count, 'problem'),
    interventionCount: (count: number) => `${count} logged`,
    handoff: 'Handoff summary',
    markComplete: 'Mark complete',
    anotherPatient: 'Another patient, same incident',
    addVitals: 'Add vitals',
    addIntervention: 'Intervention',
    completedAt: (time: string) => `Completed ${time}`,
    editedAt: (time: string) => `Edited after completion, ${time}`,
  },

  completion: {
    missingTitle: 'Still to record',
    missingBody: 'The note stays a draft until these are in.',
    missingAfterCompletion: 'Missing from this complete note',
    missingVitals: 'At least one set',
    allRegions: (count: number) => `All ${count} regions`,
    unsavedTitle: 'Not in the note yet',
    completeAnyway: 'Mark complete anyway',
  },
} as const;
