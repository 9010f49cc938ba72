import { buildRadioReport } from './buildRadioReport';
import { buildRadioUpdate } from './buildRadioUpdate';
import { buildSceneReport, type ScenePatient } from './buildSceneReport';
import { formatRadioScript, type RadioScript } from './radioScript';
import { buildShortMessages } from './shortMessages';
import type { RadioReport } from './statement';
import { getAsciiNotation } from '../../formatting/vitalsNotation';
import { strings } from '../../i18n/en';
import type { RadioWording } from '../../i18n/en/radioWording';
import type { ReportInput } from '../reportInput';

/** Before the first checkpoint, an update is the whole report. */
export type ReportScope = 'update' | 'whole';

function buildReport(input: ReportInput, scope: ReportScope, wording: RadioWording): RadioReport {
  const lastCheckpoint = input.note.reportCheckpoints.at(-1);
  return scope === 'update' && lastCheckpoint
    ? buildRadioUpdate(input, lastCheckpoint.at, wording)
    : buildRadioReport(input, wording);
}

function setAsciiNotation(input: ReportInput): ReportInput {
  return { ...input, notation: getAsciiNotation(input.notation.tempUnit) };
}

export function buildScript(input: ReportInput, scope: ReportScope): RadioScript {
  return formatRadioScript(buildReport(input, scope, strings.radio.spoken));
}

export function buildMessages(input: ReportInput, scope: ReportScope): string[] {
  return buildShortMessages(buildReport(setAsciiNotation(input), scope, strings.radio.compact));
}

export function buildSceneScript(input: ReportInput, otherPatients: ScenePatient[]): RadioScript {
  return formatRadioScript(buildSceneReport(input, otherPatients, strings.radio.spoken));
}

export function buildSceneMessages(input: ReportInput, otherPatients: ScenePatient[]): string[] {
  return buildShortMessages(
    buildSceneReport(setAsciiNotation(input), otherPatients, strings.radio.compact),
  );
}
