import { enterText, press } from '../support/actions';

export const CORRUPTION_ERROR = new Error('database disk image is malformed');
export const DISK_FULL_ERROR = new Error('database or disk is full');

/** From a screen that offers Delete all notes, opens its sheet and confirms with `typedText`. */
export async function submitDeleteAll(typedText = 'DELETE') {
  await press('Delete all notes');
  await enterText('Type DELETE to confirm', typedText);
  await press('Delete all notes');
}
