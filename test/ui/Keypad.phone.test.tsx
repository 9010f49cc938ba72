import { fireEvent, screen } from '@testing-library/react-native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BaseButton, State } from 'react-native-gesture-handler';

import COLORS from '../../src/ui/colors.json';
import { applyKeypadKey, Keypad } from '../../src/ui/Keypad';
import { KeypadCell } from '../../src/ui/KeypadCell';
import { enterDigits, getButton, pressControl } from '../support/actions';
import { renderComponent, startCommand } from './renderComponent';

const COMMAND_KEY = { label: 'Next', icon: Check, onPress: jest.fn() };

function HeartRateEditor() {
  const [text, setText] = useState('');
  return (
    <>
      <KeypadCell label="HR" text={text} onPress={jest.fn()} />
      <Keypad onKey={(key) => setText(applyKeypadKey(text, key))} />
    </>
  );
}

/** Sends the event with which the native button reports a change of its touch state. */
function changeKeyState(label: string, oldState: number, state: number): void {
  fireEvent(screen.getByLabelText(label), 'handlerStateChange', {
    nativeEvent: { oldState, state, pointerInside: true },
  });
}

function getKeyPosition(label: string) {
  let element = screen.getByLabelText(label);
  while (StyleSheet.flatten(element.props.style)?.top === undefined) element = element.parent;
  const { top, left, width } = StyleSheet.flatten(element.props.style);
  return { top, left, width };
}

it('enters every tap of a repeated digit', async () => {
  renderComponent(<HeartRateEditor />);

  await enterDigits('111');

  expect(getButton('HR, 111')).toBeVisible();
});

it('removes the last digit', async () => {
  renderComponent(<HeartRateEditor />);
  await enterDigits('104');

  await pressControl('Delete digit');

  expect(getButton('HR, 10')).toBeVisible();
});

it('enters a key that is touched while another is held', () => {
  renderComponent(<HeartRateEditor />);

  changeKeyState('1', State.BEGAN, State.ACTIVE);
  changeKeyState('0', State.BEGAN, State.ACTIVE);
  changeKeyState('1', State.ACTIVE, State.END);
  changeKeyState('0', State.ACTIVE, State.END);

  expect(getButton('HR, 10')).toBeVisible();
});

it('has no key that claims touches exclusively on Android', () => {
  renderComponent(<HeartRateEditor />);

  const exclusiveValues = screen
    .UNSAFE_getAllByType(BaseButton)
    .map(({ props }) => props.exclusive);

  expect(new Set(exclusiveValues)).toEqual(new Set([false]));
});

it('enters a digit once for the activate accessibility action', () => {
  renderComponent(<HeartRateEditor />);

  fireEvent(screen.getByLabelText('7'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });

  expect(getButton('HR, 7')).toBeVisible();
});

it('ignores keys while a command runs', async () => {
  renderComponent(<HeartRateEditor />);
  await enterDigits('12');
  await startCommand();

  await enterDigits('0');

  expect(getButton('HR, 12')).toBeVisible();
});

it('keeps every key in its position when command keys are added', () => {
  const labels = [...'1234567890.', 'Delete digit'];
  renderComponent(<Keypad hasDecimalPoint onKey={jest.fn()} />);
  const expectedPositions = labels.map(getKeyPosition);

  screen.rerender(
    <Keypad
      hasDecimalPoint
      onKey={jest.fn()}
      commandKeys={{ primary: COMMAND_KEY, secondary: COMMAND_KEY }}
    />,
  );

  expect(labels.map(getKeyPosition)).toEqual(expectedPositions);
});

it('highlights the text of a cell that the next digit replaces', () => {
  renderComponent(<KeypadCell isActive isTextSelected label="RR" text="6" onPress={jest.fn()} />);

  expect(screen.getByText('6')).toHaveStyle({ color: COLORS.Dark.onAccent });
});
