import { formatHandoffText } from '../../src/reports/handoffText';
import { buildHandoffInput } from '../builders/handoffInput';

type InputOverrides = Parameters<typeof buildHandoffInput>;

export function formatFullNote(...overrides: InputOverrides): string {
  return formatHandoffText(buildHandoffInput(...overrides));
}

export function listFullNoteLines(...overrides: InputOverrides): string[] {
  return formatFullNote(...overrides).split('\n');
}
