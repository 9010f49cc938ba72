import { screen } from '@testing-library/react-native';
import Svg, { Path } from 'react-native-svg';

import { FIGURE_SIZE } from '../../../src/note/exam/bodyShapes';
import { selectRadio } from '../../support/actions';
import { listTexts } from '../../ui/listTexts';
import { renderExam } from './renderExam';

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

describe('the body figure', () => {
  it('announces the state of every region', async () => {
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
