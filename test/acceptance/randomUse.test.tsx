import { fireEvent, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { createBlankNotes } from '../builders/labeledNotes';
import { pressElement } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { advanceTimers, runAndFlush } from '../support/time';

// Drives the real screens at random under slow and failing writes. The expected values come only
// from what the screen shows, and the stored values only from SQL.

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 3);
const STEP_COUNT = 70;
const TIMEOUT_PER_RUN_MS = 60_000;

const PRESSED_NAMES =
  /^(New note|Patient \d+, .*|Another patient, .*|Back|Subjective, .*|Add vitals|[1-2]|Save set|Close|Keep it and start another|Retry)$/;

const stepArbitrary = fc.record({
  controlIndex: fc.nat(),
  text: fc.stringMatching(/^[a-z]{1,6}$/),
  writeDelayMs: fc.constantFrom(0, 0, 800),
  isWriteFailing: fc.constantFrom(false, false, false, true),
  pauseMs: fc.constantFrom(0, 120, 350, 1000),
});

const getName = ({ props }) => props.accessibilityLabel ?? props['aria-label'];

/** What the topmost screen or sheet shows. */
function readScreen() {
  const input = screen.queryByLabelText(/^(HR(, \d+)?|Allergies)$/);
  const name = input && getName(input);
  return {
    patient: input && screen.getByText(/^Patient \d+$/).props.children,
    heartRate: name?.startsWith('HR') ? name.replace(/\D/g, '') : null,
    allergies: input?.props.value,
  };
}

function readStoredValues(driver) {
  const selectPairs = (column, table, condition = '1') =>
    driver
      .getDatabase()
      .prepare(
        `SELECT 'Patient ' || patient_number || ': ' || ${column} FROM ${table}
         JOIN notes ON notes.id = note_id WHERE ${condition} ORDER BY 1`,
      )
      .pluck()
      .all();
  return {
    allergies: [...selectPairs('allergies', 'subjectives', `allergies != ''`)],
    savedRates: [...selectPairs('hr', 'vital_sets')],
    pendingRates: [...selectPairs(`(entry ->> '$.typedText.hr')`, 'pending_entries')],
  };
}

/** Accumulates the values that the screen has shown as entered. */
function createScreenObserver(driver) {
  const allergiesByPatient = new Map();
  const savedRates = [];
  const pendingRates = [];
  let shown = readScreen();

  return {
    observeScreen(pressedName = '') {
      const previous = shown;
      shown = readScreen();
      if (shown.allergies) allergiesByPatient.set(shown.patient, shown.allergies);
      if (!previous.heartRate || shown.heartRate !== null) return;
      const value = `${previous.patient}: ${previous.heartRate}`;
      if (pressedName === 'Close') return void pendingRates.push(value);
      // The editor closed by itself, which tells the provider that the set is saved.
      expect(readStoredValues(driver).savedRates).toContain(value);
      savedRates.push(value);
    },
    getExpectedValues() {
      const openRates = shown.heartRate ? [`${shown.patient}: ${shown.heartRate}`] : [];
      return {
        allergies: [...allergiesByPatient].map((pair) => pair.join(': ')).sort(),
        savedRates: [...savedRates].sort(),
        pendingRates: [...pendingRates, ...openRates].sort(),
      };
    },
  };
}

async function runSteps(steps) {
  const app = await renderApp({ seedDatabase: (repository) => createBlankNotes(repository, 2) });
  const { driver } = app.services;
  const { observeScreen, getExpectedValues } = createScreenObserver(driver);

  for (const { controlIndex, text, writeDelayMs, isWriteFailing, pauseMs } of steps) {
    driver.setWriteDelay(writeDelayMs);
    if (isWriteFailing) driver.injectFailure('write');
    else driver.clearFailures();

    const input = screen.queryByLabelText('Allergies');
    if (input) await runAndFlush(() => fireEvent.changeText(input, text));
    observeScreen();

    const controls = screen
      .getAllByLabelText(PRESSED_NAMES)
      .filter(({ props }) => props.role !== 'dialog' && props.role !== 'radio');
    const control = controls[controlIndex % controls.length];
    const name = getName(control);
    await pressElement(control);
    observeScreen(name);

    await advanceTimers(pauseMs);
    observeScreen();
  }

  await advanceTimers(10_000);
  observeScreen();
  driver.setWriteDelay(0);
  driver.clearFailures();
  // Values may be unsaved only while the failure notice is on screen.
  const retryButton = screen.queryByLabelText('Retry');
  if (retryButton) await pressElement(retryButton);
  observeScreen();

  expect(readStoredValues(driver)).toEqual(getExpectedValues());
  screen.unmount();
}

it(
  'stores every value shown as saved, under the patient whose name was on screen',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, {
      minLength: STEP_COUNT,
      maxLength: STEP_COUNT,
    });

    await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
      endOnFailure: true,
    });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
