import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Share } from 'react-native';

import { interceptBackButton } from './backButton';
import { deviceClock } from './deviceClock';
import { playHaptic } from './haptics';
import { sqliteDriver } from './sqliteDriver';
import { MIGRATIONS } from '../../database/migrations';
import { createNoteStorage } from '../../database/noteStorage';
import type { Services } from '../services';

export function createDeviceServices(): Services {
  const baseServices = { keyValueStorage: AsyncStorage, clock: deviceClock, createId: randomUUID };
  return {
    ...baseServices,
    noteStorage: createNoteStorage({
      ...baseServices,
      driver: sqliteDriver,
      migrations: MIGRATIONS,
    }),
    playHaptic,
    interceptBackButton,
    async shareText(message) {
      await Share.share({ message });
    },
    acquireWakeLock() {
      const tag = randomUUID();
      void activateKeepAwakeAsync(tag);
      return () => void deactivateKeepAwake(tag);
    },
    setSystemAppearance({ isDark, backgroundColor }) {
      Appearance.setColorScheme(isDark ? 'dark' : 'light');
      void setBackgroundColorAsync(backgroundColor);
    },
  };
}
