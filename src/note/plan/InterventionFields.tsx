import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { changeResponseText } from './responseTime';
import type { Intervention } from '../../domain/intervention';
import { TEXT_LIMITS } from '../../domain/limits';
import { hasContent } from '../../domain/text';
import { joinNumbersToUnits } from '../../formatting/formatText';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { useNote } from '../../stores/NoteContext';
import { Button } from '../../ui/Button';
import { Field, ValueButton } from '../../ui/Field';
import { useSheets } from '../../ui/SheetHost';
import { SwitchRow } from '../../ui/SwitchRow';
import { TextField } from '../../ui/TextField';
import { NumberSheet } from '../fields/NumberSheet';
import { TimeField } from '../fields/TimeField';
import { useNoteTimeFormat } from '../useNoteFormat';

const { plan } = strings;

interface InterventionFieldProps {
  record: Intervention;
  onChange(patch: Partial<Intervention>): void;
}

export function VolumeField({
  record: { volumeMl },
  onChange,
}: InterventionFieldProps): ReactElement {
  const { openSheet } = useSheets();

  function openKeypad(): void {
    openSheet(
      <NumberSheet
        label={plan.volume}
        units={['mL']}
        defaultUnit="mL"
        quantity={volumeMl === null ? null : { value: volumeMl, unit: 'mL' }}
        onSet={(quantity) => onChange({ volumeMl: quantity?.value ?? null })}
      />,
    );
  }

  return (
    <Field label={plan.volume}>
      <ValueButton
        label={plan.volume}
        value={volumeMl === null ? null : joinNumbersToUnits(strings.entryText.volume(volumeMl))}
        onPress={openKeypad}
      />
    </Field>
  );
}

export function OngoingFields({ record, onChange }: InterventionFieldProps): ReactElement {
  return (
    <>
      <SwitchRow
        label={strings.entryText.ongoing}
        icon={Timer}
        value={record.isOngoing}
        onValueChange={(isOngoing) => onChange({ isOngoing, stoppedAt: null })}
      />
      {record.isOngoing && (
        <TimeField
          isTimeOfCare
          label={plan.stopTime}
          instant={record.stoppedAt}
          onSet={(stoppedAt) => onChange({ stoppedAt })}
          onClear={() => onChange({ stoppedAt: null })}
        />
      )}
    </>
  );
}

/** Rewriting a stored response times it anew. A button restores the stored time, for a typo. */
export function ResponseFields({ record, onChange }: InterventionFieldProps): ReactElement {
  const { clock } = useServices();
  const { formatRecentTime } = useNoteTimeFormat();
  const stored = useNote((note) => note.interventions.find(({ id }) => id === record.id));
  const isRetimed =
    stored && hasContent(stored.response) && stored.responseAt !== record.responseAt;
  return (
    <>
      <TextField
        label={strings.fields.response}
        value={record.response}
        maxLength={TEXT_LIMITS.response}
        onChangeText={(text) =>
          onChange(changeResponseText(record, text, { stored, now: clock.getNow() }))
        }
      />
      {hasContent(record.response) && (
        <TimeField
          isTimeOfCare
          label={plan.responseTime}
          instant={record.responseAt}
          onSet={(responseAt) => onChange({ responseAt })}
        >
          {isRetimed && (
            <Button
              label={
                stored.responseAt === null
                  ? plan.keepNoResponseTime
                  : plan.keepResponseTime(formatRecentTime(stored.responseAt))
              }
              onPress={() => onChange({ responseAt: stored.responseAt })}
            />
          )}
        </TimeField>
      )}
    </>
  );
}
