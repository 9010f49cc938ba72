import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { TrendList } from './trends/TrendList';
import { useVitalSetSheets } from './useVitalSetSheets';
import { VitalSetEditor } from './VitalSetEditor';
import { VitalSetRow } from './VitalSetRow';
import { hasLoweredSortTime } from '../../domain/timedEntry';
import type { VitalSet } from '../../domain/vitalSet';
import { strings } from '../../i18n/en';
import { useNote } from '../../stores/NoteContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { ListContent, ScrollContent } from '../../ui/ScrollContent';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { PendingEntryNotices } from '../entries/PendingEntryNotices';
import { useSavedRowInView } from '../entries/useSavedRowInView';
import { NextSectionButton, NoteScreen } from '../NoteScreen';

type VitalsTab = 'trends' | 'sets';

const INITIAL_SET_COUNT = 4;

function VitalsNotices(): ReactElement | null {
  const hasClockChanged = useNote((note) => note.vitalSets.some(hasLoweredSortTime));
  const hasPendingSet = useNote((note) =>
    note.pendingEntries.some(({ kind }) => kind === 'vitalSet'),
  );
  if (!hasClockChanged && !hasPendingSet) return null;
  return (
    <View className="gap-2.5 pb-2.5">
      <PendingEntryNotices Editor={VitalSetEditor} kinds={['vitalSet']} />
      {hasClockChanged && <Notice message={strings.noteNotices.clockChanged} />}
    </View>
  );
}

const NOTICES = <VitalsNotices />;
const NEXT_BUTTON = <NextSectionButton section="vitals" variant="outline" />;

function SetList({ vitalSets }: { vitalSets: VitalSet[] }): ReactElement {
  const newestFirst = [...vitalSets].reverse();
  const scrollProps = useSavedRowInView<VitalSet>(newestFirst);
  return (
    <ListContent
      {...scrollProps}
      gap={0}
      data={newestFirst}
      initialNumToRender={INITIAL_SET_COUNT}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View className="pb-2.5">
          <VitalSetRow vitalSet={item} previousInstant={newestFirst[index - 1]?.takenAt} />
        </View>
      )}
      ListHeaderComponent={NOTICES}
      ListFooterComponent={NEXT_BUTTON}
    />
  );
}

export function VitalsScreen(): ReactElement {
  const { vitals } = strings;
  const vitalSets = useNote((note) => note.vitalSets);
  const { addVitalSet } = useVitalSetSheets();
  const [tab, setTab] = useState<VitalsTab>('trends');
  const hasSets = vitalSets.length > 0;

  return (
    <NoteScreen
      title={strings.sections.vitals}
      tabs={
        hasSets && (
          <SegmentedControl<VitalsTab>
            kind="tab"
            label={vitals.view}
            choices={[
              { value: 'trends', label: vitals.trendsTab },
              { value: 'sets', label: vitals.setsTab(vitalSets.length) },
            ]}
            selectedValue={tab}
            onSelect={setTab}
          />
        )
      }
      footer={<Button label={vitals.addSet} variant="accent" icon={Plus} onPress={addVitalSet} />}
    >
      {hasSets && tab === 'trends' && (
        <TrendList vitalSets={vitalSets} header={NOTICES} footer={NEXT_BUTTON} />
      )}
      {hasSets && tab === 'sets' && <SetList vitalSets={vitalSets} />}
      {!hasSets && (
        <ScrollContent gap={0}>
          {NOTICES}
          <EmptyState icon={HeartPulse} title={vitals.emptyTitle} body={vitals.emptyBody} />
          {NEXT_BUTTON}
        </ScrollContent>
      )}
    </NoteScreen>
  );
}
