export const FORMS_STRINGS = {
  details: {
    title: 'Details',
    incidentGroup: 'Incident',
    defaultIncidentTime: 'Until you set it, this is when recording started.',
    careGroup: 'Care',
    changes: {
      locationText: {
        hint: 'Where the incident happened. Edit it only to correct it.',
        add: 'Patient moved',
        current: 'Current location',
      },
      providerName: {
        hint: 'Who started the care. Edit it only to correct it.',
        add: 'Change provider',
        current: 'Current provider',
      },
    },
  },

  number: {
    unit: 'Unit',
    milliliters: 'mL',
    missing: 'Enter the number in this unit.',
    names: {
      years: 'Age in years',
      months: 'Age in months',
      days: 'Age in days',
      kg: 'Weight in kg',
      lb: 'Weight in lb',
      mL: 'Volume in mL',
    },
  },

  subjective: {
    sampleHistory: 'SAMPLE history',
    quickAnswers: ['None known', 'Unable to obtain'],
    sameAs: (patientTitle: string) => `Same as ${patientTitle}`,
  },

  assessment: {
    problems: 'Problems and working differentials',
    empty: 'No problems listed yet.',
    add: 'Add problem',
    edit: 'Edit problem',
    field: 'Problem',
    limitReached: (limit: number) => `The limit is ${limit} problems. Remove one to add another.`,
    position: (position: number, total: number) => `Number ${position} of ${total}`,
    moveUp: 'Move up',
    moveDown: 'Move down',
    remove: 'Remove problem',
    removeTitle: 'Remove this problem?',
  },

  evacuation: {
    urgencies: { None: 'None', NonUrgent: 'Non-urgent', Urgent: 'Urgent', Emergent: 'Emergent' },
    modes: {
      WalkOut: 'Walk out',
      CarryOut: 'Carry-out',
      Vehicle: 'Vehicle',
      Air: 'Air',
      Boat: 'Boat',
      Undecided: 'Undecided',
    },
    outcomes: {
      HandedOver: 'Handed over',
      Released: 'Released',
      Declined: 'Declined care or evacuation',
      Died: 'Died',
    },
    changes: 'Urgency and mode history',
    changeOutcome: 'Change outcome',
    replacesOutcome: (outcome: string, time: string) =>
      `When did it happen? With a later time, “${outcome}” at ${time} stays in the note. Otherwise it is replaced.`,
    takeCurrentTime: 'Use the current time',
    keepTime: (time: string) => `Keep ${time}`,
    enterTime: 'Enter another time',
    clearOutcome: 'Clear outcome',
    clearOutcomeTitle: 'Clear the outcome?',
    clearOutcomeBody: (outcome: string, time: string) =>
      `This removes “${outcome}” and its time, ${time}.`,
  },
} as const;
