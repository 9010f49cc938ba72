import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { describeLatestVitals, type SignDisplay } from './latestVitals';
import { sortByRecency } from '../../domain/timedEntry';
import { joinNumbersToUnits } from '../../formatting/formatText';
import { formatTimeAgo } from '../../formatting/formatTime';
import { strings } from '../../i18n/en';
import { openNotePage } from '../../shell/navigation';
import { useNote, useNoteId } from '../../stores/NoteContext';
import { useNow, useSetting } from '../../stores/StoresContext';
import { CardButton } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';
import { useNoteTimeFormat } from '../useNoteFormat';

/**
 * The minimum widths form three columns. A cell never shrinks below its content: one that does not
 * fit moves to the next row whole, so a number does not break.
 */
const CELL_CLASSES: Partial<Record<SignDisplay['name'], string>> = {
  spo2: 'min-w-[37%] pr-2',
  bloodPressure: 'min-w-[50%] grow pr-2',
  dbp: 'min-w-[31%] grow pr-2',
  tempC: 'min-w-[38%]',
};
const DEFAULT_CELL_CLASS = 'min-w-[31%] pr-2';

function PrimarySign({ sign }: { sign: SignDisplay }): ReactElement {
  const { name, label, time, values, captions } = sign;
  return (
    <View className={`max-w-full ${CELL_CLASSES[name] ?? DEFAULT_CELL_CLASS}`}>
      <Text color="onDeepSecondary">{time === null ? label : `${label} ${time}`}</Text>
      <View className="flex-row flex-wrap items-center gap-x-1">
        {values.map(({ text, arrow }, index) => (
          <Fragment key={index}>
            <Text variant="value" color="onDeep">
              {index === 0 ? text : `/\u00a0${text}`}
            </Text>
            {arrow !== null && (
              <Text variant="heading" color="onDeepAccent">
                {arrow}
              </Text>
            )}
          </Fragment>
        ))}
      </View>
      {captions.map((caption) => (
        <Text key={caption} color="onDeepSecondary">
          {caption}
        </Text>
      ))}
    </View>
  );
}

function SecondarySign({ sign }: { sign: SignDisplay }): ReactElement {
  const { label, time, values, captions } = sign;
  return (
    <Text color="onDeepSecondary" className="max-w-full">
      {label !== null && `${label} `}
      {time !== null && `(${time}) `}
      {values.map(({ text, arrow }) => (
        <Text key={text} variant="label" color="onDeep">
          {text}
          {arrow !== null && <Text variant="label" color="onDeepAccent">{` ${arrow}`}</Text>}
        </Text>
      ))}
      {captions.map((caption) => ` ${caption}`)}
    </Text>
  );
}

export function LatestVitalsCard(): ReactElement | null {
  const noteId = useNoteId();
  const vitalSets = useNote((note) => note.vitalSets);
  const tempUnit = useSetting('tempUnit');
  const now = useNow();
  const { formatRecentTime } = useNoteTimeFormat();
  const { isLargeText } = useLayout();
  const latestSet = sortByRecency(vitalSets).at(-1);
  if (!latestSet) return null;

  const title = strings.overview.latestVitals(formatRecentTime(latestSet.takenAt));
  const timeAgo = formatTimeAgo(latestSet.takenAt, now);
  const { primarySigns, secondarySigns } = describeLatestVitals(vitalSets, {
    tempUnit,
    formatInstant: formatRecentTime,
  });
  const spokenSigns = [...primarySigns, ...secondarySigns].map(({ spokenText }) => spokenText);

  return (
    <CardButton
      tone="deep"
      aria-label={[title, timeAgo, ...spokenSigns].join('. ')}
      className="gap-2 px-4 py-3.5"
      onPress={() => openNotePage(noteId, 'vitals')}
    >
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="label" color="onDeepAccent" className="max-w-full">
          {title}
        </Text>
        <Text color="onDeepSecondary" className="max-w-full">
          {joinNumbersToUnits(timeAgo)}
        </Text>
      </View>
      <View className={`flex-row flex-wrap gap-y-2 ${isLargeText ? 'gap-x-4' : ''}`}>
        {primarySigns.map((sign) => (
          <PrimarySign key={sign.name} sign={sign} />
        ))}
      </View>
      <View className="mt-0.5 flex-row flex-wrap justify-between gap-x-4 gap-y-1.5 border-t border-deepDivider pt-3">
        {secondarySigns.map((sign) => (
          <SecondarySign key={sign.name} sign={sign} />
        ))}
      </View>
    </CardButton>
  );
}
