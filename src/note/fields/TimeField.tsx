import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';

import { useNoteTimeFormat } from '../useNoteFormat';
import { TimeSheet, type TimeSheetProps } from './TimeSheet';
import type { NoteField } from './useNoteField';
import { Field, ValueButton } from '../../ui/Field';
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
  field,
  ...props
}: Pick<TimeSheetProps, 'label' | 'isTimeOfCare'> & {
  field: NoteField<number | null>;
}): ReactElement {
  return (
    <TimeField
      {...props}
      instant={field.value}
      onSet={field.setValue}
      onClear={() => field.setValue(null)}
    />
  );
}
