import { screen } from '@testing-library/react-native';

import { CHOICE_REPEAT_INTERVAL_MS } from '../../../src/ui/useChoicePress';
import { parseLocalTime } from '../../builders/time';
import { DEFAULT_NOW } from '../../fakes/fakeClock';
import {
  blurInput,
  enterDigits,
  enterText,
  getButton,
  getInput,
  getRadio,
  pressControl,
  queryButton,
  selectRadio,
} from '../../support/actions';
import { advanceTimers } from '../../support/time';
import { RECHECK, renderExam, renderLegFinding, RESOLUTION } from './renderExam';

describe('a first finding', () => {
  it('is stored with the time at which Findings was chosen', async () => {
    const app = await renderExam();
    await selectRadio('Neck: Findings');
    await app.advanceMinutes(2);

    await enterText('Neck findings', 'Tender');
    await blurInput('Neck findings');

    expect((await app.readNote()).exam.neck).toMatchObject({
      text: 'Tender',
      notedAt: DEFAULT_NOW,
    });
  });

  it('takes focus when Findings is chosen', async () => {
    await renderExam();

    await selectRadio('Neck: Findings');

    expect(getInput('Neck findings')).toHaveProp('autoFocus', true);
  });

  it('does not take focus when the screen opens', async () => {
    await renderLegFinding();

    expect(getInput('Left leg findings')).toHaveProp('autoFocus', false);
  });

  it('takes another time', async () => {
    const { readNote } = await renderLegFinding();

    await pressControl('Left leg time, 13:20');
    await enterDigits('1310');
    await pressControl('Set time');

    expect((await readNote()).exam.leftLeg.notedAt).toBe(parseLocalTime('13:10'));
  });

  it('shows no time if it was stored without one', async () => {
    await renderLegFinding([], { notedAt: null });

    expect(screen.queryByText(/\d\d:\d\d/)).toBeNull();
  });

  it('can be corrected after a recheck', async () => {
    await renderLegFinding([RECHECK]);

    await pressControl('13:20, Open shin');
    await enterText('Left leg findings', 'Open knee');
    await pressControl('Done');

    expect(getButton('13:20, Open knee')).toBeVisible();
  });
});

describe('leaving Findings', () => {
  it('asks nothing if the finding has no text', async () => {
    await renderLegFinding([], { text: ' ' });

    await selectRadio('Left leg: No findings');

    expect(getRadio('Left leg: No findings')).toBeChecked();
  });

  it('asks why if the only text is a recheck', async () => {
    await renderLegFinding([RECHECK], { text: '' });

    await selectRadio('Left leg: No findings');

    expect(getButton(/^Entered in error/)).toBeVisible();
  });

  it('changes nothing if the question is closed', async () => {
    await renderLegFinding();

    await selectRadio('Left leg: No findings');
    await pressControl('Close');

    expect(getRadio('Left leg: Findings')).toBeChecked();
  });

  it('as Resolved stores a timed resolution', async () => {
    const { readNote } = await renderLegFinding();

    await selectRadio('Left leg: No findings');
    await pressControl(/^Resolved/);

    expect(await readNote()).toMatchObject({
      exam: { leftLeg: { state: 'NoFindings' } },
      historyEntries: [{ kind: 'resolution', region: 'leftLeg', at: DEFAULT_NOW }],
    });
  });

  it('as Entered in error sets the chosen state without a resolution', async () => {
    const { readNote } = await renderLegFinding();

    await selectRadio('Left leg: Not examined');
    await pressControl(/^Entered in error/);

    expect(await readNote()).toMatchObject({
      exam: { leftLeg: { state: 'NotExamined' } },
      historyEntries: [],
    });
  });

  it('as Entered in error keeps the text for switching back', async () => {
    await renderLegFinding();
    await selectRadio('Left leg: No findings');
    await pressControl(/^Entered in error/);
    await advanceTimers(CHOICE_REPEAT_INTERVAL_MS);

    await selectRadio('Left leg: Findings');

    expect(getInput('Left leg findings')).toHaveDisplayValue('Open shin');
  });
});

describe('a resolved region', () => {
  it('lists its history and offers no Recheck', async () => {
    await renderLegFinding([RESOLUTION]);

    expect(getButton('13:20, Open shin')).toBeVisible();
    expect(getButton('13:50, Resolved')).toBeVisible();
    expect(queryButton('Recheck left leg')).toBeNull();
  });

  it('stays resolved if Findings is chosen and no recheck is saved', async () => {
    await renderLegFinding([RESOLUTION]);

    await selectRadio('Left leg: Findings');
    await pressControl('Close');

    expect(getRadio('Left leg: No findings')).toBeChecked();
  });

  it('returns to Findings with the recheck that Findings opens', async () => {
    await renderLegFinding([RESOLUTION]);

    await selectRadio('Left leg: Findings');
    await enterText('Findings now', 'Bleeding again');
    await pressControl('Save');

    expect(getRadio('Left leg: Findings')).toBeChecked();
    expect(getButton('14:00, Bleeding again')).toBeVisible();
  });

  it('takes another time for its resolution', async () => {
    await renderLegFinding([RESOLUTION]);
    await pressControl('13:50, Resolved');

    await pressControl('Time, 13:50');
    await enterDigits('1345');
    await pressControl('Set time');
    await pressControl('Save');

    expect(getButton('13:45, Resolved')).toBeVisible();
  });

  it('returns to Findings when its resolution is deleted', async () => {
    await renderLegFinding([RESOLUTION]);
    await pressControl('13:50, Resolved');

    await pressControl('Delete entry');
    await pressControl('Delete entry');

    expect(getRadio('Left leg: Findings')).toBeChecked();
  });
});
