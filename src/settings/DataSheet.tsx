import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { strings } from '../i18n/en';
import { useStores } from '../stores/StoresContext';
import { DividedList, StatementRow } from '../ui/Card';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Field } from '../ui/Field';
import { FailureNotice } from '../ui/Notice';
import { ScrollContent } from '../ui/ScrollContent';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useAction } from '../ui/useAction';

const labels = strings.settings;

/** Renders nothing unless the provider has continued from a file that failed to open. */
function FileChoices(): ReactElement | null {
  const { files, switchFile } = useStore(useStores().databaseStore);
  const fileSwitch = useAction(switchFile);
  if (!files || files.fileNumbers.length < 2) return null;

  return (
    <Field label={labels.files}>
      <Text color="textSecondary">{labels.filesBody}</Text>
      <ChoiceGroup
        label={labels.files}
        choices={files.fileNumbers.map((fileNumber) => ({
          value: fileNumber,
          label: labels.fileName(fileNumber),
        }))}
        selectedValue={files.activeFileNumber}
        onSelect={fileSwitch.run}
      />
      <FailureNotice {...fileSwitch} />
    </Field>
  );
}

export function DataSheet(): ReactElement {
  return (
    <Sheet title={labels.data}>
      <ScrollContent gap={0}>
        <DividedList>
          <StatementRow icon={Smartphone} title={labels.localTitle} body={labels.localBody} />
          <StatementRow icon={Share} title={labels.sharingTitle} body={labels.sharingBody} />
        </DividedList>
        <FileChoices />
      </ScrollContent>
    </Sheet>
  );
}
