import { formatCount } from '../formatCount';

export const APP_STRINGS = {
  disclaimer: {
    headline: 'Talus keeps the record. You make the calls.',
    documentationTitle: 'Documentation only',
    documentationBody: 'It gives no diagnosis, recommendation, training or medical advice.',
    scopeTitle: 'Your scope, your protocols',
    scopeBody: 'For trained providers, working within their own scope of practice.',
    privacyTitle: 'Stays on this phone',
    privacyBody: 'No account, no network, no backup. A note leaves only if you share it.',
    accept: 'I understand',
  },

  settings: {
    title: 'Settings',
    theme: 'Theme',
    themes: { Dark: 'Dark', Light: 'Light' },
    temperature: 'Temperature',
    defaultProvider: 'Your name or initials',
    disclaimer: 'Disclaimer',
    disclaimerSummary: 'What Talus is for',
    data: 'Your data',
    noteCount: (count: number) => formatCount(count, 'note'),
    noNoteCount: 'Notes',
    countFailed: 'Could not count your notes',
    keptFileCount: (count: number) => `Plus the notes in ${formatCount(count, 'kept file')}`,
    localTitle: 'On this phone only',
    localBody:
      'Notes are not backed up, and they do not move to a new phone. Deleting Talus deletes them.',
    sharingTitle: 'You choose what leaves',
    sharingBody: 'Talus uses no network. To keep notes elsewhere, share them as text.',
    visibilityTitle: 'No passcode of its own',
    visibilityBody:
      'Anyone who can unlock this phone can read the notes. The app switcher shows the open screen.',
    files: 'Notes file in use',
    filesBody: 'Talus kept a file that had a problem. The list shows one file at a time.',
    fileName: (fileNumber: number) => `File ${fileNumber}`,
  },

  noteExport: {
    title: 'Share notes',
    summary: 'Many at once, as text',
    period: 'Notes started',
    periods: { today: 'Today', week: '7 days', month: '30 days', all: 'All' },
    periodWithCount: (period: string, count: number) => `${period} (${count})`,
    since: (date: string) => `Since ${date}`,
    allNotes: 'From the first note on',
    contents: 'In full, oldest first.',
    emptyPeriod: 'None started in this period.',
    emptyTitle: 'No notes to share',
    emptyBody: 'Once you have notes, you can hand them in together from here.',
    keptFilesOmitted: (count: number) =>
      `The notes in ${formatCount(count, 'kept file')} are not included.`,
    shareNotes: (count: number) =>
      count === 0 ? 'Nothing to share' : `Share ${formatCount(count, 'note')}`,
    partsBody: (partCount: number) =>
      `The text is too long to share at once, so it is in ${partCount} parts of whole notes.`,
    part: (position: number, total: number) => `Part ${position} of ${total}`,
    share: 'Share',
    sharePart: (position: number, total: number) => `Share ${position} of ${total}`,
    partOpened: 'Opened',
    unreadableNotes: (count: number) =>
      `${formatCount(count, 'note')} could not be read and ${count === 1 ? 'is' : 'are'} not included.`,
  },

  deleteAll: {
    action: 'Delete all notes',
    title: 'Delete all notes?',
    scope: (noteCount: number | null) =>
      `Erases ${noteCount === null ? 'every note' : formatCount(noteCount, 'note')} from this phone`,
    scopeWithKeptFiles: (noteCount: number | null, keptFileCount: number) =>
      `Erases ${noteCount === null ? 'this file' : formatCount(noteCount, 'note')}, plus every note in ${formatCount(keptFileCount, 'kept file').replace(' ', '\u00a0')}`,
    body: 'Your settings are kept. This cannot be undone.',
    confirmationWord: 'DELETE',
    confirmationField: 'Type DELETE to confirm',
    confirmationMismatch: 'Type the word DELETE. Nothing was deleted.',
    failed: 'Could not finish deleting. Notes may still be on this phone.',
  },

  recovery: {
    opening: 'Opening your notes…',
    openingBody: 'After an update, this can take a moment.',
    openFailedTitle: 'Could not open your notes',
    readFailedTitle: 'Could not load your notes',
    writeFailedTitle: 'This file is damaged',
    writeFailedBody: 'Talus could not save to part of the notes file, or could not read it.',
    reasons: {
      corrupt: 'The notes file on this phone is damaged. Talus has left it as it is.',
      newerVersion:
        'They were saved by a newer version of Talus. Update the app to open them. Nothing was changed.',
      diskFull:
        'This phone’s storage is full. Free some space, then try again. Nothing was changed.',
      unknown: 'Talus could not read the notes file. Nothing was changed or deleted.',
    },
    continueTitle: 'With a patient now?',
    continueBody: 'Record in a new file. This one is kept, and Settings can switch back to it.',
    copyTitle: 'Your work comes with you',
    copyBody:
      'Any open note is copied into the new file with its unsaved changes. The others stay in this file, and Settings can switch back to it.',
    continueInNewFile: 'Continue in a new file',
    continueInFile: (fileNumber: number) => `Continue in file ${fileNumber}`,
    switchFailed: 'Could not switch files',
    shortSaveFailed: 'Could not save',
    causes: {
      corrupt: 'File is damaged.',
      diskFull: 'Storage is full.',
      newerVersion: 'It needs a newer Talus.',
      unknown: '',
    },
    anotherFile: 'Use another file',
    newFile: 'New file',
    note: 'Note',
    noteFailedTitle: 'Could not load this note',
    noteMissingTitle: 'Note not found',
    noteMissingBody: 'It is not on this phone. It may have been deleted.',
    routeMissingTitle: 'Screen not found',
    routeMissingBody: 'That link does not lead anywhere in Talus.',
    renderFailedTitle: 'This screen stopped working',
    renderFailedBody: 'Everything that was saved is still on this phone.',
    backToNotes: 'Back to notes',
  },
} as const;
