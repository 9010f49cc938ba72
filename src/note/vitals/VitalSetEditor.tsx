import Check from 'lucide-react-native/icons/check';
import { useReducer, type ReactElement } from 'react';

import { MetricsPage } from './MetricsPage';
import { ObservationsPage } from './ObservationsPage';
import { createEditorState, reduceEditorState } from './vitalSetEditorState';
import type { PendingVitalSet } from '../../domain/pendingEntry';
import type { VitalSet } from '../../domain/vitalSet';
import { describeEntryIssue } from '../../formatting/formatIssue';
import { strings } from '../../i18n/en';
import { Button } from '../../ui/Button';
import { ButtonPair } from '../../ui/Grid';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { useLayout } from '../../ui/useLayout';
import { useEntryPersistence } from '../entries/useEntryPersistence';
import { EntryTimeButton } from '../entries/EntryTimeButton';
import { useClockSetBackNotice } from '../fields/useClockSetBackNotice';
import { usePatientHeader } from '../useNoteFormat';

export function VitalSetEditor({ initialEntry }: { initialEntry: PendingVitalSet }): ReactElement {
  const { vitals } = strings;
  const [state, dispatch] = useReducer(reduceEditorState, initialEntry, createEditorState);
  const { entry, page, issue } = state;
  const persistence = useEntryPersistence(entry, (error) =>
    dispatch({ type: 'refuse', issue: error }),
  );
  const { isNarrow, isShort, isLargeText } = useLayout();
  const updateRecord = (patch: Partial<VitalSet>): void =>
    dispatch({ type: 'updateRecord', patch });

  const timeButton = (
    <EntryTimeButton
      instant={entry.record.takenAt}
      onSet={(takenAt) => updateRecord({ takenAt })}
    />
  );
  const pageButton = (
    <Button
      label={page === 'keypad' ? vitals.showObservations : vitals.showKeypad}
      onPress={() => dispatch({ type: 'togglePage' })}
    />
  );
  const issueNotice = issue && <Notice isError message={describeEntryIssue(issue, entry)} />;
  const clockNotice = useClockSetBackNotice();
  // On a short phone the notice covers the labels of the cells, so it ends at the first edit.
  const hasClockNotice = !isShort || entry === initialEntry;
  // Where pinned controls would leave no room for the cells, these two scroll with the cells.
  const isPageButtonPinned = !isLargeText || page === 'observations';

  return (
    <Sheet
      {...usePatientHeader()}
      isFullHeight
      title={persistence.isStored ? vitals.editTitle : vitals.addTitle}
      trailing={!isNarrow && timeButton}
      footer={
        <>
          <ButtonPair>
            {isPageButtonPinned && pageButton}
            <Button
              label={vitals.saveSet}
              variant="accent"
              icon={Check}
              onPress={persistence.saveEntry}
            />
          </ButtonPair>
        </>
      }
    >
      {page === 'keypad' ? (
        <MetricsPage
          state={state}
          dispatch={dispatch}
          message={issueNotice || (hasClockNotice && clockNotice)}
        >
          {isNarrow && timeButton}
          {!isPageButtonPinned && pageButton}
        </MetricsPage>
      ) : (
        <ObservationsPage record={entry.record} onChange={updateRecord} />
      )}
    </Sheet>
  );
}
