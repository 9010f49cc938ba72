import type { Intervention } from '../../../src/domain/intervention';
import { seedInterventions } from '../../builders/storedEntries';
import { parseLocalTime } from '../../builders/time';
import { renderNote, type NoteApp } from '../../support/renderApp';

export const SPLINT = {
  at: parseLocalTime('13:30'),
  description: 'Splint',
  response: 'Pain eased',
  responseAt: parseLocalTime('13:40'),
};

export const DOSE = {
  at: parseLocalTime('13:18'),
  category: 'Medication',
  description: 'Fentanyl 50 mcg',
} as const;

export const TEA = {
  at: parseLocalTime('13:45'),
  category: 'FluidIn',
  description: 'Tea',
  volumeMl: 500,
} as const;

export function renderPlan(...interventions: Partial<Intervention>[]): Promise<NoteApp> {
  return renderNote({ page: 'plan', seedDatabase: seedInterventions(...interventions) });
}
