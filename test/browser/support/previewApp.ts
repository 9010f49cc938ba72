import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';

import type { PreviewControls } from '../../../dev/previewControls';
import type { Settings } from '../../../src/domain/settings';
import COLORS from '../../../src/ui/colors.json';
import { setFixedTime, START_TIME } from './fixedClock';
import type { Phone } from './phones';
import { waitForStableLayout } from './waitForStableLayout';

declare const talusPreview: PreviewControls;

export type ControlName = string | RegExp;
export type ControlRole = 'button' | 'radio' | 'tab' | 'textbox';

const INPUT_BLOCKER_SELECTOR = '[data-testid="double-tap-guard"], [data-testid="busy-overlay"]';
const SWIPE_STEP_COUNT = 8;
const SWIPE_STEP_WIDTH = 20;

/** Operates the preview through its accessible controls. */
export class PreviewApp {
  private now = START_TIME;
  private phone: Phone | undefined;

  constructor(
    readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  /** Resolves once the layout has adapted to the phone's size. */
  async emulatePhone(phone: Phone) {
    if (phone === this.phone) return;
    this.phone = phone;
    await this.session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
    await this.page.setViewportSize(phone.viewport);
    await waitForStableLayout(this.page);
  }

  async showTheme(theme: Settings['theme']) {
    await this.page.evaluate((name) => talusPreview.showTheme(name), theme);
    await expect(this.page.locator('#root [style*="--background"]')).toHaveCSS(
      '--background',
      COLORS[theme].background,
    );
  }

  async advanceClock(seconds: number) {
    this.now += seconds * 1000;
    await setFixedTime(this.page, this.now);
  }

  /** Opens `path` on first launch and accepts the disclaimer. */
  async launchApp(path = '/') {
    await this.page.goto(path);
    await this.tapControl('I understand');
  }

  /** Waits until the app accepts touches and has stopped changing. */
  async waitUntilIdle() {
    await waitForStableLayout(this.page);
    while ((await this.page.locator(INPUT_BLOCKER_SELECTOR).count()) > 0) {
      await this.page.waitForFunction(
        (selector) => !document.querySelector(selector),
        INPUT_BLOCKER_SELECTOR,
      );
      await waitForStableLayout(this.page);
    }
  }

  getControl(name: ControlName, role: ControlRole = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  async expectText(text: string | RegExp) {
    await expect(this.page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  }

  /** Taps the first control with this name, scrolling to it if necessary. */
  async tapControl(name: ControlName, role: ControlRole = 'button') {
    await this.getControl(name, role).first().click();
    await this.waitUntilIdle();
  }

  /** Taps buttons in order. */
  async tapButtons(...names: ControlName[]) {
    for (const name of names) await this.tapControl(name);
  }

  async selectOption(groupName: string, optionName: string) {
    await this.page
      .getByRole('radiogroup', { name: groupName, exact: true })
      .getByRole('radio', { name: optionName, exact: true })
      .click();
  }

  async pressKeys(characters: string) {
    for (const character of characters) await this.getControl(character).click();
  }

  /** Fills text fields, keyed by label, and blurs each one. */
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

  /** Taps a button's position twice, regardless of which element receives the second tap. */
  async doubleTapControl(name: ControlName) {
    const { x, y } = await this.getCenter(this.getControl(name));
    await this.page.touchscreen.tap(x, y);
    await this.page.touchscreen.tap(x, y);
    await this.waitUntilIdle();
  }

  async swipeElementLeft(target: Locator) {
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
