import { createCorrection } from './correction';
import type { RadioContext } from './radioContext';
import type { Statement } from './statement';
import { listFilledDifferentials } from '../../domain/completion';
import type { Differential } from '../../domain/differential';

function createProblemStatement(text: string, index: number, { wording }: RadioContext): Statement {
  return {
    heading: wording.problemsHeading,
    label: '',
    subject: wording.problemSubject(index + 1),
    text: wording.problem(index + 1, text),
    isHighPriority: index === 0,
  };
}

export function listProblemStatements(context: RadioContext): Statement[] {
  return listFilledDifferentials(context.note).map(({ text }, index) =>
    createProblemStatement(text, index, context),
  );
}

/** The problems that are new or have a new position, and the corrections of `reportedProblems`. */
export function listProblemUpdates(
  reportedProblems: Differential[],
  context: RadioContext,
): Statement[] {
  const { wording } = context;
  const problems = listFilledDifferentials(context.note);
  const problemIds = new Set(problems.map(({ id }) => id));
  const reportedTexts = new Map(reportedProblems.map(({ id, text }) => [id, text]));

  const changes = problems.flatMap(({ id, text }, index) => {
    const replacedText = reportedTexts.get(id);
    const subject = wording.problemSubject(index + 1);
    if (replacedText !== undefined && replacedText !== text)
      return createCorrection({ subject, text, replacedText }, context);
    return reportedProblems[index]?.id === id ? [] : createProblemStatement(text, index, context);
  });
  const removals = reportedProblems
    .filter(({ id }) => !problemIds.has(id))
    .map(({ text: replacedText }) =>
      createCorrection({ subject: wording.withdrawnProblem, text: null, replacedText }, context),
    );
  return [...changes, ...removals];
}
