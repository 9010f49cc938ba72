import { millisecondsInDay } from 'date-fns/constants';

import { setMinuteOfDay, type Clock } from '../domain/time';

const EXPORT_PERIODS = ['today', 'week', 'month', 'all'] as const;

export type ExportPeriod = (typeof EXPORT_PERIODS)[number];

export interface PeriodNotes {
  period: ExportPeriod;
  /** Null for the period that has no start. */
  startsAt: number | null;
  /** Oldest first. */
  noteIds: string[];
}

/** Calendar days in the phone's UTC offset, today included. */
const DAY_COUNTS: Record<ExportPeriod, number | null> = { today: 1, week: 7, month: 30, all: null };

/** The notes that were created in each period, in the order of EXPORT_PERIODS. */
export function listNotesByPeriod(
  listNoteIds: (createdSince: number) => Promise<string[]>,
  clock: Clock,
): Promise<PeriodNotes[]> {
  const todayStart = setMinuteOfDay(clock.getNow(), 0, clock.getUtcOffsetMinutes());
  return Promise.all(
    EXPORT_PERIODS.map(async (period) => {
      const dayCount = DAY_COUNTS[period];
      const startsAt = dayCount === null ? null : todayStart - (dayCount - 1) * millisecondsInDay;
      return { period, startsAt, noteIds: await listNoteIds(startsAt ?? 0) };
    }),
  );
}
