import { COMPACT_WORDING, SPOKEN_WORDING } from './radioWording';

export const RADIO_STRINGS = {
  radio: {
    spoken: SPOKEN_WORDING,
    compact: COMPACT_WORDING,
    reportTitle: (patient: string, time: string) => `${patient}, report at ${time}`,
    updateTitle: (patient: string, time: string) => `${patient}, update at ${time}`,
    sceneTitle: (time: string) => `Scene report at ${time}`,
    scope: 'Content of the report',
    since: (time: string) => `Since ${time}`,
    wholeReport: 'Whole report',
    markReported: 'Mark reported',
    reportedAt: (time: string) => `Reported at ${time}`,
    undo: 'Undo',
    messages: 'Messages',
  },

  scene: {
    title: 'Scene report',
    label: 'Incident',
    loadFailed: 'Could not read the other patients of this incident',
    notices: {
      editedAfterCompletion: 'edited after completion',
      pendingEntry: 'unsaved entry not included',
      failedSave: 'change not saved',
      clockChanged: 'clock changed',
      unreadable: 'unreadable data',
    },
  },

  messages: {
    scene: 'Scene',
    prefix: (sender: string, time: string, position: number, total: number) =>
      `${sender} ${time} (${position}/${total})`,
    continued: (subject: string) => `${subject} cont`,
    unfinished: ' ...',
    correctedSubject: (subject: string) => `Corr. ${subject}`,
    replacedSubject: (subject: string) => `Wrong, ${subject}`,
    title: 'Short messages',
    summary: (count: number) =>
      count === 1 ? '1 message.' : `${count} messages. Share each in turn.`,
    share: (position: number, total: number) => `Share ${position} of ${total}`,
    size: (length: number, limit: number) => `${length}/${limit}`,
    opened: 'Opened',
    discard: 'Discard',
    batchAge: (time: string, age: string) => `Messages of ${time}, ${age}.`,
    batchProgress: (openedCount: number, total: number) => `${openedCount} of ${total} opened.`,
    batchOutdated: 'They lack later changes, which go in the next update.',
    unopened: {
      title: 'What was given?',
      body: (openedCount: number, total: number, time: string) =>
        `You opened ${openedCount} of the ${total} messages of ${time}. Updates leave out what is marked reported.`,
      markBatch: (total: number) => `All ${total} messages were given`,
      markScript: 'I read the report aloud',
      cancel: 'Do not mark yet',
    },
  },
} as const;
