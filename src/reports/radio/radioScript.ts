import type { RadioReport, Statement } from './statement';
import { formatStatementText, prependLabel } from './statementText';
import { joinSentences } from '../../formatting/formatText';
import { strings } from '../../i18n/en';

export interface ScriptSection {
  heading: string;
  lines: string[];
}

/** A report as the screen shows it, to be read aloud. */
export interface RadioScript {
  title: string;
  /** "2 of 3. From J. Doe." Empty for a single patient without a provider. */
  headerLine: string;
  summaryLines: string[];
  sections: ScriptSection[];
}

function formatSentence(label: string, statement: Statement): string {
  const text = prependLabel(label, formatStatementText(statement, strings.radio.spoken));
  return joinSentences([text]);
}

/** Statements under one shared heading take a line each. Those under one label form a paragraph. */
function listSections(statements: Statement[]): ScriptSection[] {
  const sections: ScriptSection[] = [];
  for (const [index, statement] of statements.entries()) {
    const heading = statement.heading ?? statement.label;
    const sentence = formatSentence(statement.heading ? statement.label : '', statement);
    const section = sections.at(-1);
    const followsResponse = statements[index - 1]?.hasResponse;
    if (section?.heading !== heading || followsResponse)
      sections.push({ heading, lines: [sentence] });
    else if (statement.heading) section.lines.push(sentence);
    else section.lines.push(`${section.lines.pop()} ${sentence}`);
  }
  return sections;
}

/** `report` is in the spoken wording. */
export function formatRadioScript({
  title,
  headerStatements,
  summaryStatements,
  body,
}: RadioReport): RadioScript {
  const formatLine = (statement: Statement): string => formatSentence(statement.label, statement);
  return {
    title,
    headerLine: headerStatements.map(formatLine).join(' '),
    summaryLines: summaryStatements.map(formatLine),
    sections: listSections(body),
  };
}
