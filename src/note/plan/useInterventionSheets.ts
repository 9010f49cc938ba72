import { InterventionEditor } from './InterventionEditor';
import { createBlankIntervention, type Intervention } from '../../domain/intervention';
import { useEntrySheets } from '../entries/useEntrySheets';

export interface InterventionSheets {
  addIntervention(): void;
  editIntervention(intervention: Intervention): void;
  repeatIntervention(intervention: Intervention): void;
}

export function useInterventionSheets(): InterventionSheets {
  const { openEntry, openPrefilledEntry } = useEntrySheets(InterventionEditor);
  return {
    addIntervention: () =>
      openEntry((now, id) => ({
        kind: 'intervention',
        openedAt: now,
        record: createBlankIntervention(id, now),
      })),
    editIntervention: (record) =>
      openEntry((now) => ({ kind: 'intervention', openedAt: now, record })),
    repeatIntervention: ({ category, description }) =>
      openPrefilledEntry((now, id) => ({
        kind: 'intervention',
        openedAt: now,
        record: { ...createBlankIntervention(id, now), category, description },
      })),
  };
}
