import { listRegionsInState } from '../../../src/domain/exam';
import { enterText, getInput, pressControl, selectRadio } from '../../support/actions';
import { renderExam, renderLegFinding } from './renderExam';

it('does not undo a marked region that was then set to No findings by hand', async () => {
  const { readNote } = await renderExam();
  await pressControl('Mark rest no findings');
  await selectRadio('Neck: No findings');

  await pressControl('Undo');

  expect(listRegionsInState((await readNote()).exam, 'NoFindings')).toEqual(['neck']);
});

it('resumes a half-entered recheck after a force-quit', async () => {
  const app = await renderLegFinding();
  await pressControl('Recheck left leg');
  await enterText('Findings now', 'Toes nu');

  await app.relaunch(`${app.notePath}/exam`);
  await pressControl('Resume');
  await pressControl('Resume at 14:00');

  expect(getInput('Findings now')).toHaveDisplayValue('Toes nu');
});
