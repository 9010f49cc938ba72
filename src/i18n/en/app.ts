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
    about: 'About',
    disclaimer: 'Disclaimer',
    data: 'Your data',
    noteCount: (count: number) => `${formatCount(count, 'note')}, on this phone only`,
    localTitle: 'On this phone only',
    localBody:
      'Notes are not backed up, and they do not move to a new phone. Deleting Talus deletes them.',
    sharingTitle: 'You choose what leaves',
    sharingBody: 'Talus uses no network. To keep a note elsewhere, share it from its handoff.',
    files: 'Notes file in use',
    filesBody:
      'Talus kept a file that had a problem. You can try it again; switching changes nothing in either file.',
    fileName: (fileNumber: number) => `File ${fileNumber}`,
    deleteAll: 'Delete all notes',
    deleteAllTitle: 'Delete all notes?',
    deleteAllBody:
      'Every note on this phone will be erased. Your settings are kept. This cannot be undone.',
    confirmationWord: 'DELETE',
    confirmationField: 'Type DELETE to confirm',
    confirmationMismatch: 'Type the word DELETE. Nothing was deleted.',
  },

  recovery: {
    openFailedTitle: 'Could not open your notes',
    readFailedTitle: 'Could not load your notes',
    reasons: {
      corrupt: 'The notes file on this phone is damaged. Talus has left it as it is.',
      newerVersion:
        'They were saved by a newer version of Talus. Update the app to open them. Nothing was changed.',
      diskFull:
        'This phone’s storage is full. Free some space, then try again. Nothing was changed.',
      unknown: 'Talus could not read the notes file. Nothing was changed or deleted.',
    },
    continueTitle: 'With a patient now?',
    continueBody:
      'You can record in another file. The present file stays untouched, and Settings can switch back to it.',
    continueInNewFile: 'Continue in a new file',
    continueInFile: (fileNumber: number) => `Continue in file ${fileNumber}`,
    opening: 'Opening your notes…',
    writeFailedTitle: 'Could not save to this file',
    writeFailureCauses: { corrupt: 'The notes file is damaged.', diskFull: 'Storage is full.' },
    withCause: (message: string, cause: string) => `${message}. ${cause}`,
    useAnotherFile: 'Use another file',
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
