export const TIME_STRINGS = {
  time: {
    title: 'Time',
    today: 'Today',
    yesterday: 'Yesterday',
    now: 'Now',
    set: 'Set time',
    clear: 'Clear time',
    previousDay: 'Previous day',
    nextDay: 'Next day',
    minutesEarlier: (minutes: number) => `${minutes} min earlier`,
    justNow: 'just now',
    ago: (duration: string) => `${duration} ago`,
    minutes: (minutes: number) => `${minutes} min`,
    hours: (hours: number, minutes: string) => `${hours} h ${minutes} min`,
    days: (days: number, hours: number) => `${days} d ${hours} h`,
    invalid: 'Enter hours and minutes, 0000 to 2359.',
    inFuture: 'That time is in the future.',
    noteOffset: (offset: string) => `Times in this note are ${offset}.`,
    phoneTime: (time: string) => `By this phone’s clock: ${time}.`,
    clockSetBack: (time: string) =>
      `This phone’s clock is earlier than the newest entry in this note, ${time}.`,
  },
} as const;
