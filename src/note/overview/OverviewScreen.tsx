import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { CompletionStatus } from './CompletionStatus';
import { LatestVitalsCard } from './LatestVitalsCard';
import { NoteActions } from './NoteActions';
import { NoteNotices } from './NoteNotices';
import { OutcomeCard } from './OutcomeCard';
import { OverviewHeader } from './OverviewHeader';
import { PatientCard } from './PatientCard';
import { SectionTile } from './SectionTile';
import { SECTIONS } from '../../domain/completion';
import { strings } from '../../i18n/en';
import { useNote } from '../../stores/NoteContext';
import { Button } from '../../ui/Button';
import { ButtonPair, Grid } from '../../ui/Grid';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { OngoingList } from '../plan/OngoingList';
import { useInterventionSheets } from '../plan/useInterventionSheets';
import { useVitalSetSheets } from '../vitals/useVitalSetSheets';

const { overview } = strings;

function EntryButtons(): ReactElement {
  const { addVitalSet } = useVitalSetSheets();
  const { addIntervention } = useInterventionSheets();
  return (
    <ButtonPair>
      <Button label={overview.addVitals} variant="accent" icon={HeartPulse} onPress={addVitalSet} />
      <Button
        label={overview.addIntervention}
        variant="primary"
        icon={Plus}
        onPress={addIntervention}
      />
    </ButtonPair>
  );
}

/** Stays mounted under the note's other screens, so each part selects only what it displays. */
export function OverviewScreen(): ReactElement {
  const completedAt = useNote((note) => note.completedAt);
  const outcome = useNote((note) => note.evacuation.outcome);
  return (
    <Screen header={<OverviewHeader />} footer={<EntryButtons />}>
      <ScrollContent gap={10}>
        <NoteNotices />
        {completedAt !== null && <CompletionStatus completedAt={completedAt} />}
        <PatientCard />
        {outcome !== null && <OutcomeCard outcome={outcome} />}
        <OngoingList />
        <LatestVitalsCard />
        <Grid maxColumnCount={2} minColumnWidth={170}>
          {SECTIONS.map((section) => (
            <SectionTile key={section} section={section} />
          ))}
        </Grid>
        <NoteActions />
      </ScrollContent>
    </Screen>
  );
}
