import type { ComponentType, ReactElement } from 'react';

import type { PendingEntry } from '../../domain/pendingEntry';
import { findEntry, getEntryTime, setEntryTime, type TimedEntry } from '../../domain/timedEntry';
import { describePendingEntry } from '../../formatting/describePendingEntry';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { useNote, useNoteCommands } from '../../stores/NoteContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useCommand } from '../../ui/CommandRunner';
import { ScrollContent } from '../../ui/ScrollContent';
import { Sheet } from '../../ui/Sheet';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { useNoteTimeFormat, usePatientHeader } from '../useNoteFormat';

/** An editor lives with its feature, which passes it to the components of this directory. */
export type EntryEditor<Entry extends PendingEntry> = ComponentType<{ initialEntry: Entry }>;

interface ResumeSheetProps<Entry extends PendingEntry> {
  entry: Entry;
  Editor: EntryEditor<Entry>;
  /** The entry that the provider asked to open, if they did not ask for this one. */
  createNewEntry?(): Entry;
}

/** A response cannot precede its intervention, so its time moves too. */
function moveEntry(record: TimedEntry, instant: number): TimedEntry {
  const moved = setEntryTime(record, instant);
  return moved.kind === 'intervention' && moved.responseAt !== null
    ? { ...moved, responseAt: instant }
    : moved;
}

export function ResumeSheet<Entry extends PendingEntry>({
  entry,
  Editor,
  createNewEntry,
}: ResumeSheetProps<Entry>): ReactElement {
  const { unsaved } = strings;
  const { clock } = useServices();
  const { replaceSheet, closeSheet } = useSheets();
  const { editNote } = useNoteCommands();
  const isEdit = useNote((note) => findEntry(note, entry.record.id) !== undefined);
  const time = useNoteTimeFormat().formatRecentTime(getEntryTime(entry.record));
  const { title, text } = describePendingEntry(entry);
  const openEditor = (editedEntry: Entry): void =>
    replaceSheet(<Editor initialEntry={editedEntry} />);

  const discardEntry = useCommand(async () => {
    await editNote({ type: 'deletePendingEntry', entryId: entry.record.id });
    if (createNewEntry) openEditor(createNewEntry());
    else closeSheet();
  }, strings.common.deleteFailed);

  function resumeNow(): void {
    const now = clock.getNow();
    openEditor({ ...entry, openedAt: now, record: moveEntry(entry.record, now) });
  }

  return (
    <Sheet
      {...usePatientHeader()}
      title={title}
      footer={
        <Button label={unsaved.resumeAt(time)} variant="accent" onPress={() => openEditor(entry)} />
      }
    >
      <ScrollContent gap={10}>
        <Card tone="subtle" className="gap-1 p-4">
          <Text variant="label" color="accent">
            {isEdit ? unsaved.changesTo(time) : unsaved.startedAt(time)}
          </Text>
          <Text variant="handoff">{text}</Text>
        </Card>
        <Button label={unsaved.discard} variant="dangerOutline" onPress={discardEntry} />
        {!isEdit && createNewEntry && (
          <Button label={unsaved.startNew} onPress={() => openEditor(createNewEntry())} />
        )}
        {!isEdit && <Button label={unsaved.resumeNow} onPress={resumeNow} />}
      </ScrollContent>
    </Sheet>
  );
}
