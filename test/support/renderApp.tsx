import { millisecondsInMinute } from 'date-fns/constants';
import { renderRouter } from 'expo-router/testing-library';

import type { Note } from '../../src/domain/note';
import type { NoteRepository } from '../../src/domain/repository';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/settings';
import type { NotePage } from '../../src/shell/navigation';
import { AppProviders } from '../../src/shell/AppProviders';
import { SETTINGS_KEY } from '../../src/stores/settingsStore';
import { createStores } from '../../src/stores/StoresContext';
import { DEFAULT_NOW } from '../fakes/fakeClock';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { configureDevice, type DeviceOptions } from './device';
import { advanceTimers, flushPendingWork } from './time';

export interface RenderAppOptions extends DeviceOptions {
  initialUrl?: string;
  services?: FakeServices;
  /** Merged into the defaults, with the disclaimer accepted. Null stores none, as on first launch. */
  settings?: Partial<Settings> | null;
  /** Writes notes before the app starts. */
  seedDatabase?(repository: NoteRepository, services: FakeServices): Promise<unknown>;
}

export interface RenderNoteOptions extends Omit<RenderAppOptions, 'initialUrl' | 'seedDatabase'> {
  /** Defaults to the overview. */
  page?: NotePage;
  /** Writes to the new Draft before the app starts. */
  seedDatabase?(
    repository: NoteRepository,
    noteId: string,
    services: FakeServices,
  ): Promise<unknown>;
}

export interface App {
  services: FakeServices;
  getPathname(): string;
  /** Advances the phone's clock and the timers together. */
  advanceMinutes(minutes: number): Promise<void>;
  /** Force-quits, so that nothing is saved on the way out, and starts over the same stored data. */
  relaunch(initialUrl?: string): Promise<void>;
}

export interface NoteApp extends App {
  noteId: string;
  /** The path of the overview. */
  notePath: string;
  /** Reads the note from the database. */
  readNote(): Promise<Note>;
}

async function launchApp(services: FakeServices, initialUrl: string, device: DeviceOptions) {
  configureDevice(device);
  const stores = createStores(services);
  const rendering = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services} stores={stores}>
        {children}
      </AppProviders>
    ),
  });
  await flushPendingWork();
  return rendering;
}

/** Renders the real routes over real SQL, and resolves when the first screen has loaded. */
export async function renderApp({
  initialUrl = '/',
  services = createFakeServices(),
  settings = {},
  seedDatabase,
  ...device
}: RenderAppOptions = {}): Promise<App> {
  if (settings) {
    const storedSettings = { ...DEFAULT_SETTINGS, disclaimerAcceptedAt: DEFAULT_NOW, ...settings };
    services.keyValueStorage.items.set(SETTINGS_KEY, JSON.stringify(storedSettings));
  }
  await seedDatabase?.(await services.getRepository(), services);
  let rendering = await launchApp(services, initialUrl, device);

  const app: App = {
    services,
    getPathname: () => rendering.getPathname(),
    advanceMinutes(minutes) {
      app.services.clock.advanceMinutes(minutes);
      return advanceTimers(minutes * millisecondsInMinute);
    },
    async relaunch(relaunchUrl = '/') {
      app.services = app.services.relaunch();
      rendering.unmount();
      await flushPendingWork();
      rendering = await launchApp(app.services, relaunchUrl, device);
    },
  };
  return app;
}

/** Creates one Draft, "Patient 1", and starts the app on one of its screens. */
export async function renderNote({
  page,
  seedDatabase,
  services = createFakeServices(),
  ...options
}: RenderNoteOptions = {}): Promise<NoteApp> {
  const repository = await services.getRepository();
  const { id: noteId } = await repository.createNote({ providerName: '' });
  await seedDatabase?.(repository, noteId, services);
  const notePath = `/note/${noteId}`;
  const initialUrl = page ? `${notePath}/${page}` : notePath;
  const app = await renderApp({ ...options, services, initialUrl });
  return Object.assign(app, {
    noteId,
    notePath,
    readNote: async () => (await app.services.getRepository()).getNote(noteId),
  });
}
