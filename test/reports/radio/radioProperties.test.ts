import * as fc from 'fast-check';

import { createTimeFormat } from '../../../src/formatting/formatTime';
import { strings } from '../../../src/i18n/en';
import { buildRadioReport } from '../../../src/reports/radio/buildRadioReport';
import { buildRadioUpdate } from '../../../src/reports/radio/buildRadioUpdate';
import { createMessageBatch, getBatchCheckpoint } from '../../../src/reports/radio/messageBatch';
import { buildMessages, buildScript } from '../../../src/reports/radio/radioText';
import type { Statement } from '../../../src/reports/radio/statement';
import { buildInput, listScriptLines } from './radioNotes';
import { applyEditSteps, createEditSteps, NUMBER_SIGNS, RandomNote } from './randomNotes';

const OPTIONS = { seed: 12, numRuns: 60 };
const ROUND = fc.record({ beforeSharing: createEditSteps(8), beforeMarking: createEditSteps(2) });
const HISTORY = fc.record({
  firstSteps: createEditSteps(30),
  rounds: fc.array(ROUND, { maxLength: 4 }),
  lastSteps: createEditSteps(8),
});

/** The unique tokens and numbers in `text`. A year is not one. */
const listTokens = (text: string): string[] => text.match(/1\d{3}/g) ?? [];
const getInput = ({ note, now }: RandomNote) => buildInput(note, now);
const findLatestSet = ({ note }: RandomNote, name: string) =>
  note.vitalSets.findLast((vitalSet) => vitalSet[name] !== null);

function listStatements(state: RandomNote, scope: 'whole' | 'update'): Statement[] {
  const { spoken } = strings.radio;
  const { headerStatements, summaryStatements, body } =
    scope === 'update' && state.note.reportCheckpoints.length > 0
      ? buildRadioUpdate(getInput(state), state.now, spoken)
      : buildRadioReport(getInput(state), spoken);
  return [...headerStatements, ...summaryStatements, ...body];
}

/** Shares and marks a report in each round. `reports` ends with the update that is still to be given. */
function runHistory({ firstSteps, rounds, lastSteps }) {
  const state = applyEditSteps(new RandomNote(), firstSteps);
  const reports: Statement[][] = [];
  for (const { beforeSharing, beforeMarking } of rounds) {
    applyEditSteps(state, beforeSharing);
    reports.push(listStatements(state, 'update'));
    const batch = createMessageBatch(getInput(state), 'update', `batch${reports.length}`);
    state.applyEdit({ type: 'setMessageBatch', batch });
    applyEditSteps(state, beforeMarking);
    state.applyEdit({ type: 'addCheckpoint', checkpoint: getBatchCheckpoint(batch) });
  }
  applyEditSteps(state, lastSteps);
  return { state, reports: [...reports, listStatements(state, 'update')] };
}

function assertForHistories(assertion: (result: ReturnType<typeof runHistory>) => void): void {
  fc.assert(
    fc.property(HISTORY, (history) => assertion(runHistory(history))),
    OPTIONS,
  );
}

function listAllMessages(state: RandomNote): string[] {
  return [...buildMessages(getInput(state), 'whole'), ...buildMessages(getInput(state), 'update')];
}

it("has each sign's latest value in the whole report", () => {
  assertForHistories(({ state }) => {
    const lines = listScriptLines(buildScript(getInput(state), 'whole'));
    const currentText = lines
      .filter((line) => line.startsWith('Signs at'))
      .join(' ')
      .replace(/ from [\d/]+/g, '');

    for (const name of [...Object.keys(NUMBER_SIGNS), 'sbp', 'dbp']) {
      const latestSet = findLatestSet(state, name);
      if (latestSet) expect(currentText).toContain(String(latestSet[name]));
    }
  });
});

it.each(['whole', 'update'] as const)('marks every other value of a sign in scope %s', (scope) => {
  assertForHistories(({ state }) => {
    const unmarkedText = listScriptLines(buildScript(getInput(state), scope))
      .filter((line) => !/^(First set|Earlier signs|Corrections \| [^|]*\(earlier\))/.test(line))
      .join('\n')
      .replace(/ from [\d/]+|\(was: .*/g, '');

    for (const name of [...Object.keys(NUMBER_SIGNS), 'sbp', 'dbp']) {
      const earlierSets = state.note.vitalSets
        .filter((vitalSet) => vitalSet[name] !== null)
        .slice(0, -1);
      for (const vitalSet of earlierSets)
        expect(unmarkedText).not.toContain(String(vitalSet[name]));
    }
  });
});

it('has the time of every sign in the message that holds it', () => {
  assertForHistories(({ state }) => {
    const { formatRecentTime } = createTimeFormat(state.note.utcOffsetMinutes, state.now);

    for (const message of listAllMessages(state)) {
      const body = message.slice(message.indexOf(')'));
      for (const vitalSet of state.note.vitalSets) {
        const hasSign = Object.entries(NUMBER_SIGNS).some(([name, label]) =>
          new RegExp(`${label} ${vitalSet[name]}`).test(body),
        );
        if (hasSign) expect(body).toContain(formatRecentTime(vitalSet.takenAt));
      }
    }
  });
});

it('keeps every message within its limit', () => {
  assertForHistories(({ state }) => {
    for (const message of listAllMessages(state)) {
      const isGsm = /^[ -~€]*$/.test(message);
      const length = isGsm ? message.replace(/[~[\]€]/g, '..').length : message.length;

      expect(length).toBeLessThanOrEqual(isGsm ? 140 : 70);
      expect(message.isWellFormed()).toBe(true);
    }
  });
});

it.each(['whole', 'update'] as const)('loses no fact in the messages of scope %s', (scope) => {
  assertForHistories(({ state }) => {
    const joinedText = buildMessages(getInput(state), scope)
      .join('\n')
      .replace(/ \.\.\.\nPt1 [^)]+\) .+? cont: /g, '');
    const expectedText = listStatements(state, scope)
      .map(
        ({ text, briefText, replacedText }) =>
          `${scope === 'update' ? (briefText ?? text) : text} ${replacedText}`,
      )
      .join(' ');

    expect(listTokens(joinedText)).toEqual(expect.arrayContaining(listTokens(expectedText)));
  });
});

it('holds every current fact of a new whole report in the first report and its updates', () => {
  assertForHistories(({ state, reports }) => {
    const knownTokens = new Set<string>();
    for (const statements of reports) {
      for (const { replacedText = '' } of statements)
        listTokens(replacedText).forEach((token) => knownTokens.delete(token));
      for (const { text, briefText } of statements)
        listTokens(briefText || text).forEach((token) => knownTokens.add(token));
    }
    const currentTokens = listStatements(state, 'whole')
      .filter(({ label }) => !label.startsWith('First set'))
      .flatMap(({ text, briefText }) => listTokens(briefText ?? text));

    expect(currentTokens.filter((token) => !knownTokens.has(token))).toEqual([]);
  });
});

it('leaves the receiver with the latest value of each sign as the last one read', () => {
  assertForHistories(({ state, reports }) => {
    const currentTexts = reports
      .flat()
      .filter(({ label, heading }) => !heading && label.startsWith('Signs at'))
      .map(({ text }) => text);

    for (const [name, label] of Object.entries(NUMBER_SIGNS)) {
      const latestSet = findLatestSet(state, name);
      const lastText = currentTexts.findLast((text) => new RegExp(`^${label} `).test(text));
      if (latestSet) expect(lastText).toMatch(new RegExp(`^${label} ${latestSet[name]}`));
    }
  });
});
