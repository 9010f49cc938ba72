import { ALL_TOURS } from '../states/allTours';
import { defineTourTests } from '../states/defineTourTests';
import { expect } from '../support/fixtures';
import { formatPhoneSize, PHONES } from '../support/phones';
import { waitForStableLayout } from '../support/waitForStableLayout';
import { auditPage } from './auditPage';

defineTourTests(ALL_TOURS, async ({ app, stateId }) => {
  const findings = [];
  for (const phone of PHONES) {
    await app.emulatePhone(phone);
    await waitForStableLayout(app.page);
    const phoneFindings = await auditPage(app.page);
    findings.push(...phoneFindings.map((finding) => `${formatPhoneSize(phone)} ${finding}`));
  }
  expect.soft(findings, stateId).toEqual([]);
});
