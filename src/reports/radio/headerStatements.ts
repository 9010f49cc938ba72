import type { RadioContext } from './radioContext';
import type { Statement } from './statement';
import { getCurrentProvider } from '../../domain/currentState';
import { hasContent } from '../../domain/text';
import { formatIncidentPosition } from '../reportHeader';

/** The patient's position in the incident ("2 of 3 patients"), and the current provider. */
export function listHeaderStatements({ note, wording }: RadioContext): Statement[] {
  const position = formatIncidentPosition(note, wording.incidentPosition);
  const providerName = getCurrentProvider(note).value;
  return [position, hasContent(providerName) ? wording.provider(providerName) : null]
    .filter((text) => text !== null)
    .map((text) => ({ label: '', subject: wording.fields.providerName, text, isMovable: true }));
}
