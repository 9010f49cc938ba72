import Moon from 'lucide-react-native/icons/moon';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DataSheet } from './DataSheet';
import { DeleteAllSheet } from './DeleteAllSheet';
import { DisclaimerStatements } from '../disclaimer/DisclaimerStatements';
import { TEXT_LIMITS } from '../domain/limits';
import { THEMES } from '../domain/settings';
import { TEMP_UNITS } from '../domain/temperature';
import { strings } from '../i18n/en';
import { returnToNoteList } from '../shell/navigation';
import { useCommands, useSetting } from '../stores/StoresContext';
import { BackButton } from '../ui/BackButton';
import { Card, DividedList, LinkRow } from '../ui/Card';
import { ChoiceGroup, createChoices } from '../ui/ChoiceGroup';
import { Field, GroupHeading } from '../ui/Field';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { Sheet } from '../ui/Sheet';
import { useSheets } from '../ui/SheetHost';
import { TextField } from '../ui/TextField';

const labels = strings.settings;

const THEME_CHOICES = createChoices(THEMES, labels.themes).map((choice) => ({
  ...choice,
  icon: choice.value === 'Dark' ? Moon : Sun,
}));
const TEMP_UNIT_CHOICES = createChoices(TEMP_UNITS, strings.metrics.tempUnits);

/** Null until it is read, and if the read fails. */
function useNoteCount(): number | null {
  const { countNotes } = useCommands();
  const [noteCount, setNoteCount] = useState<number | null>(null);
  useEffect(() => {
    countNotes().then(setNoteCount, () => setNoteCount(null));
  }, [countNotes]);
  return noteCount;
}

function DisclaimerSheet(): ReactElement {
  return (
    <Sheet title={labels.disclaimer}>
      <ScrollContent>
        <DisclaimerStatements />
      </ScrollContent>
    </Sheet>
  );
}

export function SettingsScreen(): ReactElement {
  const { updateSettings } = useCommands();
  const settings = {
    theme: useSetting('theme'),
    tempUnit: useSetting('tempUnit'),
    defaultProvider: useSetting('defaultProvider'),
  };
  const { openSheet } = useSheets();
  const noteCount = useNoteCount();

  return (
    <Screen
      header={<Header title={labels.title} leading={<BackButton onPress={returnToNoteList} />} />}
    >
      <ScrollContent>
        <Field label={labels.theme}>
          <ChoiceGroup
            label={labels.theme}
            choices={THEME_CHOICES}
            selectedValue={settings.theme}
            onSelect={(theme) => updateSettings({ theme })}
          />
        </Field>
        <Field label={labels.temperature}>
          <ChoiceGroup
            label={labels.temperature}
            choices={TEMP_UNIT_CHOICES}
            selectedValue={settings.tempUnit}
            minColumnWidth={56}
            onSelect={(tempUnit) => updateSettings({ tempUnit })}
          />
        </Field>
        <TextField
          isSingleLine
          label={labels.defaultProvider}
          value={settings.defaultProvider}
          maxLength={TEXT_LIMITS.providerName}
          onChangeText={(defaultProvider) => updateSettings({ defaultProvider })}
        />
        <View className="gap-2">
          <GroupHeading>{labels.about}</GroupHeading>
          <Card className="px-4">
            <DividedList>
              <LinkRow
                icon={ScrollText}
                title={labels.disclaimer}
                subtitle={strings.disclaimer.documentationTitle}
                onPress={() => openSheet(<DisclaimerSheet />)}
              />
              <LinkRow
                icon={ShieldCheck}
                title={labels.data}
                subtitle={noteCount === null ? labels.localTitle : labels.noteCount(noteCount)}
                onPress={() => openSheet(<DataSheet />)}
              />
            </DividedList>
          </Card>
        </View>
        <Card className="px-4">
          <LinkRow
            isDestructive
            icon={Trash}
            title={labels.deleteAll}
            onPress={() => openSheet(<DeleteAllSheet />)}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
