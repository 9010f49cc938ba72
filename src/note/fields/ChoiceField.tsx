import type { ReactElement } from 'react';

import { ChoiceGroup, type ChoiceGroupProps } from '../../ui/ChoiceGroup';
import { Field } from '../../ui/Field';

interface ChoiceFieldProps<Value> extends ChoiceGroupProps<Value> {
  isRequired?: boolean;
  /** Secondary text at the end of the label's row. */
  accessory?: string;
}

export function ChoiceField<Value>({
  isRequired,
  accessory,
  ...groupProps
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field label={groupProps.label} isRequired={isRequired} accessory={accessory}>
      <ChoiceGroup {...groupProps} />
    </Field>
  );
}
