import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useElapsedText } from './useElapsedText';
import type { Intervention } from '../../domain/intervention';
import type { Note } from '../../domain/note';
import type { NoteEdit } from '../../domain/noteEdit';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { useNote, useNoteCommands } from '../../stores/NoteContext';
import { InlineButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useCommand } from '../../ui/CommandRunner';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';
import { useNoteTimeFormat } from '../useNoteFormat';

/** `saveEntry` deletes a pending edit of the same entry, so that edit is saved again after it. */
function createStopEdits(
  note: Note,
  intervention: Intervention,
  stoppedAt: number | null,
): NoteEdit[] {
  const stopEdit: NoteEdit = { type: 'saveEntry', entry: { ...intervention, stoppedAt } };
  const pending = note.pendingEntries.find(({ record }) => record.id === intervention.id);
  if (pending?.kind !== 'intervention') return [stopEdit];
  const record = { ...pending.record, isOngoing: true, stoppedAt };
  return [stopEdit, { type: 'savePendingEntry', pendingEntry: { ...pending, record } }];
}

/** After Stop, the card stays until the screen closes and offers Undo. */
function OngoingCard({ intervention }: { intervention: Intervention }): ReactElement | null {
  const { clock, playHaptic } = useServices();
  const { editNote, getNote } = useNoteCommands();
  const { formatRecentTime } = useNoteTimeFormat();
  const { isLargeText } = useLayout();
  const elapsedText = useElapsedText(intervention);
  const [wasStopPressed, setWasStopPressed] = useState(false);
  const { at, description, stoppedAt } = intervention;
  const isRunning = stoppedAt === null;

  const setStopTime = useCommand(async (instant: number | null) => {
    setWasStopPressed(true);
    await editNote(...createStopEdits(getNote(), intervention, instant));
    playHaptic('confirm');
  });

  if (!isRunning && !wasStopPressed) return null;
  const timeText = isRunning
    ? [strings.plan.since(formatRecentTime(at)), elapsedText].filter(Boolean).join(' · ')
    : strings.entryText.stoppedAt(formatRecentTime(stoppedAt));
  return (
    <Card
      tone={isRunning ? 'subtle' : 'surface'}
      className={`gap-2 py-3 pl-4 pr-2.5 ${isLargeText ? '' : 'flex-row items-center'}`}
    >
      <View accessible className={isLargeText ? '' : 'flex-1'}>
        <Text variant="label">{description}</Text>
        <Text variant="label" color={isRunning ? 'accent' : 'textSecondary'}>
          {timeText}
        </Text>
      </View>
      <InlineButton
        label={isRunning ? strings.plan.stop : strings.plan.undoStop}
        accessibilityHint={description}
        onPress={() => setStopTime(isRunning ? clock.getNow() : null)}
      />
    </Card>
  );
}

export function OngoingCards(): ReactElement[] {
  return useNote((note) => note.interventions)
    .filter(({ isOngoing }) => isOngoing)
    .map((intervention) => <OngoingCard key={intervention.id} intervention={intervention} />);
}
