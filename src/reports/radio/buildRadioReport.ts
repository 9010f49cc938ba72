import { listCareStatements, listOngoingStatements } from './careStatements';
import { listFindingStatements } from './findingStatements';
import { listHeaderStatements } from './headerStatements';
import { listProblemStatements } from './problemStatements';
import { createRadioContext, type RadioContext } from './radioContext';
import { listFieldNames, listFieldStatements } from './radioFields';
import { listSignStatements } from './signStatements';
import type { RadioReport, Statement } from './statement';
import {
  createEvacuationStatement,
  formatUrgency,
  isModeReported,
  listAgeAndSexStatements,
  listLocationStatements,
  listOutcomeStatements,
} from './summaryStatements';
import { getCurrentLocation } from '../../domain/currentState';
import { hasContent } from '../../domain/text';
import { listNoteNotices } from '../../formatting/noteNotices';
import { strings } from '../../i18n/en';
import type { RadioWording } from '../../i18n/en/radioWording';
import type { ReportInput } from '../reportInput';
import { listEarlierOutcomeStatements } from './earlierOutcomes';

function createClosingStatement(text: string, { wording }: RadioContext): Statement {
  return { heading: wording.notice, label: '', subject: wording.notice, text, isMovable: true };
}

export function listNoticeStatements(context: RadioContext): Statement[] {
  return listNoteNotices(context, context.formatInstant).map(({ message }) =>
    createClosingStatement(message, context),
  );
}

function listMissingStatements(context: RadioContext): Statement[] {
  const { note, wording } = context;
  const names = [
    !hasContent(getCurrentLocation(note).value) && wording.fields.locationText,
    note.evacuation.urgency === null && wording.fields.urgency,
    note.vitalSets.length === 0 && wording.vitals,
    !hasContent(note.subjective.allergies) && wording.fields.allergies,
  ].filter(Boolean);
  if (names.length === 0) return [];
  return [createClosingStatement(wording.notRecorded(names.join(', ').toLowerCase()), context)];
}

/** The whole report, most decisive first. It never has the patient's label: a radio is not private. */
export function buildRadioReport(input: ReportInput, wording: RadioWording): RadioReport {
  const context = createRadioContext(input, wording);
  const { note } = input;
  const { urgency, mode } = note.evacuation;
  const sender = wording.patient(note.patientNumber);
  const time = context.formatInstant(input.now);
  return {
    title: strings.radio.reportTitle(sender, time),
    sender,
    time,
    isUpdate: false,
    headerStatements: listHeaderStatements(context),
    summaryStatements: [
      ...listLocationStatements('', context),
      ...listOutcomeStatements(context),
      createEvacuationStatement(
        urgency && formatUrgency(urgency, context),
        isModeReported(note) ? wording.modes[mode] : null,
        context,
      ),
      ...listFieldStatements(listFieldNames('request'), context),
    ],
    body: [
      ...listAgeAndSexStatements(context),
      ...listFieldStatements(listFieldNames('incident'), context),
      ...listProblemStatements(context),
      ...listOngoingStatements(context),
      ...listSignStatements(context),
      ...listFindingStatements(context),
      ...listCareStatements(context),
      ...listEarlierOutcomeStatements(context),
      ...listFieldStatements(listFieldNames('history'), context),
      ...listMissingStatements(context),
      ...listNoticeStatements(context),
    ],
  };
}
