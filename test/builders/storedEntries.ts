import type { Intervention } from '../../src/domain/intervention';
import type { NoteRepository } from '../../src/domain/repository';
import type { VitalSet } from '../../src/domain/vitalSet';
import { buildIntervention, buildVitalSet } from './entries';

type NoteSeed = (repository: NoteRepository, noteId: string) => Promise<void>;

export function seedVitalSets(...overridesList: Partial<VitalSet>[]): NoteSeed {
  return async (repository, noteId) => {
    for (const overrides of overridesList) {
      await repository.editNote(noteId, { type: 'saveEntry', entry: buildVitalSet(overrides) });
    }
  };
}

export function seedInterventions(...overridesList: Partial<Intervention>[]): NoteSeed {
  return async (repository, noteId) => {
    for (const overrides of overridesList) {
      await repository.editNote(noteId, { type: 'saveEntry', entry: buildIntervention(overrides) });
    }
  };
}
