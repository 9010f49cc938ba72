import type { ReactElement } from 'react';

/** One timed count, which is passed from each of its steps to the next. */
export interface CountSession {
  metric: 'hr' | 'rr';
  durationSeconds: number;
  /** Epoch milliseconds. */
  endsAt: number;
  /** The sheet that "Start over" opens. */
  restartSheet: ReactElement;
  onAccept(ratePerMinute: number): void;
}
