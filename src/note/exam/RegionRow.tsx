import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { EXAM_STATE_ICONS } from './examStateIcons';
import type { RestoredFinding } from './FindingFields';
import { LeaveFindingsSheet } from './LeaveFindingsSheet';
import { RegionFindings } from './RegionFindings';
import { useRegionEntrySheets } from './useRegionEntrySheets';
import { TOGGLE_STATES, type ExamRegion, type ExamState } from '../../domain/exam';
import { listPendingRecheckIds } from '../../domain/fieldEdits';
import { getRegionHistory, listRegionEntries } from '../../domain/regionHistory';
import { hasContent } from '../../domain/text';
import { strings } from '../../i18n/en';
import { useNote, useNoteCommands } from '../../stores/NoteContext';
import type { Choice } from '../../ui/ChoiceGroup';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';

const { regions, states } = strings.exam;

function createStateChoices(region: ExamRegion): Choice<ExamState>[] {
  return TOGGLE_STATES.map((value) => ({
    value,
    label: states[value],
    accessibleName: `${regions[region]}: ${states[value]}`,
    icon: EXAM_STATE_ICONS[value],
    isMuted: value === 'NotExamined',
  }));
}

interface RegionRowProps {
  region: ExamRegion;
  /** Called for every press of an option, the selected one included. */
  onSelect(region: ExamRegion): void;
}

export function RegionRow({ region, onSelect }: RegionRowProps): ReactElement {
  const { openSheet } = useSheets();
  const { stageEdit, getNote } = useNoteCommands();
  const { addRecheck } = useRegionEntrySheets();
  const { isNarrow } = useLayout();
  const state = useNote((note) => note.exam[region].state);
  const hasHistory = useNote((note) => getRegionHistory(note, region) !== null);
  // The text field takes focus when Findings is chosen, but not when the screen opens.
  const [wasFindingsSelected, setWasFindingsSelected] = useState(false);
  const [restoredFinding, setRestoredFinding] = useState<RestoredFinding>();
  const hasFindings = state === 'Findings';

  function selectState(selectedState: ExamState): void {
    onSelect(region);
    if (selectedState === state) return;
    const note = getNote();
    const latestEntry = listRegionEntries(note.historyEntries, region).at(-1);
    const hasText = hasContent(note.exam[region].text);
    if (hasFindings && (latestEntry || hasText || listPendingRecheckIds(note, region).length > 0))
      return openSheet(<LeaveFindingsSheet region={region} selectedState={selectedState} />);
    // Saving the recheck sets the Findings state, so the resolved finding is never current again.
    if (selectedState === 'Findings' && latestEntry?.kind === 'resolution')
      return addRecheck(region);
    setWasFindingsSelected(selectedState === 'Findings');
    setRestoredFinding(hasText ? note.exam[region] : undefined);
    stageEdit({ type: 'setFinding', region, patch: { state: selectedState } });
  }

  return (
    <>
      <View className={isNarrow ? 'gap-2 py-3' : '-mr-1.5 flex-row items-center gap-2.5 py-1.5'}>
        <View className={isNarrow ? 'flex-row flex-wrap justify-between gap-x-3' : 'flex-1'}>
          <Text role="heading" variant="label">
            {regions[region]}
          </Text>
          <Text
            variant={hasFindings ? 'label' : 'body'}
            color={hasFindings ? 'accent' : 'textSecondary'}
            className="max-w-full"
          >
            {states[state]}
          </Text>
        </View>
        <SegmentedControl
          isIconOnly
          label={regions[region]}
          choices={createStateChoices(region)}
          selectedValue={state}
          onSelect={selectState}
        />
      </View>
      {hasHistory && (
        <RegionFindings
          region={region}
          autoFocus={wasFindingsSelected}
          restoredFinding={restoredFinding}
        />
      )}
    </>
  );
}
