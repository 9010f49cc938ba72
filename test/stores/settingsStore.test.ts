import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createSettingsStore, SETTINGS_KEY } from '../../src/stores/settingsStore';
import { createFakeKeyValueStorage } from '../fakes/fakeKeyValueStorage';

const STORED_SETTINGS = {
  theme: 'Light',
  tempUnit: 'F',
  defaultProvider: 'a'.repeat(60),
  disclaimerAcceptedAt: 1,
};

function createStorageWith(json) {
  const storage = createFakeKeyValueStorage();
  storage.items.set(SETTINGS_KEY, json);
  return storage;
}

async function readSettings(storage) {
  const store = createSettingsStore(storage);
  await store.getState().loadSettings();
  return store.getState().settings;
}

it('defaults to Dark, °C, no name and an unaccepted disclaimer', async () => {
  expect(await readSettings(createFakeKeyValueStorage())).toEqual({
    theme: 'Dark',
    tempUnit: 'C',
    defaultProvider: '',
    disclaimerAcceptedAt: null,
  });
});

it('reads stored settings', async () => {
  const storage = createStorageWith(JSON.stringify(STORED_SETTINGS));
  expect(await readSettings(storage)).toEqual(STORED_SETTINGS);
});

it('ignores an unknown key', async () => {
  const storage = createStorageWith(JSON.stringify({ ...STORED_SETTINGS, language: 'de' }));
  expect(await readSettings(storage)).toEqual(STORED_SETTINGS);
});

it.each(['', '{"theme":', 'null', '[]', '{}'])('applies the defaults for %j', async (json) => {
  expect(await readSettings(createStorageWith(json))).toEqual(DEFAULT_SETTINGS);
});

it.each([
  { theme: 'Sepia' },
  { tempUnit: 'K' },
  { defaultProvider: 'a'.repeat(61) },
  { disclaimerAcceptedAt: 'yesterday' },
])('resets only the key of the invalid value %j', async (invalidValue) => {
  const storage = createStorageWith(JSON.stringify({ ...STORED_SETTINGS, ...invalidValue }));
  const [key] = Object.keys(invalidValue);
  expect(await readSettings(storage)).toEqual({ ...STORED_SETTINGS, [key]: DEFAULT_SETTINGS[key] });
});

it('applies the defaults when the read fails', async () => {
  const storage = createStorageWith(JSON.stringify(STORED_SETTINGS));
  storage.injectFailure('read');
  expect(await readSettings(storage)).toEqual(DEFAULT_SETTINGS);
});
