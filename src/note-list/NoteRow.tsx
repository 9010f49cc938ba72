import isDeepEqual from 'fast-deep-equal';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { NoteStatus, NoteSummary } from '../domain/note';
import { formatPatientTitle } from '../formatting/formatPatient';
import {
  createTimeFormat,
  formatElapsed,
  formatTimeAgo,
  formatUtcOffset,
} from '../formatting/formatTime';
import { strings } from '../i18n/en';
import { DeleteNoteSheet } from '../note/DeleteNoteSheet';
import { openNote } from '../shell/navigation';
import { useHasFailedSave } from '../stores/NoteContext';
import { useDeviceUtcOffset, useNow } from '../stores/StoresContext';
import { CardButton } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { useSheets } from '../ui/SheetHost';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { Text } from '../ui/Text';

const { noteList } = strings;

interface DetailLine {
  icon: LucideIcon;
  text: string;
  color: 'textSecondary' | 'danger';
}

function StatusBadge({ status }: { status: NoteStatus }): ReactElement {
  const isComplete = status === 'Complete';
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full border px-3 py-0.5 ${isComplete ? 'border-accentSubtle bg-accentSubtle' : 'border-outline'}`}
    >
      {isComplete && <Icon icon={Check} color="accent" size={18} />}
      <Text variant="label" color={isComplete ? 'accent' : 'text'}>
        {strings.statuses[status]}
      </Text>
    </View>
  );
}

function useDetailLines(note: NoteSummary): DetailLine[] {
  const { createdAt, completedAt, lastVitalsAt, utcOffsetMinutes } = note;
  const now = useNow();
  const offset =
    useDeviceUtcOffset() === utcOffsetMinutes ? '' : ` ${formatUtcOffset(utcOffsetMinutes)}`;
  const hasFailedSave = useHasFailedSave(note.id);
  const startTime = createTimeFormat(utcOffsetMinutes, now).formatDayAndTime(createdAt) + offset;

  const lines: DetailLine[] = [
    {
      icon: Clock,
      color: 'textSecondary',
      text: `${startTime} · ${formatElapsed(createdAt, completedAt ?? now)}`,
    },
  ];
  if (note.status === 'Draft') {
    const text =
      lastVitalsAt === null
        ? noteList.noVitals
        : noteList.lastVitals(formatTimeAgo(lastVitalsAt, now));
    lines.push({ icon: HeartPulse, color: 'textSecondary', text });
  }
  if (hasFailedSave)
    lines.push({ icon: CircleAlert, color: 'danger', text: noteList.hasUnsavedChange });
  return lines;
}

// Each read of the list creates new summary objects, so rows are compared by value.
export const NoteRow = memo(function NoteRow({ note }: { note: NoteSummary }): ReactElement {
  const { openSheet } = useSheets();
  const lines = useDetailLines(note);
  const title = formatPatientTitle(note, note.patientNumber);
  const complaint = note.chiefComplaint.trim();
  const confirmDeletion = (): void =>
    openSheet(<DeleteNoteSheet noteId={note.id} patientTitle={title} />);

  return (
    <SwipeToDelete onDelete={confirmDeletion}>
      <CardButton
        aria-label={[
          title,
          strings.statuses[note.status],
          complaint || noteList.noComplaint,
          ...lines.map(({ text }) => text),
        ].join(', ')}
        accessibilityActions={[{ name: 'delete', label: strings.common.delete }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && confirmDeletion()
        }
        className="gap-1 px-4 py-3"
        onPress={() => openNote(note.id)}
        onLongPress={confirmDeletion}
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="heading" className="max-w-full">
            {title}
          </Text>
          <StatusBadge status={note.status} />
        </View>
        <Text color={complaint ? 'text' : 'textSecondary'} numberOfLines={2}>
          {complaint || noteList.noComplaint}
        </Text>
        {lines.map(({ icon, text, color }) => (
          <View key={text} className="flex-row items-center gap-2">
            <Icon icon={icon} color={color} size={20} />
            <Text color={color} className="shrink">
              {text}
            </Text>
          </View>
        ))}
      </CardButton>
    </SwipeToDelete>
  );
}, isDeepEqual);
