import { createCorrection } from './correction';
import type { RadioContext } from './radioContext';
import {
  formatRadioValue,
  listFieldNames,
  listFieldStatements,
  type FieldPart,
  type RadioFieldName,
} from './radioFields';
import type { Statement } from './statement';
import { isAddition, type RadioFieldFact, type UnreportedChanges } from './unreportedChanges';
import { findLatestEntry } from '../../domain/timedEntry';

/** After a move or a change of provider, the field no longer holds the current value. */
function getFieldSubject(name: RadioFieldName, { note, wording }: RadioContext): string {
  if (name === 'locationText' && findLatestEntry(note, 'move')) return wording.incidentLocation;
  if (name === 'providerName' && findLatestEntry(note, 'providerChange'))
    return wording.firstProvider;
  return wording.fields[name];
}

/** The corrections of the fields of `part`. The summary reads another urgency or mode as a timed change. */
export function listFieldCorrections(
  part: FieldPart,
  { fields }: UnreportedChanges,
  context: RadioContext,
): Statement[] {
  const formatFact = ({ name, value }: RadioFieldFact): string =>
    formatRadioValue(name, value, context);
  return listFieldNames(part).flatMap((name) => {
    const { before, after } = fields.get(name) ?? {};
    if (!before || (after && (name === 'urgency' || name === 'mode'))) return [];
    const correction = {
      subject: getFieldSubject(name, context),
      text: after ? formatFact(after) : null,
      replacedText: formatFact(before),
    };
    return createCorrection(correction, context);
  });
}

export function listFieldAdditions(
  part: FieldPart,
  { fields }: UnreportedChanges,
  context: RadioContext,
): Statement[] {
  const names = listFieldNames(part).filter((name) => isAddition(fields, name));
  return listFieldStatements(names, context);
}
