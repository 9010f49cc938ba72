import { convertToGsm, fitsInMessage } from './gsmText';
import { packMessages, type MessageFact } from './packMessages';
import type { RadioReport, Statement } from './statement';
import { flattenText, formatStatementText, prependLabel } from './statementText';
import { strings } from '../../i18n/en';

const { messages } = strings;
const wording = strings.radio.compact;

/** A correction that needs several messages becomes two facts, so that no part has both values. */
function listMessageFacts(statement: Statement, prefix: string): MessageFact[] {
  const { label, subject = label, text, replacedText, isMovable, hasResponse } = statement;
  const fact = {
    label,
    subject,
    isMovable,
    hasResponse,
    text: convertToGsm(formatStatementText(statement, wording)),
  };
  if (replacedText === undefined || fitsInMessage(`${prefix} ${prependLabel(label, fact.text)}`))
    return [fact];
  const replacedLabel = messages.replacedSubject(subject);
  return [
    { label, subject: messages.correctedSubject(subject), text: convertToGsm(flattenText(text)) },
    { label: replacedLabel, subject: replacedLabel, text: convertToGsm(flattenText(replacedText)) },
  ];
}

function formatMessages({ sender, time }: RadioReport, statements: Statement[]): string[] {
  // The prefix grows with the number of digits in the total, which in turn depends on the prefix.
  for (let maxTotal = 9; ; maxTotal = maxTotal * 10 + 9) {
    const longestPrefix = messages.prefix(sender, time, maxTotal, maxTotal);
    const facts = statements.flatMap((statement) => listMessageFacts(statement, longestPrefix));
    const bodies = packMessages(facts, longestPrefix);
    if (bodies.length > maxTotal) continue;
    return bodies.map(
      (body, index) => `${messages.prefix(sender, time, index + 1, bodies.length)} ${body}`,
    );
  }
}

/** Each variant omits more than the one before: the header, the previous values, the word "Update". */
function listUpdateVariants(statements: Statement[]): Statement[][] {
  const marker: Statement = { label: '', text: wording.update };
  const withoutHeader = statements.filter(({ briefText }) => briefText !== '');
  const briefStatements = withoutHeader.map((statement) => ({
    ...statement,
    text: statement.briefText ?? statement.text,
  }));
  return [
    [marker, ...statements],
    [marker, ...withoutHeader],
    [marker, ...briefStatements],
    briefStatements,
  ];
}

/**
 * The messages of `report`, which is in the compact wording and the ASCII notation. An update omits
 * what the receiver already has, such as previous values, if that saves a message.
 */
export function buildShortMessages(report: RadioReport): string[] {
  const inReadingOrder = [...report.summaryStatements, ...report.body, ...report.headerStatements];
  const statements = [
    ...inReadingOrder.filter(({ isHighPriority }) => isHighPriority),
    ...inReadingOrder.filter(({ isHighPriority }) => !isHighPriority),
  ];
  if (!report.isUpdate) return formatMessages(report, statements);

  return listUpdateVariants(statements)
    .map((variant) => formatMessages(report, variant))
    .reduce((fewest, variant) => (variant.length < fewest.length ? variant : fewest));
}
