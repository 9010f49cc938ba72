import { millisecondsInMinute } from 'date-fns/constants';

import type { Intervention } from '../../../src/domain/intervention';
import type { VitalSet } from '../../../src/domain/vitalSet';
import { buildIntervention, buildVitalSet } from '../../builders/entries';
import { DEFAULT_NOW } from '../../fakes/fakeClock';
import { renderNote, type NoteApp, type RenderNoteOptions } from '../../support/renderApp';

const SET_INTERVAL_MS = 2 * millisecondsInMinute;

interface VitalsOptions extends RenderNoteOptions {
  interventions?: Partial<Intervention>[];
}

/** Opens Vitals on sets that are 2 minutes apart, of which the last is at 14:00. */
export function renderVitals(
  valuesList: Partial<VitalSet>[],
  { interventions = [], ...options }: VitalsOptions = {},
): Promise<NoteApp> {
  const vitalSets = valuesList.map((values, index) =>
    buildVitalSet({
      takenAt: DEFAULT_NOW - (valuesList.length - 1 - index) * SET_INTERVAL_MS,
      ...values,
    }),
  );
  const edits = [...vitalSets, ...interventions.map(buildIntervention)].map(
    (entry) => ({ type: 'saveEntry', entry }) as const,
  );
  return renderNote({
    page: 'vitals',
    seedDatabase: (repository, noteId) => repository.editNote(noteId, ...edits),
    ...options,
  });
}
