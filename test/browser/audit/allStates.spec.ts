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
const AUDITS = [
  { theme: 'Dark', phone: REFERENCE_PHONE, isGeometryOnly: false },
  { theme: 'Dark', phone: SMALL_PHONE, isGeometryOnly: true },
  { theme: 'Light', phone: SMALLEST_PHONE, isGeometryOnly: false },
  { theme: 'Dark', phone: LARGEST_PHONE, isGeometryOnly: true },
] as const;

defineScenarioTests(loadScenarios(), async ({ app, scenario, stateId }) => {
  const { truncatableText } = scenario;
  const findings = [];
  for (const { theme, phone, isGeometryOnly } of AUDITS) {
    await app.showTheme(theme);
    await app.emulatePhone(phone);
    const phoneFindings = await auditPage(app.page, { isGeometryOnly, truncatableText });
    findings.push(...phoneFindings.map((finding) => `${formatPhoneSize(phone)} ${finding}`));
  }
  expect.soft(findings, stateId).toEqual([]);
});
