import FileText from 'lucide-react-native/icons/file-text';
import Radio from 'lucide-react-native/icons/radio';
import Trash from 'lucide-react-native/icons/trash-2';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { MarkCompleteRow } from './MarkCompleteRow';
import { formatEvacuationStatus } from '../../formatting/formatEvacuation';
import { formatUniquePatientTitle } from '../../formatting/formatPatient';
import { strings } from '../../i18n/en';
import { openNotePage, replaceWithNote, returnToNoteList } from '../../shell/navigation';
import { useNote, useNoteCommands, useNoteId } from '../../stores/NoteContext';
import { useCommands } from '../../stores/StoresContext';
import { GroupedCard } from '../../ui/Card';
import { ActionRow, LinkRow } from '../../ui/CardRows';
import { useCommand } from '../../ui/CommandRunner';
import { useSheets } from '../../ui/SheetHost';
import { DeleteNoteSheet } from '../DeleteNoteSheet';

const { overview } = strings;

function HandoffActions(): ReactElement {
  const noteId = useNoteId();
  const isDraft = useNote((note) => note.status === 'Draft');
  return (
    <GroupedCard>
      <ActionRow
        icon={FileText}
        label={overview.handoff}
        onPress={() => openNotePage(noteId, 'handoff')}
      />
      {isDraft && <MarkCompleteRow />}
    </GroupedCard>
  );
}

function IncidentActions(): ReactElement {
  const noteId = useNoteId();
  const otherPatients = useNote((note) => note.otherPatients);
  const { createNote } = useCommands();
  const addPatient = useCommand(async () => replaceWithNote(await createNote(noteId)));
  return (
    <GroupedCard>
      {otherPatients.map((patient) => (
        <LinkRow
          key={patient.id}
          icon={User}
          title={formatUniquePatientTitle(patient, patient.patientNumber)}
          subtitle={formatEvacuationStatus(patient) ?? overview.urgencyNotSet}
          onPress={() => replaceWithNote(patient.id)}
        />
      ))}
      {otherPatients.length > 0 && (
        <ActionRow
          icon={Radio}
          label={strings.noteList.sceneReport}
          onPress={() => openNotePage(noteId, 'scene')}
        />
      )}
      <ActionRow icon={UserPlus} label={overview.anotherPatient} onPress={addPatient} />
    </GroupedCard>
  );
}

function DeleteAction(): ReactElement {
  const { getNote } = useNoteCommands();
  const { openSheet } = useSheets();

  function confirmDeletion(): void {
    const { id, details, patientNumber } = getNote();
    const patientTitle = formatUniquePatientTitle(details, patientNumber);
    openSheet(
      <DeleteNoteSheet noteId={id} patientTitle={patientTitle} onDeleted={returnToNoteList} />,
    );
  }

  return (
    <GroupedCard>
      <ActionRow
        isDestructive
        icon={Trash}
        label={strings.common.delete}
        onPress={confirmDeletion}
      />
    </GroupedCard>
  );
}

export function NoteActions(): ReactElement {
  return (
    <>
      <HandoffActions />
      <IncidentActions />
      <DeleteAction />
    </>
  );
}
