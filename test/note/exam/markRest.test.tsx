import { listRegionsInState } from '../../../src/domain/exam';
import { TEXT_SAVE_DELAY_MS } from '../../../src/stores/noteWriter';
import {
  enterText,
  getButton,
  getRadio,
  pressControl,
  queryButton,
  selectRadio,
} from '../../support/actions';
import { advanceTimers } from '../../support/time';
import { renderExam } from './renderExam';

const renderUnableRegions = () =>
  renderExam({
    type: 'changeExamStates',
    regions: ['upperBack', 'lowerBack'],
    from: 'NotExamined',
    to: 'UnableToExamine',
    unableReason: 'On a litter',
  });

describe('"Mark rest no findings"', () => {
  it('skips regions that could not be examined', async () => {
    const { readNote } = await renderUnableRegions();

    await pressControl('Mark rest no findings');

    expect(listRegionsInState((await readNote()).exam, 'UnableToExamine')).toEqual([
      'upperBack',
      'lowerBack',
    ]);
  });

  it('is undone for only the regions that it marked', async () => {
    const { readNote } = await renderExam();
    await selectRadio('Head: No findings');
    await pressControl('Mark rest no findings');

    await pressControl('Undo');

    expect(listRegionsInState((await readNote()).exam, 'NoFindings')).toEqual(['head']);
  });

  it('offers Undo once', async () => {
    await renderExam();
    await pressControl('Mark rest no findings');

    await pressControl('Undo');

    expect(queryButton('Undo')).toBeNull();
  });

  it('keeps findings that were entered before Undo', async () => {
    await renderExam();
    await pressControl('Mark rest no findings');
    await selectRadio('Chest: Findings');

    await pressControl('Undo');

    expect(getRadio('Chest: Findings')).toBeChecked();
  });
});

describe('"Mark rest unable to examine"', () => {
  it('needs no reason', async () => {
    const { readNote } = await renderExam();
    await selectRadio('Head: No findings');

    await pressControl('Mark rest unable to examine');
    await pressControl('Done');

    expect(listRegionsInState((await readNote()).exam, 'UnableToExamine')).toHaveLength(12);
  });

  it('stores the reason for each region when its sheet is closed', async () => {
    const { readNote } = await renderExam();
    await pressControl('Mark rest unable to examine');

    await enterText('Reason', 'Declined');
    await pressControl('Close');
    await advanceTimers(TEXT_SAVE_DELAY_MS);

    const reasons = Object.values((await readNote()).exam).map(({ unableReason }) => unableReason);
    expect(new Set(reasons)).toEqual(new Set(['Declined']));
  });

  it('leaves the reason of regions that were marked earlier', async () => {
    await renderUnableRegions();

    await pressControl('Mark rest unable to examine');
    await enterText('Reason', 'CPR');
    await pressControl('Done');

    expect(getButton('Unable to examine 2 regions, On a litter')).toBeVisible();
    expect(getButton('Unable to examine 11 regions, CPR')).toBeVisible();
  });

  it('has a reason that can be edited later', async () => {
    await renderUnableRegions();

    await pressControl('Unable to examine 2 regions, On a litter');
    await enterText('Reason', 'In a wrap');
    await pressControl('Done');

    expect(getButton('Unable to examine 2 regions, In a wrap')).toBeVisible();
  });

  it('can be undone', async () => {
    const { readNote } = await renderExam();
    await pressControl('Mark rest unable to examine');
    await pressControl('Done');

    await pressControl('Undo');

    expect(listRegionsInState((await readNote()).exam, 'NotExamined')).toHaveLength(13);
  });
});
