import type { Fields } from '../../../src/domain/fields';
import type { Intervention } from '../../../src/domain/intervention';
import type { Note } from '../../../src/domain/note';
import type { NoteEdit } from '../../../src/domain/noteEdit';
import type { VitalSet } from '../../../src/domain/vitalSet';
import { getScreenNotation } from '../../../src/formatting/vitalsNotation';
import { createCheckpoint } from '../../../src/reports/radio/messageBatch';
import type { RadioScript } from '../../../src/reports/radio/radioScript';
import { buildMessages, buildScript } from '../../../src/reports/radio/radioText';
import type { ReportInput } from '../../../src/reports/reportInput';
import { buildIntervention, buildVitalSet } from '../../builders/entries';
import { buildNote } from '../../builders/note';
import { parseLocalTime } from '../../builders/time';
import { buildEntryAt, editNoteAt } from '../editedNote';

/** The time of every report that these helpers build. */
const REPORT_TIME = '19:00';

export function setFields(patch: Partial<Fields>): NoteEdit {
  return { type: 'setFields', patch };
}

/** Sets with one `time` have one id, so that a second one edits the first. */
export function saveSet(time: string, values: Partial<VitalSet>): NoteEdit {
  const entry = buildVitalSet({ id: `set ${time}`, takenAt: parseLocalTime(time), ...values });
  return { type: 'saveEntry', entry };
}

export function saveCare(
  time: string,
  description: string,
  values: Partial<Intervention> = {},
): NoteEdit {
  const at = parseLocalTime(time);
  return {
    type: 'saveEntry',
    entry: buildIntervention({ id: `care ${time}`, at, description, ...values }),
  };
}

export function saveHistory(time: string, kind: string, values: object): NoteEdit {
  const entry = buildEntryAt(time, kind, { id: `${kind} ${time}`, ...values });
  return { type: 'saveEntry', entry } as NoteEdit;
}

export function saveLegFinding(time: string, text: string): NoteEdit {
  const patch = { state: 'Findings', text, notedAt: parseLocalTime(time) } as const;
  return { type: 'setFinding', region: 'leftLeg', patch };
}

export function saveLegRecheck(time: string, text: string): NoteEdit {
  return saveHistory(time, 'recheck', { region: 'leftLeg', text });
}

export function saveProblem(text: string, id = text): NoteEdit {
  return { type: 'saveDifferential', differential: { id, text } };
}

export function deleteEntry(entryId: string): NoteEdit {
  return { type: 'deleteEntry', entryId };
}

/** Patient 7 after `edits`, which are made at 18:30. */
export function buildEditedNote(...edits: NoteEdit[]): Note {
  return editNoteAt(buildNote({ patientNumber: 7 }), '18:30', ...edits);
}

/** `note` after it is marked reported at 18:30 and `edits` are made at 18:55. */
export function editAfterReport(note: Note, ...edits: NoteEdit[]): Note {
  const checkpoint = createCheckpoint(note, 'report', parseLocalTime('18:30'));
  return editNoteAt(note, '18:55', { type: 'addCheckpoint', checkpoint }, ...edits);
}

export function buildInput(note: Note, now = parseLocalTime(REPORT_TIME)): ReportInput {
  return { note, now, hasFailedSave: false, notation: getScreenNotation('C') };
}

/** Each line of a section starts with its heading and a bar. */
export function listScriptLines({ summaryLines, sections }: RadioScript): string[] {
  return [
    ...summaryLines,
    ...sections.flatMap(({ heading, lines }) => lines.map((line) => `${heading} | ${line}`)),
  ];
}

/** The lines of the update if `note` was reported, and otherwise of the whole report. */
export function listLines(note: Note, pattern = /./): string[] {
  const lines = listScriptLines(buildScript(buildInput(note), 'update'));
  return lines.filter((line) => pattern.test(line));
}

export function listMessages(note: Note): string[] {
  return buildMessages(buildInput(note), 'update');
}
