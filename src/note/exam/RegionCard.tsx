import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { EXAM_STATES, type ExamFinding, type ExamRegion, type ExamState } from '../../domain/exam';
import { TEXT_LIMITS } from '../../domain/limits';
import { strings } from '../../i18n/en';
import { Card } from '../../ui/Card';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { FailureNotice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';
import { AutosavedTextField } from '../fields/AutosavedTextField';
import { useAutosave, type AutosavedValue } from '../fields/useAutosave';
import { useNote } from '../../stores/NoteContext';

const CARD_INSET = 24;

function useFindingField<Name extends keyof ExamFinding>(
  region: ExamRegion,
  name: Name,
): AutosavedValue<ExamFinding[Name]> {
  const storedValue = useNote((note) => note.exam[region][name]);
  return useAutosave(`exam.${region}.${name}`, storedValue, (repository, noteId, value) =>
    repository.updateExamFinding(noteId, region, { [name]: value }),
  );
}

function FindingsField({
  region,
  autoFocus,
}: {
  region: ExamRegion;
  autoFocus: boolean;
}): ReactElement {
  return (
    <AutosavedTextField
      text={useFindingField(region, 'text')}
      label={strings.exam.findingsField(strings.exam.regions[region])}
      maxLength={TEXT_LIMITS.findingText}
      autoFocus={autoFocus}
    />
  );
}

export function RegionCard({ region }: { region: ExamRegion }): ReactElement {
  const name = strings.exam.regions[region];
  const state = useFindingField(region, 'state');
  // The text field takes focus when Findings is chosen, but not when the screen opens.
  const [wasStateSelected, setWasStateSelected] = useState(false);
  // On a narrow phone, three choices fit on one row only without the card's padding.
  const { isNarrow } = useLayout();
  const Container = isNarrow ? View : Card;

  function selectState(selectedState: ExamState): void {
    setWasStateSelected(true);
    state.setValue(selectedState);
  }

  return (
    <Container className={isNarrow ? 'gap-2 py-2' : 'gap-2 p-[11px]'}>
      <Text role="heading" variant="label" className="px-1">
        {name}
      </Text>
      <ChoiceGroup
        label={name}
        choices={EXAM_STATES.map((value) => ({
          value,
          // Two-word labels always take two lines, so that none fills its button to the edges.
          label: strings.exam.states[value].replace(' ', '\n'),
          accessibleName: `${name}: ${strings.exam.states[value]}`,
          isMuted: value === 'NotExamined',
        }))}
        selectedValue={state.value}
        inset={isNarrow ? 0 : CARD_INSET}
        onSelect={selectState}
      />
      <FailureNotice hasFailed={state.hasFailed} retry={state.flush} />
      {state.value === 'Findings' && <FindingsField region={region} autoFocus={wasStateSelected} />}
    </Container>
  );
}
