import { defineScenarioTests } from '../support/defineScenarioTests';
import { expect } from '../support/fixtures';
import { loadScenarios } from '../support/loadScenarios';
import {
  formatPhoneSize,
  LARGEST_PHONE,
  REFERENCE_PHONE,
  SMALL_PHONE,
  SMALLEST_PHONE,
} from '../support/phones';
import { auditPage } from './auditPage';

// Geometry does not depend on the theme, so each size is audited in one theme. Contrast does not
// depend on the size, so each theme has one full audit.
const AUDITS_BY_THEME = {
  Dark: [
    { phone: REFERENCE_PHONE, isGeometryOnly: false },
    { phone: SMALL_PHONE, isGeometryOnly: true },
  ],
  Light: [
    { phone: LARGEST_PHONE, isGeometryOnly: true },
    { phone: SMALLEST_PHONE, isGeometryOnly: false },
  ],
};

defineScenarioTests(loadScenarios(), async ({ app, scenario, theme, stateId }) => {
  const { truncatableText } = scenario;
  const findings = [];
  for (const { phone, isGeometryOnly } of AUDITS_BY_THEME[theme]) {
    await app.emulatePhone(phone);
    const phoneFindings = await auditPage(app.page, { isGeometryOnly, truncatableText });
    findings.push(...phoneFindings.map((finding) => `${formatPhoneSize(phone)} ${finding}`));
  }
  expect.soft(findings, stateId).toEqual([]);
});
