import { formatCount } from '../formatCount';

export const VITALS_STRINGS = {
  vitals: {
    view: 'View',
    trendsTab: 'Trends',
    setsTab: (count: number) => `Sets (${count})`,
    emptyTitle: 'No vitals recorded',
    emptyBody: 'Each set that you add appears here, with a chart for every value.',
    noReadings: 'No values recorded',
    chartSummary: (name: string, count: number, latestValues: string[]) =>
      `${name} chart, ${formatCount(count, 'value')}${latestValues.length < count ? ', ending with' : ':'} ${latestValues.join(', ')}`,
    addSet: 'Add set',
    addTitle: 'Add vitals',
    editTitle: 'Edit vitals',
    editSet: 'Edit set',
    saveSet: 'Save set',
    deleteSet: 'Delete set',
    deleteTitle: (time: string) => `Delete the ${time} set?`,
    lastValue: (value: string, time: string) => `Last: ${value} at ${time}`,
    showObservations: 'Skin, notes…',
    showKeypad: 'Keypad',
    observationsHint: 'Tap a choice again to clear it.',
  },

  count: {
    titles: { hr: 'Count pulse', rr: 'Count breaths' },
    chooseDuration: 'The timer starts when you choose how long to count.',
    duration: (seconds: number) => `${seconds} seconds`,
    secondsLeft: 'seconds left',
    restart: 'Start over',
    finished: 'Time is up. Enter your count.',
    arithmetic: (count: number, seconds: number, rate: number) =>
      `${count} in ${seconds} s = ${rate} per min`,
    accept: 'Accept',
    countMissing: 'Enter the number that you counted.',
  },
} as const;
