import type { ReactElement } from 'react';

import { findStoredRecord } from './entryContent';
import { EntryEditor } from './EntryEditor';
import { useEntryRemoval } from './useEntryRemoval';
import { getEntryTime, setEntryTime, type PendingEntry } from '../../domain/pendingEntry';
import { NUMERIC_METRICS } from '../../domain/vitalSet';
import { getCellText } from '../../domain/vitalSetEntry';
import { formatLabeledText, joinSentences } from '../../formatting/formatText';
import { describeObservations, getMetricLabel } from '../../formatting/formatVitals';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FailureNotice } from '../../ui/Notice';
import { ScrollContent } from '../../ui/ScrollContent';
import { Sheet } from '../../ui/Sheet';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useNote, useNoteTimeFormat, usePatientHeader } from '../NoteContext';

interface ResumeSheetProps {
  entry: PendingEntry;
  /** The entry that the provider asked to open, if they did not ask for this one. */
  createFreshEntry?(): PendingEntry;
}

function describeEntry(entry: PendingEntry): string {
  if (entry.kind === 'intervention') {
    return joinSentences([
      entry.record.description,
      formatLabeledText(strings.fields.response, entry.record.response),
    ]);
  }
  const cells = NUMERIC_METRICS.filter((metric) => getCellText(entry, metric) !== '').map(
    (metric) => `${getMetricLabel(metric, entry.tempUnit)} ${getCellText(entry, metric)}`,
  );
  const { avpu } = entry.record;
  return joinSentences([
    avpu && strings.metrics.avpuLevels[avpu],
    cells.join(', '),
    describeObservations(entry.record),
  ]);
}

export function ResumeSheet({ entry, createFreshEntry }: ResumeSheetProps): ReactElement {
  const { unsaved } = strings;
  const { clock } = useServices();
  const { replaceSheet, closeSheet } = useSheets();
  const isEdit = useNote((note) => findStoredRecord(note, entry) !== undefined);
  const time = useNoteTimeFormat().formatRecentTime(getEntryTime(entry));
  const deletePendingEntry = useEntryRemoval('deletePendingEntry');
  const openEditor = (editedEntry: PendingEntry): void =>
    replaceSheet(<EntryEditor entry={editedEntry} />);

  const discarding = useAction(async () => {
    await deletePendingEntry(entry.record.id);
    if (createFreshEntry) openEditor(createFreshEntry());
    else closeSheet();
  });

  return (
    <Sheet
      {...usePatientHeader()}
      title={unsaved.entryTitle[entry.kind]}
      footer={
        <Button label={unsaved.resumeAt(time)} variant="accent" onPress={() => openEditor(entry)} />
      }
    >
      <ScrollContent gap={8}>
        <Card className="mb-1 gap-1 p-4">
          <Text color="textSecondary">
            {isEdit ? unsaved.changesTo(time) : unsaved.startedAt(time)}
          </Text>
          <Text variant="handoff">{describeEntry(entry)}</Text>
        </Card>
        <FailureNotice {...discarding} />
        <Button label={unsaved.discard} variant="dangerOutline" onPress={discarding.run} />
        {!isEdit && createFreshEntry && (
          <Button label={unsaved.startNew} onPress={() => openEditor(createFreshEntry())} />
        )}
        {!isEdit && (
          <Button
            label={unsaved.resumeNow}
            onPress={() => openEditor(setEntryTime(entry, clock.getNow()))}
          />
        )}
      </ScrollContent>
    </Sheet>
  );
}
