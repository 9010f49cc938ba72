import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { useCommand } from './CommandRunner';
import { ScrollContent } from './ScrollContent';
import { Sheet } from './Sheet';
import { useSheets } from './SheetHost';
import { Text } from './Text';
import { strings } from '../i18n/en';

interface ConfirmationSheetProps {
  title: string;
  /** The accent line above the title, which names the patient. */
  label?: string;
  body: string;
  confirmLabel: string;
  /** The pinned notice's message when `onConfirm` rejects. */
  failureMessage?: string;
  /** Runs as a command. If it rejects, the sheet stays open. */
  onConfirm(): Promise<void>;
}

/** Confirms a deletion. Cancel is lowest, where the button that opened the sheet usually was. */
export function ConfirmationSheet({
  title,
  label,
  body,
  confirmLabel,
  failureMessage = strings.common.deleteFailed,
  onConfirm,
}: ConfirmationSheetProps): ReactElement {
  const { closeSheet } = useSheets();
  const confirmDeletion = useCommand(async () => {
    await onConfirm();
    closeSheet();
  }, failureMessage);

  return (
    <Sheet
      isClosedFromFooter
      title={title}
      label={label}
      footer={
        <>
          <Button label={confirmLabel} variant="danger" icon={Trash} onPress={confirmDeletion} />
          <Button label={strings.common.cancel} onPress={closeSheet} />
        </>
      }
    >
      <ScrollContent>
        <Text color="textSecondary">{body}</Text>
      </ScrollContent>
    </Sheet>
  );
}
