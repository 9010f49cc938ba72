import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { strings } from '../i18n/en';
import { RetryOnlyNoticeProvider } from '../recovery/SaveFailureNotice';
import { useFileSwitch } from '../recovery/useFileSwitch';
import { useDatabase } from '../stores/StoresContext';
import { GroupedCard } from '../ui/Card';
import { StatementRow } from '../ui/CardRows';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Field } from '../ui/Field';
import { ScrollContent } from '../ui/ScrollContent';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const labels = strings.settings;

/** Renders nothing unless the provider has continued from a file that failed. */
function FileChoices(): ReactElement | null {
  const files = useDatabase((state) => state.files);
  const switchToFile = useFileSwitch();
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
        onSelect={switchToFile}
      />
    </Field>
  );
}

export function DataSheet(): ReactElement {
  return (
    <RetryOnlyNoticeProvider>
      <Sheet title={labels.data}>
        <ScrollContent>
          <FileChoices />
          <GroupedCard tone="inset">
            <StatementRow icon={Smartphone} title={labels.localTitle} body={labels.localBody} />
            <StatementRow icon={Share} title={labels.sharingTitle} body={labels.sharingBody} />
            <StatementRow icon={Eye} title={labels.visibilityTitle} body={labels.visibilityBody} />
          </GroupedCard>
        </ScrollContent>
      </Sheet>
    </RetryOnlyNoticeProvider>
  );
}
