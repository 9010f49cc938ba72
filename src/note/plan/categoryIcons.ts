import type { LucideIcon } from 'lucide-react-native';
import Bandage from 'lucide-react-native/icons/bandage';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Droplet from 'lucide-react-native/icons/droplet';
import Flag from 'lucide-react-native/icons/flag';
import Pill from 'lucide-react-native/icons/pill';

import type { Intervention, InterventionCategory } from '../../domain/intervention';

const CATEGORY_ICONS: Record<InterventionCategory, LucideIcon> = {
  Treatment: Bandage,
  Medication: Pill,
  Event: Flag,
  FluidIn: CupSoda,
  FluidOut: Droplet,
};

export function getCategoryIcon({ category }: Intervention): LucideIcon {
  return category ? CATEGORY_ICONS[category] : ClipboardList;
}
