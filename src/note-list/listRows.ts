import type { NoteSummary } from '../domain/note';

export interface ListRow {
  note: NoteSummary;
  /** The row's index in its card, which holds one note or the listed notes of one incident. */
  index: number;
  cardRowCount: number;
}

/** Keeps the order of `notes`, except that the notes of an incident follow its first one. */
export function createListRows(notes: NoteSummary[]): ListRow[] {
  const cards = new Map<string, NoteSummary[]>();
  for (const note of notes) {
    const cardId = note.incidentId ?? note.id;
    cards.set(cardId, [...(cards.get(cardId) ?? []), note]);
  }
  return [...cards.values()].flatMap((cardNotes) =>
    cardNotes.map((note, index) => ({ note, index, cardRowCount: cardNotes.length })),
  );
}
