import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactElement } from 'react';

import { useFileSwitch } from './useFileSwitch';
import { strings } from '../i18n/en';
import { useDatabase } from '../stores/StoresContext';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const { recovery } = strings;

/** Says what NewFileButton does. */
export function NewFileCard({
  title = recovery.continueTitle,
  body = recovery.continueBody,
}: {
  title?: string;
  body?: string;
}): ReactElement {
  return (
    <Card tone="deep" className="gap-1 p-4">
      <Text role="heading" variant="label" color="onDeepAccent">
        {title}
      </Text>
      <Text color="onDeep">{body}</Text>
    </Card>
  );
}

export function NewFileButton({ onSwitched }: { onSwitched?(): void }): ReactElement {
  const lastFileNumber = useDatabase(({ files }) => Math.max(1, ...(files?.fileNumbers ?? [])));
  const switchToFile = useFileSwitch(onSwitched);
  return (
    <Button
      label={recovery.continueInNewFile}
      variant="accent"
      icon={FilePlus}
      onPress={() => switchToFile(lastFileNumber + 1)}
    />
  );
}
