import { useState, type ReactElement } from 'react';
import { createStore } from 'zustand';

import { EditorContext, useEditorDispatch, useEditorState } from './editor/EditorContext';
import { EditorFooter } from './editor/EditorFooter';
import { createEditorState } from './editor/editorState';
import { KeypadPage } from './editor/KeypadPage';
import { MoreSignsPage, SignGroupTabs } from './editor/MoreSignsPage';
import type { PendingVitalSet } from '../../domain/pendingEntry';
import { strings } from '../../i18n/en';
import { useNote } from '../../stores/NoteContext';
import { DoubleTapGuard } from '../../ui/DoubleTapGuard';
import { Sheet } from '../../ui/Sheet';
import { useLayout } from '../../ui/useLayout';
import { EntryTimeButton } from '../entries/EntryTimeButton';
import { usePatientHeader } from '../useNoteFormat';

/** The longest patient label that has one line beside the time button of a narrow phone. */
const MAX_NARROW_LABEL_LENGTH = 16;

function EditorSheet({ setId }: { setId: string }): ReactElement {
  const dispatch = useEditorDispatch();
  const page = useEditorState((state) => state.page);
  const takenAt = useEditorState((state) => state.entry.record.takenAt);
  const isStored = useNote((note) => note.vitalSets.some(({ id }) => id === setId));
  const header = usePatientHeader();
  const { isNarrow } = useLayout();
  const hasCellIssue = useEditorState(({ issue }) => issue !== null && issue.field !== 'takenAt');
  // A label that wraps beside the time button would take the height that the error message needs.
  const isTimeHidden = hasCellIssue && isNarrow && header.label.length > MAX_NARROW_LABEL_LENGTH;
  return (
    <>
      <Sheet
        {...header}
        isFullHeight
        title={isStored ? strings.vitals.editTitle : strings.vitals.addTitle}
        trailing={
          !isTimeHidden && (
            <EntryTimeButton
              instant={takenAt}
              onSet={(instant) => dispatch({ type: 'setTime', instant })}
            />
          )
        }
        tabs={page === 'moreSigns' && <SignGroupTabs />}
        footer={<EditorFooter />}
      >
        {page === 'keypad' ? <KeypadPage /> : <MoreSignsPage />}
      </Sheet>
      <DoubleTapGuard key={page} />
    </>
  );
}

export function VitalSetEditor({ initialEntry }: { initialEntry: PendingVitalSet }): ReactElement {
  const [store] = useState(() => createStore(() => createEditorState(initialEntry)));
  return (
    <EditorContext value={store}>
      <EditorSheet setId={initialEntry.record.id} />
    </EditorContext>
  );
}
