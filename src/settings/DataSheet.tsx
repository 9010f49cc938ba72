import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { strings } from '../i18n/en';
import { useCommands, useDatabase } from '../stores/StoresContext';
import { DividedList, StatementRow } from '../ui/Card';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { useCommand } from '../ui/CommandRunner';
import { Field } from '../ui/Field';
import { ScrollContent } from '../ui/ScrollContent';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const labels = strings.settings;

/** Renders nothing unless the provider has continued from a file that failed to open. */
function FileChoices(): ReactElement | null {
  const files = useDatabase((state) => state.files);
  const switchFile = useCommand(useCommands().switchFile);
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
        onSelect={switchFile}
      />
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
