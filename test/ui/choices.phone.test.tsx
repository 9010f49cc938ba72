import { screen } from '@testing-library/react-native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { ChoiceGroup } from '../../src/ui/ChoiceGroup';
import COLORS from '../../src/ui/colors.json';
import { SegmentedControl } from '../../src/ui/SegmentedControl';
import { SwitchRow } from '../../src/ui/SwitchRow';
import { getRadio, pressControl, selectRadio } from '../support/actions';
import { advanceTimers } from '../support/time';
import { renderComponent } from './renderComponent';

const CHOICES = ['Urgent', 'Emergent'].map((label) => ({ value: label, label }));

function SingleChoice({ Control }) {
  const [value, setValue] = useState(null);
  return (
    <Control
      label="Urgency"
      choices={CHOICES}
      selectedValue={value}
      onSelect={setValue}
      onClear={() => setValue(null)}
    />
  );
}

describe.each([
  ['ChoiceGroup', ChoiceGroup],
  ['SegmentedControl', SegmentedControl],
])('%s', (_name, Control) => {
  beforeEach(() => renderComponent(<SingleChoice Control={Control} />));

  it('keeps a choice that is pressed again within 600 ms', async () => {
    await selectRadio('Emergent');
    await advanceTimers(599);
    await selectRadio('Emergent');

    expect(getRadio('Emergent')).toBeChecked();
  });

  it('clears a choice that is pressed again after 600 ms', async () => {
    await selectRadio('Emergent');
    await advanceTimers(600);
    await selectRadio('Emergent');

    expect(getRadio('Emergent')).not.toBeChecked();
  });

  it('clears once on a double tap of the selected choice', async () => {
    await selectRadio('Emergent');
    await advanceTimers(600);
    await selectRadio('Emergent');
    await selectRadio('Emergent');

    expect(getRadio('Emergent')).not.toBeChecked();
  });

  it('selects a different choice without delay', async () => {
    await selectRadio('Emergent');
    await selectRadio('Urgent');

    expect(getRadio('Urgent')).toBeChecked();
  });

  it('changes the color of a label when its choice is selected', async () => {
    await selectRadio('Emergent');

    expect(screen.getByText('Emergent')).toHaveStyle({ color: COLORS.Dark.onAccent });
  });

  it('restores the color of a label when another choice is selected', async () => {
    await selectRadio('Emergent');
    await selectRadio('Urgent');

    expect(screen.getByText('Emergent')).toHaveStyle({ color: COLORS.Dark.text });
  });
});

it('names an icon-only segment without showing its label', () => {
  const choices = [{ value: 'clear', label: 'No findings', icon: Check }];
  renderComponent(
    <SegmentedControl
      isIconOnly
      label="Head"
      choices={choices}
      selectedValue={null}
      onSelect={jest.fn()}
    />,
  );

  expect(getRadio('No findings')).not.toHaveTextContent('No findings');
});

it('marks the selected segment of a tab list', () => {
  renderComponent(
    <SegmentedControl
      kind="tab"
      label="View"
      choices={CHOICES}
      selectedValue="Urgent"
      onSelect={jest.fn()}
    />,
  );

  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Urgent');
});

describe('SwitchRow', () => {
  function OngoingSwitch() {
    const [value, setValue] = useState(false);
    return <SwitchRow label="Ongoing" value={value} onValueChange={setValue} />;
  }

  beforeEach(() => renderComponent(<OngoingSwitch />));

  it('stays on after a double tap', async () => {
    await pressControl('Ongoing', 'switch');
    await advanceTimers(120);
    await pressControl('Ongoing', 'switch');

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('turns off when pressed again after 600 ms', async () => {
    await pressControl('Ongoing', 'switch');
    await advanceTimers(600);
    await pressControl('Ongoing', 'switch');

    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});
