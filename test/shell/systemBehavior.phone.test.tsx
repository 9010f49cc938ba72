import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DOUBLE_TAP_INTERVAL_MS } from '../../src/ui/DoubleTapGuard';
import { skipSeconds, startCount, tapDial } from '../note/vitals/count/countActions';
import { enterDigits, enterText, getButton, pressControl, queryButton } from '../support/actions';
import {
  isKeyboardVisible,
  listAnnouncements,
  pressAndroidBack,
  showKeyboard,
} from '../support/device';
import { addHeartRate, listReachableSheets, openSection } from '../support/flows';
import { renderApp, renderNote } from '../support/renderApp';
import { advanceTimers, runAndFlush } from '../support/time';

/** Android's Back button, or VoiceOver's escape gesture on the topmost sheet. */
function dismissSheetBySystem() {
  if (Platform.OS === 'android') return pressAndroidBack();
  const sheet = screen.getByLabelText(listReachableSheets()[0]);
  return runAndFlush(() => fireEvent(sheet, 'accessibilityEscape'));
}

/** The native screens that can be popped, lowest first. */
function listPushedScreens() {
  return screen
    .UNSAFE_getAllByType('RNSScreenStack')
    .flatMap((stack) => stack.findAllByType('RNSScreen', { deep: false }).slice(1));
}

/** Android's Back button, or the event that ends the edge swipe of iOS. */
function leaveScreenBySystem() {
  if (Platform.OS === 'android') return pressAndroidBack();
  const topScreen = listPushedScreens().at(-1);
  return runAndFlush(() => fireEvent(topScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } }));
}

async function openTwoSheets() {
  const app = await renderNote();
  await openSection('Vitals');
  await pressControl('Add set');
  await enterDigits('96');
  await pressControl('Time, 14:00');
  return app;
}

describe('going back by the system', () => {
  it('closes the topmost sheet first', async () => {
    await openTwoSheets();

    await dismissSheetBySystem();

    expect(listReachableSheets()).toEqual(['Add vitals']);
  });

  it('keeps the input of the sheet under the one that it closes', async () => {
    await openTwoSheets();

    await dismissSheetBySystem();

    expect(getButton('HR, 96')).toBeVisible();
  });

  it('closes every sheet without leaving the screen', async () => {
    const app = await openTwoSheets();

    await dismissSheetBySystem();
    await dismissSheetBySystem();

    expect(listReachableSheets()).toEqual([]);
    expect(app.getPathname()).toBe(`${app.notePath}/vitals`);
  });

  it('returns to the overview from a section that was opened with Next', async () => {
    const app = await renderNote();
    await openSection('Subjective');
    await pressControl('Next: Vitals');
    await pressControl('Next: Physical exam');

    await leaveScreenBySystem();

    expect(app.getPathname()).toBe(app.notePath);
  });

  it('saves the text being typed', async () => {
    const app = await renderNote();
    await openSection('Subjective');
    await enterText('Allergies', 'penicillin');

    await leaveScreenBySystem();

    expect((await app.readNote()).subjective.allergies).toBe('penicillin');
  });

  it('returns to the notes list from another patient of the same incident', async () => {
    const app = await renderApp();
    await pressControl('New note');
    await pressControl('Another patient, same incident');

    await leaveScreenBySystem();

    expect(app.getPathname()).toBe('/');
  });
});

if (Platform.OS === 'android') {
  it("goes from the end of a count to its result on Android's Back", async () => {
    const app = await startCount(15);
    await tapDial(2);
    await skipSeconds(app, 15);

    await pressAndroidBack();

    expect(screen.getByText('2 in 15 s = 8 per min')).toBeVisible();
  });
}

describe('the back swipe', () => {
  async function openSheetOverNote() {
    await renderApp();
    await pressControl('New note');
    await pressControl('Add vitals');
  }

  it('is disabled while a sheet is open', async () => {
    await openSheetOverNote();

    expect(listPushedScreens()[0]).toHaveProp('gestureEnabled', false);
  });

  it('is restored when the sheet closes', async () => {
    await openSheetOverNote();

    await pressControl('Close');

    // Android has no back swipe, so the navigator never enables it there.
    expect(listPushedScreens()[0]).toHaveProp('gestureEnabled', Platform.OS === 'ios');
  });
});

it('does not preload the keyboard at launch', async () => {
  await renderApp();

  expect(screen.UNSAFE_getByType(KeyboardProvider).props.preload).toBe(false);
});

describe('a screen reader', () => {
  it('reaches nothing under the topmost sheet', async () => {
    await openTwoSheets();

    expect(listReachableSheets()).toEqual(['Time']);
    expect(queryButton('Save set')).toBeNull();
    expect(queryButton('Add set')).toBeNull();
  });

  it('announces the title of each sheet that opens', async () => {
    await openTwoSheets();

    expect(listAnnouncements()).toEqual(['Add vitals', 'Time']);
  });

  it('announces a rejected value', async () => {
    await renderNote();

    await addHeartRate('310');

    expect(listAnnouncements().at(-1)).toBe('Heart rate must be 0 to 300.');
  });
});

describe('the keyboard', () => {
  it('has no Hide keyboard button while it is hidden', async () => {
    await renderNote({ page: 'subjective' });

    expect(queryButton('Hide keyboard')).toBeNull();
  });

  it.each(['subjective', 'details', 'evacuation'])(
    'is hidden by a button on the %s screen',
    async (page) => {
      await renderNote({ page });
      await showKeyboard();

      await pressControl('Hide keyboard');

      expect(isKeyboardVisible()).toBe(false);
    },
  );

  it('can be hidden on a screen that has no pinned action', async () => {
    await renderApp({ initialUrl: '/settings' });

    await showKeyboard();

    expect(getButton('Hide keyboard')).toBeVisible();
  });

  it.each(['Next: Vitals', 'Back', 'Onset, Not set'])('is hidden by pressing %s', async (name) => {
    await renderNote({ page: 'subjective' });
    await showKeyboard();

    await pressControl(name);

    expect(isKeyboardVisible()).toBe(false);
  });
});

it.each([
  [false, 'simple_push'],
  [true, 'none'],
])(
  'with reduce-motion %s, opens a screen with the animation %s',
  async (isMotionReduced, expectedAnimation) => {
    await renderApp({ isMotionReduced });

    await pressControl('Settings');

    expect(listPushedScreens().at(-1)).toHaveProp('stackAnimation', expectedAnimation);
  },
);

describe('after a change of screen, touches', () => {
  async function openSettings() {
    await renderApp();
    await advanceTimers(DOUBLE_TAP_INTERVAL_MS);
    await pressControl('Settings');
  }

  it('are absorbed', async () => {
    await openSettings();

    expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
  });

  it('act again after the double-tap interval', async () => {
    await openSettings();

    await advanceTimers(DOUBLE_TAP_INTERVAL_MS);

    expect(screen.queryByTestId('double-tap-guard')).toBeNull();
  });
});
