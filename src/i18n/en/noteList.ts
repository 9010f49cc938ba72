export const NOTE_LIST_STRINGS = {
  noteList: {
    title: 'Notes',
    switchThemeLabels: { Dark: 'Switch to dark theme', Light: 'Switch to light theme' },
    search: 'Search label or complaint',
    statusFilter: 'Status',
    allStatuses: 'All',
    newNote: 'New note',
    emptyTitle: 'No notes yet',
    emptyBody: 'Start one at the patient’s side. It saves as you go, with no signal needed.',
    noMatchTitle: 'No matching notes',
    noMatchBody: 'Search looks at the patient label, the chief complaint and the patient number.',
    showAll: 'Show all notes',
    incident: (total: number) => `${total} patients, same incident`,
    partialIncident: (count: number, total: number) =>
      `${count} of ${total} patients, same incident`,
    sceneReport: 'Scene report',
    noComplaint: 'No complaint recorded',
    noUrgency: 'Urgency: None',
    noVitals: 'No vitals yet',
    lastVitals: (timeAgo: string) => `Last vitals ${timeAgo}`,
    hasUnsavedChange: 'A change is not saved',
    hasUnreadableValue: 'A value could not be read',
  },

  deleteNote: {
    title: 'Delete this note?',
    body: (patient: string) =>
      `Everything recorded for ${patient} will be erased from this phone. This cannot be undone.`,
    confirm: 'Delete note',
  },
} as const;
