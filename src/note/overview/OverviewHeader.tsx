import type { ReactElement } from 'react';

import { formatPatientNumberTag, formatPatientTitle } from '../../formatting/formatPatient';
import { joinNumbersToUnits } from '../../formatting/formatText';
import { formatElapsed } from '../../formatting/formatTime';
import { strings } from '../../i18n/en';
import { openNotePage, returnToNoteList } from '../../shell/navigation';
import { useNote, useNoteId } from '../../stores/NoteContext';
import { useNow } from '../../stores/StoresContext';
import { BackButton } from '../../ui/BackButton';
import { Header } from '../../ui/Header';
import { HandoffButton } from '../NoteScreen';
import { usePatientHeader } from '../useNoteFormat';

/** The spaces in `detail` become no-break spaces, so that a narrow header wraps it as a whole. */
function appendDetail(text: string, detail: string | null): string {
  return detail === null ? text : `${text} · ${detail.replaceAll(' ', '\u00a0')}`;
}

export function OverviewHeader(): ReactElement {
  const noteId = useNoteId();
  const now = useNow();
  const { caption } = usePatientHeader();
  const statusLine = useNote(({ status, createdAt, completedAt }) =>
    appendDetail(strings.statuses[status], formatElapsed(createdAt, completedAt ?? now)),
  );
  const title = useNote(({ details, patientNumber }) =>
    appendDetail(
      joinNumbersToUnits(formatPatientTitle(details, patientNumber)),
      formatPatientNumberTag(details.patientLabel, patientNumber),
    ),
  );
  return (
    <Header
      label={statusLine}
      title={title}
      caption={caption}
      leading={<BackButton onPress={returnToNoteList} />}
      trailing={<HandoffButton onPress={() => openNotePage(noteId, 'handoff')} />}
    />
  );
}
