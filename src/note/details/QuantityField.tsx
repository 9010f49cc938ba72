import type { ReactElement } from 'react';

import type { AgeUnit, Quantity, WeightUnit } from '../../domain/quantity';
import { formatQuantity } from '../../formatting/formatPatient';
import { Field, ValueButton } from '../../ui/Field';
import { useSheets } from '../../ui/SheetHost';
import { NumberSheet } from '../fields/NumberSheet';
import type { NoteField } from '../fields/useNoteField';

interface QuantityFieldProps<Unit extends AgeUnit | WeightUnit> {
  label: string;
  units: readonly Unit[];
  defaultUnit: Unit | null;
  field: NoteField<Quantity<Unit> | null>;
}

export function QuantityField<Unit extends AgeUnit | WeightUnit>({
  field,
  ...sheetProps
}: QuantityFieldProps<Unit>): ReactElement {
  const { openSheet } = useSheets();
  return (
    <Field label={sheetProps.label}>
      <ValueButton
        label={sheetProps.label}
        value={field.value && formatQuantity(field.value)}
        onPress={() =>
          openSheet(<NumberSheet {...sheetProps} quantity={field.value} onSet={field.setValue} />)
        }
      />
    </Field>
  );
}
