import { formatLabeledText, formatNameList, joinSentences } from '../../src/formatting/formatText';

it('capitalizes only the first name of a list', () => {
  expect(formatNameList(['Head', 'Left arm', 'Skin'])).toBe('Head, left arm, skin');
});

it.each([
  [['Alert', 'HR 80'], 'Alert. HR 80.'],
  [['Fell.', 'Why?', 'Cold!'], 'Fell. Why? Cold!'],
  [[null, ' ', ' Alert '], 'Alert.'],
  [[], ''],
])('joins %j as %j', (parts, expectedText) => {
  expect(joinSentences(parts)).toBe(expectedText);
});

it.each([
  ['CRT <3 sec', 'Note: CRT <3 sec'],
  [' \n', null],
])('labels %j as %j', (text, expectedText) => {
  expect(formatLabeledText('Note', text)).toBe(expectedText);
});
