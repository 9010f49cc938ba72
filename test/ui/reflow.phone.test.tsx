import { screen } from '@testing-library/react-native';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { seedVitalSets } from '../builders/storedEntries';
import { openNewSet } from '../note/vitals/vitalSetEditorActions';
import { getButton, getRadio, press, renderAllListRows } from '../support/actions';
import { renderNote } from '../support/renderApp';

const SMALL_WINDOW = { width: 320, height: 568 };
const DEVICES = {
  'a standard phone': {},
  'a small phone': { window: SMALL_WINDOW },
  'a standard phone at 200% text': { fontScale: 2 },
  'a small phone at 200% text': { window: SMALL_WINDOW, fontScale: 2 },
};

function listAncestors(element) {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}

function isInScrollView(element) {
  return listAncestors(element).some(({ type }) => type === ScrollView);
}

/** Derived from the percentage width of the grid cell around `element`. */
function getColumnCount(element) {
  const cellWidth = listAncestors(element)
    .map(({ props }) => String(StyleSheet.flatten(props.style)?.width))
    .find((width) => width.endsWith('%'));
  return Math.round(100 / parseFloat(cellWidth));
}

it.each([
  ['a standard phone', 3],
  ['a small phone', 3],
  ['a standard phone at 200% text', 1],
  ['a small phone at 200% text', 1],
])('on %s, lays out the value cells in %i columns', async (deviceName, expectedCount) => {
  await openNewSet(DEVICES[deviceName]);

  expect(getColumnCount(getButton('HR'))).toBe(expectedCount);
});

it.each(Object.keys(DEVICES))(
  'on %s, pins the keypad and Save while the cells scroll',
  async (deviceName) => {
    await openNewSet(DEVICES[deviceName]);

    const names = ['HR', 'Temp °C', '1', '0', 'Delete digit', 'Next', 'Save set'];

    expect(names.filter((name) => isInScrollView(getButton(name)))).toEqual(['HR', 'Temp °C']);
  },
);

it('keeps the time and the observations reachable on a small phone at 200% text', async () => {
  await openNewSet(DEVICES['a small phone at 200% text']);
  expect(getButton('Time, 14:00')).toBeVisible();

  await press('Skin, notes…');

  expect(getColumnCount(getRadio('Mottled'))).toBe(1);
  expect(getButton('Keypad')).toBeVisible();
});

it.each([
  ['a small phone', 3],
  ['a standard phone at 200% text', 1],
])('on %s, lays out the states of a region in %i columns', async (deviceName, expectedCount) => {
  await renderNote({ page: 'exam', ...DEVICES[deviceName] });

  expect(getColumnCount(getRadio('Head: Findings'))).toBe(expectedCount);
});

it.each([
  ['a standard phone', 1],
  ['a small phone', 2],
  ['a small phone at 200% text', 3],
])('on %s, splits 3 sets into %i handoff tables', async (deviceName, expectedCount) => {
  const seed = seedVitalSets({ hr: 80 }, { hr: 88 }, { hr: 96 });
  await renderNote({ page: 'handoff', seed, ...DEVICES[deviceName] });
  await renderAllListRows();

  expect(screen.getAllByLabelText(/^HR,/)).toHaveLength(expectedCount);
});

it('caps the line height of a title with its font size, which Android does not do', async () => {
  await renderNote({ page: 'plan', fontScale: 2 });

  // The title is 36 high and stops at 130%. Android multiplies the value by the full 200%.
  const lineHeight = Platform.select({ ios: 36, android: (36 * 1.3) / 2 });
  expect(screen.getByRole('heading', { name: 'Plan' })).toHaveStyle({ lineHeight });
});
