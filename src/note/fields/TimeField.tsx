import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';

import { useNoteTimeFormat } from '../NoteContext';
import { TimeSheet, type TimeSheetProps } from './TimeSheet';
import type { AutosavedValue } from './useAutosave';
import { Field, ValueButton } from '../../ui/Field';
import { FailureNotice } from '../../ui/Notice';
import { useSheets } from '../../ui/SheetHost';

export function TimeField({
  children,
  ...sheetProps
}: TimeSheetProps & { children?: ReactNode }): ReactElement {
  const { label, instant } = sheetProps;
  const { openSheet } = useSheets();
  const { formatDayAndTime } = useNoteTimeFormat();
  return (
    <Field label={label}>
      <ValueButton
        label={label}
        icon={Clock}
        value={instant === null ? null : formatDayAndTime(instant)}
        onPress={() => openSheet(<TimeSheet {...sheetProps} />)}
      />
      {children}
    </Field>
  );
}

export function OptionalTimeField({
  label,
  field,
}: {
  label: string;
  field: AutosavedValue<number | null>;
}): ReactElement {
  return (
    <TimeField
      label={label}
      instant={field.value}
      onSet={field.setValue}
      onClear={() => field.setValue(null)}
    >
      <FailureNotice hasFailed={field.hasFailed} retry={field.flush} />
    </TimeField>
  );
}
