export const PLAN_STRINGS = {
  plan: {
    interventions: 'Interventions',
    categories: {
      Treatment: 'Treatment',
      Medication: 'Medication',
      Event: 'Event',
      FluidIn: 'Fluid in',
      FluidOut: 'Fluid out',
    },
    empty: 'No interventions logged yet.',
    add: 'Add intervention',
    edit: 'Edit intervention',
    repeat: 'Repeat',
    delete: 'Delete intervention',
    deleteTitle: (time: string) => `Delete the ${time} intervention?`,
  },
} as const;
