import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { TrendCard } from './TrendCard';
import { useVitalSetSheets } from './useVitalSetSheets';
import { VitalSetEditor } from './VitalSetEditor';
import { VitalSetRow } from './VitalSetRow';
import { METRICS } from '../../domain/metrics';
import { type VitalSet } from '../../domain/vitalSet';
import { strings } from '../../i18n/en';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { EmptyState } from '../../ui/EmptyState';
import { ListContent, ScrollContent } from '../../ui/ScrollContent';
import { PendingEntryNotices } from '../entries/PendingEntryNotices';
import { useNote } from '../../stores/NoteContext';
import { NextSectionButton, NoteScreen } from '../NoteScreen';

type VitalsTab = 'trends' | 'sets';

const NEXT_BUTTON = <NextSectionButton section="vitals" variant="outline" />;

function TrendList({
  vitalSets,
  header,
}: {
  vitalSets: VitalSet[];
  header: ReactElement;
}): ReactElement {
  return (
    <ListContent
      data={METRICS}
      initialNumToRender={2}
      keyExtractor={(metric) => metric}
      renderItem={({ item }) => <TrendCard metric={item} vitalSets={vitalSets} />}
      ListHeaderComponent={header}
      ListFooterComponent={NEXT_BUTTON}
    />
  );
}

function SetList({
  vitalSets,
  header,
}: {
  vitalSets: VitalSet[];
  header: ReactElement;
}): ReactElement {
  const newestFirst = [...vitalSets].reverse();
  return (
    <ListContent
      data={newestFirst}
      initialNumToRender={4}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <VitalSetRow vitalSet={item} previousInstant={newestFirst[index - 1]?.takenAt} />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={NEXT_BUTTON}
    />
  );
}

export function VitalsScreen(): ReactElement {
  const { vitals } = strings;
  const vitalSets = useNote((note) => note.vitalSets);
  const { addVitalSet } = useVitalSetSheets();
  const [tab, setTab] = useState<VitalsTab>('trends');
  const List = tab === 'trends' ? TrendList : SetList;

  const listHeader = (
    <View className="gap-2">
      <PendingEntryNotices Editor={VitalSetEditor} kinds={['vitalSet']} />
      <SegmentedControl<VitalsTab>
        label={vitals.view}
        choices={[
          { value: 'trends', label: vitals.trendsTab },
          { value: 'sets', label: vitals.setsTab(vitalSets.length) },
        ]}
        selectedValue={tab}
        onSelect={setTab}
      />
    </View>
  );

  return (
    <NoteScreen
      title={strings.sections.vitals}
      footer={<Button label={vitals.addSet} variant="accent" icon={Plus} onPress={addVitalSet} />}
    >
      {vitalSets.length > 0 ? (
        <List vitalSets={vitalSets} header={listHeader} />
      ) : (
        <ScrollContent gap={8}>
          <PendingEntryNotices Editor={VitalSetEditor} kinds={['vitalSet']} />
          <EmptyState icon={HeartPulse} title={vitals.emptyTitle} body={vitals.emptyBody} />
          {NEXT_BUTTON}
        </ScrollContent>
      )}
    </NoteScreen>
  );
}
