import { formatCount } from '../formatCount';

export const OVERVIEW_STRINGS = {
  overview: {
    addDetails: 'Add patient details',
    incidentAt: (time: string) => `Incident ${time}`,
    movedTo: (location: string) => `Moved to ${location}`,
    unreadable: 'Could not be read',
    latestVitals: (time: string) => `Latest vitals, ${time}`,
    examTile: 'Exam',
    sectionDone: 'done',
    sectionOpen: 'not done',
    recorded: 'Recorded',
    started: 'Started',
    notStarted: 'Not started',
    setCount: (count: number) => formatCount(count, 'set'),
    unableCount: (count: number) => `${count}\u00a0unable`,
    problemCount: (count: number) => formatCount(count, 'problem'),
    interventionCount: (count: number) => `${count} logged`,
    handoff: 'Handoff summary',
    markComplete: 'Mark complete',
    urgencyNotSet: 'Urgency not set',
    anotherPatient: 'Another patient, same incident',
    addVitals: 'Add vitals',
    addIntervention: 'Intervention',
    completedAt: (time: string) => `Completed ${time}`,
    discardUnreadable: {
      title: 'Discard the unreadable entry?',
      body: 'It was started but never saved to the note. The rest of the note stays as it is.',
      confirm: 'Discard entry',
    },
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
