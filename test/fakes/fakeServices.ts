import { randomUUID } from 'node:crypto';

import { createNoteStorage } from '../../src/database/noteStorage';
import type { NoteRepository, NoteStorage } from '../../src/domain/repository';
import type { HapticEffect, Services } from '../../src/services/services';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakeShare, type FakeShare } from './fakeShare';
import { createFakeSqlDriver, type FakeSqlDriver } from './fakeSqlDriver';
import { readMigrationFiles } from './migrationFiles';

export interface FakeServices extends Services {
  driver: FakeSqlDriver;
  keyValueStorage: FakeKeyValueStorage;
  clock: FakeClock;
  share: FakeShare;
  haptics: HapticEffect[];
  systemAppearances: Parameters<Services['setSystemAppearance']>[0][];
  getWakeLockCount(): number;
  /** The repository that was opened last, or a new one. It leaves the app's connection open. */
  getRepository(): Promise<NoteRepository>;
  /** Closes the connections as a force-quit does, and returns services over the same stored data. */
  relaunch(): FakeServices;
}

export type FakeServicesOptions = Partial<
  Pick<FakeServices, 'driver' | 'keyValueStorage' | 'clock'>
>;

export function createFakeServices({
  driver = createFakeSqlDriver(),
  keyValueStorage = createFakeKeyValueStorage(),
  clock = createFakeClock(),
}: FakeServicesOptions = {}): FakeServices {
  const baseServices = { driver, keyValueStorage, clock, createId: () => randomUUID() };
  const realStorage = createNoteStorage({ ...baseServices, migrations: readMigrationFiles() });
  const share = createFakeShare();
  const haptics: FakeServices['haptics'] = [];
  const systemAppearances: FakeServices['systemAppearances'] = [];
  const wakeLocks = new Set<symbol>();
  let repository: NoteRepository | undefined;

  const noteStorage: NoteStorage = {
    ...realStorage,
    async openRepository() {
      repository = undefined;
      repository = await realStorage.openRepository();
      return repository;
    },
  };

  return {
    ...baseServices,
    noteStorage,
    share,
    haptics,
    systemAppearances,
    shareText: share.shareText,
    playHaptic: (effect) => void haptics.push(effect),
    setSystemAppearance: (appearance) => void systemAppearances.push(appearance),
    // Loaded on use, because the logic tests cannot import React Native.
    interceptBackButton: (onPress) =>
      jest.requireActual('../../src/services/device/backButton').interceptBackButton(onPress),
    acquireWakeLock() {
      const wakeLock = Symbol('wakeLock');
      wakeLocks.add(wakeLock);
      return () => void wakeLocks.delete(wakeLock);
    },
    getWakeLockCount: () => wakeLocks.size,
    getRepository: async () => repository ?? noteStorage.openRepository(),
    relaunch() {
      driver.closeConnections();
      return createFakeServices({ driver, keyValueStorage, clock });
    },
  };
}
