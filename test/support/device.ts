import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Dimensions,
  Keyboard,
  type AppStateStatus,
} from 'react-native';

import { fakeDeviceStore } from '../fakes/fakeDevice';
import { runAndFlush } from './time';

export interface DeviceOptions {
  window?: { width: number; height: number };
  fontScale?: number;
  isMotionReduced?: boolean;
}

const APP_STATE_EVENT = 'fakeAppStateChange';

function setKeyboardVisibility(isVisible: boolean): void {
  fakeDeviceStore.setState({ keyboard: { isVisible } });
}

export function configureDevice({
  window = { width: 390, height: 844 },
  fontScale = 1,
  isMotionReduced = false,
}: DeviceOptions): void {
  const metrics = { ...window, scale: 3, fontScale };
  Dimensions.set({ window: metrics, screen: metrics });
  fakeDeviceStore.setState({ keyboard: { isVisible: false }, isMotionReduced });
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => setKeyboardVisibility(false));
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(`${APP_STATE_EVENT}.${type}`, listener),
    );
}

export function setAppState(appState: AppStateStatus): Promise<void> {
  return runAndFlush(() => DeviceEventEmitter.emit(`${APP_STATE_EVENT}.change`, appState));
}

/** Has an effect in the android project only. */
export function pressAndroidBack(): Promise<void> {
  return runAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** `Keyboard.dismiss` hides it again, and sends no blur event. */
export function showKeyboard(): Promise<void> {
  return runAndFlush(() => setKeyboardVisibility(true));
}

export function isKeyboardVisible(): boolean {
  return fakeDeviceStore.getState().keyboard.isVisible;
}

/** What the screen reader was asked to speak since the app was launched, oldest first. */
export function listAnnouncements(): string[] {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mock.calls.map(([message]) => message);
}
