import { screen } from '@testing-library/react-native';

import { enterDigits, press, pressElement } from './actions';

/** From the overview, opens the section whose tile starts with `title`. */
export function openSection(title: string): Promise<void> {
  return press(new RegExp(`^${title}, .*done$`));
}

/** In the vitals editor, selects the empty cell named `cellLabel` and keys in `digits`. */
export async function enterMetric(cellLabel: string, digits: string): Promise<void> {
  await press(cellLabel);
  await enterDigits(digits);
}

/** From the overview, saves a set that has only a heart rate. */
export async function addHeartRate(digits: string): Promise<void> {
  await press('Add vitals');
  await enterDigits(digits);
  await press('Save set');
}

/** In the vitals editor, replaces the heart rate `previousDigits` and saves the set. */
export async function correctHeartRate(previousDigits: string, digits: string): Promise<void> {
  for (let index = 0; index < previousDigits.length; index++) await press('Delete digit');
  await enterDigits(digits);
  await press('Save set');
}

/** From the overview, opens the list of vital sets. */
export async function openVitalSets(): Promise<void> {
  await openSection('Vitals');
  await press(/^Sets/, 'tab');
}

/** Presses the header's button, which precedes the overview's row of the same name. */
export function openHandoff(): Promise<void> {
  return pressElement(screen.getAllByRole('button', { name: 'Handoff summary' })[0]);
}

/** Presses "Share as text" on the handoff, and returns what the share sheet received. */
export async function shareHandoff(app): Promise<string> {
  await press('Share as text');
  return app.services.share.messages.at(-1);
}

/** The title of each sheet that a screen reader can reach. */
export function listReachableSheets(): string[] {
  return screen
    .queryAllByLabelText(/./)
    .filter((element) => element.props.role === 'dialog')
    .map((element) => element.props['aria-label']);
}

/** The patient of each rendered row of the notes list, from the top. */
export function listNoteTitles(): string[] {
  return screen
    .queryAllByLabelText(/, (Draft|Complete), /)
    .map((row) => row.props.accessibilityLabel.split(/, (?:Draft|Complete), /)[0])
    .map((title) => title.replaceAll('\u00a0', ' '));
}
