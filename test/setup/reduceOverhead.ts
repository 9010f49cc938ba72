const ReactNative = jest.requireActual('react-native');

// The preset's performance.now is a mock function, which would record each of React's calls.
performance.now = Date.now;

// Each export is a getter that calls require, which is slow in Jest. NativeWind reads Platform for
// every element, and Testing Library reads StyleSheet for every element that a query visits.
for (const name of ['Platform', 'StyleSheet']) {
  Object.defineProperty(ReactNative, name, { value: ReactNative[name] });
}
