import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_LABEL_SCALE } from './labelLayout';
import { MarkerBadge } from './MarkerBadge';
import { getMarkerSize, layOutTimeLabels, type Marker, type TimeAxis } from './timeAxis';
import { strings } from '../../../i18n/en';
import { useNow } from '../../../stores/StoresContext';
import { Text } from '../../../ui/Text';
import { useNoteTimeFormat } from '../../useNoteFormat';

interface TimeAxisHeaderProps {
  axis: TimeAxis;
  setTimes: number[];
  markers: Marker[];
}

/** The times and the intervention markers that apply to every chart below. */
export function TimeAxisHeader({ axis, setTimes, markers }: TimeAxisHeaderProps): ReactElement {
  const now = useNow();
  const { formatTime, formatShortDate, formatRecentTime, isSameDay } = useNoteTimeFormat();
  const isToday = isSameDay(axis.start, now) && isSameDay(axis.end, now);
  const labels = layOutTimeLabels(axis, setTimes, (instant) =>
    isToday ? [formatTime(instant)] : [formatTime(instant), formatShortDate(instant)],
  );
  const markerSize = getMarkerSize(axis);
  return (
    <View
      accessible
      role="group"
      aria-label={strings.vitals.timeAxis(formatRecentTime(axis.start), formatRecentTime(axis.end))}
      className="gap-1 pb-2 pt-2.5"
    >
      <View style={{ height: labels[0]?.box.height }}>
        {labels.map(({ lines, box }) => (
          <View key={box.left} className="absolute" style={box}>
            {lines.map((line, index) => (
              <Text
                key={line}
                variant={index === 0 ? 'label' : 'body'}
                color={index === 0 ? 'accent' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                className="text-center"
              >
                {line}
              </Text>
            ))}
          </View>
        ))}
      </View>
      {markers.length > 0 && (
        <View style={{ height: markerSize }}>
          {markers.map(({ markerNumber, x }) => (
            <View key={markerNumber} className="absolute" style={{ left: x - markerSize / 2 }}>
              <MarkerBadge markerNumber={markerNumber} size={markerSize} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
