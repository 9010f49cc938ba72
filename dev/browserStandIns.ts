import type { Services } from '../src/services/services';
import { previewControls } from './previewControls';

const DIALOG_STYLE =
  'box-sizing:border-box;width:min(398px,100vw - 32px);padding:16px;border-radius:20px;font:18px Manrope-Medium';
const TEXT_STYLE =
  'max-height:65vh;margin:12px 0;overflow:auto;white-space:pre-wrap;overflow-wrap:anywhere;font:15px/1.4 monospace';
const BUTTON_STYLE =
  'width:100%;height:56px;border:1px solid;border-radius:28px;font:18px Manrope-Bold';

/** Shows the text that a phone would hand to its share sheet. */
async function showSharedText(message: string): Promise<void> {
  if (previewControls.isShareFailing) throw new Error('isShareFailing is true');
  const dialog = document.createElement('dialog');
  dialog.style.cssText = DIALOG_STYLE;
  dialog.innerHTML = `<p>On a phone, the share sheet receives:</p>
    <pre data-testid="shared-text" tabindex="0" style="${TEXT_STYLE}"></pre>
    <form method="dialog"><button style="${BUTTON_STYLE}">Close</button></form>`;
  dialog.querySelector('pre')?.append(message);
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
}

/** Replaces the services that a browser lacks. Storage and the clock stay real. */
export const BROWSER_STAND_INS: Partial<Services> = {
  shareText: showSharedText,
  playHaptic: () => undefined,
  interceptBackButton() {
    if (previewControls.isBackButtonFailing) throw new Error('isBackButtonFailing is true');
    return () => undefined;
  },
  acquireWakeLock: () => () => undefined,
  setSystemAppearance: () => undefined,
};
