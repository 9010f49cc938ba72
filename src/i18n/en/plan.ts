import { formatCount } from '../formatCount';
import { formatOrdinal } from '../formatOrdinal';

export const PLAN_STRINGS = {
  plan: {
    category: 'Category',
    categories: {
      Treatment: 'Treatment',
      Medication: 'Medication',
      Event: 'Event',
      FluidIn: 'Fluid in',
      FluidOut: 'Fluid out',
    },
    empty: 'No interventions logged yet. Add a treatment, medication, event or fluid.',
    newestFirst: 'Newest first',
    allDays: (totals: string) => `All days: ${totals}`,
    occurrence: (position: number, count: number) => `${formatOrdinal(position)} of ${count}`,
    add: 'Add',
    edit: (category: string) => `Edit ${category.toLowerCase()}`,
    repeat: 'Repeat',
    delete: 'Delete intervention',
    volume: 'Volume',
    since: (time: string) => `Since ${time}`,
    stop: 'Stop',
    undoStop: 'Undo',
    stopTime: 'Stop time',
    responseTime: 'Response time',
    keepResponseTime: (time: string) => `Keep ${time}`,
    keepNoResponseTime: 'Keep without a time',
    earlier: 'Earlier in this note',
    earlierSummary: (count: number, time: string, timeAgo: string) =>
      `${formatCount(count, 'time')}, last ${time}, ${timeAgo}`,
    showMore: (count: number) => `Show ${count} more`,
  },
} as const;
