import type { ReactElement } from 'react';

import { useEditorDispatch, useEditorState } from './EditorContext';
import type { EditorState } from './editorState';
import { describeEntryIssue } from '../../../formatting/formatIssue';
import { strings } from '../../../i18n/en';
import { Notice } from '../../../ui/Notice';
import { useLayout } from '../../../ui/useLayout';
import { useClockSetBackNotice } from '../../fields/useClockSetBackNotice';

function isKeptTemperatureActive({ activeCell, entry }: EditorState): boolean {
  const isKept = entry.record.outOfRangeTempC !== null && entry.typedText.tempC === undefined;
  return isKept && activeCell === 'tempC';
}

/** The notice that is pinned above the keypad, or null. */
export function useKeypadNotice(): ReactElement | null {
  const { vitals } = strings;
  const dispatch = useEditorDispatch();
  const { isShort } = useLayout();
  const issueCode = useEditorState(({ issue }) => issue?.code);
  const message = useEditorState(({ issue, entry }) => issue && describeEntryIssue(issue, entry));
  const isTemperatureKept = useEditorState(isKeptTemperatureActive);
  // On a short phone a notice leaves one row of cells, so this one ends at the first digit.
  const canShowClockNotice = useEditorState(
    ({ entry }) => !isShort || Object.keys(entry.typedText).length === 0,
  );
  const clockNotice = useClockSetBackNotice();

  if (message === null) {
    if (isTemperatureKept) return <Notice message={vitals.keptOutOfRange} />;
    return canShowClockNotice ? clockNotice : null;
  }
  if (issueCode === 'keepableTemperature') {
    const action = { label: vitals.keep, onPress: () => dispatch({ type: 'keepTemperature' }) };
    const offer = isShort ? message : `${message} ${vitals.keepOffer}`;
    return <Notice isError message={offer} action={action} />;
  }
  // On a short phone the notice takes the space of the unit control, which its action reveals.
  if (issueCode === 'unitMissing' && isShort) {
    const action = { label: vitals.chooseUnit, onPress: () => dispatch({ type: 'clearIssue' }) };
    return <Notice isError message={message} action={action} />;
  }
  return <Notice isError message={message} />;
}
