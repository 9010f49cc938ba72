import { screen } from '@testing-library/react-native';
import Svg, { Path } from 'react-native-svg';

import { listRegionsInState } from '../../../src/domain/exam';
import { FIGURE_SIZE } from '../../../src/note/exam/bodyShapes';
import {
  enterText,
  getInput,
  getRadio,
  press,
  queryButton,
  selectRadio,
} from '../../support/actions';
import { renderNote } from '../../support/renderApp';
import { listTexts } from '../../ui/listTexts';

const renderExam = () => renderNote({ page: 'exam' });
const getFigure = () => screen.getByRole('img', { name: /^Body figure/ });

/** For the front and then the back view: the side label over the cross that marks a finding. */
function listMarkedSides() {
  const sideLabels = listTexts(/^[LR]$/, getFigure());
  const views = getFigure().findAllByType(Svg).slice(0, 2);
  return views.map((view, viewIndex) => {
    const cross = view.findAllByType(Path).find(({ props }) => props.fill === undefined);
    const isOnViewerRight = parseFloat(cross.props.d.slice(1)) > FIGURE_SIZE.width / 2;
    return sideLabels[2 * viewIndex + Number(isOnViewerRight)];
  });
}

it('keeps the text of a region when its state is switched away and back', async () => {
  const { readNote } = await renderExam();
  await selectRadio('Neck: Findings');
  await enterText('Neck findings', 'Tender near C5');

  await selectRadio('Neck: No findings');
  expect(screen.queryByLabelText('Neck findings')).toBeNull();
  await selectRadio('Neck: Findings');

  expect(getInput('Neck findings')).toHaveDisplayValue('Tender near C5');
  expect((await readNote()).exam.neck).toEqual({ state: 'Findings', text: 'Tender near C5' });
});

describe('Undo of "Mark rest no findings"', () => {
  it('restores only the regions that it marked', async () => {
    const { readNote } = await renderExam();
    await selectRadio('Head: No findings');
    await press('Mark rest no findings');
    expect(screen.getByText('12 regions marked no findings')).toBeVisible();

    await press('Undo');

    expect(listRegionsInState((await readNote()).exam, 'NoFindings')).toEqual(['head']);
    expect(queryButton('Undo')).toBeNull();
  });

  it('keeps findings that were entered since', async () => {
    await renderExam();
    await press('Mark rest no findings');
    await selectRadio('Chest: Findings');

    await press('Undo');

    expect(getRadio('Chest: Findings')).toBeChecked();
  });
});

describe('the body figure', () => {
  it('speaks the state of every region', async () => {
    await renderExam();

    await selectRadio('Left leg: Findings');
    await selectRadio('Head: No findings');

    expect(getFigure()).toHaveAccessibleName(
      'Body figure. Not examined: Face, neck, chest, abdomen, pelvis, upper back, lower back, left arm, right arm, right leg, skin. No findings: Head. Findings: Left leg',
    );
  });

  it("has the patient's left on the viewer's right in front, and the reverse behind", async () => {
    await renderExam();

    const labels = listTexts(/^([LR]|Front|Back)$/, getFigure());

    expect(labels.join(' ')).toBe('R L Front L R Back');
  });

  it.each([
    ['Left arm', 'L'],
    ['Right arm', 'R'],
    ['Left leg', 'L'],
    ['Right leg', 'R'],
  ])('marks "%s" under %s in both views', async (regionName, expectedSide) => {
    await renderExam();

    await selectRadio(`${regionName}: Findings`);

    expect(listMarkedSides()).toEqual([expectedSide, expectedSide]);
  });
});
