import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatTotalsLabel } from './formatLog';
import { InterventionEditor } from './InterventionEditor';
import { InterventionRow } from './InterventionRow';
import { createLogRows, type LogRow } from './logRows';
import { OngoingCards } from './OngoingCards';
import { useInterventionSheets } from './useInterventionSheets';
import { sumFluids } from '../../domain/interventionSummary';
import { strings } from '../../i18n/en';
import { useNote } from '../../stores/NoteContext';
import { useNow } from '../../stores/StoresContext';
import { Button } from '../../ui/Button';
import { GroupedListRow } from '../../ui/Card';
import { EmptyListHint } from '../../ui/EmptyState';
import { SectionHeading } from '../../ui/Field';
import { ButtonPair } from '../../ui/Grid';
import { ListContent } from '../../ui/ScrollContent';
import { PendingEntryNotices } from '../entries/PendingEntryNotices';
import { useSavedRowInView } from '../entries/useSavedRowInView';
import { NoteTextField } from '../fields/AutosavedTextField';
import { NextSectionButton, NoteScreen } from '../NoteScreen';
import { useNoteTimeFormat } from '../useNoteFormat';

const INITIAL_ROW_COUNT = 7;

/** A log of today alone has no day heading. A log of one day has its totals in the list header. */
function LogDayHeading({
  row,
  isMultiDay,
}: {
  row: LogRow;
  isMultiDay: boolean;
}): ReactElement | null {
  const { formatDay, isSameDay } = useNoteTimeFormat();
  const now = useNow();
  const { intervention, dayTotals } = row;
  if (!isMultiDay && isSameDay(intervention.at, now)) return null;
  return (
    <View className="pb-2.5">
      <SectionHeading
        title={formatDay(intervention.at)}
        trailing={isMultiDay && dayTotals && formatTotalsLabel(dayTotals)}
      />
    </View>
  );
}

function LogItem({ row, isMultiDay }: { row: LogRow; isMultiDay: boolean }): ReactElement {
  return (
    <View className={row.isLastOfDay ? 'pb-4' : ''}>
      {row.isFirstOfDay && <LogDayHeading row={row} isMultiDay={isMultiDay} />}
      <GroupedListRow isFirst={row.isFirstOfDay} isLast={row.isLastOfDay}>
        <InterventionRow
          intervention={row.intervention}
          position={row.position}
          count={row.count}
        />
      </GroupedListRow>
    </View>
  );
}

function LogHeader({ isMultiDay }: { isMultiDay: boolean }): ReactElement {
  const interventions = useNote((note) => note.interventions);
  const totals = formatTotalsLabel(sumFluids(interventions));
  return (
    <View className="gap-3 pb-3">
      <PendingEntryNotices Editor={InterventionEditor} kinds={['intervention']} />
      <OngoingCards />
      {interventions.length === 0 ? (
        <EmptyListHint>{strings.plan.empty}</EmptyListHint>
      ) : (
        <SectionHeading
          title={strings.plan.newestFirst}
          trailing={totals !== '' && (isMultiDay ? strings.plan.allDays(totals) : totals)}
        />
      )}
    </View>
  );
}

function PlanFooter(): ReactElement {
  const { addIntervention } = useInterventionSheets();
  return (
    <ButtonPair>
      <Button label={strings.plan.add} variant="accent" icon={Plus} onPress={addIntervention} />
      <NextSectionButton section="plan" />
    </ButtonPair>
  );
}

export function PlanScreen(): ReactElement {
  const interventions = useNote((note) => note.interventions);
  const utcOffsetMinutes = useNote((note) => note.utcOffsetMinutes);
  const rows = createLogRows(interventions, utcOffsetMinutes);
  const isMultiDay = rows.filter(({ isFirstOfDay }) => isFirstOfDay).length > 1;
  const scrollProps = useSavedRowInView<LogRow>(rows.map(({ intervention }) => intervention));
  return (
    <NoteScreen title={strings.sections.plan} footer={<PlanFooter />}>
      <ListContent
        {...scrollProps}
        gap={0}
        data={rows}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyExtractor={({ intervention }) => intervention.id}
        renderItem={({ item }) => <LogItem row={item} isMultiDay={isMultiDay} />}
        ListHeaderComponent={<LogHeader isMultiDay={isMultiDay} />}
        ListFooterComponent={<NoteTextField name="monitoring" />}
      />
    </NoteScreen>
  );
}
