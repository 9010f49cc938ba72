import { formatCount } from '../formatCount';

export const ENTRIES_STRINGS = {
  entryKinds: {
    vitalSet: 'Vitals',
    intervention: 'Intervention',
    recheck: 'Recheck',
    resolution: 'Resolved',
    move: 'Patient moved',
    providerChange: 'Provider changed',
    urgencyChange: 'Urgency',
    modeChange: 'Mode',
    earlierOutcome: 'Earlier outcome',
  },

  entries: {
    edit: 'Edit entry',
    delete: 'Delete entry',
    choiceUnaffected: 'Editing or deleting this entry does not change the current choice.',
    deleteTitle: (time: string) => `Delete the ${time} entry?`,
    textLabels: {
      findingText: 'Findings now',
      locationText: 'New location',
      providerName: 'New provider',
    },
  },

  /** The wording of an entry wherever it is shown. */
  entryText: {
    volume: (volumeMl: number) => `${volumeMl} mL`,
    ongoing: 'Ongoing',
    stoppedAt: (time: string) => `Stopped at ${time}`,
    responseAt: (time: string) => `Response at ${time}`,
    recheck: (region: string) => `${region} recheck`,
    cleared: 'Cleared',
    changedFrom: (value: string, previousValue: string) =>
      `${value}, changed from ${previousValue}`,
    fluidIn: (volume: string) => `in ${volume}`,
    fluidOut: (volume: string) => `out ${volume}`,
    unmeasured: (count: number) => `${formatCount(count, 'entry', 'entries')} with no volume`,
    shortPatientNumber: (patientNumber: number) => `Pt\u00a0${patientNumber}`,
  },

  unsaved: {
    titles: {
      vitalSet: 'Unsaved vitals',
      intervention: 'Unsaved intervention',
      recheck: 'Unsaved recheck',
      resolution: 'Unsaved resolution',
      move: 'Unsaved move',
      providerChange: 'Unsaved provider change',
      urgencyChange: 'Unsaved urgency change',
      modeChange: 'Unsaved mode change',
      earlierOutcome: 'Unsaved outcome time',
    },
    /** As they read inside a sentence. */
    names: {
      vitalSet: 'vital set',
      intervention: 'intervention',
      recheck: 'recheck',
      resolution: 'resolution',
      move: 'move',
      providerChange: 'provider change',
      urgencyChange: 'urgency change',
      modeChange: 'mode change',
      earlierOutcome: 'outcome time',
    },
    startedAt: (time: string) => `Started ${time}`,
    changesTo: (time: string) => `Changes to the ${time} entry`,
    resume: 'Resume',
    resumeAt: (time: string) => `Resume at ${time}`,
    resumeNow: 'Resume at the current time',
    startNew: 'Keep it and start another',
    discard: 'Discard',
  },
} as const;
