import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CompletionStatus, MarkCompleteButton } from './Completion';
import { LatestVitalsCard } from './LatestVitalsCard';
import { SectionTile } from './SectionTile';
import { SECTIONS } from '../../domain/completion';
import { formatElapsed } from '../../formatting/formatTime';
import { strings } from '../../i18n/en';
import { openNotePage, replaceWithNote, returnToNoteList } from '../../shell/navigation';
import { useNote, useNoteId } from '../../stores/NoteContext';
import { useNow, useSetting, useCommands } from '../../stores/StoresContext';
import { BackButton } from '../../ui/BackButton';
import { Button, IconButton } from '../../ui/Button';
import { CardButton } from '../../ui/Card';
import { useCommand } from '../../ui/CommandRunner';
import { ButtonPair, Grid } from '../../ui/Grid';
import { Header } from '../../ui/Header';
import { Icon } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { useSheets } from '../../ui/SheetHost';
import { Text } from '../../ui/Text';
import { DeleteNoteSheet } from '../DeleteNoteSheet';
import { useInterventionSheets } from '../plan/useInterventionSheets';
import { useNoteTimeFormat, usePatientHeader } from '../useNoteFormat';
import { useVitalSetSheets } from '../vitals/useVitalSetSheets';

const { overview } = strings;

function OverviewHeader(): ReactElement {
  const { updateSettings } = useCommands();
  const { label: patientTitle, caption } = usePatientHeader();
  const now = useNow();
  const statusLine = useNote(
    ({ status, createdAt, completedAt }) =>
      `${strings.statuses[status]} · ${formatElapsed(createdAt, completedAt ?? now)}`,
  );
  const otherTheme = useSetting('theme') === 'Dark' ? 'Light' : 'Dark';
  return (
    <Header
      label={statusLine}
      title={patientTitle}
      caption={caption}
      leading={<BackButton onPress={returnToNoteList} />}
      trailing={
        <IconButton
          label={overview.switchThemeLabels[otherTheme]}
          icon={otherTheme === 'Light' ? Sun : Moon}
          onPress={() => updateSettings({ theme: otherTheme })}
        />
      }
    />
  );
}

function DetailsCard(): ReactElement {
  const noteId = useNoteId();
  const { incidentAt, locationText } = useNote((note) => note.details);
  const incidentTime = useNoteTimeFormat().formatDayAndTime(incidentAt);
  const location = locationText.trim() || overview.noLocation;
  return (
    <CardButton
      aria-label={`${strings.details.title}, ${incidentTime}, ${location}`}
      className="flex-row items-center gap-2 px-3 py-2"
      onPress={() => openNotePage(noteId, 'details')}
    >
      <View className="flex-1">
        <Text variant="label">{incidentTime}</Text>
        <Text color="textSecondary">{location}</Text>
      </View>
      <Icon icon={Pencil} color="accent" size={24} />
    </CardButton>
  );
}

function AnotherPatientButton(): ReactElement {
  const noteId = useNoteId();
  const { createNote } = useCommands();
  const addPatient = useCommand(async () => replaceWithNote(await createNote(noteId)));
  return <Button label={overview.anotherPatient} icon={UserPlus} onPress={addPatient} />;
}

function DeleteNoteButton(): ReactElement {
  const noteId = useNoteId();
  const { openSheet } = useSheets();
  const { label } = usePatientHeader();
  return (
    <Button
      label={strings.common.delete}
      variant="dangerOutline"
      icon={Trash}
      onPress={() =>
        openSheet(
          <DeleteNoteSheet noteId={noteId} patientTitle={label} onDeleted={returnToNoteList} />,
        )
      }
    />
  );
}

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

export function OverviewScreen(): ReactElement {
  const noteId = useNoteId();
  const isDraft = useNote((note) => note.status === 'Draft');
  return (
    <Screen header={<OverviewHeader />} footer={<EntryButtons />}>
      <ScrollContent gap={8}>
        {!isDraft && <CompletionStatus />}
        <DetailsCard />
        <LatestVitalsCard />
        <Grid maxColumnCount={2} minColumnWidth={160}>
          {SECTIONS.map((section) => (
            <SectionTile key={section} section={section} />
          ))}
        </Grid>
        <Button
          label={overview.handoff}
          icon={FileText}
          onPress={() => openNotePage(noteId, 'handoff')}
        />
        {isDraft && <MarkCompleteButton />}

        <AnotherPatientButton />
        <DeleteNoteButton />
      </ScrollContent>
    </Screen>
  );
}
