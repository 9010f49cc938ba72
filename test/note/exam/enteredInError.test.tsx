import { buildHistoryEntry } from '../../builders/entries';
import { parseLocalTime } from '../../builders/time';
import { DEFAULT_NOW } from '../../fakes/fakeClock';
import { blurInput, enterText, getButton, pressControl, selectRadio } from '../../support/actions';
import { renderExam, renderLegFinding } from './renderExam';

const FIRST_NOTED_AT = parseLocalTime('13:20');

async function renderRestoredFinding() {
  const { readNote } = await renderLegFinding([], { state: 'NoFindings' });
  await selectRadio('Left leg: Findings');
  return { readFindingTime: async () => (await readNote()).exam.leftLeg.notedAt };
}

async function enterFinding(text: string): Promise<void> {
  await enterText('Left leg findings', text);
  await blurInput('Left leg findings');
}

function savePendingRecheck(region: string) {
  const record = buildHistoryEntry({ kind: 'recheck', region, text: 'Foot cold' });
  return {
    type: 'savePendingEntry',
    pendingEntry: { kind: 'history', openedAt: DEFAULT_NOW, record },
  };
}

describe('a restored finding', () => {
  it('keeps its time', async () => {
    const { readFindingTime } = await renderRestoredFinding();

    expect(await readFindingTime()).toBe(FIRST_NOTED_AT);
  });

  it('takes the current time when it is rewritten', async () => {
    const { readFindingTime } = await renderRestoredFinding();

    await enterFinding('New crepitus');

    expect(await readFindingTime()).toBe(DEFAULT_NOW);
  });

  it('keeps its first time through later typing once Keep is pressed', async () => {
    const { readFindingTime } = await renderRestoredFinding();
    await enterFinding('Open knee');

    await pressControl('Keep 13:20');
    await enterFinding('Open knee, bleeding');

    expect(await readFindingTime()).toBe(FIRST_NOTED_AT);
  });
});

describe('a pending recheck', () => {
  const SELECT_FINDINGS = { type: 'setFinding', region: 'leftLeg', patch: { state: 'Findings' } };

  it('is deleted with the findings of its own region only', async () => {
    const { readNote } = await renderExam(
      SELECT_FINDINGS,
      savePendingRecheck('leftLeg'),
      savePendingRecheck('chest'),
    );

    await selectRadio('Left leg: No findings');
    await pressControl(/^Entered in error/);

    expect((await readNote()).pendingEntries).toMatchObject([{ record: { region: 'chest' } }]);
  });

  it('is not deleted without the question, even if the finding has no text', async () => {
    await renderExam(SELECT_FINDINGS, savePendingRecheck('leftLeg'));

    await selectRadio('Left leg: No findings');

    expect(getButton(/^Entered in error/)).toBeVisible();
  });
});
