import { formatLabeledText } from '../../formatting/formatText';
import { createTimeFormat } from '../../formatting/formatTime';
import type { RadioWording } from '../../i18n/en/radioWording';
import { createReportFormat, type ReportFormat } from '../reportFormat';
import type { ReportInput } from '../reportInput';

/** One fact of a report. It stays in one message unless it is longer than a message. */
export interface Statement {
  /** Names the fact and its time. It is empty if `text` reads alone, and has no provider's text. */
  label: string;
  text: string;
  /** The label of the later parts of a split statement. The default is `label`. */
  subject?: string;
  /** The heading on screen, for a statement that shares one. The default is `label`. */
  heading?: string;
  /** For a correction, the text that was reported before. */
  replacedText?: string;
  /** It goes into the first message, before the statements without this flag. */
  isKey?: boolean;
  /** Its position carries no meaning, so it can fill the free space of an earlier message. */
  isMovable?: boolean;
  /** In an update, `text` without what the receiver already has. Empty if that is all of it. */
  briefText?: string;
}

/** A whole report, an update or a scene report, in one wording. */
export interface RadioReport {
  /** The heading on screen. */
  title: string;
  /** The start of each message: "Pt7". */
  sender: string;
  /** "14:52" */
  time: string;
  isUpdate: boolean;
  /** Where the patient is and what is needed. */
  lead: Statement[];
  body: Statement[];
  /** The rest of the header. It follows the title on screen, and ends the messages. */
  byline: Statement[];
}

export interface RadioContext extends ReportInput, ReportFormat {
  wording: RadioWording;
}

/** Its `formatInstant` adds the date to a time that is not on the day of `now`. */
export function createRadioContext(input: ReportInput, wording: RadioWording): RadioContext {
  const { formatRecentTime } = createTimeFormat(input.note.utcOffsetMinutes, input.now);
  return { ...input, ...createReportFormat(input), wording, formatInstant: formatRecentTime };
}

export interface Correction {
  /** What is corrected, with its time. */
  subject: string;
  /** Null if the fact was deleted. */
  text: string | null;
  replacedText: string;
  /** A later entry holds the current value. */
  isSuperseded?: boolean;
}

export function createCorrection(
  { subject, text, replacedText, isSuperseded }: Correction,
  { wording }: RadioContext,
): Statement {
  return {
    heading: wording.correctionHeading,
    label: wording.correction(isSuperseded ? wording.earlier(subject) : subject),
    subject,
    text: text ?? wording.withdrawn,
    replacedText,
  };
}

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
const BIDIRECTIONAL_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Joins lines with "; ", and removes the controls that could reorder the text after `text`. */
export function flattenText(text: string): string {
  return text
    .replace(BIDIRECTIONAL_CONTROLS, '')
    .split(LINE_BREAK)
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .join('; ');
}

/** The statement's text on one line, followed by the text that it replaces. */
export function formatStatementText(
  { text, replacedText }: Statement,
  wording: RadioWording,
): string {
  return replacedText === undefined
    ? flattenText(text)
    : wording.corrected(flattenText(text), flattenText(replacedText));
}

export function prependLabel(label: string, text: string): string {
  return label === '' ? text : (formatLabeledText(label, text) ?? label);
}
