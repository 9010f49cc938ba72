import type { RadioContext } from './radioContext';
import type { Statement } from './statement';
import { flattenText } from './statementText';
import { EXAM_REGIONS, type ExamFinding, type ExamRegion } from '../../domain/exam';
import { getRegionHistory, type RegionEntry, type RegionHistory } from '../../domain/regionHistory';
import { hasContent } from '../../domain/text';
import { formatFindingText } from '../../formatting/formatExam';
import { strings } from '../../i18n/en';

const { exam, entryKinds } = strings;

export function getRegionName(region: ExamRegion, { wording }: RadioContext): string {
  return wording.regionAbbreviations[region] ?? exam.regions[region];
}

/** "Left leg at 14:22". A finding that was stored in format 1 has no time. */
export function formatRegionLabel(name: string, at: number | null, context: RadioContext): string {
  return at === null ? name : context.wording.subjectAt(name, context.formatInstant(at));
}

export function formatRegionEntryText(entry: RegionEntry): string {
  return entry.kind === 'recheck' ? formatFindingText(entry.text) : entryKinds.resolution;
}

/** "No findings", "Unable to examine (refused)" */
export function formatRegionState({ state, unableReason }: ExamFinding): string {
  const name = state === 'Findings' ? exam.notDescribed : exam.states[state];
  return hasContent(unableReason) ? `${name} (${flattenText(unableReason)})` : name;
}

export function createFirstFindingStatement(
  region: ExamRegion,
  { text, notedAt, entries }: RegionHistory,
  context: RadioContext,
): Statement {
  const regionName = getRegionName(region, context);
  const name = entries.length > 0 ? context.wording.firstFinding(regionName) : regionName;
  return { label: formatRegionLabel(name, notedAt, context), text: formatFindingText(text) };
}

export function createRegionEntryStatement(entry: RegionEntry, context: RadioContext): Statement {
  const label = formatRegionLabel(getRegionName(entry.region, context), entry.at, context);
  return { label, text: formatRegionEntryText(entry) };
}

/** The latest recheck or resolution, then the region's state if that entry does not imply it. */
export function listLatestRegionStatements(
  region: ExamRegion,
  { entries }: RegionHistory,
  context: RadioContext,
): Statement[] {
  const latestEntry = entries.at(-1);
  if (!latestEntry) return [];
  const finding = context.note.exam[region];
  const statement = createRegionEntryStatement(latestEntry, context);
  if (finding.state === (latestEntry.kind === 'resolution' ? 'NoFindings' : 'Findings'))
    return [statement];
  return [statement, { label: getRegionName(region, context), text: formatRegionState(finding) }];
}

/** The regions without findings, by state. The largest group is counted, and the others are named. */
export function listRegionStateStatements(context: RadioContext): Statement[] {
  const { note, wording } = context;
  const regionsByState = new Map<string, ExamRegion[]>();
  for (const region of EXAM_REGIONS.filter((name) => !getRegionHistory(note, name))) {
    const state = formatRegionState(note.exam[region]);
    regionsByState.set(state, [...(regionsByState.get(state) ?? []), region]);
  }
  const groups = [...regionsByState].sort(([, first], [, second]) => first.length - second.length);
  return groups.map(([state, regions], index) => {
    // A message can be read alone, so a count of fewer than all regions says that others exist.
    const formatRegionCount =
      regions.length === EXAM_REGIONS.length ? wording.regionCount : wording.otherRegionCount;
    const names =
      index === groups.length - 1 && regions.length > 1
        ? formatRegionCount(regions.length)
        : regions.map((region) => exam.regions[region].toLowerCase()).join(', ');
    const heading = wording.examHeading;
    return { heading, label: '', subject: heading, text: `${state}: ${names}`, isMovable: true };
  });
}

/** The findings of a whole report. */
export function listFindingStatements(context: RadioContext): Statement[] {
  const findings = EXAM_REGIONS.flatMap((region) => {
    const history = getRegionHistory(context.note, region);
    if (!history) return [];
    return [
      createFirstFindingStatement(region, history, context),
      ...listLatestRegionStatements(region, history, context),
    ];
  });
  return [...findings, ...listRegionStateStatements(context)];
}
