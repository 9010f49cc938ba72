import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { VerbatimInput } from './VerbatimInput';
import { strings } from '../i18n/en';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5 rounded-[30px] border border-outline bg-surface pl-4">
      <Icon icon={Search} color="textSecondary" />
      <VerbatimInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        autoCapitalize="none"
        returnKeyType="search"
        className="min-h-button min-w-0 flex-1 text-body"
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <Touchable
          aria-label={strings.common.clearSearch}
          className="items-center justify-center"
          onPress={() => onChangeText('')}
        >
          <Icon icon={X} />
        </Touchable>
      )}
    </View>
  );
}
