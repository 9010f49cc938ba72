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

/** Null if the note cannot be read or formatted. */
async function readReportInput(
  noteId: string,
  { readNotes, ...options }: ExportOptions,
): Promise<ReportInput | null> {
  try {
    const [result] = await readNotes([noteId]);
    if (!result) return null;
    const input = { ...result, ...options };
    // A stored value that makes formatting throw would otherwise fail the whole export.
    formatHandoffText(input);
    return input;
  } catch {
    return null;
  }
}

/** Omits each note that is unreadable, and ends the last part with their count. */
export async function buildExport(noteIds: string[], options: ExportOptions): Promise<NoteExport> {
  const inputs: ReportInput[] = [];
  for (const noteId of noteIds) {
    const input = await readReportInput(noteId, options);
    if (input) inputs.push(input);
  }
  const unreadableNoteCount = noteIds.length - inputs.length;
  const omissionLine =
    unreadableNoteCount > 0 ? `\n\n${strings.noteExport.unreadableNotes(unreadableNoteCount)}` : '';
  const parts = formatNoteExport(inputs).map((part, index, { length }) =>
    index === length - 1 ? part + omissionLine : part,
  );
  return { parts, unreadableNoteCount };
}
