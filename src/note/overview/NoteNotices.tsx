import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useContext, type ReactElement } from 'react';

import { useNoticeMessages } from './useNoticeMessages';
import type { PendingEntry } from '../../domain/pendingEntry';
import { strings } from '../../i18n/en';
import { useNote, useNoteCommands } from '../../stores/NoteContext';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { Notice } from '../../ui/Notice';
import { useSheets } from '../../ui/SheetHost';
import { TopLayerContext } from '../../ui/TopLayerContext';
import { HistoryEntryEditor } from '../entries/HistoryEntryEditor';
import { PendingEntryNotices } from '../entries/PendingEntryNotices';
import { InterventionEditor } from '../plan/InterventionEditor';
import { usePatientHeader } from '../useNoteFormat';
import { VitalSetEditor } from '../vitals/VitalSetEditor';

function PendingEntryEditor({ initialEntry }: { initialEntry: PendingEntry }): ReactElement {
  switch (initialEntry.kind) {
    case 'vitalSet':
      return <VitalSetEditor initialEntry={initialEntry} />;
    case 'intervention':
      return <InterventionEditor initialEntry={initialEntry} />;
    case 'history':
      return <HistoryEntryEditor initialEntry={initialEntry} />;
  }
}

function DiscardUnreadableSheet({ entryId }: { entryId: string }): ReactElement {
  const { title, body, confirm } = strings.overview.discardUnreadable;
  const { editNote } = useNoteCommands();
  const { label } = usePatientHeader();
  return (
    <ConfirmationSheet
      label={label}
      title={title}
      body={body}
      confirmLabel={confirm}
      onConfirm={() => editNote({ type: 'deletePendingEntry', entryId })}
    />
  );
}

function UnreadableNotice({ message }: { message: string }): ReactElement {
  const { openSheet } = useSheets();
  const entryId = useNote(
    (note) => note.unreadableValues.find(({ type }) => type === 'pendingEntry')?.id,
  );
  if (entryId === undefined) return <Notice isError message={message} />;
  const confirmDiscard = (): void => openSheet(<DiscardUnreadableSheet entryId={entryId} />);
  return (
    <Notice
      isError
      message={message}
      action={{ label: strings.unsaved.discard, onPress: confirmDiscard }}
    />
  );
}

/** An open editor changes its pending entry with each key, so a covered overview omits these. */
function ResumeNotices(): ReactElement | null {
  const isTopLayer = useContext(TopLayerContext);
  return isTopLayer ? <PendingEntryNotices Editor={PendingEntryEditor} /> : null;
}

export function NoteNotices(): ReactElement {
  const [unreadableMessage] = useNoticeMessages('unreadable');
  const [clockMessage] = useNoticeMessages('clockChanged');
  return (
    <>
      {unreadableMessage !== undefined && <UnreadableNotice message={unreadableMessage} />}
      {clockMessage !== undefined && <Notice icon={ClockAlert} message={clockMessage} />}
      <ResumeNotices />
    </>
  );
}
