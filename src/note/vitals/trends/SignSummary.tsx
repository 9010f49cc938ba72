import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '../../../i18n/en';
import { Text } from '../../../ui/Text';

interface SignSummaryProps {
  name: string;
  accessibleName: string;
  /** The latest value, with its arrow if it has one. Null for a sign with no value. */
  value: string | null;
  /** "at 14:30". It follows the name, where it cannot be read as the time of `previousValue`. */
  readingTime: string | null;
  /** "from 96" */
  previousValue: string | null;
}

export function SignSummary({
  name,
  accessibleName,
  value,
  readingTime,
  previousValue,
}: SignSummaryProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={accessibleName}
      className="flex-row flex-wrap items-baseline justify-between gap-x-2"
    >
      <Text color="textSecondary" className="shrink">
        {readingTime ? `${name} ${readingTime}` : name}
      </Text>
      <View className="max-w-full flex-row flex-wrap items-baseline gap-x-1.5">
        {value === null ? (
          <Text color="textSecondary">{strings.vitals.noReadings}</Text>
        ) : (
          <Text variant="heading">{value}</Text>
        )}
        {previousValue && <Text color="textSecondary">{previousValue}</Text>}
      </View>
    </View>
  );
}
