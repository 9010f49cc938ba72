import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { getCurrentLocation, getCurrentProvider } from '../../domain/currentState';
import { strings } from '../../i18n/en';
import { useNote } from '../../stores/NoteContext';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useNoteTimeFormat } from '../useNoteFormat';

const { changes } = strings.details;

/** The location and the provider, each only if a timed entry has superseded its field. */
export function CurrentValuesCard(): ReactElement | null {
  const location = useNote(useShallow(getCurrentLocation));
  const provider = useNote(useShallow(getCurrentProvider));
  const { formatRecentTime } = useNoteTimeFormat();
  const rows = [
    { label: changes.locationText.current, ...location },
    { label: changes.providerName.current, ...provider },
  ].flatMap(({ since, ...row }) => (since === null ? [] : { ...row, since }));
  if (rows.length === 0) return null;
  return (
    <Card tone="deep" className="gap-3 p-4">
      {rows.map(({ label, value, since }) => (
        <View key={label}>
          <Text variant="label" color="onDeepAccent">
            {label}
          </Text>
          <Text variant="heading" color="onDeep">
            {value}
          </Text>
          <Text color="onDeepSecondary">{strings.time.since(formatRecentTime(since))}</Text>
        </View>
      ))}
    </Card>
  );
}
