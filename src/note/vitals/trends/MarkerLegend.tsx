import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MarkerBadge } from './MarkerBadge';
import type { Marker } from './timeAxis';
import type { Intervention } from '../../../domain/intervention';
import { formatInterventionText } from '../../../formatting/formatIntervention';
import { strings } from '../../../i18n/en';
import { InlineButton } from '../../../ui/Button';
import { SectionHeading } from '../../../ui/Field';
import { ListContent } from '../../../ui/ScrollContent';
import { Sheet } from '../../../ui/Sheet';
import { useSheets } from '../../../ui/SheetHost';
import { Text } from '../../../ui/Text';
import { useNoteTimeFormat, usePatientHeader } from '../../useNoteFormat';

const MAX_LISTED_COUNT = 3;

function InterventionLine({ intervention }: { intervention: Intervention }): ReactElement {
  const { formatRecentTime } = useNoteTimeFormat();
  return (
    <Text>
      <Text variant="label" color="accent">{`${formatRecentTime(intervention.at)} `}</Text>
      {formatInterventionText(intervention)}
    </Text>
  );
}

function MarkerSheet({ marker }: { marker: Marker }): ReactElement {
  return (
    <Sheet {...usePatientHeader()} isFullHeight title={strings.vitals.marker(marker.markerNumber)}>
      <ListContent
        data={marker.interventions}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <InterventionLine intervention={item} />}
      />
    </Sheet>
  );
}

function LegendRow({ marker, markerSize }: { marker: Marker; markerSize: number }): ReactElement {
  const { openSheet } = useSheets();
  const { markerNumber, interventions } = marker;
  return (
    <View className="flex-row gap-3">
      <MarkerBadge markerNumber={markerNumber} size={markerSize} />
      <View className="flex-1 gap-1.5 pt-0.5">
        {interventions.slice(0, MAX_LISTED_COUNT).map((intervention) => (
          <InterventionLine key={intervention.id} intervention={intervention} />
        ))}
        {interventions.length > MAX_LISTED_COUNT && (
          <View className="flex-row">
            <InlineButton
              label={strings.vitals.showAll(interventions.length)}
              accessibilityHint={strings.vitals.marker(markerNumber)}
              onPress={() => openSheet(<MarkerSheet marker={marker} />)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

interface MarkerLegendProps {
  markers: Marker[];
  markerSize: number;
}

/** Names the interventions of each marker. Its length does not grow with the log's. */
export function MarkerLegend({ markers, markerSize }: MarkerLegendProps): ReactElement {
  return (
    <View className="gap-2.5 pb-4 pt-3">
      <SectionHeading title={strings.vitals.markers} />
      {markers.map((marker) => (
        <LegendRow key={marker.markerNumber} marker={marker} markerSize={markerSize} />
      ))}
    </View>
  );
}
