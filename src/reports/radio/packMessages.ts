import { fitsInMessage, GSM_MESSAGE_LIMIT } from './gsmText';
import { prependLabel } from './statementText';
import { joinSentences } from '../../formatting/formatText';
import { strings } from '../../i18n/en';

const { continued, unfinished } = strings.messages;

/** A statement in the text of a message. */
export interface MessageFact {
  /** Consecutive facts of one message share an equal label. */
  label: string;
  text: string;
  /** The label of each later part, if the fact is split. */
  subject: string;
  /** It goes into the first message that has space for it. */
  isMovable?: boolean;
  /** The next fact does not share its label, because it would read as part of the response. */
  hasResponse?: boolean;
}

interface MessageBody {
  text: string;
  /** It ends with a part of a fact that continues in the next message, so nothing may follow. */
  isUnfinished?: boolean;
}

/** A fact that is split starts in a partly filled message only if this much of it fits there. */
const MIN_FIRST_PART_LENGTH = 40;
/** A break after punctuation is preferred if it keeps this much of the text that fits. */
const MIN_FILL_RATIO = 0.5;

/** In order of preference. A break after a number would separate it from its unit. */
const PUNCTUATION_BREAK = /^[.;!?] $/;
const WORD_BREAKS = [/^\D $/, /^. $/];
/** A high surrogate, or the character before a combining mark, cannot end a part. */
const INSEPARABLE_PAIR = /^[\ud800-\udbff]|[\u0300-\u036f\u200d\ufe0f]$/;

/** The length of the first part of `text`. It is 0 if `isFitting` accepts no part. */
function findBreakIndex(text: string, isFitting: (part: string) => boolean): number {
  const indexes: number[] = [];
  const maxIndex = Math.min(text.length - 1, GSM_MESSAGE_LIMIT);
  for (let index = 1; index <= maxIndex && isFitting(text.slice(0, index)); index++)
    indexes.unshift(index);

  const getPair = (index: number): string => text.slice(index - 1, index + 1);
  const minIndex = indexes.length * MIN_FILL_RATIO;
  const findBreak = (pattern: RegExp): number | undefined =>
    indexes.find((index) => index >= minIndex && pattern.test(getPair(index)));
  return (
    [PUNCTUATION_BREAK, ...WORD_BREAKS].map(findBreak).find((index) => index !== undefined) ??
    indexes.find((index) => !INSEPARABLE_PAIR.test(getPair(index))) ??
    0
  );
}

function appendSentence(body: string, sentence: string): string {
  return body === '' ? sentence : `${joinSentences([body])} ${sentence}`;
}

/** Returns `body` with the start of `fact`, and then one body for each later part. */
function splitFact(
  body: string,
  fact: MessageFact,
  isFitting: (body: string) => boolean,
): MessageBody[] {
  const bodies: MessageBody[] = [];
  let remainder = prependLabel(fact.label, fact.text);
  let formatBody = (part: string): string => appendSentence(body, part);
  const findPartLength = (): number =>
    findBreakIndex(remainder, (part) => isFitting(formatBody(part) + unfinished));

  if (body !== '' && findPartLength() < MIN_FIRST_PART_LENGTH)
    return [{ text: body }, ...splitFact('', fact, isFitting)];
  while (!isFitting(formatBody(remainder))) {
    // Each part takes at least one character, so that the loop ends.
    const partLength = findPartLength() || ([...remainder][0] ?? '').length;
    const text = formatBody(remainder.slice(0, partLength)) + unfinished;
    bodies.push({ text, isUnfinished: true });
    remainder = remainder.slice(partLength).trimStart();
    formatBody = (part) => prependLabel(continued(fact.subject), part);
    if (remainder === '') return bodies;
  }
  return [...bodies, { text: formatBody(remainder) }];
}

/** Appends `sentence` to the first of `bodies`, other than the last, with space. False if none has. */
function fillEarlierBody(
  bodies: MessageBody[],
  sentence: string,
  isFitting: (body: string) => boolean,
): boolean {
  for (const body of bodies.slice(0, -1)) {
    const extendedText = appendSentence(body.text, sentence);
    if (body.isUnfinished || !isFitting(extendedText)) continue;
    body.text = extendedText;
    return true;
  }
  return false;
}

/** Packs `facts`, in order, into the bodies of messages that start with a prefix as long as `prefix`. */
export function packMessages(facts: MessageFact[], prefix: string): string[] {
  const isFitting = (body: string): boolean => fitsInMessage(`${prefix} ${body}`);
  const bodies: MessageBody[] = [];
  let sharedLabel = '';
  for (const fact of facts) {
    const sentence = prependLabel(fact.label, fact.text);
    if (fact.isMovable && fillEarlierBody(bodies, sentence, isFitting)) continue;
    const body = bodies.pop()?.text ?? '';
    const isLabelShared = fact.label !== '' && fact.label === sharedLabel;
    const extendedBody = isLabelShared ? `${body}; ${fact.text}` : appendSentence(body, sentence);
    sharedLabel = fact.hasResponse ? '' : fact.label;
    if (isFitting(extendedBody)) bodies.push({ text: extendedBody });
    else if (isFitting(sentence)) bodies.push({ text: body }, { text: sentence });
    else {
      bodies.push(...splitFact(body, fact, isFitting));
      sharedLabel = '';
    }
  }
  return bodies.map(({ text }) => text);
}
