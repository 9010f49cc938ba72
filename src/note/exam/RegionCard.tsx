import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { TOGGLE_STATES, type ExamRegion, type ExamState } from '../../domain/exam';
import { TEXT_LIMITS } from '../../domain/limits';
import { strings } from '../../i18n/en';
import { Card } from '../../ui/Card';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';
import { AutosavedTextField } from '../fields/AutosavedTextField';
import { useNote, useNoteCommands } from '../../stores/NoteContext';

const CARD_INSET = 24;

function FindingsField({
  region,
  autoFocus,
}: {
  region: ExamRegion;
  autoFocus: boolean;
}): ReactElement {
  return (
    <AutosavedTextField
      value={useNote((note) => note.exam[region].text)}
      createEdit={(text) => ({ type: 'setFinding', region, patch: { text } })}
      label={strings.exam.findingsField(strings.exam.regions[region])}
      maxLength={TEXT_LIMITS.findingText}
      autoFocus={autoFocus}
    />
  );
}

export function RegionCard({ region }: { region: ExamRegion }): ReactElement {
  const name = strings.exam.regions[region];
  const state = useNote((note) => note.exam[region].state);
  const { stageEdit } = useNoteCommands();
  // The text field takes focus when Findings is chosen, but not when the screen opens.
  const [wasStateSelected, setWasStateSelected] = useState(false);
  // On a narrow phone, three choices fit on one row only without the card's padding.
  const { isNarrow } = useLayout();
  const Container = isNarrow ? View : Card;

  function selectState(selectedState: ExamState): void {
    setWasStateSelected(true);
    stageEdit({ type: 'setFinding', region, patch: { state: selectedState } });
  }

  return (
    <Container className={isNarrow ? 'gap-2 py-2' : 'gap-2 p-[11px]'}>
      <Text role="heading" variant="label" className="px-1">
        {name}
      </Text>
      <ChoiceGroup
        label={name}
        choices={TOGGLE_STATES.map((value) => ({
          value,
          // Two-word labels always take two lines, so that none fills its button to the edges.
          label: strings.exam.states[value].replace(' ', '\n'),
          accessibleName: `${name}: ${strings.exam.states[value]}`,
          isMuted: value === 'NotExamined',
        }))}
        selectedValue={state}
        inset={isNarrow ? 0 : CARD_INSET}
        onSelect={selectState}
      />
      {state === 'Findings' && <FindingsField region={region} autoFocus={wasStateSelected} />}
    </Container>
  );
}
