import { convertToStorageError, type SqlDriver } from './connection';

/** Discovery stops after this many consecutive numbers without a file. */
const MAX_NUMBER_GAP = 3;

export function getDatabaseFileName(fileNumber: number): string {
  return `talus-${fileNumber}.db`;
}

async function readPageCount(driver: SqlDriver, fileName: string): Promise<number> {
  const connection = await driver.openFile(fileName);
  try {
    return Number((await connection.query('PRAGMA page_count', []))[0]?.[0]);
  } finally {
    await connection.close();
  }
}

/** expo-sqlite cannot list files, and opening creates one, so an empty file is deleted again. */
async function hasContent(driver: SqlDriver, fileName: string): Promise<boolean> {
  try {
    if ((await readPageCount(driver, fileName)) > 0) return true;
  } catch (error) {
    if (convertToStorageError(error).reason === 'corrupt') return true;
    throw error;
  }
  await driver.deleteFile(fileName);
  return false;
}

/** The numbers of the database files, corrupt ones included, in ascending order. 1 is always one. */
export async function discoverFileNumbers(driver: SqlDriver): Promise<number[]> {
  const fileNumbers = [1];
  for (let fileNumber = 2; fileNumber <= Math.max(...fileNumbers) + MAX_NUMBER_GAP; fileNumber++) {
    if (await hasContent(driver, getDatabaseFileName(fileNumber))) fileNumbers.push(fileNumber);
  }
  return fileNumbers;
}
