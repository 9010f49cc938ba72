import { screen } from '@testing-library/react-native';

import { enterDigits, pressControl, pressElement } from './actions';

/** From the overview, opens the section whose tile starts with `title`. */
export function openSection(title: string): Promise<void> {
  return pressControl(new RegExp(`^${title}, .*done$`));
}

/** In the vitals editor, selects the empty cell named `cellLabel` and keys in `digits`. */
export async function enterMetric(cellLabel: string, digits: string): Promise<void> {
  await pressControl(cellLabel);
  await enterDigits(digits);
}

/** From the overview, saves a set that has only a heart rate. */
export async function addHeartRate(digits: string): Promise<void> {
  await pressControl('Add vitals');
  await enterDigits(digits);
  await pressControl('Save set');
}

/** In the vitals editor, replaces the heart rate `previousDigits` and saves the set. */
export async function correctHeartRate(previousDigits: string, digits: string): Promise<void> {
  for (let index = 0; index < previousDigits.length; index++) await pressControl('Delete digit');
  await enterDigits(digits);
  await pressControl('Save set');
}

/** From the overview, opens the list of vital sets. */
export async function openVitalSets(): Promise<void> {
  await openSection('Vitals');
  await pressControl(/^Sets/, 'tab');
}

/** Presses the header's button, which precedes the overview's row of the same name. */
export function openHandoff(): Promise<void> {
  return pressElement(screen.getAllByRole('button', { name: 'Handoff summary' })[0]);
}

/** Presses "Share as text" on the handoff, and returns what the share sheet received. */
export async function shareHandoff(app): Promise<string> {
  await pressControl('Share as text');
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
