import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';

import type { PreviewControls } from '../../../dev/previewControls';
import { setFixedTime, START_TIME } from './fixedClock';
import type { Phone } from './phones';
import { waitForStableLayout } from './waitForStableLayout';

declare const talusPreview: PreviewControls;

export type ControlName = string | RegExp;
export type ControlRole = 'button' | 'radio' | 'tab' | 'textbox';

const SWIPE_STEP_COUNT = 8;
const SWIPE_STEP_WIDTH = 20;

/** Operates the preview through its accessible controls. */
export class PreviewApp {
  private now = START_TIME;

  constructor(
    readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async emulatePhone({ viewport, insets }: Phone) {
    await this.session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await this.page.setViewportSize(viewport);
  }

  async advanceClock(seconds: number) {
    this.now += seconds * 1000;
    await setFixedTime(this.page, this.now);
  }

  /** Opens `path` on first launch and accepts the disclaimer. */
  async launch(path = '/') {
    await this.page.goto(path);
    await this.tap('I understand');
  }

  /** Waits until the app accepts touches and has stopped changing. */
  async waitUntilIdle() {
    await waitForStableLayout(this.page);
    await this.page.waitForFunction(
      () => !document.querySelector('[data-testid="double-tap-guard"]'),
    );
  }

  getControl(name: ControlName, role: ControlRole = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  async expectText(text: string | RegExp) {
    await expect(this.page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  }

  /** Taps the first control with this name, scrolling to it if necessary. */
  async tap(name: ControlName, role: ControlRole = 'button') {
    await this.getControl(name, role).first().click();
    await this.waitUntilIdle();
  }

  /** Taps buttons in order. */
  async tapEach(...names: ControlName[]) {
    for (const name of names) await this.tap(name);
  }

  async choose(groupName: string, optionName: string) {
    await this.page
      .getByRole('radiogroup', { name: groupName, exact: true })
      .getByRole('radio', { name: optionName, exact: true })
      .click();
  }

  async pressKeys(characters: string) {
    for (const character of characters) await this.getControl(character).click();
  }

  /** Fills text fields, keyed by label, and leaves each one. */
  async fillFields(textByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textByLabel)) {
      const field = this.getControl(label, 'textbox');
      await field.fill(text);
      await field.blur();
    }
  }

  async getCenter(target: Locator) {
    const box = await target.boundingBox();
    if (!box) throw new Error(`${target} has no bounding box`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  /** Taps a button's position twice, whatever is there by the second tap. */
  async doubleTap(name: ControlName) {
    const { x, y } = await this.getCenter(this.getControl(name));
    await this.page.touchscreen.tap(x, y);
    await this.page.touchscreen.tap(x, y);
    await this.waitUntilIdle();
  }

  async swipeLeft(target: Locator) {
    const { x, y } = await this.getCenter(target);
    for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
      await this.session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: x - step * SWIPE_STEP_WIDTH, y }],
      });
    }
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await this.waitUntilIdle();
  }

  /** Returns the text that the share stand-in received, and closes it. */
  async readSharedText() {
    const text = await this.page.getByTestId('shared-text').textContent();
    await this.page.keyboard.press('Escape');
    return text ?? '';
  }

  async executeSql(script: string) {
    await this.page.evaluate((sql) => talusPreview.executeSql(sql), script);
  }

  async setWritesFailing(isFailing: boolean) {
    await this.executeSql(`PRAGMA query_only = ${isFailing}`);
  }

  async setShareFailing(isFailing: boolean) {
    await this.page.evaluate((value) => (talusPreview.isShareFailing = value), isFailing);
  }
}
