import DatabaseX from 'lucide-react-native/icons/database-x';
import type { ReactElement, ReactNode } from 'react';

import type { StorageErrorReason } from '../domain/repository';
import { strings } from '../i18n/en';
import { useCommands, useDatabase } from '../stores/StoresContext';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { useCommand } from '../ui/CommandRunner';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';

interface DatabaseFailureProps {
  title: string;
  reason: StorageErrorReason;
  onRetry(): Promise<void>;
  onFileSwitched?(): void;
  header?: ReactNode;
}

/** Explains why the notes are unavailable, and offers another database file to record in. */
export function DatabaseFailure({
  title,
  reason,
  onRetry,
  onFileSwitched,
  header,
}: DatabaseFailureProps): ReactElement {
  const { recovery } = strings;
  const files = useDatabase((state) => state.files);
  const { switchFile } = useCommands();
  const continueInFile = useCommand((fileNumber: number) =>
    switchFile(fileNumber).then(onFileSwitched),
  );
  const retryOpening = useCommand(onRetry);
  const fileNumbers = files?.fileNumbers ?? [];
  const otherFileNumbers = fileNumbers.filter(
    (fileNumber) => fileNumber !== files?.activeFileNumber,
  );

  return (
    <Screen
      header={header}
      footer={<Button label={strings.common.tryAgain} variant="accent" onPress={retryOpening} />}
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
                onPress={() => continueInFile(fileNumber)}
              />
            ))}
            <Button
              label={recovery.continueInNewFile}
              onPress={() => continueInFile(Math.max(...fileNumbers) + 1)}
            />
          </Card>
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
