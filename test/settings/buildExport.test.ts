import { getAsciiNotation } from '../../src/formatting/vitalsNotation';
import { buildExport } from '../../src/settings/buildExport';
import { listNotesByPeriod } from '../../src/settings/exportPeriods';
import { createStores } from '../../src/stores/StoresContext';
import { createLabeledNotes } from '../builders/labeledNotes';
import { DEFAULT_NOW } from '../fakes/fakeClock';
import { createFakeServices } from '../fakes/fakeServices';

async function storeNotes(patientLabels) {
  const services = createFakeServices();
  const { commands } = createStores(services);
  await commands.openDatabase();
  const noteIds = await createLabeledNotes(await services.getRepository(), patientLabels);
  const options = {
    readNotes: commands.readNotes,
    notation: getAsciiNotation('C'),
    now: DEFAULT_NOW,
  };
  return { driver: services.driver, exportNotes: () => buildExport(noteIds, options) };
}

function failFirstStatement(driver) {
  driver.setStatementHook(() => {
    driver.setStatementHook(null);
    throw new Error('database disk image is malformed');
  });
}

const executeSql = (sql) => (driver) => driver.getDatabase().exec(sql);

describe.each([
  ['cannot be read', failFirstStatement],
  [
    'lacks a row',
    executeSql('DELETE FROM evacuations WHERE note_id = (SELECT id FROM notes ORDER BY rowid)'),
  ],
])('if the first note %s', (_name, corruptNote) => {
  it('exports the others, and says in the text that one is missing', async () => {
    const { driver, exportNotes } = await storeNotes(['Ridge', 'Creek']);
    corruptNote(driver);

    expect(await exportNotes()).toEqual({
      parts: [expect.stringMatching(/Creek[^]*\n1 note could not be read and is not included\.$/)],
      unreadableNoteCount: 1,
    });
  });
});

it('runs the same number of statements for each of 10 notes and of 1,000', async () => {
  async function countStatementsPerNote(noteCount) {
    const { driver, exportNotes } = await storeNotes(Array(noteCount).fill(''));
    let statementCount = 0;
    driver.setStatementHook(() => void statementCount++);
    await exportNotes();
    return statementCount / noteCount;
  }

  expect(await countStatementsPerNote(1000)).toBe(await countStatementsPerNote(10));
});

it("starts each period at midnight in the phone's UTC offset", async () => {
  const { clock } = createFakeServices();

  const periods = await listNotesByPeriod(async () => [], clock);

  expect(periods.map(({ startsAt }) => startsAt)).toEqual([
    Date.parse('2027-01-10T00:00:00-07:00'),
    Date.parse('2027-01-04T00:00:00-07:00'),
    Date.parse('2026-12-12T00:00:00-07:00'),
    null,
  ]);
});
