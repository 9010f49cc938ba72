import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { playHaptic } from '../../src/services/device/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Vibration, 'vibrate').mockImplementation();
});

it('does not use the system vibration for a validation error', () => {
  playHaptic('alert');

  expect(Vibration.vibrate).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  it('ends a count with the system vibration, which Low Power Mode does not silence', () => {
    playHaptic('countEnd');

    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });
} else {
  it('ends a count with a haptic that needs no VIBRATE permission', () => {
    playHaptic('countEnd');

    expect(performAndroidHapticsAsync).toHaveBeenCalledWith(AndroidHaptics.Long_Press);
    expect(Vibration.vibrate).not.toHaveBeenCalled();
  });
}
