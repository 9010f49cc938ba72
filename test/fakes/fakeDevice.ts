import { createStore, useStore } from 'zustand';

/** The system state that the mocked native modules report. */
export const fakeDeviceStore = createStore(() => ({
  keyboard: { isVisible: false },
  isMotionReduced: false,
}));

export function useKeyboardState(selector) {
  return useStore(fakeDeviceStore, ({ keyboard }) => selector(keyboard));
}

export function useReducedMotion() {
  return useStore(fakeDeviceStore, ({ isMotionReduced }) => isMotionReduced);
}
