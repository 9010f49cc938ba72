import { ALL_TOURS } from '../states/allTours';
import { defineTourTests } from '../states/defineTourTests';
import { formatPhoneSize, REFERENCE_PHONE, SMALLEST_PHONE, type Phone } from '../support/phones';
import { visitScrollPositions } from '../support/scrolling';

const SCROLL_OPTIONS = { pagesPerStep: 0.95, maxStepCount: 4 };

defineTourTests(ALL_TOURS, async ({ app, theme, stateId }) => {
  async function saveScreenshot(phone: Phone, fileName: string) {
    const directory = `screenshots/${formatPhoneSize(phone)}-${theme.toLowerCase()}`;
    await app.page.screenshot({ path: `${directory}/${fileName}.png` });
  }

  await visitScrollPositions(app.page, SCROLL_OPTIONS, (stepIndex) =>
    saveScreenshot(REFERENCE_PHONE, `${stateId}-${stepIndex + 1}`),
  );
  await app.emulatePhone(SMALLEST_PHONE);
  await app.waitUntilIdle();
  await saveScreenshot(SMALLEST_PHONE, stateId);
});
