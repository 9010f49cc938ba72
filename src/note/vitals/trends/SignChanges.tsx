import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SignSummary } from './SignSummary';
import { sortByRecency } from '../../../domain/timedEntry';
import { findLatestValues, type ListedSign } from '../../../domain/trend';
import type { VitalSet } from '../../../domain/vitalSet';
import { formatSignValue } from '../../../formatting/formatSigns';
import { formatReadingTime } from '../../../formatting/formatTrend';
import { getScreenNotation } from '../../../formatting/vitalsNotation';
import { strings } from '../../../i18n/en';
import { useSetting } from '../../../stores/StoresContext';
import { Text } from '../../../ui/Text';
import { useNoteTimeFormat } from '../../useNoteFormat';

const SIGN_TITLES = { ...strings.observations.names, ...strings.metrics.names };
const MAX_CHANGE_COUNT = 6;

interface SignChangesProps {
  name: ListedSign;
  vitalSets: VitalSet[];
}

/** The latest value of the sign `name`, and the times at which it changed. */
export function SignChanges({ name, vitalSets }: SignChangesProps): ReactElement {
  const { formatRecentTime } = useNoteTimeFormat();
  const notation = getScreenNotation(useSetting('tempUnit'));
  const formatValue = (vitalSet: VitalSet): string | null =>
    formatSignValue(name, vitalSet, notation);
  const summary = findLatestValues(vitalSets, formatValue);
  const readingTime = formatReadingTime(summary, formatRecentTime);
  const { latest, previous } = summary;
  const previousValue = previous && previous !== latest ? strings.trend.from(previous) : null;
  const changes = sortByRecency(vitalSets)
    .map((vitalSet) => ({ vitalSet, text: formatValue(vitalSet) }))
    .filter(({ text }) => text !== null)
    .filter(({ text }, index, values) => text !== values[index - 1]?.text);

  return (
    <View className="gap-2 py-3">
      <SignSummary
        name={SIGN_TITLES[name]}
        accessibleName={[SIGN_TITLES[name], latest, readingTime, previousValue]
          .filter(Boolean)
          .join(' ')}
        value={latest ?? null}
        readingTime={readingTime}
        previousValue={previousValue}
      />
      {changes.length > 1 && (
        <View className="flex-row flex-wrap gap-2">
          {changes.slice(-MAX_CHANGE_COUNT).map(({ vitalSet, text }) => (
            <View
              key={vitalSet.id}
              accessible
              className="max-w-full rounded-control bg-surfaceRaised px-3 py-1.5"
            >
              <Text color="textSecondary">{formatRecentTime(vitalSet.takenAt)}</Text>
              <Text variant="label">{text}</Text>
            </View>
          ))}
        </View>
      )}
      {changes.length > MAX_CHANGE_COUNT && (
        <Text color="textSecondary">
          {strings.vitals.latestChanges(MAX_CHANGE_COUNT, changes.length)}
        </Text>
      )}
    </View>
  );
}
