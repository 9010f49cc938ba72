import { enterText, pressControl } from '../support/actions';

export const CORRUPTION_ERROR = new Error('database disk image is malformed');
export const DISK_FULL_ERROR = new Error('database or disk is full');

/** From a screen that offers Delete all notes, opens its sheet and confirms with `typedText`. */
export async function submitDeleteAll(typedText = 'DELETE') {
  await pressControl('Delete all notes');
  await enterText('Type DELETE to confirm', typedText);
  await pressControl('Delete all notes');
}
