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
  isHighPriority?: boolean;
  /** Its position carries no meaning, so it can fill the free space of an earlier message. */
  isMovable?: boolean;
  /** `text` ends with a response, so the next statement must repeat an equal label. */
  hasResponse?: boolean;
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
  summaryStatements: Statement[];
  body: Statement[];
  /** The rest of the header. It follows the title on screen, and ends the messages. */
  headerStatements: Statement[];
}
