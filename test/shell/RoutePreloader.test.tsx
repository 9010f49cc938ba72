import { render, screen } from '@testing-library/react-native';

import { RoutePreloader } from '../../src/shell/RoutePreloader';

const ROUTE_KEYS = ['./index.tsx', './settings.tsx'];

/** Returns the keys of the routes that have been evaluated. */
function renderPreloader(): string[] {
  jest.useFakeTimers();
  const evaluatedKeys = [];
  const routes = Object.assign((key) => evaluatedKeys.push(key), { keys: () => ROUTE_KEYS });
  render(<RoutePreloader routes={routes} />);
  return evaluatedKeys;
}

it('evaluates no route during launch', () => {
  expect(renderPreloader()).toEqual([]);
});

it('evaluates one route at a time', () => {
  const evaluatedKeys = renderPreloader();

  jest.advanceTimersToNextTimer();

  expect(evaluatedKeys).toEqual(['./index.tsx']);
});

it('evaluates every route after launch', () => {
  const evaluatedKeys = renderPreloader();

  jest.runAllTimers();

  expect(evaluatedKeys).toEqual(ROUTE_KEYS);
});

it('stops when it is unmounted', () => {
  const evaluatedKeys = renderPreloader();

  screen.unmount();
  jest.runAllTimers();

  expect(evaluatedKeys).toEqual([]);
});
