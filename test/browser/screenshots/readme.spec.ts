import { defineTourTests } from '../states/defineTourTests';
import { DRAFT_TOUR } from '../states/sampleNotes';
import { test } from '../support/fixtures';

const STATE_NAMES_BY_THEME = {
  Dark: ['list', 'overview', 'add-vitals', 'vitals-trends', 'radio'],
  Light: ['overview', 'vitals-trends', 'exam', 'handoff'],
};

test.use({ deviceScaleFactor: 2 });

defineTourTests([DRAFT_TOUR], async ({ app, theme, stateName }) => {
  if (!STATE_NAMES_BY_THEME[theme].includes(stateName)) return;
  await app.page.screenshot({ path: `docs/images/${stateName}-${theme.toLowerCase()}.png` });
});
