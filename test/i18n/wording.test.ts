import { strings } from '../../src/i18n/en';

const ADVICE_OR_JUDGMENT =
  /\b(?:should|ought|recommend|suggest|advis|advice|consider|diagnos|(?:ab)?normal|(?:un)?stable|critical|danger|warning|elevated|too (?:high|low|fast|slow)|improv|worse|deteriorat|concern|healthy|severe|reassess|administer|dose|mg\b(?!\/dL)|e\.g\.|for example|such as|brady|tachy|hypo|hyper|fever|shock)/i;

/** Returns [key path, text] pairs. A template is called with placeholder arguments. */
function listTexts(value, path) {
  if (typeof value === 'string') return [[path, value]];
  if (typeof value === 'function') return [[path, value('2', '2', ['2'])]];
  return Object.entries(value).flatMap(([key, child]) => listTexts(child, `${path}.${key}`));
}

it('mentions advice or judgment only where the disclaimer rules them out', () => {
  const matches = listTexts(strings, 'strings').filter(([, text]) => ADVICE_OR_JUDGMENT.test(text));

  expect(matches).toEqual([
    ['strings.disclaimer.documentationBody', expect.stringContaining('gives no diagnosis')],
  ]);
});
