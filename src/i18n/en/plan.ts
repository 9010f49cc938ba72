export const PLAN_STRINGS = {
  plan: {
    interventions: 'Interventions',
    empty: 'No interventions logged yet.',
    add: 'Add intervention',
    edit: 'Edit intervention',
    repeat: 'Repeat',
    delete: 'Delete intervention',
    deleteTitle: (time: string) => `Delete the ${time} intervention?`,
  },
} as const;
