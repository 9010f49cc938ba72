import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useContext, type ReactElement, type ReactNode } from 'react';

import { DeleteAllCard } from './DeleteAllSheet';
import { FileFailureLayout } from './FileFailureLayout';
import { NewFileButton, NewFileCard } from './NewFileOffer';
import { useFileSwitch } from './useFileSwitch';
import type { StorageErrorReason } from '../domain/repository';
import { strings } from '../i18n/en';
import { useDatabase } from '../stores/StoresContext';
import { Button } from '../ui/Button';
import { GroupedCard } from '../ui/Card';
import { ActionRow } from '../ui/CardRows';
import { useCommand } from '../ui/CommandRunner';
import { SheetHost } from '../ui/SheetHost';
import { TopLayerContext } from '../ui/TopLayerContext';

const { recovery } = strings;

function KeptFileList(): ReactElement | null {
  const files = useDatabase((state) => state.files);
  const switchToFile = useFileSwitch();
  if (!files || files.fileNumbers.length < 2) return null;
  return (
    <GroupedCard>
      {files.fileNumbers
        .filter((fileNumber) => fileNumber !== files.activeFileNumber)
        .map((fileNumber) => (
          <ActionRow
            key={fileNumber}
            icon={FolderOpen}
            label={recovery.continueInFile(fileNumber)}
            onPress={() => switchToFile(fileNumber)}
          />
        ))}
    </GroupedCard>
  );
}

interface DatabaseFailureProps {
  title: string;
  reason: StorageErrorReason;
  onRetry(): Promise<void>;
  header?: ReactNode;
}

/** Explains why the notes are unavailable, and offers another database file and Delete all notes. */
export function DatabaseFailure({
  title,
  reason,
  onRetry,
  header,
}: DatabaseFailureProps): ReactElement {
  const isTopLayer = useContext(TopLayerContext);
  const retryOpening = useCommand(onRetry);
  return (
    // At startup this screen replaces the navigator, which hosts the sheets of other screens.
    <SheetHost isActive={isTopLayer}>
      <FileFailureLayout
        header={header}
        title={title}
        body={recovery.reasons[reason]}
        footer={
          <>
            <Button label={strings.common.tryAgain} onPress={retryOpening} />
            <NewFileButton />
          </>
        }
      >
        <NewFileCard />
        <KeptFileList />
        <DeleteAllCard />
      </FileFailureLayout>
    </SheetHost>
  );
}
