import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { advanceTimers, flushPendingWork, runAndFlush } from './time';

type Name = string | RegExp;

// FlatList renders 10 more rows every 50 ms.
const LIST_BATCH_INTERVAL_MS = 50;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

/** A field's visible label is not its accessibility label, so this finds the input alone. */
export function getInput(label: Name) {
  return screen.getByLabelText(label);
}

export async function pressElement(element): Promise<void> {
  fireEvent.press(element);
  await flushPendingWork();
}

export function pressControl(name: Name, role = 'button'): Promise<void> {
  return pressElement(screen.getByRole(role, { name }));
}

/** `groupLabel` selects among groups that have choices of the same name. */
export function getRadio(name: Name, groupLabel?: string) {
  const radios = screen
    .getAllByRole('radio', { name })
    .filter((radio) => groupLabel === undefined || radio.props.accessibilityHint === groupLabel);
  if (radios.length !== 1) {
    throw new Error(`Found ${radios.length} radios with name ${name} in group ${groupLabel}`);
  }
  return radios[0];
}

export function selectRadio(name: Name, groupLabel?: string): Promise<void> {
  return pressElement(getRadio(name, groupLabel));
}

/** Presses one key of the app's keypad for each character of `digits`. */
export async function enterDigits(digits: string): Promise<void> {
  // A query by role and name would also match a cell that displays the digit.
  for (const digit of digits) await pressElement(screen.getByLabelText(digit));
}

/** Focuses the input and replaces its text. It sends no blur event, and no time passes. */
export async function enterText(label: Name, text: string): Promise<void> {
  fireEvent(getInput(label), 'focus');
  fireEvent.changeText(getInput(label), text);
  await flushPendingWork();
}

export function blurInput(label: Name): Promise<void> {
  return runAndFlush(() => fireEvent(getInput(label), 'blur'));
}

function countRenderedElements(): number {
  return screen.root.findAll((element) => typeof element.type === 'string').length;
}

/**
 * Gives each visible FlatList a viewport taller than its content, so that it renders every row and
 * reports that its end is reached. Jest has no layout, so a list otherwise stops at its first rows.
 */
export async function renderAllListRows(): Promise<void> {
  const lists = screen.root.findAll(
    (element) =>
      typeof element.type === 'string' &&
      element.props.renderItem !== undefined &&
      !isHiddenFromAccessibility(element),
  );
  let previousElementCount;
  do {
    previousElementCount = countRenderedElements();
    for (const list of lists) {
      const layout = { x: 0, y: 0, width: 390, height: 1_000_000 };
      fireEvent(list, 'layout', { nativeEvent: { layout } });
      fireEvent(list, 'contentSizeChange', layout.width, previousElementCount);
    }
    await advanceTimers(2 * LIST_BATCH_INTERVAL_MS);
  } while (countRenderedElements() !== previousElementCount);
}
