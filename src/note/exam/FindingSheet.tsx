import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { FindingTextField, FindingTimeButton } from './FindingFields';
import type { ExamRegion } from '../../domain/exam';
import { strings } from '../../i18n/en';
import { Button } from '../../ui/Button';
import { ScrollContent } from '../../ui/ScrollContent';
import { Sheet } from '../../ui/Sheet';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { usePatientHeader } from '../useNoteFormat';

/** Corrects the first finding of a region that has later entries. It autosaves. */
export function FindingSheet({ region }: { region: ExamRegion }): ReactElement {
  const { closeSheet } = useSheets();
  return (
    <Sheet
      {...usePatientHeader()}
      isFullHeight
      title={strings.exam.firstFinding}
      trailing={<FindingTimeButton region={region} />}
      footer={
        <Button label={strings.common.done} variant="accent" icon={Check} onPress={closeSheet} />
      }
    >
      <ScrollContent>
        <FindingTextField region={region} />
        <Text color="textSecondary">{strings.exam.firstFindingHint}</Text>
      </ScrollContent>
    </Sheet>
  );
}
