import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TEXT_LIMITS } from '../domain/limits';
import { THEMES } from '../domain/settings';
import { TEMP_UNITS } from '../domain/temperature';
import { strings } from '../i18n/en';
import { useCommands, useSetting } from '../stores/StoresContext';
import { GroupedCard } from '../ui/Card';
import { createChoices, type ChoiceGroupProps } from '../ui/ChoiceGroup';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useLayout } from '../ui/useLayout';

const labels = strings.settings;

const THEME_CHOICES = createChoices(THEMES, labels.themes).map((choice) => ({
  ...choice,
  icon: choice.value === 'Dark' ? Moon : Sun,
}));
const TEMP_UNIT_CHOICES = createChoices(TEMP_UNITS, strings.metrics.tempUnits);

/** The track is laid out beside its label, or under it on a narrow phone. */
function ChoiceRow<Value>(props: ChoiceGroupProps<Value>): ReactElement {
  const { isNarrow } = useLayout();
  return (
    <View className={isNarrow ? 'gap-2 py-3' : 'flex-row items-center gap-2 py-3'}>
      <Text variant="label" className={isNarrow ? '' : 'flex-[2]'}>
        {props.label}
      </Text>
      <View className={isNarrow ? '' : 'flex-[3]'}>
        <SegmentedControl {...props} />
      </View>
    </View>
  );
}

export function PreferencesCard(): ReactElement {
  const { updateSettings } = useCommands();
  const theme = useSetting('theme');
  const tempUnit = useSetting('tempUnit');
  const defaultProvider = useSetting('defaultProvider');
  return (
    <GroupedCard>
      <ChoiceRow
        label={labels.theme}
        choices={THEME_CHOICES}
        selectedValue={theme}
        onSelect={(value) => updateSettings({ theme: value })}
      />
      <ChoiceRow
        label={labels.temperature}
        choices={TEMP_UNIT_CHOICES}
        selectedValue={tempUnit}
        onSelect={(value) => updateSettings({ tempUnit: value })}
      />
      <View className="pb-4 pt-3">
        <TextField
          isSingleLine
          label={labels.defaultProvider}
          value={defaultProvider}
          maxLength={TEXT_LIMITS.providerName}
          onChangeText={(text) => updateSettings({ defaultProvider: text })}
        />
      </View>
    </GroupedCard>
  );
}
