import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { FailureNotice } from './Notice';
import { ScrollContent } from './ScrollContent';
import { Sheet } from './Sheet';
import { useSheets } from './SheetHost';
import { Text } from './Text';
import { useAction } from './useAction';
import { strings } from '../i18n/en';

interface ConfirmationSheetProps {
  title: string;
  body: string;
  confirmLabel: string;
  /** If it rejects, the sheet stays open and offers a retry. */
  onConfirm(): Promise<void>;
}

/** Confirms a deletion. Cancel is lowest, where the button that opened the sheet usually was. */
export function ConfirmationSheet({
  title,
  body,
  confirmLabel,
  onConfirm,
}: ConfirmationSheetProps): ReactElement {
  const { closeSheet } = useSheets();
  const confirmation = useAction(async () => {
    await onConfirm();
    closeSheet();
  });

  return (
    <Sheet
      isClosedFromFooter
      title={title}
      footer={
        <>
          <FailureNotice {...confirmation} />
          <Button
            label={confirmLabel}
            variant="danger"
            icon={Trash}
            isBusy={confirmation.isBusy}
            onPress={confirmation.run}
          />
          <Button
            label={strings.common.cancel}
            disabled={confirmation.isBusy}
            onPress={closeSheet}
          />
        </>
      }
    >
      <ScrollContent>
        <Text color="textSecondary">{body}</Text>
      </ScrollContent>
    </Sheet>
  );
}
