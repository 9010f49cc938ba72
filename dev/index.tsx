import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../src/shell/App';
import { MIGRATIONS } from '../src/database/migrations';
import { createNoteStorage } from '../src/database/noteStorage';
import { createDeviceServices } from '../src/services/device/deviceServices';
import { sqliteDriver } from '../src/services/device/sqliteDriver';
import { createStores } from '../src/stores/StoresContext';
import { BROWSER_STAND_INS } from './browserStandIns';
import { exposeConnections, exposeSettingsStore, previewControls } from './previewControls';
import { createSampleStorage } from './sampleNotes';

const isBrowser = Platform.OS === 'web';
const hasUrlFlag = (name: string): boolean =>
  isBrowser && new URLSearchParams(window.location.search).has(name);
const areSamplesRequested = process.env.EXPO_PUBLIC_SAMPLES === '1' || hasUrlFlag('samples');
previewControls.isOpenBlocked = hasUrlFlag('blockOpen');

const deviceServices = createDeviceServices();
const createStorage = areSamplesRequested ? createSampleStorage : createNoteStorage;
const services = {
  ...deviceServices,
  ...(isBrowser ? BROWSER_STAND_INS : {}),
  noteStorage: createStorage({
    ...deviceServices,
    driver: exposeConnections(sqliteDriver),
    migrations: MIGRATIONS,
  }),
};
const stores = createStores(services);

exposeSettingsStore(stores.settingsStore);
Object.assign(globalThis, { talusPreview: previewControls });

registerRootComponent(() => <App services={services} stores={stores} />);
