import {
  convertFromCelsius,
  convertToCelsius,
  formatTemperature,
} from '../../src/domain/temperature';

/** Every tenth from `min` to `max`, as keypad text. */
function listTenths(min, max) {
  return Array.from({ length: (max - min) * 10 + 1 }, (_, index) => (min + index / 10).toFixed(1));
}

it.each([
  [77, 25],
  [98.6, 37],
  [100.3, 37.94],
  [113, 45],
])('stores %d °F as %d °C', (tempF, expectedTempC) => {
  expect(convertToCelsius(tempF, 'F')).toBe(expectedTempC);
});

it.each([
  ['F', 77, 113],
  ['C', 25, 45],
])('displays every 0.1 °%s from %d to %d as it was typed', (unit, min, max) => {
  const typedTexts = listTenths(min, max);

  const displayedTexts = typedTexts.map((text) =>
    formatTemperature(convertToCelsius(Number(text), unit), unit),
  );

  expect(displayedTexts).toEqual(typedTexts);
});

it.each([
  [36.4, 'F', 97.5],
  [36.6, 'F', 97.9],
  [37.94, 'C', 37.9],
  [37.06, 'C', 37.1],
])('rounds %d °C to one decimal place in °%s', (tempC, unit, expectedValue) => {
  expect(convertFromCelsius(tempC, unit)).toBe(expectedValue);
});
