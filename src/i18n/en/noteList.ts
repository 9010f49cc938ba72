export const NOTE_LIST_STRINGS = {
  noteList: {
    title: 'Notes',
    search: 'Search label or complaint',
    clearSearch: 'Clear search',
    statusFilter: 'Status',
    allStatuses: 'All',
    newNote: 'New note',
    emptyTitle: 'No notes yet',
    emptyBody: 'Start one at the patient’s side. It saves as you go, with no signal needed.',
    noMatchTitle: 'No matching notes',
    noMatchBody: 'Search looks at the patient label and the chief complaint.',
    showAll: 'Show all notes',
    noComplaint: 'No complaint recorded',
    noVitals: 'No vitals yet',
    lastVitals: (timeAgo: string) => `Last vitals ${timeAgo}`,
    hasUnsavedChange: 'A change is not saved',
  },

  deleteNote: {
    title: 'Delete this note?',
    body: (patient: string) =>
      `Everything recorded for ${patient} will be erased from this phone. This cannot be undone.`,
    confirm: 'Delete note',
  },
} as const;
