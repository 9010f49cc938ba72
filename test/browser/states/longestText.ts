import { TEXT_LIMITS, type TextFieldName } from '../../../src/domain/limits';
import { strings } from '../../../src/i18n/en';
import { enterMetrics } from '../support/entrySteps';
import type { PreviewApp } from '../support/previewApp';
import { defineState, type Tour } from './tour';

const PROSE = 'Found sitting below the second switchback after a tumble on loose scree. ';
const WIDEST_LETTER = 'W';
const UNBROKEN_LENGTH = 40;

/** Text at the field's limit: an unbroken run of the widest letter, and then prose. */
function createLongestText(name: TextFieldName) {
  return `${WIDEST_LETTER.repeat(UNBROKEN_LENGTH)} `
    .padEnd(TEXT_LIMITS[name], PROSE)
    .slice(0, TEXT_LIMITS[name]);
}

async function fillToLimit(
  app: PreviewApp,
  ...names: (TextFieldName & keyof typeof strings.fields)[]
) {
  for (const name of names) {
    await app.fillFields({ [strings.fields[name]]: createLongestText(name) });
  }
}

export const LONGEST_TEXT_TOUR: Tour = {
  name: 'longest-text',
  states: [
    defineState('details', 'Limit reached', async (app) => {
      await app.launch();
      await app.tap('Settings');
      await app.choose('Temperature', '°F');
      await app.tapEach('Back', 'New note', /^Details/, /^Age,/, '1', '2', '0', 'Save');
      await fillToLimit(app, 'patientLabel', 'emergencyContact', 'locationText', 'providerName');
    }),
    defineState('subjective', '2000/2000', async (app) => {
      await app.tapEach('Back', /^Subjective/);
      await fillToLimit(app, 'chiefComplaint', 'mechanism', 'symptoms', 'allergies');
      await fillToLimit(app, 'medications', 'history', 'lastIntake', 'events', 'notes');
    }),
    defineState('add-vitals', '113.0', async (app) => {
      await app.tapEach('Next: Vitals', 'Add set');
      await enterMetrics(app, { HR: '300', RR: '80', SpO: '100' });
      await enterMetrics(app, { Systolic: '300', Diastolic: '200', Temp: '113.0' });
    }),
    defineState('vitals-sets', 'just now', async (app) => {
      await app.tap('Skin, notes…');
      await fillToLimit(app, 'note', 'skin');
      await app.tap('Save set');
      await app.tap('Sets (1)', 'tab');
    }),
    defineState('exam', '500/500', async (app) => {
      await app.tap('Next: Physical exam');
      await app.choose('Head', 'Head: Findings');
      await app.fillFields({ 'Head findings': createLongestText('findingText') });
    }),
    defineState('assessment', '1000/1000', async (app) => {
      await app.tapEach('Next: Assessment', 'Add problem');
      await app.fillFields({ Problem: createLongestText('differentialText') });
      await app.tap('Done');
      await fillToLimit(app, 'anticipated');
    }),
    defineState('plan', '1000/1000', async (app) => {
      await app.tapEach('Next: Plan', 'Add intervention');
      await fillToLimit(app, 'description', 'response');
      await app.tap('Save');
      await fillToLimit(app, 'monitoring');
    }),
    defineState('evacuation', '120/120', async (app) => {
      await app.tap('Next: Evacuation');
      await fillToLimit(app, 'reasons', 'conditions', 'destination', 'handoverTo');
    }),
    defineState('handoff', 'Share as text', (app) => app.tap('Handoff summary')),
    defineState('radio', 'Age and sex', (app) => app.tap('Radio', 'tab')),
    defineState('timeline', 'Note started', (app) => app.tap('Timeline', 'tab')),
    defineState('overview', 'Latest vitals', (app) => app.tap('Back')),
    defineState('delete-note', 'Delete this note?', (app) => app.tap('Delete')),
    defineState('list', 'Last vitals', (app) => app.tapEach('Cancel', 'Back')),
  ],
};
