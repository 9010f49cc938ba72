import type { ExamFinding } from '../../../src/domain/exam';
import type { HistoryEntry } from '../../../src/domain/historyEntry';
import type { NoteEdit } from '../../../src/domain/noteEdit';
import { buildHistoryEntry } from '../../builders/entries';
import { parseLocalTime } from '../../builders/time';
import { renderNote, type NoteApp } from '../../support/renderApp';

export const RECHECK = { kind: 'recheck', at: parseLocalTime('13:40'), text: 'Foot cold' } as const;
export const RESOLUTION = { kind: 'resolution', at: parseLocalTime('13:50') } as const;

export function renderExam(...edits: NoteEdit[]): Promise<NoteApp> {
  return renderNote({
    page: 'exam',
    seedDatabase: async (repository, noteId) => {
      for (const edit of edits) await repository.editNote(noteId, edit);
    },
  });
}

/** The left leg has the finding "Open shin" from 13:20, and then `entries`. */
export function renderLegFinding(
  entries: Partial<HistoryEntry>[] = [],
  overrides: Partial<ExamFinding> = {},
): Promise<NoteApp> {
  const region = 'leftLeg';
  const finding = {
    state: 'Findings',
    text: 'Open shin',
    notedAt: parseLocalTime('13:20'),
  } as const;
  return renderExam(
    { type: 'setFinding', region, patch: { ...finding, ...overrides } },
    ...entries.map((entry): NoteEdit => ({
      type: 'saveEntry',
      entry: buildHistoryEntry({ region, ...entry }),
    })),
  );
}
