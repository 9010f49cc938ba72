import type { HandoffBlock, HandoffField, VitalsRow } from './handoffModel';
import { strings } from '../i18n/en';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/g;
const DETAIL_INDENT = '  ';
const CONTINUATION_INDENT = '    ';
const BLANK_CELL = '-';

/** Indented, no line of the provider's text can pass for a heading, a field or a table row. */
function indentContinuationLines(text: string): string {
  return text.replace(LINE_BREAK, `$&${CONTINUATION_INDENT}`);
}

function formatField({ label, value, detail }: HandoffField): string[] {
  const lines = [`${label}: ${value}`, ...(detail ? [DETAIL_INDENT + detail] : [])];
  return lines.map(indentContinuationLines);
}

function formatVitalsRow({ date, time, cells }: VitalsRow): string {
  return [date ? `${date} ${time}` : time, ...cells.map((cell) => cell ?? BLANK_CELL)].join(' | ');
}

function formatBlock(block: HandoffBlock): string[] {
  switch (block.kind) {
    case 'notice':
      return [block.message];
    case 'heading':
      return ['', block.title.toUpperCase()];
    case 'gap':
      return [strings.handoff.nothingRecorded];
    case 'fields':
      return block.fields.flatMap(formatField);
    case 'vitals':
      return [
        [strings.handoff.timeColumn, ...block.headings].join(' | '),
        ...block.rows.map(formatVitalsRow),
        ...block.rows.flatMap(({ observations }) => observations.flatMap(formatField)),
      ];
    case 'bodyFigure':
      return ['', `${strings.sections.exam}:`];
  }
}

export function formatHandoffText(blocks: HandoffBlock[]): string {
  return [strings.handoff.documentTitle.toUpperCase(), ...blocks.flatMap(formatBlock)].join('\n');
}
