import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { describeNoteRow } from './describeNoteRow';
import type { NoteSummary } from '../domain/note';
import { hasContent } from '../domain/text';
import { joinNumbersToUnits } from '../formatting/formatText';
import { strings } from '../i18n/en';
import { DeleteNoteSheet } from '../note/DeleteNoteSheet';
import { openNote } from '../shell/navigation';
import { useHasFailedSave } from '../stores/NoteContext';
import { useCommands, useDeviceUtcOffset, useNow } from '../stores/StoresContext';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { useSheets } from '../ui/SheetHost';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const DETAIL_TONES = {
  plain: { iconColor: 'accent', variant: 'body', color: 'textSecondary' },
  strong: { iconColor: 'accent', variant: 'label', color: 'text' },
  error: { iconColor: 'danger', variant: 'label', color: 'danger' },
} as const;

interface DetailProps {
  icon: LucideIcon;
  text: string;
  tone?: keyof typeof DETAIL_TONES;
}

function Detail({ icon, text, tone = 'plain' }: DetailProps): ReactElement {
  const { iconColor, ...textProps } = DETAIL_TONES[tone];
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon icon={icon} color={iconColor} size={20} />
      <Text {...textProps} className="shrink">
        {joinNumbersToUnits(text)}
      </Text>
    </View>
  );
}

/** Aligns two children with the two edges, or stacks them if they do not fit on one line. */
function SplitLine({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
      {children}
    </View>
  );
}

export function NoteRow({ note }: { note: NoteSummary }): ReactElement {
  const { openSheet } = useSheets();
  const { preloadNote } = useCommands();
  const now = useNow();
  const deviceUtcOffsetMinutes = useDeviceUtcOffset();
  const hasFailedSave = useHasFailedSave(note.id);
  const row = describeNoteRow(note, { now, deviceUtcOffsetMinutes, hasFailedSave });
  const { draftStatus } = row;
  const confirmDeletion = (): void =>
    openSheet(<DeleteNoteSheet noteId={note.id} patientTitle={row.uniqueTitle} />);

  return (
    <SwipeToDelete onDelete={confirmDeletion}>
      <Touchable
        aria-label={row.accessibleName}
        accessibilityActions={[{ name: 'delete', label: strings.common.delete }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && confirmDeletion()
        }
        className="gap-0.5 py-3"
        onPressIn={() => preloadNote(note.id)}
        onPress={() => openNote(note.id)}
        onLongPress={confirmDeletion}
      >
        <SplitLine>
          <Text variant="heading" className="max-w-full">
            {joinNumbersToUnits(row.title)}
          </Text>
          {note.status === 'Complete' ? (
            <Badge label={strings.statuses.Complete} tone="subtle" icon={Check} />
          ) : (
            <Badge label={strings.statuses.Draft} />
          )}
        </SplitLine>
        <Text
          color={hasContent(note.chiefComplaint) ? 'text' : 'textSecondary'}
          numberOfLines={2}
          className="mb-0.5"
        >
          {row.complaint}
        </Text>
        {draftStatus?.outcome && <Detail icon={Flag} text={draftStatus.outcome} tone="strong" />}
        {draftStatus && (
          <SplitLine>
            {draftStatus.urgency && (
              <Detail icon={Route} text={draftStatus.urgency} tone="strong" />
            )}
            <Detail icon={HeartPulse} text={draftStatus.vitalsAge} />
          </SplitLine>
        )}
        <SplitLine>
          <Detail icon={Clock} text={row.times} />
          {row.numberTag !== null && (
            <Text color="textSecondary" className="ml-auto">
              {row.numberTag}
            </Text>
          )}
        </SplitLine>
        {row.warnings.map((warning) => (
          <Detail key={warning} icon={CircleAlert} text={warning} tone="error" />
        ))}
      </Touchable>
    </SwipeToDelete>
  );
}
