import { THEMES } from '../../../src/domain/settings';
import { defineScenarioTests } from '../support/defineScenarioTests';
import { loadScenarios } from '../support/loadScenarios';
import { formatPhoneSize, REFERENCE_PHONE, SMALLEST_PHONE, type Phone } from '../support/phones';
import { forEachScrollPosition } from '../support/scrolling';

const SCROLL_OPTIONS = { pagesPerStep: 0.95, maxStepCount: 4 };

defineScenarioTests(loadScenarios(), async ({ app, stateId }) => {
  for (const theme of THEMES) {
    const saveScreenshot = async (phone: Phone, fileName: string) => {
      const directory = `screenshots/${formatPhoneSize(phone)}-${theme.toLowerCase()}`;
      await app.page.screenshot({ path: `${directory}/${fileName}.png` });
    };

    await app.showTheme(theme);
    await app.emulatePhone(REFERENCE_PHONE);
    await forEachScrollPosition(app.page, SCROLL_OPTIONS, (stepIndex) =>
      saveScreenshot(REFERENCE_PHONE, `${stateId}-${stepIndex + 1}`),
    );
    await app.emulatePhone(SMALLEST_PHONE);
    await saveScreenshot(SMALLEST_PHONE, stateId);
  }
});
