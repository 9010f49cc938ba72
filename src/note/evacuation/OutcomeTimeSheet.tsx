import type { ReactElement } from 'react';

import type { Outcome } from '../../domain/fields';
import { strings } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';
import { useNoteCommands } from '../../stores/NoteContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useCommand } from '../../ui/CommandRunner';
import { ScrollContent } from '../../ui/ScrollContent';
import { Sheet } from '../../ui/Sheet';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { TimeSheet } from '../fields/TimeSheet';
import { useNoteTimeFormat, usePatientHeader } from '../useNoteFormat';

const { evacuation } = strings;

interface OutcomeTimeSheetProps {
  outcome: Outcome;
  previousOutcome: Outcome;
  previousInstant: number;
}

/** Replaces a timed outcome once the provider has chosen the time of the new one. */
export function OutcomeTimeSheet({
  outcome,
  previousOutcome,
  previousInstant,
}: OutcomeTimeSheetProps): ReactElement {
  const { clock } = useServices();
  const { openSheet, closeSheet } = useSheets();
  const { editNote } = useNoteCommands();
  const previousTime = useNoteTimeFormat().formatRecentTime(previousInstant);

  // A staged edit would replace an unwritten one that holds the earlier outcome. A command follows it.
  const replaceOutcome = useCommand(async (timePatch: { outcomeAt?: number }) => {
    await editNote({ type: 'setFields', patch: { outcome, ...timePatch } });
    closeSheet();
  });

  function openTimeSheet(): void {
    openSheet(
      <TimeSheet
        isTimeOfCare
        label={strings.fields.outcomeAt}
        instant={null}
        onSet={(outcomeAt) => replaceOutcome({ outcomeAt })}
      />,
    );
  }

  return (
    <Sheet
      {...usePatientHeader()}
      title={evacuation.changeOutcome}
      footer={
        <Button
          label={evacuation.takeCurrentTime}
          variant="accent"
          onPress={() => replaceOutcome({ outcomeAt: clock.getNow() })}
        />
      }
    >
      <ScrollContent gap={10}>
        <Card tone="subtle" className="gap-1 p-4">
          <Text variant="heading" color="accent">
            {evacuation.outcomes[outcome]}
          </Text>
          <Text>
            {evacuation.replacesOutcome(evacuation.outcomes[previousOutcome], previousTime)}
          </Text>
        </Card>
        <Button label={evacuation.keepTime(previousTime)} onPress={() => replaceOutcome({})} />
        <Button label={evacuation.enterTime} onPress={openTimeSheet} />
      </ScrollContent>
    </Sheet>
  );
}
