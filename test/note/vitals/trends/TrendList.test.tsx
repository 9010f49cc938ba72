import { screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-gifted-charts';

import { parseLocalTime } from '../../../builders/time';
import { pressControl, renderAllListRows } from '../../../support/actions';
import { listTexts } from '../../../ui/listTexts';
import { renderVitals } from '../renderVitals';

const getChart = (name) => screen.getByRole('img', { name });
const listSummaryTexts = (name) => listTexts(/./, screen.getByLabelText(name));
const listPlottedValues = (chart) =>
  chart.findByType(LineChart).props.data2.map(({ value }) => value);

describe('charts', () => {
  it('exist for every metric, with both pressures in one', async () => {
    await renderVitals([{ hr: 80, rr: 16, spo2: 97, sbp: 120, dbp: 80, tempC: 37, avpu: 'A' }]);
    await renderAllListRows();

    const chartTexts = screen.getAllByRole('img').map((chart) => listTexts(/./, chart));

    expect(chartTexts).toEqual([['80'], ['16'], ['97'], ['120', '80'], ['37.0'], ['A']]);
  });

  it('are one line of text for a metric with no value', async () => {
    await renderVitals([{ rr: 16 }]);

    expect(listSummaryTexts('Heart rate, not recorded')).toEqual(['Heart rate', 'No values']);
    expect(screen.queryByRole('img', { name: /^Heart rate/ })).toBeNull();
  });

  it('plot zero, and no point for a blank', async () => {
    await renderVitals([{ hr: 60 }, { rr: 16 }, { hr: 0 }]);

    const chart = getChart('Heart rate chart, 2 values: 60 at 13:56, 0 at 14:00');

    expect(listPlottedValues(chart)).toEqual([60, 0]);
  });

  it('plot AVPU by rank', async () => {
    await renderVitals([{ avpu: 'A' }, { avpu: 'U' }]);
    await renderAllListRows();

    expect(listPlottedValues(getChart(/^Responsiveness chart/))).toEqual([4, 1]);
  });

  it('label temperatures in the displayed unit', async () => {
    await renderVitals([{ tempC: 37 }, { tempC: 35.2 }], { settings: { tempUnit: 'F' } });
    await renderAllListRows();

    expect(listTexts(/./, getChart(/^Temperature chart/))).toEqual(['98.6', '95.4']);
  });

  it('speak only the last of many values', async () => {
    await renderVitals(Array(20).fill({ hr: 80 }));

    expect(getChart(/^Heart rate chart, 20 values, ending with 80 at 13:50, /)).toBeVisible();
  });
});

describe('the latest value', () => {
  it('has the previous value beside its arrow', async () => {
    await renderVitals([{ hr: 96 }, { hr: 104 }]);

    expect(listSummaryTexts('Heart rate 104, up from 96')).toEqual([
      'Heart rate',
      '104 ↑',
      'from 96',
    ]);
  });

  it('has no arrow and no point if it is an out-of-range temperature', async () => {
    await renderVitals([{ tempC: 30 }, { outOfRangeTempC: 16.9 }]);
    await renderAllListRows();

    expect(listSummaryTexts(/^Temperature 16\.9/)).toEqual(['Temp °C', '16.9 —', 'from 30.0']);
    expect(listPlottedValues(getChart(/^Temperature chart/))).toEqual([30]);
  });
});

describe('other signs', () => {
  it.each([
    ['orientation', 4, 1, 'Orientation A+Ox1 from A+Ox4'],
    ['pupils', 'Perrl', 'Unequal', 'Pupils unequal from PERRL'],
    ['gcs', 15, 12, 'GCS 12 from 15'],
    ['painScore', 6, 0, 'Pain 0/10 from 6/10'],
  ])('show a change of %s', async (name, previousValue, latestValue, expectedLabel) => {
    await renderVitals([{ [name]: previousValue }, { [name]: latestValue }]);
    await renderAllListRows();

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  it('list each value once, at the time that it changed', async () => {
    await renderVitals([{ gcs: 15 }, { gcs: 13 }, { gcs: 13 }, { gcs: 9 }]);
    await renderAllListRows();

    const timesAndValues = listTexts(/^[\d:]+$/).slice(-6);

    expect(timesAndValues).toEqual(['13:54', '15', '13:56', '13', '14:00', '9']);
  });
});

describe('the legend', () => {
  it('names the intervention of each marker', async () => {
    const interventions = [
      { at: parseLocalTime('13:30'), description: 'Tourniquet' },
      { at: parseLocalTime('13:50'), description: 'Splint' },
    ];
    await renderVitals([{ rr: 16 }], { interventions });
    await renderAllListRows();

    const legendTexts = screen.getAllByText(/^\d$|Tourniquet|Splint/).slice(-4);

    ['1', '13:30 Tourniquet', '2', '13:50 Splint'].forEach((expectedText, index) =>
      expect(legendTexts[index]).toHaveTextContent(expectedText),
    );
  });

  it('opens the whole list of a marker with many interventions', async () => {
    const interventions = ['Pad', 'Splint', 'Sling', 'Blanket'].map((description) => ({
      description,
    }));
    await renderVitals([{ rr: 16 }], { interventions });
    await renderAllListRows();

    await pressControl('Show all 4');

    expect(screen.getByText('14:00 Blanket')).toBeVisible();
  });
});
