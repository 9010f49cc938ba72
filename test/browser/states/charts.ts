import { addVitalSet } from '../support/entrySteps';
import { START_TIME } from '../support/fixedClock';
import { defineState, type Tour } from './tour';

const REPLACE_WITH_200_SETS = `
  DELETE FROM vital_sets;
  WITH RECURSIVE series(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM series WHERE n < 200)
  INSERT INTO vital_sets (id, note_id, taken_at, hr, rr, spo2, sbp, dbp, temp_c, avpu)
  SELECT 'set-' || n, notes.id, ${START_TIME} - n * 600000, 72 + n / 4 + n * n % 7, 14 + n / 20,
    100 - n / 25 - n % 2, 110 + abs(n - 90) / 4, 70 + n / 12, 37 - n / 80 * 0.9,
    substr('AVPU', 1 + n / 51, 1)
  FROM series, notes`;

export const CHARTS_TOUR: Tour = {
  name: 'charts',
  states: [
    defineState('zero-and-one-point', 'No values recorded', async (app) => {
      await app.launch();
      await app.tap('New note');
      await addVitalSet(app, { HR: '80', SpO: '97' }, 'A');
      await app.tap(/^Vitals/);
    }),
    defineState('equal-times', 'was 80', async (app) => {
      await app.tap('Back');
      await addVitalSet(app, { HR: '96', RR: '18' }, 'V');
      await app.tap(/^Vitals/);
    }),
    defineState('two-points-flat-line-avpu', 'was 96', async (app) => {
      await app.advanceClock(900);
      await app.tap('Back');
      await addVitalSet(app, { HR: '0', RR: '18', SpO: '100' }, 'U');
      await app.tap(/^Vitals/);
    }),
    defineState('200-points', 'Sets (200)', async (app) => {
      await app.executeSql(REPLACE_WITH_200_SETS);
      await app.page.reload();
    }),
  ],
};
