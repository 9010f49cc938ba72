import {
  getTimeX,
  groupIntoMarkers,
  layOutTimeLabels,
  listMarkerLines,
} from '../../../../src/note/vitals/trends/timeAxis';
import { buildIntervention } from '../../../builders/entries';
import { buildAxis, getInstant } from './buildAxis';

const buildInterventions = (minutesList) =>
  minutesList.map((minutes) => buildIntervention({ at: getInstant(minutes) }));
const listMinutes = (count) => Array.from({ length: count }, (_, index) => index);

describe('getTimeX', () => {
  it('spaces instants by time', () => {
    const xValues = [0, 10, 60].map((minutes) => getTimeX(buildAxis(60), getInstant(minutes)));

    expect(xValues).toEqual([20, 70, 320]);
  });

  it('centers an axis that spans less than a minute', () => {
    expect(getTimeX(buildAxis(0.5), getInstant(0))).toBe(170);
  });
});

describe('layOutTimeLabels', () => {
  const formatLines = (instant) => [
    `14:${String(new Date(instant).getUTCMinutes()).padStart(2, '0')}`,
  ];

  it.each([
    ['every set that fits', [0, 25, 50], ['14:00', '14:25', '14:50']],
    ['the first and last sets before their neighbors', [0, 2, 48, 50], ['14:00', '14:50']],
    ['the ends of an axis that extends beyond the sets', [25], ['14:00', '14:25', '14:50']],
  ])('labels %s', (_, setMinutes, expectedTexts) => {
    const labels = layOutTimeLabels(buildAxis(50), setMinutes.map(getInstant), formatLines);

    expect(labels.map(({ lines }) => lines[0])).toEqual(expectedTexts);
  });

  it('keeps a date with a year inside the chart', () => {
    const labels = layOutTimeLabels(buildAxis(50), [], () => ['23:00', '31 Dec 2026']);

    expect(labels.map(({ box }) => [box.left, box.left + box.width])).toEqual([
      [0, 129],
      [211, 340],
    ]);
  });
});

describe('markers', () => {
  it('are shared by interventions that are close together', () => {
    const markers = groupIntoMarkers(buildAxis(60), buildInterventions([10, 12, 40]));

    expect(markers).toMatchObject([
      { markerNumber: 1, x: 70, interventions: { length: 2 } },
      { markerNumber: 2, x: 220, interventions: { length: 1 } },
    ]);
  });

  it('have a line at the time of each of a few interventions', () => {
    const markers = groupIntoMarkers(buildAxis(60), buildInterventions([10, 12, 40]));

    expect(listMarkerLines(buildAxis(60), markers)).toEqual([70, 80, 220]);
  });

  describe('of 200 interventions', () => {
    const interventions = buildInterventions(listMinutes(200));
    const markers = groupIntoMarkers(buildAxis(200), interventions);

    it('omit none of them', () => {
      expect(markers.flatMap((marker) => marker.interventions)).toEqual(interventions);
    });

    it('draw at most 10 lines', () => {
      expect(listMarkerLines(buildAxis(200), markers).length).toBeLessThanOrEqual(10);
    });
  });
});
