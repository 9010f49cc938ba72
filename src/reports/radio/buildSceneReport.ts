import { createRadioContext, type RadioContext } from './radioContext';
import { formatField } from './radioFields';
import type { RadioReport, Statement } from './statement';
import { flattenText, prependLabel } from './statementText';
import { formatAgeAndSex, formatOutcome, formatUrgency } from './summaryStatements';
import { listFilledDifferentials } from '../../domain/completion';
import { getCurrentLocation } from '../../domain/currentState';
import { hasContent } from '../../domain/text';
import { formatLabeledText, joinSentences } from '../../formatting/formatText';
import { listNoteNotices } from '../../formatting/noteNotices';
import { strings } from '../../i18n/en';
import type { RadioWording } from '../../i18n/en/radioWording';
import type { ReportInput } from '../reportInput';

export type ScenePatient = Pick<ReportInput, 'note' | 'hasFailedSave'>;

/** Null while the patient is at `sceneLocation`. */
function formatPatientLocation(sceneLocation: string, context: RadioContext): string | null {
  const { note, wording, formatInstant } = context;
  const { value, since } = getCurrentLocation(note);
  if (!hasContent(value) || (since === null && value === sceneLocation)) return null;
  const label =
    since === null ? wording.fields.locationText : wording.movedTo(formatInstant(since));
  return prependLabel(label, value);
}

/** The name of each kind of notice. The patient's own report has the details. Null without any. */
function formatNotices(context: RadioContext): string | null {
  const kinds = new Set(listNoteNotices(context, context.formatInstant).map(({ kind }) => kind));
  const names = [...kinds].map((kind) => strings.scene.notices[kind]);
  return formatLabeledText(context.wording.notice, names.join(', '));
}

function createPatientStatement(sceneLocation: string, context: RadioContext): Statement {
  const { note, wording } = context;
  const { urgency } = note.evacuation;
  const parts = [
    formatAgeAndSex(context),
    formatOutcome(context),
    urgency
      ? formatUrgency(urgency, context)
      : wording.notRecorded(wording.fields.urgency.toLowerCase()),
    listFilledDifferentials(note)[0]?.text ?? formatField('chiefComplaint', context),
    formatPatientLocation(sceneLocation, context),
    formatNotices(context),
  ];
  return {
    label: wording.patient(note.patientNumber),
    text: joinSentences(parts.map((part) => part && flattenText(part))),
  };
}

/** One line for each patient of the incident: `input` and `otherPatients`, by patient number. */
export function buildSceneReport(
  input: ReportInput,
  otherPatients: ScenePatient[],
  wording: RadioWording,
): RadioReport {
  const context = createRadioContext(input, wording);
  const patients = [input, ...otherPatients].sort(
    (first, second) => first.note.patientNumber - second.note.patientNumber,
  );
  const location = patients.map(({ note }) => note.details.locationText).find(hasContent) ?? '';
  const time = context.formatInstant(input.now);
  const subject = wording.fields.locationText;
  return {
    title: strings.radio.sceneTitle(time),
    sender: strings.messages.scene,
    time,
    isUpdate: false,
    headerStatements: [],
    summaryStatements: [
      { label: '', subject, text: location || wording.notRecorded(subject.toLowerCase()) },
      { label: '', text: wording.patientCount(patients.length) },
    ],
    body: patients.map(({ note, hasFailedSave }) =>
      createPatientStatement(location, { ...context, note, hasFailedSave }),
    ),
  };
}
