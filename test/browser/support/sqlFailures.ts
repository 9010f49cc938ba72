import type { PreviewControls, SqlFailure } from '../../../dev/previewControls';
import type { PreviewApp } from './previewApp';

declare const talusPreview: PreviewControls;

const CORRUPTION_MESSAGE = 'database disk image is malformed';
const DISK_FULL_MESSAGE = 'database or disk is full';

export const CORRUPT_WRITES = { sqlFragment: 'COMMIT', message: CORRUPTION_MESSAGE };
export const CORRUPT_READS = { sqlFragment: 'select', message: CORRUPTION_MESSAGE };
export const DISK_FULL_WRITES = { sqlFragment: 'COMMIT', message: DISK_FULL_MESSAGE };
export const DISK_FULL_OPEN = { sqlFragment: 'PRAGMA', message: DISK_FULL_MESSAGE };

export async function setSqlFailure(app: PreviewApp, failure: SqlFailure | null) {
  await app.page.evaluate((value) => (talusPreview.sqlFailure = value), failure);
}

/** Corrupts the active file itself, and reloads, so that it does not open. */
export async function relaunchWithCorruptFile(app: PreviewApp) {
  await app.executeSql(`
    PRAGMA writable_schema = ON;
    UPDATE sqlite_master SET sql = 'CREATE TABLE (' WHERE name = 'notes'`);
  await app.page.goto('/');
}
