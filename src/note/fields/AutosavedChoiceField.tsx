import type { ReactElement } from 'react';

import type { AutosavedValue } from './useAutosave';
import { ChoiceGroup, type ChoiceGroupProps } from '../../ui/ChoiceGroup';
import { Field } from '../../ui/Field';
import { FailureNotice } from '../../ui/Notice';

interface AutosavedChoiceFieldProps<Value> extends Omit<
  ChoiceGroupProps<Value>,
  'selectedValue' | 'onSelect'
> {
  field: Omit<AutosavedValue<Value | null>, 'setValue'> & { setValue(value: Value): void };
  isRequired?: boolean;
}

export function AutosavedChoiceField<Value>({
  field,
  isRequired,
  ...groupProps
}: AutosavedChoiceFieldProps<Value>): ReactElement {
  return (
    <Field label={groupProps.label} isRequired={isRequired}>
      <ChoiceGroup
        {...groupProps}
        selectedValue={field.value}
        onSelect={(value) => field.setValue(value)}
      />
      <FailureNotice hasFailed={field.hasFailed} retry={field.flush} />
    </Field>
  );
}
