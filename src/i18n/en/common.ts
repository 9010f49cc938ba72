export const COMMON_STRINGS = {
  common: {
    appName: 'Talus',
    back: 'Back',
    cancel: 'Cancel',
    clear: 'Clear',
    close: 'Close',
    delete: 'Delete',
    done: 'Done',
    save: 'Save',
    retry: 'Retry',
    tryAgain: 'Try again',
    hideKeyboard: 'Hide keyboard',
    required: 'required',
    limitReached: 'Limit reached',
    saveFailed: 'Could not save, try again',
    notSet: 'Not set',
    notRecorded: 'Not recorded',
    blankValue: '—',
    cannotUndo: 'This cannot be undone.',
  },

  keypad: { deleteDigit: 'Delete digit', next: 'Next', count: 'Count' },
} as const;
