import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import FilePen from 'lucide-react-native/icons/file-pen';
import Flag from 'lucide-react-native/icons/flag';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapPin from 'lucide-react-native/icons/map-pin';
import Milestone from 'lucide-react-native/icons/milestone';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Radio from 'lucide-react-native/icons/radio';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '../../i18n/en';
import type { TimelineRow } from '../../reports/timeline';
import type { TimelineEventKind } from '../../reports/timelineEvents';
import { GroupedListRow } from '../../ui/Card';
import { GroupHeading } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';

const TIME_COLUMN_WIDTH = 56;

const EVENT_ICONS: Record<TimelineEventKind, LucideIcon> = {
  incident: Flag,
  onset: Activity,
  vitalSet: HeartPulse,
  finding: PersonStanding,
  unableToExamine: PersonStanding,
  recheck: PersonStanding,
  resolution: Check,
  intervention: BriefcaseMedical,
  response: CornerDownRight,
  stop: CircleStop,
  move: MapPin,
  providerChange: Users,
  urgencyChange: Route,
  modeChange: Route,
  report: Radio,
  earlierOutcome: Milestone,
  outcome: Milestone,
  completion: CircleCheck,
  amendment: FilePen,
};

interface TimelineRowViewProps {
  row: TimelineRow;
  isLastOfDay: boolean;
}

/** The rows of one day share a card, under the heading of that day. */
export function TimelineRowView({ row, isLastOfDay }: TimelineRowViewProps): ReactElement {
  const { isLargeText, textScale } = useLayout();
  const { dayHeading, details = [], kind, label, time, value } = row;
  return (
    <View className={`gap-2 ${isLastOfDay ? 'pb-4' : ''}`}>
      {dayHeading && <GroupHeading>{dayHeading}</GroupHeading>}
      <GroupedListRow isFirst={dayHeading !== null} isLast={isLastOfDay}>
        <View accessible className={`gap-x-2.5 py-3 ${isLargeText ? '' : 'flex-row'}`}>
          <Text variant="label" color="accent" style={{ minWidth: TIME_COLUMN_WIDTH * textScale }}>
            {time ?? strings.common.blankValue}
          </Text>
          <View className={`gap-0.5 ${isLargeText ? '' : 'flex-1'}`}>
            <View className="flex-row justify-between gap-2">
              <Text variant="label" className="shrink">
                {label}
              </Text>
              {!isLargeText && <Icon icon={EVENT_ICONS[kind]} color="accent" />}
            </View>
            {value !== '' && <Text>{value}</Text>}
            {details.map((detail) => (
              <Text key={detail} color="textSecondary">
                {detail}
              </Text>
            ))}
          </View>
        </View>
      </GroupedListRow>
    </View>
  );
}
