import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { NoteExport } from './buildExport';
import { strings } from '../i18n/en';
import { InlineButton } from '../ui/Button';
import { GroupedListRow } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { ListContent } from '../ui/ScrollContent';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useShare } from '../ui/useShare';

const labels = strings.noteExport;

interface PartRowProps {
  text: string;
  position: number;
  partCount: number;
  /** The share sheet was opened for it. Whether it was sent is not known. */
  isOpened: boolean;
  onOpenedChange(isOpened: boolean): void;
}

function PartRow({
  text,
  position,
  partCount,
  isOpened,
  onOpenedChange,
}: PartRowProps): ReactElement {
  const sharePart = useShare(
    () => {
      onOpenedChange(true);
      return text;
    },
    () => onOpenedChange(isOpened),
  );
  return (
    <GroupedListRow isFirst={position === 1} isLast={position === partCount}>
      <View className="flex-row flex-wrap items-center justify-between gap-2 py-2.5">
        <View className="shrink">
          <Text variant="label">{labels.part(position, partCount)}</Text>
          {isOpened && <Text color="accent">{labels.partOpened}</Text>}
        </View>
        <InlineButton
          label={labels.share}
          accessibleName={labels.sharePart(position, partCount)}
          icon={Share}
          onPress={sharePart}
        />
      </View>
    </GroupedListRow>
  );
}

export function ExportPartsSheet({ parts, unreadableNoteCount }: NoteExport): ReactElement {
  const [isOpenedByIndex, setIsOpenedByIndex] = useState<Record<number, boolean>>({});
  return (
    <Sheet isFullHeight title={labels.title}>
      <ListContent
        gap={0}
        data={parts}
        extraData={isOpenedByIndex}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {unreadableNoteCount > 0 && (
              <Notice isError message={labels.unreadableNotes(unreadableNoteCount)} />
            )}
            {parts.length > 1 && (
              <Text color="textSecondary">{labels.partsBody(parts.length)}</Text>
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <PartRow
            text={item}
            position={index + 1}
            partCount={parts.length}
            isOpened={isOpenedByIndex[index] ?? false}
            onOpenedChange={(isOpened) =>
              setIsOpenedByIndex((previous) => ({ ...previous, [index]: isOpened }))
            }
          />
        )}
      />
    </Sheet>
  );
}
