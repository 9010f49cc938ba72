import { screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-gifted-charts';

import { seedVitalSets } from '../../builders/storedEntries';
import { parseLocalTime } from '../../builders/time';
import { DEFAULT_NOW } from '../../fakes/fakeClock';
import { press, renderAllListRows } from '../../support/actions';
import { renderNote } from '../../support/renderApp';
import { listTexts } from '../../ui/listTexts';

const SET_INTERVAL_MS = 2 * 60_000;

/** The sets are 2 minutes apart, and the last is at 14:00. */
function renderVitals(valuesList, options) {
  const overridesList = valuesList.map((values, index) => ({
    takenAt: DEFAULT_NOW - (valuesList.length - 1 - index) * SET_INTERVAL_MS,
    ...values,
  }));
  return renderNote({ page: 'vitals', seed: seedVitalSets(...overridesList), ...options });
}

const getChart = (name) => screen.getByRole('img', { name });
const listPlottedValues = (chart) =>
  chart.findByType(LineChart).props.data.map(({ value }) => value);

it('has an empty state and no chart without a set', async () => {
  await renderVitals([]);

  expect(screen.getByText('No vitals recorded')).toBeVisible();
  expect(screen.queryByRole('img')).toBeNull();
});

it('charts only the metrics that have a value', async () => {
  await renderVitals([{ rr: 16 }]);
  await renderAllListRows();

  expect(screen.getAllByRole('img')).toEqual([
    getChart('Respiratory rate chart, 1 value: 16 at 14:00'),
  ]);
});

it('plots zero and no point for a blank', async () => {
  await renderVitals([{ hr: 60 }, { rr: 16 }, { hr: 0 }]);

  const chart = getChart('Heart rate chart, 2 values: 60 at 13:56, 0 at 14:00');

  expect(listPlottedValues(chart)).toEqual([60, 0]);
});

it('speaks the arrow with the previous value', async () => {
  await renderVitals([{ hr: 96 }, { hr: 104 }]);

  expect(screen.getByLabelText('Heart rate 104, up from 96')).toHaveTextContent(/was 96.*104.*↑/);
});

it('gives a value that is not from the latest set its own time', async () => {
  await renderVitals([{ hr: 96 }, { rr: 16 }]);

  expect(screen.getByLabelText('Heart rate 96 at 13:58')).toHaveTextContent(/at 13:58/);
});

it('plots temperature in the displayed unit', async () => {
  await renderVitals([{ tempC: 37 }, { tempC: 35.2 }], { settings: { tempUnit: 'F' } });
  await renderAllListRows();

  expect(listPlottedValues(getChart(/^Temperature chart/))).toEqual([98.6, 95.4]);
});

it('labels a chart with its value range and times only', async () => {
  await renderVitals([{ hr: 80 }, { hr: 96 }]);

  expect(listTexts(/./, getChart(/^Heart rate chart/))).toEqual(['100', '80', '13:58', '14:00']);
});

it('labels the AVPU axis by letter, with A on top', async () => {
  await renderVitals([{ avpu: 'A' }, { avpu: 'U' }]);
  await renderAllListRows();

  const chart = getChart('Responsiveness chart, 2 values: A at 13:58, U at 14:00');

  expect(listTexts(/^\w$/, chart)).toEqual(['A', 'V', 'P', 'U']);
  expect(listPlottedValues(chart)).toEqual([4, 1]);
});

it('plots the peak of 200 values, and speaks only the last of them', async () => {
  await renderVitals(Array.from({ length: 200 }, (_, index) => ({ hr: index === 57 ? 190 : 80 })));

  const chart = getChart(/^Heart rate chart, 200 values, ending with 80 at 13:50, /);

  expect(listPlottedValues(chart)).toContain(190);
});

it('lists the sets newest first, with a heading at a change of day', async () => {
  await renderVitals([{ hr: 80, takenAt: parseLocalTime('23:50', 9) }, { hr: 96 }]);

  await press('Sets (2)', 'tab');

  expect(listTexts(/^(\d\d:\d\d|Yesterday)$/)).toEqual(['14:00', 'Yesterday', '23:50']);
});
