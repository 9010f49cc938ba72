import { formatFieldLines } from './fieldText';
import { buildFullNote } from './fullNote';
import type { HandoffBlock, VitalsRow } from './handoffModel';
import type { ReportInput } from './reportInput';
import { strings } from '../i18n/en';

const BLANK_CELL = '-';

function formatVitalsRow({ date, time, cells }: VitalsRow): string {
  return [date ? `${date} ${time}` : time, ...cells.map((cell) => cell ?? BLANK_CELL)].join(' | ');
}

function formatBlock(block: HandoffBlock): string[] {
  switch (block.kind) {
    case 'notice':
      return [block.message];
    case 'heading':
      return ['', block.title.toUpperCase()];
    case 'emptySection':
      return [strings.handoff.nothingRecorded];
    case 'patient':
      return [block.name, ...block.fields].flatMap(formatFieldLines);
    case 'fields':
      return block.fields.flatMap(formatFieldLines);
    case 'ongoing':
      return formatFieldLines(block.field);
    case 'vitals':
      return [
        [strings.handoff.timeColumn, ...block.headings].join(' | '),
        ...block.rows.map(formatVitalsRow),
        ...block.rows.flatMap(({ observations }) => observations.flatMap(formatFieldLines)),
      ];
    case 'bodyFigure':
      return ['', `${strings.sections.exam}:`];
  }
}

/** The full note as shared text. */
export function formatHandoffText(input: ReportInput): string {
  const title = strings.handoff.documentTitle.toUpperCase();
  return [title, ...buildFullNote(input).flatMap(formatBlock)].join('\n');
}
