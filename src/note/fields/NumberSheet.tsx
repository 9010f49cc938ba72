import { useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import { KeypadFooter } from './KeypadFooter';
import { VOLUME_RANGE_ML } from '../../domain/limits';
import { findNumberIssue, parseKeypadNumber } from '../../domain/number';
import { QUANTITY_RANGES, type AgeUnit, type WeightUnit } from '../../domain/quantity';
import { describeNumberIssue } from '../../formatting/formatIssue';
import { strings } from '../../i18n/en';
import { createChoices } from '../../ui/ChoiceGroup';
import { applyKeypadKey, Keypad, type KeypadKey } from '../../ui/Keypad';
import { KeypadLayout, KeypadReadout } from '../../ui/KeypadLayout';
import { Notice } from '../../ui/Notice';
import { PinnedRegion } from '../../ui/PinnedRegion';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { useSheets } from '../../ui/SheetHost';
import { usePatientHeader } from '../useNoteFormat';

export type NumberUnit = AgeUnit | WeightUnit | 'mL';

const RANGES = { ...QUANTITY_RANGES, mL: VOLUME_RANGE_ML };
const UNIT_LABELS = { ...strings.patient.units, mL: strings.number.milliliters };

export interface NumberSheetProps<Unit extends NumberUnit> {
  label: string;
  /** A single unit is shown as a caption, and several as a choice. */
  units: readonly Unit[];
  /** Null requires the provider to choose a unit. */
  defaultUnit: Unit | null;
  quantity: { value: number; unit: Unit } | null;
  /** Receives a valid quantity, or null when the provider saves a deleted number. */
  onSet(quantity: { value: number; unit: Unit } | null): void;
}

/** Edits one number on the keypad. Dismissing the sheet saves a keyed number; Cancel drops it. */
export function NumberSheet<Unit extends NumberUnit>({
  label,
  units,
  defaultUnit,
  quantity,
  onSet,
}: NumberSheetProps<Unit>): ReactElement {
  const { closeSheet } = useSheets();
  const scrollRef = useRef<ScrollView>(null);
  /** Null until a key is pressed. */
  const [keyedText, setKeyedText] = useState<string | null>(null);
  const [unit, setUnit] = useState(quantity?.unit ?? defaultUnit);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isUnitChanged = quantity !== null && quantity.unit !== unit;
  const isUnitRejected = errorMessage !== null && unit === null;
  const savedText = quantity && !isUnitChanged ? String(quantity.value) : '';

  function handleKey(key: KeypadKey): void {
    setKeyedText((text) => applyKeypadKey(text ?? '', key));
    setErrorMessage(null);
  }

  function selectUnit(selectedUnit: Unit): void {
    setUnit(selectedUnit);
    setErrorMessage(null);
  }

  function submitNumber(): void {
    if (keyedText === null)
      return isUnitChanged ? setErrorMessage(strings.number.missing) : closeSheet();
    const value = parseKeypadNumber(keyedText);
    if (value === null) {
      onSet(null);
      return closeSheet();
    }
    if (unit === null) return setErrorMessage(strings.validation.unitMissing);
    const range = RANGES[unit];
    const issueCode = findNumberIssue(value, range);
    if (issueCode)
      return setErrorMessage(describeNumberIssue(strings.number.names[unit], issueCode, range));
    onSet({ value, unit });
    closeSheet();
  }

  return (
    <Sheet
      {...usePatientHeader()}
      title={label}
      onDismiss={keyedText ? submitNumber : closeSheet}
      footer={<KeypadFooter submitLabel={strings.common.save} onSubmit={submitNumber} />}
    >
      <KeypadLayout
        scrollRef={scrollRef}
        onViewportLayout={() => scrollRef.current?.scrollTo({ y: 0, animated: false })}
        message={errorMessage && <Notice isError message={errorMessage} />}
        keypad={
          <Keypad
            hasDecimalPoint={units.some((name) => RANGES[name].decimalPlaces > 0)}
            onKey={handleKey}
          />
        }
      >
        <PinnedRegion>
          {/* Two units fit beside the number, where a message on a small phone hides neither. */}
          <View className={`gap-2 ${units.length === 2 ? 'flex-row items-center' : ''}`}>
            <View className="shrink grow">
              <KeypadReadout
                label={label}
                caption={unit && units.length === 1 ? UNIT_LABELS[unit] : undefined}
                text={keyedText ?? savedText}
                isTextSelected={keyedText === null}
                isInvalid={errorMessage !== null && !isUnitRejected}
              />
            </View>
            {units.length > 1 && (
              <SegmentedControl
                label={strings.number.unit}
                choices={createChoices<Unit>(units, UNIT_LABELS)}
                selectedValue={unit}
                onSelect={selectUnit}
              />
            )}
          </View>
        </PinnedRegion>
      </KeypadLayout>
    </Sheet>
  );
}
