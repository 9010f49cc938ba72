import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Route from 'lucide-react-native/icons/route';

import type { Section } from '../../domain/completion';

export const SECTION_ICONS: Record<Section, LucideIcon> = {
  subjective: MessageSquareText,
  vitals: HeartPulse,
  exam: PersonStanding,
  assessment: ListOrdered,
  plan: ClipboardList,
  evacuation: Route,
};
