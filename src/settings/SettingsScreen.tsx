import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { DataCard } from './DataCard';
import { ExportSheet } from './ExportSheet';
import { PreferencesCard } from './PreferencesCard';
import { DisclaimerStatements } from '../disclaimer/DisclaimerStatements';
import { strings } from '../i18n/en';
import { DeleteAllCard } from '../recovery/DeleteAllSheet';
import { returnToNoteList } from '../shell/navigation';
import { BackButton } from '../ui/BackButton';
import { GroupedCard } from '../ui/Card';
import { LinkRow } from '../ui/CardRows';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { Sheet } from '../ui/Sheet';
import { useSheets } from '../ui/SheetHost';

const labels = strings.settings;

function DisclaimerSheet(): ReactElement {
  return (
    <Sheet title={labels.disclaimer}>
      <ScrollContent>
        <DisclaimerStatements tone="inset" />
      </ScrollContent>
    </Sheet>
  );
}

export function SettingsScreen(): ReactElement {
  const { openSheet } = useSheets();
  return (
    <Screen
      header={
        <Header
          label={strings.common.appName}
          title={labels.title}
          leading={<BackButton onPress={returnToNoteList} />}
        />
      }
    >
      <ScrollContent>
        <DataCard />
        <PreferencesCard />
        <GroupedCard>
          <LinkRow
            icon={Share}
            title={strings.noteExport.title}
            subtitle={strings.noteExport.summary}
            onPress={() => openSheet(<ExportSheet />)}
          />
          <LinkRow
            icon={ScrollText}
            title={labels.disclaimer}
            subtitle={labels.disclaimerSummary}
            onPress={() => openSheet(<DisclaimerSheet />)}
          />
        </GroupedCard>
        <DeleteAllCard onDeleted={returnToNoteList} />
      </ScrollContent>
    </Screen>
  );
}
