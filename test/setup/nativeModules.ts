import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// expo-router/testing-library replaces Reanimated with this module, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.requireActual('../fakes/fakeDevice').useReducedMotion,
}));

jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  useKeyboardState: jest.requireActual('../fakes/fakeDevice').useKeyboardState,
}));

// The library's mock button ignores the native touch states and moves its props to its child.
jest.mock('react-native-gesture-handler', () => ({
  ...jest.requireActual('react-native-gesture-handler'),
  BaseButton: jest.requireActual(
    'react-native-gesture-handler/lib/commonjs/components/GestureButtons',
  ).BaseButton,
}));
