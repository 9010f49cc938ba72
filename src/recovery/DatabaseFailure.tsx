import DatabaseX from 'lucide-react-native/icons/database-x';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import type { StorageErrorReason } from '../domain/repository';
import { strings } from '../i18n/en';
import { useStores } from '../stores/StoresContext';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { FailureNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';
import { useAction } from '../ui/useAction';

interface DatabaseFailureProps {
  title: string;
  reason: StorageErrorReason;
  onRetry(): Promise<void>;
  header?: ReactNode;
}

/** Explains why the notes are unavailable, and offers another database file to record in. */
export function DatabaseFailure({
  title,
  reason,
  onRetry,
  header,
}: DatabaseFailureProps): ReactElement {
  const { recovery } = strings;
  const { files, switchFile } = useStore(useStores().databaseStore);
  const fileSwitch = useAction(switchFile);
  const retrying = useAction(onRetry);
  const fileNumbers = files?.fileNumbers ?? [];
  const otherFileNumbers = fileNumbers.filter(
    (fileNumber) => fileNumber !== files?.activeFileNumber,
  );

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={strings.common.tryAgain}
          variant="accent"
          isBusy={retrying.isBusy}
          onPress={retrying.run}
        />
      }
    >
      <ScrollContent>
        <EmptyState isError icon={DatabaseX} title={title} body={recovery.reasons[reason]}>
          <Card className="gap-2 p-4">
            <Text role="heading" variant="heading">
              {recovery.continueTitle}
            </Text>
            <Text color="textSecondary" className="mb-1">
              {recovery.continueBody}
            </Text>
            {otherFileNumbers.map((fileNumber) => (
              <Button
                key={fileNumber}
                label={recovery.continueInFile(fileNumber)}
                onPress={() => fileSwitch.run(fileNumber)}
              />
            ))}
            <Button
              label={recovery.continueInNewFile}
              onPress={() => fileSwitch.run(Math.max(...fileNumbers) + 1)}
            />
            <FailureNotice {...fileSwitch} />
          </Card>
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
