import Check from 'lucide-react-native/icons/check';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { QUANTITY_RANGES } from '../../domain/quantity';
import type { AgeUnit, Quantity, WeightUnit } from '../../domain/quantity';
import { findNumberIssue, parseKeypadNumber } from '../../domain/number';
import { describeNumberIssue } from '../../formatting/formatIssue';
import { formatQuantity } from '../../formatting/formatPatient';
import { strings } from '../../i18n/en';
import { Button } from '../../ui/Button';
import { ChoiceGroup, createChoices } from '../../ui/ChoiceGroup';
import { Field, ValueButton } from '../../ui/Field';
import { applyKeypadKey, Keypad, type KeypadKey } from '../../ui/Keypad';
import { KeypadLayout, KeypadReadout } from '../../ui/KeypadLayout';
import { FailureNotice, Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { useSheets } from '../../ui/SheetHost';
import type { AutosavedValue } from '../fields/useAutosave';
import { usePatientHeader } from '../useNoteFormat';

interface QuantityFieldProps<Unit extends AgeUnit | WeightUnit> {
  label: string;
  units: readonly Unit[];
  defaultUnit: Unit | null;
  field: AutosavedValue<Quantity<Unit> | null>;
}

export function QuantityField<Unit extends AgeUnit | WeightUnit>(
  props: QuantityFieldProps<Unit>,
): ReactElement {
  const { label, field } = props;
  const { openSheet } = useSheets();
  return (
    <Field label={label}>
      <ValueButton
        label={label}
        value={field.value && formatQuantity(field.value)}
        onPress={() => openSheet(<QuantitySheet {...props} />)}
      />
      <FailureNotice hasFailed={field.hasFailed} retry={field.flush} />
    </Field>
  );
}

function QuantitySheet<Unit extends AgeUnit | WeightUnit>({
  label,
  units,
  defaultUnit,
  field,
}: QuantityFieldProps<Unit>): ReactElement {
  const { closeSheet } = useSheets();
  const [text, setText] = useState(field.value ? String(field.value.value) : '');
  const [unit, setUnit] = useState(field.value?.unit ?? defaultUnit);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const scrollRef = useRef<ScrollView>(null);

  /** On a small phone, an error leaves room for the number or the units. Shows the refused one. */
  function scrollToRefusedInput(): void {
    if (errorMessage === strings.validation.unitMissing)
      scrollRef.current?.scrollToEnd({ animated: false });
    else scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function handleKey(key: KeypadKey): void {
    setText((current) => applyKeypadKey(current, key));
    setErrorMessage(null);
  }

  function selectUnit(selectedUnit: Unit): void {
    setUnit(selectedUnit);
    setErrorMessage(null);
  }

  function storeQuantity(quantity: Quantity<Unit> | null): void {
    field.setValue(quantity);
    closeSheet();
  }

  function submitQuantity(): void {
    const value = parseKeypadNumber(text);
    if (value === null) return storeQuantity(null);
    if (unit === null) return setErrorMessage(strings.validation.unitMissing);
    const range = QUANTITY_RANGES[unit];
    const issueCode = findNumberIssue(value, range);
    if (issueCode)
      return setErrorMessage(
        describeNumberIssue(strings.details.quantityNames[unit], issueCode, range),
      );
    storeQuantity({ value, unit });
  }

  return (
    <Sheet
      {...usePatientHeader()}
      title={label}
      footer={
        <Button
          label={strings.common.save}
          variant="accent"
          icon={Check}
          onPress={submitQuantity}
        />
      }
    >
      <KeypadLayout
        scrollRef={scrollRef}
        onViewportLayout={scrollToRefusedInput}
        message={errorMessage && <Notice isError message={errorMessage} />}
        keypad={<Keypad hasDecimalPoint onKey={handleKey} />}
      >
        <KeypadReadout label={label} text={text} isInvalid={errorMessage !== null} />
        <ChoiceGroup
          label={strings.details.unit}
          choices={createChoices<Unit>(units, strings.patient.units)}
          selectedValue={unit}
          minColumnWidth={72}
          onSelect={selectUnit}
        />
      </KeypadLayout>
    </Sheet>
  );
}
