import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { parseLocalTime } from '../../builders/time';
import { enterDigits, pressControl } from '../../support/actions';
import { listTexts } from '../../ui/listTexts';
import { renderVitals } from './renderVitals';

async function renderSetList(valuesList) {
  const app = await renderVitals(valuesList);
  await pressControl(`Sets (${valuesList.length})`, 'tab');
  return app;
}

it('has an empty state without a set', async () => {
  await renderVitals([]);

  expect(screen.getByText('No vitals recorded')).toBeVisible();
});

it('lists the sets newest first, with a heading at a change of day', async () => {
  await renderSetList([{ hr: 80, takenAt: parseLocalTime('23:50', 9) }, { hr: 96 }]);

  expect(listTexts(/^(\d\d:\d\d|Yesterday)$/)).toEqual(['14:00', 'Yesterday', '23:50']);
});

it('shows zero as a value and a blank as a dash', async () => {
  await renderSetList([{ hr: 0, sbp: 90, avpu: 'U' }]);

  expect(listTexts(/^(0|—|90 sys|U)$/)).toEqual(['0', '—', '—', '90 sys', '—', 'U']);
});

it('describes the signs of a set that have no chart', async () => {
  await renderSetList([{ orientation: 3, gcs: 14, note: 'Drowsy' }]);

  expect(screen.getByText('A+Ox3. GCS 14. Note: Drowsy.')).toBeVisible();
});

it('scrolls to a set that was just saved', async () => {
  await renderSetList([{ hr: 80 }, { hr: 96 }]);
  const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex');

  await pressControl('Add set');
  await enterDigits('70');
  await pressControl('Save set');

  expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 0 }));
});

it.each([
  ['Delete set', 0],
  ['Cancel', 1],
])('after "%s" on the confirmation leaves %i sets', async (buttonLabel, expectedCount) => {
  const { readNote } = await renderSetList([{ hr: 80 }]);
  await pressControl('Delete set');

  await pressControl(buttonLabel);

  expect((await readNote()).vitalSets).toHaveLength(expectedCount);
});
