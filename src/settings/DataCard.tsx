import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DataSheet } from './DataSheet';
import { ReadFailureNotice } from './ReadFailureNotice';
import { strings } from '../i18n/en';
import { selectKeptFileCount } from '../stores/databaseStore';
import { useCommands, useDatabase } from '../stores/StoresContext';
import { useDatabaseQuery } from '../stores/useDatabaseQuery';
import { CardButton } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { useSheets } from '../ui/SheetHost';
import { Text } from '../ui/Text';

const labels = strings.settings;

/** Counts what the phone holds, and opens the data sheet. */
export function DataCard(): ReactElement {
  const { openSheet } = useSheets();
  const { value: noteCount, failureReason } = useDatabaseQuery(useCommands().countNotes);
  const keptFileCount = useDatabase(selectKeptFileCount);
  const countText = noteCount === null ? labels.noNoteCount : labels.noteCount(noteCount);
  const keptFilesText = keptFileCount > 0 ? labels.keptFileCount(keptFileCount) : null;

  return (
    <>
      <CardButton
        tone="deep"
        aria-label={[labels.data, countText, keptFilesText, labels.localTitle]
          .filter(Boolean)
          .join(', ')}
        className="flex-row items-center gap-3 p-4"
        onPress={() => openSheet(<DataSheet />)}
      >
        <View className="flex-1 gap-0.5">
          <Text variant="label" color="onDeepAccent">
            {labels.data}
          </Text>
          <Text variant="title" color="onDeep">
            {countText}
          </Text>
          {keptFilesText && (
            <Text variant="label" color="onDeep">
              {keptFilesText}
            </Text>
          )}
          <View className="flex-row items-center gap-1.5">
            <Icon icon={ShieldCheck} color="onDeepAccent" size={20} />
            <Text color="onDeepSecondary" className="shrink">
              {labels.localTitle}
            </Text>
          </View>
        </View>
        <Icon icon={ChevronRight} color="onDeepSecondary" />
      </CardButton>
      {failureReason && <ReadFailureNotice message={labels.countFailed} reason={failureReason} />}
    </>
  );
}
