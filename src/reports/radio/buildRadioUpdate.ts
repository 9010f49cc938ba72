import { listNoticeStatements } from './buildRadioReport';
import { listOngoingStatements } from './careStatements';
import { listCareUpdates } from './careUpdates';
import {
  listCurrentOutcomeUpdates,
  listEarlierOutcomeUpdates,
  omitSupersededOutcome,
} from './earlierOutcomes';
import { listFieldAdditions, listFieldCorrections } from './fieldUpdates';
import { listFindingUpdates } from './findingUpdates';
import { listHeaderStatements } from './headerStatements';
import { listProblemUpdates } from './problemStatements';
import { createRadioContext, type RadioContext } from './radioContext';
import type { FieldPart } from './radioFields';
import { listSignUpdates } from './signUpdates';
import type { RadioReport, Statement } from './statement';
import {
  createEvacuationUpdate,
  listLocationUpdates,
  listMoveAndProviderUpdates,
} from './summaryUpdates';
import { groupUnreportedChanges, hasChanges, type UnreportedChanges } from './unreportedChanges';
import { strings } from '../../i18n/en';
import type { RadioWording } from '../../i18n/en/radioWording';
import type { ReportInput } from '../reportInput';

function listBodyStatements(changes: UnreportedChanges, context: RadioContext): Statement[] {
  const listFieldUpdates = (part: FieldPart): Statement[] => [
    ...listFieldAdditions(part, changes, context),
    ...listFieldCorrections(part, changes, context),
  ];
  return [
    ...listFieldCorrections('summary', changes, context),
    ...listFieldCorrections('request', changes, context),
    ...listEarlierOutcomeUpdates(changes, context),
    ...listMoveAndProviderUpdates(changes, context),
    ...listFieldUpdates('identity'),
    ...listFieldUpdates('incident'),
    ...[...changes.problems.values()].flatMap(({ before }) =>
      listProblemUpdates(before ?? [], context),
    ),
    ...listOngoingStatements(context),
    ...listSignUpdates(changes.vitalSets, context),
    ...listFindingUpdates(changes, context),
    ...listCareUpdates(changes.interventions, context),
    ...listFieldUpdates('history'),
  ];
}

/** What changed since the reports of `note.reportCheckpoints`, the last of which was at `reportedAt`. */
export function buildRadioUpdate(
  input: ReportInput,
  reportedAt: number,
  wording: RadioWording,
): RadioReport {
  const context = createRadioContext(input, wording);
  const changes = omitSupersededOutcome(groupUnreportedChanges(input.note), input.note);
  const sender = wording.patient(input.note.patientNumber);
  const time = context.formatInstant(input.now);
  const isProviderKnown = changes.providerChanges.size === 0 && !changes.fields.has('providerName');
  const nothingNew: Statement = {
    heading: wording.update,
    label: '',
    text: wording.nothingNew(context.formatInstant(reportedAt)),
  };
  return {
    title: strings.radio.updateTitle(sender, time),
    sender,
    time,
    isUpdate: true,
    headerStatements: listHeaderStatements(context).map((statement) =>
      isProviderKnown ? { ...statement, briefText: '' } : statement,
    ),
    summaryStatements: [
      ...listLocationUpdates(changes, context),
      ...listCurrentOutcomeUpdates(changes, context),
      createEvacuationUpdate(changes, context),
      ...listFieldAdditions('request', changes, context),
    ],
    body: [
      ...listBodyStatements(changes, context),
      ...(hasChanges(changes) ? [] : [nothingNew]),
      ...listNoticeStatements(context),
    ],
  };
}
