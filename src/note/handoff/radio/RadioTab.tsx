import Check from 'lucide-react-native/icons/check';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement } from 'react';

import { BatchNotice } from './BatchNotice';
import { MarkReportedButton } from './MarkReportedButton';
import { MessagesSheet } from './MessagesSheet';
import { ScriptView } from './ScriptView';
import { useRadioInput } from './useRadioInput';
import type { ReportMark } from './useReportMarking';
import { strings } from '../../../i18n/en';
import { buildScript, type ReportScope } from '../../../reports/radio/radioText';
import { useNoteCommands } from '../../../stores/NoteContext';
import { Button } from '../../../ui/Button';
import { ChoiceGroup } from '../../../ui/ChoiceGroup';
import { useCommand } from '../../../ui/CommandRunner';
import { ButtonPair } from '../../../ui/Grid';
import { Notice } from '../../../ui/Notice';
import { useSheets } from '../../../ui/SheetHost';
import { useNoteTimeFormat } from '../../useNoteFormat';

const { radio } = strings;

const SCOPE_COLUMN_WIDTH = 136;

function UndoNotice({ mark }: { mark: ReportMark }): ReactElement {
  const { editNote } = useNoteCommands();
  const { formatRecentTime } = useNoteTimeFormat();
  const undoMark = useCommand(() =>
    editNote(
      { type: 'deleteCheckpoint', checkpointId: mark.checkpoint.id },
      { type: 'setMessageBatch', batch: mark.batch },
    ),
  );
  return (
    <Notice
      icon={Check}
      message={radio.reportedAt(formatRecentTime(mark.checkpoint.at))}
      action={{ label: radio.undo, onPress: undoMark }}
    />
  );
}

export interface RadioTabState {
  scope: ReportScope;
  /** The last report that was marked while the tab was open. */
  mark: ReportMark | null;
}

export const INITIAL_RADIO_TAB_STATE: RadioTabState = { scope: 'update', mark: null };

interface RadioTabProps {
  state: RadioTabState;
  onChange(state: RadioTabState): void;
}

export function RadioTabFooter({ state, onChange }: RadioTabProps): ReactElement {
  const { openSheet } = useSheets();
  const handleMarked = (mark: ReportMark): void => onChange({ scope: 'update', mark });
  return (
    <ButtonPair>
      <MarkReportedButton variant="outline" onMarked={handleMarked} />
      <Button
        label={radio.messages}
        variant="accent"
        icon={Satellite}
        onPress={() => openSheet(<MessagesSheet scope={state.scope} onMarked={handleMarked} />)}
      />
    </ButtonPair>
  );
}

export function RadioTabContent({ state: { scope, mark }, onChange }: RadioTabProps): ReactElement {
  const input = useRadioInput();
  const { formatRecentTime } = useNoteTimeFormat();
  const { messageBatch, reportCheckpoints } = input.note;
  const lastCheckpoint = reportCheckpoints.at(-1);
  // A later batch holds only the changes since this checkpoint, so it ends the offer of Undo.
  const canUndo = mark !== null && mark.checkpoint.id === lastCheckpoint?.id && !messageBatch;

  return (
    // The key returns the list to its top after a report is marked, where Undo is.
    <ScriptView key={lastCheckpoint?.id} script={buildScript(input, scope)}>
      {canUndo && <UndoNotice mark={mark} />}
      {messageBatch && <BatchNotice batch={messageBatch} />}
      {lastCheckpoint && (
        <ChoiceGroup<ReportScope>
          kind="tab"
          label={radio.scope}
          choices={[
            { value: 'update', label: radio.since(formatRecentTime(lastCheckpoint.at)) },
            { value: 'whole', label: radio.wholeReport },
          ]}
          minColumnWidth={SCOPE_COLUMN_WIDTH}
          selectedValue={scope}
          onSelect={(selectedScope) => onChange({ scope: selectedScope, mark })}
        />
      )}
    </ScriptView>
  );
}
