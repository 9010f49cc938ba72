import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { BUSY_DELAY_MS } from '../../src/ui/BusyOverlay';
import { SwipeToDelete } from '../../src/ui/SwipeToDelete';
import { Text } from '../../src/ui/Text';
import { TextField } from '../../src/ui/TextField';
import { Touchable } from '../../src/ui/Touchable';
import { getButton, getInput, pressControl, queryButton } from '../support/actions';
import { pressAndroidBack } from '../support/device';
import { advanceTimers, runAndFlush } from '../support/time';
import { finishCommand, renderComponent, startCommand } from './renderComponent';

describe.each([
  ['press', 'onPress'],
  ['longPress', 'onLongPress'],
  ['accessibilityAction', 'onAccessibilityAction'],
])('the %s event of a Touchable', (eventName, propName) => {
  const handler = jest.fn();

  beforeEach(async () => {
    handler.mockClear();
    renderComponent(
      <Touchable aria-label="Row" onPress={jest.fn()} {...{ [propName]: handler }} />,
    );
    await startCommand();
  });

  it('is ignored while a command runs', () => {
    fireEvent(getButton('Row'), eventName);

    expect(handler).not.toHaveBeenCalled();
  });

  it('is handled after the command ends', async () => {
    await finishCommand();

    fireEvent(getButton('Row'), eventName);

    expect(handler).toHaveBeenCalledTimes(1);
  });
});

it('ignores typing while a command runs', async () => {
  const onChangeText = jest.fn();
  renderComponent(<TextField label="Allergies" value="" onChangeText={onChangeText} />);
  await startCommand();

  fireEvent.changeText(getInput('Allergies'), 'Latex');

  expect(onChangeText).not.toHaveBeenCalled();
});

it('shows that it is busy once the wait is noticeable', async () => {
  renderComponent(<Text>Note</Text>);
  await startCommand();

  await advanceTimers(BUSY_DELAY_MS);

  expect(screen.getByRole('progressbar', { name: 'Working…' })).toBeVisible();
});

describe('a swipe', () => {
  const onDelete = jest.fn();

  function swipeRowLeft(): Promise<void> {
    return runAndFlush(() =>
      fireGestureHandler(getByGestureTestId('swipe-to-delete'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, translationX: -30 },
        { state: State.END, translationX: -100 },
      ]),
    );
  }

  beforeEach(() =>
    renderComponent(
      <SwipeToDelete onDelete={onDelete}>
        <Text>Hiker</Text>
      </SwipeToDelete>,
    ),
  );

  it('reveals Delete', async () => {
    await swipeRowLeft();

    await pressControl('Delete');

    expect(onDelete).toHaveBeenCalledTimes(1);
  });

  it('reveals nothing while a command runs', async () => {
    await startCommand();

    await swipeRowLeft();

    expect(queryButton('Delete')).toBeNull();
  });
});

if (Platform.OS === 'android') {
  describe("Android's Back", () => {
    const navigateBack = jest.fn();
    let subscription;

    beforeEach(async () => {
      navigateBack.mockReset().mockReturnValue(true);
      renderComponent(<Text>Note</Text>);
      subscription = BackHandler.addEventListener('hardwareBackPress', navigateBack);
      await startCommand();
    });

    afterEach(() => subscription.remove());

    it('does not reach the navigator while a command runs', async () => {
      await pressAndroidBack();

      expect(navigateBack).not.toHaveBeenCalled();
    });

    it('reaches the navigator after the command ends', async () => {
      await finishCommand();

      await pressAndroidBack();

      expect(navigateBack).toHaveBeenCalledTimes(1);
    });
  });
}
