import { strings } from '../i18n/en';
import { formatHandoffText } from '../reports/handoffText';
import { formatNoteExport } from '../reports/noteExport';
import type { ReportInput } from '../reports/reportInput';
import type { NoteCommands } from '../stores/noteCommands';

export interface NoteExport {
  /** Empty if no note could be read. */
  parts: string[];
  unreadableNoteCount: number;
}

interface ExportOptions extends Pick<ReportInput, 'notation' | 'now'> {
  readNotes: NoteCommands['readNotes'];
}

/** Null if the note cannot be read. */
async function readNoteText(
  noteId: string,
  { readNotes, ...options }: ExportOptions,
): Promise<string | null> {
  try {
    const [result] = await readNotes([noteId]);
    return result ? formatHandoffText({ ...result, ...options }) : null;
  } catch {
    return null;
  }
}

/** Omits each note that is unreadable, and ends the last part with their count. */
export async function buildExport(noteIds: string[], options: ExportOptions): Promise<NoteExport> {
  const texts: string[] = [];
  for (const noteId of noteIds) {
    const text = await readNoteText(noteId, options);
    if (text !== null) texts.push(text);
  }
  const unreadableNoteCount = noteIds.length - texts.length;
  const omissionLine =
    unreadableNoteCount > 0 ? `\n\n${strings.noteExport.unreadableNotes(unreadableNoteCount)}` : '';
  const parts = formatNoteExport(texts).map((part, index, { length }) =>
    index === length - 1 ? part + omissionLine : part,
  );
  return { parts, unreadableNoteCount };
}
